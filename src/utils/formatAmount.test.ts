import fc from 'fast-check';
import {parseQuantity} from '../entities/quantity';
import {RECIPE_UNITS} from '../entities/unit';
import {formatAmount, formatQuantity} from './formatAmount';

it.each([
    [1.5, 'lb', '1.5 lb'],
    [1.5, 'cup', '1½ cups'],
    [1 / 3, 'cup', '⅓ cup'],
    [1.0000001, 'cup', '1 cup'],
    [0.004, 'oz', '0.004 oz'],
    [2, 'bunch', '2 bunches'],
])('formats %d %s as %j', (qty, unit, expected) => {
    expect(formatAmount({qty, unit})).toBe(expected);
});

it('formats a quantity so that editing it unchanged keeps it within a hundredth', () => {
    const property = fc.property(
        fc.integer({min: 1, max: 100_000}),
        fc.constantFrom(...RECIPE_UNITS),
        (count, unit) => {
            const qty = count / 240;
            return Math.abs(parseQuantity(formatQuantity({qty, unit}))! - qty) < 0.01;
        },
    );

    fc.assert(property, {seed: 7, numRuns: 300});
});
