const PREVIEW_LENGTH = 140;

/** Returns `body` as one line of at most 140 code points, for notifications and thread previews. */
export function createPreview(body: string): string {
    const characters = [...body.trim().replace(/\s+/g, ' ')];
    const ellipsis = characters.length > PREVIEW_LENGTH ? '…' : '';
    return characters.slice(0, PREVIEW_LENGTH).join('') + ellipsis;
}
