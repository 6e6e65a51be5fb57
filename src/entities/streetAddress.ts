const DIRECTION_ABBREVIATIONS = new Map([
    ['north', 'n'],
    ['south', 's'],
    ['east', 'e'],
    ['west', 'w'],
]);

function splitWords(text: string): string[] {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f'’]/g, '')
        .split(/[^a-z0-9]+/)
        .filter(Boolean)
        .map(word => DIRECTION_ABBREVIATIONS.get(word) ?? word);
}

/**
 * Returns whether `text` reveals the street address `line1`. The house number with the next word is enough, so
 * "48 Transit St." matches "48 Transit Street", and the street's name alone does not.
 */
export function containsStreetAddress(text: string, line1: string): boolean {
    const words = splitWords(line1);
    const numberedPhrases = words.flatMap((word, index) =>
        /^\d/.test(word) && index + 1 < words.length ? [`${word} ${words[index + 1]}`] : [],
    );
    const normalizedText = ` ${splitWords(text).join(' ')} `;
    return (
        words.length > 0 && [words.join(' '), ...numberedPhrases].some(phrase => normalizedText.includes(` ${phrase} `))
    );
}
