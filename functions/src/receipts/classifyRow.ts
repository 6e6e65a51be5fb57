import type {ReceiptLineItem} from '../../../src/entities/receipt';

export interface Quantity extends Pick<ReceiptLineItem, 'quantity' | 'unit'> {
    /** What the quantity costs at its printed unit price, if that was readable. */
    expectedCents: number | null;
}

export type ReceiptRow =
    | {kind: 'subtotal' | 'total'; cents: number | null}
    | {kind: 'discount'; name: string; cents: number | null}
    | {kind: 'ignored'}
    /** Any part may be on a row of its own. `name` is empty if the row has none. */
    | {kind: 'item'; name: string; cents: number | null; quantity: Quantity | null};

/** An amount that ends a row, followed only by a minus sign and tax flags. OCR often reads the flag O as 0. */
const AMOUNT_PATTERN =
    /(-\s?)?\$?\s?(\d{1,4}|(?<=^|[\s$]))(?:\s?[.,]\s?|(?<=\s\d{1,2})\s(?=\d\d\s?[A-Z]\W*$))(\d{2})\s?(-)?(?:\s?[A-Z*]{1,2}|\s?[0-8]){0,2}\s?(-)?[\s.:,'|]*$/i;
const WEIGHT_PATTERN =
    /(\d*[.,]\s?\d{1,3}|\d+)\s?([l1I]bs?|oz|kg)\.?\s?(?:@|at\b|[a0e8]?\s?(?=1\s?[l1I]b\s?\/|\$?\d*\.\d\d\s?\/))(.*)/i;
const COUNT_PATTERN = /(?<![\d.])(\d{1,2})\s?(?:ea)?\s?(?:@|at(?=[\s\d])|x(?=\s\$?\d*\.\d\d))(.*)/i;
/** "0.49", or "2 for 5.00" and "2/5.00". */
const UNIT_PRICE_PATTERN =
    /(?:(\d{1,2})\s?(?:for|\/)\s?)?\$?(\d*)[.,]\s?(\d{2})(?:\s?\/?\s?(?:[l1I]b|oz|kg|each|ea))?/i;

const SUBTOTAL_PATTERN = /s[uo]b\s?-?[t1i][o0]?[t1i]a|net sales/i;
const TOTAL_PATTERN =
    /^\W*(grand |order )?([t1][o0][t1]a[l1i]|balance|bal\b|amount due)(\s?(due|sale|purchase))?\W*\$?\s?[\d.,\s]*$/i;
const NOT_ITEM_PATTERN =
    /^\W*(sales |state |ma |ri )?tax(?![a-z]{3})|\btax\s?[\d$]|\.\d+\s?%|\b(cash|change|visa|mastercard|amex|discover|debit|credit|ebt|tend|tender|you saved|total savings|reg(ular)?\.? price|price you pay|was(?=\s?\$?\d)|tare|bottle dep\w*|deposit|crv)\b/i;
const DISCOUNT_PATTERN = /\b(coupon|cpn|discount|savings?|promo)\b/i;

function toCents(dollars: string | undefined, cents: string | undefined): number {
    return Number(dollars || 0) * 100 + Number(cents);
}

/** Splits a row at its "2.51 lb @ 1.44" or "2 @ 1.99". Returns the text before it and after its unit price. */
function splitAtQuantity(text: string): {before: string; quantity: Quantity; after: string} | null {
    const weight = WEIGHT_PATTERN.exec(text);
    const match = weight ?? COUNT_PATTERN.exec(text);
    const amount = Number(match?.[1]?.replace(',', '.').replace(' ', ''));
    const priceText = match?.[match.length - 1]?.replace(/^\s?1\s?[l1I]b\s?\//i, '') ?? '';
    const price = UNIT_PRICE_PATTERN.exec(priceText);
    if (!match || !price || !(amount > 0)) {
        return null;
    }
    const weightUnit = weight?.[2]?.toLowerCase();
    const unit = weightUnit === 'oz' || weightUnit === 'kg' ? weightUnit : 'lb';
    const expectedCents = Math.round((amount * toCents(price[2], price[3])) / Number(price[1] ?? 1));
    return {
        before: text.slice(0, match.index),
        quantity: {quantity: amount, unit: weight ? unit : 'each', expectedCents},
        after: priceText.slice(price.index + price[0].length),
    };
}

/** Removes product codes, the flags around them, and stray marks. Returns "" if no word is left. */
function cleanName(text: string): string {
    const name = text
        .trim()
        .replace(/^\W*(?:[A-Z]\s?)?\d{4,}\s*(?=[A-Z]|\d+\D)/i, '')
        .replace(/\s*\d{4,}(\s[A-Z])?$|\s*\d[\dO]{7,}.{0,6}$/, '')
        .replace(/^\W*(WT\s)?|[\s.*$:-]+$/g, '')
        .replace(/(?<=[A-Z])0(?=[A-Z]|\s[A-Z]|$)/g, 'O')
        .replace(/\s+/g, ' ');
    return /[a-z]{2}/i.test(name) ? name : '';
}

export function classifyRow(text: string): ReceiptRow {
    const split = splitAtQuantity(text);
    const amount = AMOUNT_PATTERN.exec(split?.after ?? text);
    const cents = amount && toCents(amount[2], amount[3]);
    if (SUBTOTAL_PATTERN.test(text)) {
        return {kind: 'subtotal', cents};
    }
    if (TOTAL_PATTERN.test(text)) {
        return {kind: 'total', cents};
    }
    if (NOT_ITEM_PATTERN.test(text)) {
        return {kind: 'ignored'};
    }
    const name = cleanName(split?.before ?? text.slice(0, amount?.index));
    if (amount && (amount[1] || amount[4] || amount[5] || DISCOUNT_PATTERN.test(text))) {
        return {kind: 'discount', name, cents};
    }
    return {kind: 'item', name, cents, quantity: split?.quantity ?? null};
}
