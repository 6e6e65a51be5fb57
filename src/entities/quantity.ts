import {numericQuantity} from 'numeric-quantity';
import {z} from 'zod';

export const MAX_QUANTITY = 100_000;

/** `numericQuantity` reads "1,5" as 15 and accepts exponents and underscores, none of which a cook means. */
const AMBIGUOUS_PATTERN = /[a-z_]|,(?!\d{3}(\D|$))/i;

/** Parses a typed amount: "2", ".5", "1 1/2" or "½". Returns null unless it is a finite number above zero. */
export function parseQuantity(input: string): number | null {
    const quantity = AMBIGUOUS_PATTERN.test(input) ? NaN : numericQuantity(input, {round: false});
    return Number.isFinite(quantity) && quantity > 0 ? quantity : null;
}

export const quantitySchema = z.number().positive().max(MAX_QUANTITY, 'Enter 100,000 or less.');

/** The text of an amount field, converted to a number. */
export const quantityTextSchema = z
    .string()
    .transform((text, context) => {
        const quantity = parseQuantity(text);
        if (quantity === null) {
            context.addIssue({code: 'custom', message: 'Enter an amount, like 2, 0.5 or 1 1/2.'});
            return z.NEVER;
        }
        return quantity;
    })
    .pipe(quantitySchema);
