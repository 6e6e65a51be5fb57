import {createRequiredTextSchema} from './fields';

/** Latin letters that Unicode does not decompose, with what a US keyboard types for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ł: 'l',
    ı: 'i',
    ς: 'σ',
};

/** Latin, Greek and Cyrillic accents only: the vowel signs of other scripts distinguish names. */
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Whitespace, apostrophes, dashes, dots, and the invisible formatting characters that keyboards insert. */
const SEPARATOR_PATTERN = /[\s'`‘’ʻʼ.,·・\u200b-\u200f\u2010-\u2015-]/g;

function normalizeName(name: string): string {
    const letters = name.normalize('NFKD').toLowerCase().replace(ACCENT_PATTERN, '').replace(SEPARATOR_PATTERN, '');
    return [...letters].map(letter => LETTER_REPLACEMENTS[letter] ?? letter).join('');
}

/** Returns whether `signature` spells `name`, ignoring case, spacing, accents and punctuation. */
export function isSignatureMatch(signature: string, name: string): boolean {
    const normalizedName = normalizeName(name);
    return normalizedName !== '' && normalizeName(signature) === normalizedName;
}

const MISSING_NAME_MESSAGE = 'Enter your full name.';

/** A name that can be signed, with its whitespace collapsed. */
export const fullNameSchema = createRequiredTextSchema(80, MISSING_NAME_MESSAGE)
    .overwrite(name => name.replace(/\s+/g, ' '))
    .refine(name => normalizeName(name) !== '', MISSING_NAME_MESSAGE);
