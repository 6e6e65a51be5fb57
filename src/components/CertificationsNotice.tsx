// SCAFFOLD: the owner replaces this file.
export function CertificationsNotice(_props: {requiredCount: 1 | 4}): null {
    return null;
}
