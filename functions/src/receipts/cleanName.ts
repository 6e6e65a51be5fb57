/** Removed in this order. */
const NOISE_PATTERNS = [
    // A product code before the name, perhaps after Costco's E flag.
    /^\W*(?:[A-Z]\s?)?\d{4,}\s*(?=[A-Z]|\d+\D)/i,
    // A barcode number after the name, with its flags.
    /\s*\d[\dO]{7,}.{0,6}$/,
    // A produce code after the name.
    /\s*\d{4,}(\s[A-Z])?$/,
    // Stray marks, and the flag of a weighed item.
    /^\W*(WT\s)?/,
    /[\s.*$:-]+$/,
    // The flags that Target and Kroger print between the name and the price.
    /\s(NF|FN|FC|TF|T F)$|(?<!\d\s?)PC$/,
];
const ZERO_IN_WORD_PATTERN = /(?<=[A-Z]0?)0(?=0?[A-Z]|\s[A-Z]|$)|(?<=^|\s)0(?=[A-Z]{2})/g;

/** Removes product codes, flags and stray marks from `text`. Returns "" if no word is left. */
export function cleanName(text: string): string {
    const name = NOISE_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, '').trim(), text.trim())
        .replace(ZERO_IN_WORD_PATTERN, 'O')
        .replace(/\s+/g, ' ');
    return /[a-z]{2}/i.test(name) ? name : '';
}
