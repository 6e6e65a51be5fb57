/** Joins named fragments into one case-insensitive pattern. */
export function joinPatterns(...fragments: RegExp[]): RegExp {
    return new RegExp(fragments.map(fragment => fragment.source).join(''), 'i');
}

const LEADING_SIGN = /(?<leadingMinus>-\s?)?\$?\s?/;
/** "12.99" or ".99". Digits before a space count as dollars only if too few for a product code: "1 .99". */
const DOLLARS = /(?<dollars>\d{1,4}|(?<=^|[\s$])(?:\d{1,2}\s)?)/;
/** OCR reads the point as a comma, or loses it in a flagged price such as "3 49 F". */
const DECIMAL_POINT = /(?:[.,]\s?|(?<=\d\s)(?=\d\d\s?[A-Z]\W*$))/;
/** A number before "lb" is a weight or a unit price. */
const CENTS = /(?<cents>\d{2})(?!\s?\/?\s?[l1I]b)\s?(?<trailingMinus>-)?/;
/** OCR reads flags such as O and B as digits. */
const TAX_FLAGS = /(?<flags>(?:\s?[A-Z*$]{1,2}|\s?[0-8]){0,2})\s?(?<finalMinus>-)?/;
const ROW_END = /[\s.:,'|]*$/;
const TRAILING_AMOUNT_PATTERN = joinPatterns(LEADING_SIGN, DOLLARS, DECIMAL_POINT, CENTS, TAX_FLAGS, ROW_END);

export interface TrailingAmount {
    /** The text before the amount. */
    before: string;
    cents: number;
    isNegative: boolean;
    hasTaxFlag: boolean;
}

export function toCents(dollars: string | undefined, cents: string | undefined): number {
    return Number(dollars ?? 0) * 100 + Number(cents);
}

/** Finds the amount that ends `text`, followed only by a minus sign and tax flags. */
export function findTrailingAmount(text: string): TrailingAmount | null {
    const match = TRAILING_AMOUNT_PATTERN.exec(text);
    if (!match?.groups) {
        return null;
    }
    const {dollars, cents, flags, leadingMinus, trailingMinus, finalMinus} = match.groups;
    return {
        before: text.slice(0, match.index),
        cents: toCents(dollars, cents),
        isNegative: Boolean(leadingMinus ?? trailingMinus ?? finalMinus),
        hasTaxFlag: Boolean(flags),
    };
}
