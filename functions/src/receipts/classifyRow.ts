import {findTrailingAmount, joinPatterns} from './amounts';
import {cleanName} from './cleanName';
import {splitAtQuantity, type Quantity} from './quantities';

export interface ItemRow {
    kind: 'item';
    /** Any part may be on a row of its own. `name` is empty if the row has none. */
    name: string;
    cents: number | null;
    quantity: Quantity | null;
    /** True if the row prints the regular price before the price paid, as Safeway's do. */
    hasRegularPrice: boolean;
}

export type ReceiptRow =
    | ItemRow
    | {kind: 'subtotal' | 'tax'; cents: number | null}
    | {kind: 'total'; cents: number | null; taxCents: number | null}
    /** A `discount` is subtracted from a price. A `saving` usually states what a price already allows for. */
    | {kind: 'discount' | 'saving'; name: string; cents: number}
    | {kind: 'regularPrice' | 'tender' | 'ignored'};

/** OCR confuses T, I, l and 1, and O and 0. */
const SUBTOTAL_PATTERN = /s[uo]b\s?-?[t1i][o0]?[t1i]a|net\s?sales/i;
const TOTAL_LABEL = /^\W*(grand|order)?\s?([t1i][o0][t1i]a[l1i]?|tl|balance|bal|amount\s?due)/;
const TOTAL_PATTERN = joinPatterns(TOTAL_LABEL, /(\s?(due|sale|purchase))?/, /[^a-z]*$/);
/** "**** TAX .93 BAL 45.44" */
const TAX_AND_BALANCE_PATTERN = /^\W*tax(?<tax>[\s\d.,]+)bal/i;
const TAX_PATTERNS = [
    // "SALES TAX", "RI TAX", "TAX1", but not "TAXABLE".
    /^\W*(sales|state|total|no|[a-z]{2}\s)?\s?tax(?![a-z]{3})/i,
    // "COUNTY TAX 0.27" and "A 8.50% TAX".
    /\btax\s?[\d$]|%.*tax/i,
    // A rate in a row without a word: "4.350% 0.76".
    /^(?!.*[a-z]{4}).*\.\d+\s?%/i,
];
const TENDER_PATTERN = /\b(cash|change|visa|mastercard|amex|discover|debit|credit|ebt|tend|tender)\b/i;
const REGULAR_PRICE_PATTERN = /\breg(ular)?\.?\s?price/i;
const PRICE_NOTE_PATTERN = /you\s?saved|total\s?savings|you\s?pay|\bwas\s?\$?\d/i;
const CONTAINER_PATTERN = /\b(tare|bottle\s?dep\w*|deposit|crv)\b/i;
/** The end of "1.08 lb @ 1.99 /lb TARE = .01". */
const TRAILING_TARE_PATTERN = /(?<=\d\.\d\d.*)tare\s?[=:\d.].*/i;
const DATE_PATTERN = /\b\d\d([/-])\d\d\1\d\d/;
const SAVING_PATTERN = /savings?(?![a-z])|\becpn/i;
const DISCOUNT_PATTERN = /\b(coupon|cpn|discount|promo)\b/i;
/** "2@ CHOCOLATE MILK", perhaps after a product code. */
const LEADING_COUNT_PATTERN = /(?<=^|^\d+\s)(?<count>[1-9]\d?)\s?@\s?(?=[a-z]{2})/i;

function classifyNonItemRow(text: string): ReceiptRow | null {
    const cents = findTrailingAmount(text)?.cents ?? null;
    const taxText = TAX_AND_BALANCE_PATTERN.exec(text)?.groups?.tax;
    if (SUBTOTAL_PATTERN.test(text)) {
        return {kind: 'subtotal', cents};
    }
    if (taxText || TOTAL_PATTERN.test(text)) {
        return {kind: 'total', cents, taxCents: findTrailingAmount(taxText ?? '')?.cents ?? null};
    }
    if (TAX_PATTERNS.some(pattern => pattern.test(text))) {
        return {kind: 'tax', cents};
    }
    if (TENDER_PATTERN.test(text)) {
        return {kind: 'tender'};
    }
    if (REGULAR_PRICE_PATTERN.test(text)) {
        return {kind: 'regularPrice'};
    }
    return [PRICE_NOTE_PATTERN, CONTAINER_PATTERN, DATE_PATTERN].some(pattern => pattern.test(text))
        ? {kind: 'ignored'}
        : null;
}

function classifyItemRow(text: string): ReceiptRow {
    const count = LEADING_COUNT_PATTERN.exec(text)?.groups?.count;
    const rest = text.replace(LEADING_COUNT_PATTERN, '');
    const split = splitAtQuantity(rest);
    const amount = findTrailingAmount(split?.after ?? rest);
    const description = split?.before ?? amount?.before ?? rest;
    const regularPrice = amount && findTrailingAmount(description);
    const hasRegularPrice = regularPrice !== null && !regularPrice.hasTaxFlag;
    const name = cleanName(hasRegularPrice ? regularPrice.before : description);

    if (amount && (amount.isNegative || DISCOUNT_PATTERN.test(text))) {
        return {kind: 'discount', name, cents: amount.cents};
    }
    if (SAVING_PATTERN.test(text)) {
        return amount ? {kind: 'saving', name, cents: amount.cents} : {kind: 'ignored'};
    }
    const quantity: Quantity | undefined = count
        ? {quantity: Number(count), unit: 'each', expectedCents: amount?.cents ?? null}
        : split?.quantity;
    return {
        kind: 'item',
        name,
        cents: amount?.cents ?? null,
        quantity: quantity && quantity.quantity > 0 ? quantity : null,
        hasRegularPrice,
    };
}

export function classifyRow(rowText: string): ReceiptRow {
    const text = rowText.replace(TRAILING_TARE_PATTERN, '');
    return classifyNonItemRow(text) ?? classifyItemRow(text);
}
