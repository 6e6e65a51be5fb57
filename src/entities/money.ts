import currency from 'currency.js';
import {z} from 'zod';

export const MAX_AMOUNT_CENTS = 10_000_000;

const DOLLAR_AMOUNT_PATTERN = /^\$?\s*(?=\.?\d)(\d{1,3}(,\d{3})+|\d*)(\.\d{0,2})?$/;

/** Parses a typed dollar amount. Returns null for a negative amount, fractions of a cent or misplaced commas. */
export function parseCents(input: string): number | null {
    const amount = input.trim();
    if (!DOLLAR_AMOUNT_PATTERN.test(amount)) {
        return null;
    }
    const cents = currency(amount).intValue;
    return Number.isSafeInteger(cents) ? cents : null;
}

export const priceCentsSchema = z
    .number()
    .int()
    .min(1, 'Enter an amount above $0.')
    .max(MAX_AMOUNT_CENTS, 'Enter $100,000 or less.');

/** The text of a dollar field, converted to cents. */
export const dollarTextSchema = z.string().transform((text, context) => {
    const cents = parseCents(text);
    if (cents === null) {
        context.addIssue({code: 'custom', message: 'Enter a dollar amount, like 85 or 85.50.'});
        return z.NEVER;
    }
    return cents;
});
