import {MAX_INGREDIENT_NAME_LENGTH} from '../../../../src/entities/ingredient';
import {parseQuantity} from '../../../../src/entities/quantity';
import type {PurchaseUnit} from '../../../../src/entities/unit';
import {ABBREVIATIONS, IGNORED_WORDS} from './abbreviations';
import {splitJoinedWords} from './splitJoinedWords';

export interface PackageSize {
    qty: number;
    unit: PurchaseUnit;
}

/** The size of each printed unit, in a purchase unit. */
const PRINTED_UNITS: Record<string, PackageSize> = {
    floz: {qty: 1, unit: 'fl oz'},
    oz: {qty: 1, unit: 'oz'},
    z: {qty: 1, unit: 'oz'},
    lbs: {qty: 1, unit: 'lb'},
    lb: {qty: 1, unit: 'lb'},
    '#': {qty: 1, unit: 'lb'},
    kg: {qty: 1, unit: 'kg'},
    gal: {qty: 1, unit: 'gal'},
    g: {qty: 0.001, unit: 'kg'},
    ml: {qty: 0.001, unit: 'l'},
    ltr: {qty: 1, unit: 'l'},
    l: {qty: 1, unit: 'l'},
    qt: {qty: 1, unit: 'qt'},
    pt: {qty: 16, unit: 'fl oz'},
    ct: {qty: 1, unit: 'each'},
    dozen: {qty: 1, unit: 'dozen'},
    doz: {qty: 1, unit: 'dozen'},
    dz: {qty: 1, unit: 'dozen'},
};

const COUNTED_SIZE_PATTERN = new RegExp(
    String.raw`(?<amount>\d+/\d+|\d*\.?\d+) ?(?<unit>fl oz|${Object.keys(PRINTED_UNITS).join('|')})(?![a-z])`,
);
const SINGLE_SIZE_PATTERN = /\b(?<unit>gal|qt|pt|dozen|doz|dz)\b/;

/** Splits a printed item such as "UNSLTD BTR 16OZ" into a readable name and the package size, if it has one. */
export function parseItemName(printedText: string): {name: string; packageSize: PackageSize | null} {
    // OCR reads the O of "16OZ" as a zero.
    const text = printedText.toLowerCase().replace(/(\d ?)0z\b/, '$1oz');
    const sizeMatch = COUNTED_SIZE_PATTERN.exec(text) ?? SINGLE_SIZE_PATTERN.exec(text);
    const {amount = '1', unit = ''} = sizeMatch?.groups ?? {};
    const printedUnit = PRINTED_UNITS[unit.replace(' ', '')];
    const qty = parseQuantity(amount);

    const words = text
        .replace(sizeMatch?.[0] ?? '', ' ')
        .split(/[\s,/]+/)
        .flatMap(splitJoinedWords)
        .filter(word => word && !IGNORED_WORDS.has(word))
        .map(word => ABBREVIATIONS.get(word) ?? word);
    const name = (words.join(' ') || text.trim() || 'item').slice(0, MAX_INGREDIENT_NAME_LENGTH).trim();
    return {
        name: name.charAt(0).toUpperCase() + name.slice(1),
        packageSize: printedUnit && qty ? {qty: qty * printedUnit.qty, unit: printedUnit.unit} : null,
    };
}
