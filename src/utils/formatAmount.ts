import type {Amount} from '../entities/unit';
import {formatCents} from './formatMoney';

const FRACTIONS = [
    {value: 1 / 8, glyph: '⅛'},
    {value: 1 / 4, glyph: '¼'},
    {value: 1 / 3, glyph: '⅓'},
    {value: 1 / 2, glyph: '½'},
    {value: 2 / 3, glyph: '⅔'},
    {value: 3 / 4, glyph: '¾'},
];
const FRACTION_TOLERANCE = 0.005;

/** Scales and receipts show these in decimals; cooks measure everything else in fractions. */
const DECIMAL_UNITS = ['lb', 'oz', 'g', 'kg', 'ml', 'l'];

const PLURAL_UNITS = new Map(Object.entries({cup: 'cups', bunch: 'bunches', liter: 'liters'}));

/** Spells out "l", which reads as the digit 1. */
export function formatUnit(unit: string): string {
    return unit === 'l' ? 'liter' : unit;
}

/** Formats the number of an amount so that `parseQuantity` reads it back: "1.5" for pounds, "1½" for cups. */
export function formatQuantity({qty, unit}: Amount): string {
    const whole = Math.floor(qty);
    const fraction = FRACTIONS.find(({value}) => Math.abs(qty - whole - value) < FRACTION_TOLERANCE);
    if (fraction && !DECIMAL_UNITS.includes(unit)) {
        return `${whole || ''}${fraction.glyph}`;
    }
    return String(Number(qty < 1 ? qty.toPrecision(3) : qty.toFixed(2)));
}

/** "1.5 lb", "2 cups" */
export function formatAmount(amount: Amount): string {
    const quantity = formatQuantity(amount);
    const isPlural = amount.qty > 1 && quantity !== '1';
    const unit = formatUnit(amount.unit);
    return `${quantity} ${(isPlural && PLURAL_UNITS.get(unit)) || unit}`;
}

/** "1 cup + 200 g" */
export function formatAmounts(amounts: Amount[]): string {
    return amounts.map(formatAmount).join(' + ');
}

/** "$7.99/lb", "$0.79 each" */
export function formatUnitCost({unit, unitCostCents}: {unit: string; unitCostCents: number | null}): string {
    if (unitCostCents === null) {
        return 'No price yet';
    }
    return `${formatCents(unitCostCents)}${unit === 'each' ? ' each' : `/${formatUnit(unit)}`}`;
}
