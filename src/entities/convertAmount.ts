import {convert, type Mass, type Volume} from 'convert';
import type {Amount} from './unit';

const WEIGHT_UNITS = new Map<string, Mass>(Object.entries({oz: 'oz', lb: 'lb', g: 'g', kg: 'kg'} as const));

const VOLUME_UNITS = new Map<string, Volume>(
    Object.entries({
        tsp: 'teaspoon',
        tbsp: 'tablespoon',
        cup: 'cup',
        'fl oz': 'fl oz',
        pt: 'pt',
        qt: 'qt',
        gal: 'gal',
        ml: 'ml',
        l: 'l',
    } as const),
);

const COUNT_SIZES = new Map(Object.entries({each: 1, dozen: 12}));

/** Converts within weight, volume or count. Returns null across them, because no density or piece size is guessed. */
export function convertAmount({qty, unit}: Amount, targetUnit: string): number | null {
    if (unit === targetUnit) {
        return qty;
    }
    const [weight, targetWeight] = [WEIGHT_UNITS.get(unit), WEIGHT_UNITS.get(targetUnit)];
    if (weight && targetWeight) {
        return convert(qty, weight).to(targetWeight);
    }
    const [volume, targetVolume] = [VOLUME_UNITS.get(unit), VOLUME_UNITS.get(targetUnit)];
    if (volume && targetVolume) {
        return convert(qty, volume).to(targetVolume);
    }
    const [count, targetCount] = [COUNT_SIZES.get(unit), COUNT_SIZES.get(targetUnit)];
    return count && targetCount ? (qty * count) / targetCount : null;
}

/** Adds up the amounts that convert to one another, each sum in the largest of its units that keeps it at 1 or more. */
export function sumAmounts(amounts: Amount[]): Amount[] {
    const [first] = amounts;
    if (!first) {
        return [];
    }
    const convertible = amounts.filter(amount => convertAmount(amount, first.unit) !== null);
    const ascendingSums = convertible
        .map(({unit}) => ({
            unit,
            qty: convertible.reduce((sum, amount) => sum + (convertAmount(amount, unit) ?? 0), 0),
        }))
        .sort((left, right) => left.qty - right.qty);
    const sum = ascendingSums.find(({qty}) => qty >= 1) ?? ascendingSums[ascendingSums.length - 1] ?? first;
    return [sum, ...sumAmounts(amounts.filter(amount => !convertible.includes(amount)))];
}

/** Rounds half a cent up, even where floating-point error left `cents` just below the half. */
export function roundCents(cents: number): number {
    return Math.round(Number(cents.toFixed(6)));
}
