// SCAFFOLD: the owner replaces this file.
export function ThreadPreviewCard(_props: {kind: 'proposal' | 'subscription'; id: string; otherName: string}): null {
    return null;
}
