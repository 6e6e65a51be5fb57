import type {ReceiptLineItem} from '../../../src/entities/receipt';
import {findTrailingAmount, joinPatterns, toCents} from './amounts';

export interface Quantity extends Pick<ReceiptLineItem, 'quantity' | 'unit'> {
    /** What the quantity costs at its printed unit price, if that was readable. */
    expectedCents: number | null;
}

export interface QuantitySplit {
    before: string;
    quantity: Quantity;
    /** The text after the unit price. */
    after: string;
}

/** OCR reads the l of "lb" as 1 or I. */
const WEIGHT = /(?<amount>\d*[.,]\s?\d{1,3}|\d+)\s?(?<unit>[l1I]bs?|oz|kg)\.?\s?/;
const COUNT = /(?<![\d.])(?<amount>\d{1,2})\s?(?:ea|qty)?\s?/;
const AT_SIGN = /(?:@|at(?![a-z])|x(?=\s\$?\d*\.\d\d))\s?/;
/** OCR drops the @ or reads it as another round character; the "/" of a price per pound then identifies the row. */
const MISREAD_AT_SIGN = /[a0e89]?\s?(?=1\s?[l1I]b\s?\/|\$?\d*\.\d\d\s?\/)/;
/** What a store prints between the @ and the unit price: "1 lb /" or "FOR". */
const PRICE_BASIS = /(?:1\s?[l1I]b\s?\/|for)?\s?/;
/** "0.49/lb", "2 for 5.00" or "2/5.00". */
const UNIT_PRICE = /(?:(?<bundleSize>\d{1,2})\s?(?:for|\/)\s?)?\$?\s?(?<dollars>\d*)[.,]\s?(?<cents>\d{2})/;
const PRICE_UNIT = /(?:\s?\/?\s?(?:[l1I]b|oz|kg|each|ea))?/;

const QUANTITY_PATTERNS = [
    joinPatterns(WEIGHT, AT_SIGN, PRICE_BASIS, UNIT_PRICE, PRICE_UNIT),
    joinPatterns(WEIGHT, MISREAD_AT_SIGN, PRICE_BASIS, UNIT_PRICE, PRICE_UNIT),
    joinPatterns(COUNT, AT_SIGN, PRICE_BASIS, UNIT_PRICE, PRICE_UNIT),
];
/** A weight that starts a row without a word in it, however garbled the rest is. */
const BARE_WEIGHT_PATTERN = joinPatterns(/^\W*/, WEIGHT, /(?!.*[a-z]{3})/);
/** "2 @ 1.34" after OCR dropped the @ or read it as a digit: "2 1.34", "201.34". */
const GARBLED_COUNT_PATTERN = joinPatterns(/^(?<amount>[2-9])\s?[089]?\s?/, UNIT_PRICE, PRICE_UNIT, /$/);

function toQuantity({amount = '', unit, bundleSize, dollars, cents}: Record<string, string | undefined>): Quantity {
    const quantity = Number(amount.replace(',', '.').replace(' ', ''));
    const weightUnit = (['oz', 'kg'] as const).find(name => name === unit?.toLowerCase()) ?? 'lb';
    return {
        quantity,
        unit: unit ? weightUnit : 'each',
        expectedCents: cents ? Math.round((quantity * toCents(dollars, cents)) / Number(bundleSize ?? 1)) : null,
    };
}

/** Splits a row at its "2.51 lb @ 1.44" or "2 @ 1.99". */
export function splitAtQuantity(text: string): QuantitySplit | null {
    const match = QUANTITY_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
    if (match?.groups) {
        const after = text.slice(match.index + match[0].length);
        return {before: text.slice(0, match.index), quantity: toQuantity(match.groups), after};
    }
    const weight = BARE_WEIGHT_PATTERN.exec(text);
    if (weight?.groups) {
        // Without a tax flag, the last amount is probably the unit price.
        const after = text.slice(weight[0].length);
        const hasPrice = findTrailingAmount(after)?.hasTaxFlag;
        return {before: '', quantity: toQuantity(weight.groups), after: hasPrice ? after : ''};
    }
    return null;
}

/** Reads `text` as a count whose @ was misread. It may equally be a price, so check it with `matchesPrice`. */
export function parseGarbledCount(text: string): Quantity | null {
    const groups = GARBLED_COUNT_PATTERN.exec(text)?.groups;
    return groups ? toQuantity(groups) : null;
}

export function matchesPrice(quantity: Quantity | null, priceCents: number): boolean {
    return quantity !== null && quantity.expectedCents !== null && Math.abs(quantity.expectedCents - priceCents) <= 1;
}
