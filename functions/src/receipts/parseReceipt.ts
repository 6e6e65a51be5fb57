import type {Receipt, ReceiptLineItem} from '../../../src/entities/receipt';
import type {TextRow} from './groupRows';
import {classifyRows, parseItems, type ClassifiedRow, type ParsedItem} from './parseItems';
import {matchesPrice} from './quantities';

const MIN_TRUSTED_CONFIDENCE = 0.9;
/** When the items miss the subtotal, something was misread, so less is trusted. */
const MIN_TRUSTED_CONFIDENCE_ON_MISMATCH = 0.96;
/** Each group holds digits that look alike in worn print. */
const SIMILAR_DIGIT_GROUPS = ['0689', '568', '358', '17', '14'];

interface Subtotal {
    cents: number;
    confidence: number;
}

/** Returns the rows up to the total or, if that is unreadable, up to the tax or tender row that follows a subtotal. */
function dropFooter(rows: ClassifiedRow[]): ClassifiedRow[] {
    const firstPriceIndex = rows.findIndex(row => row.kind === 'item' && row.cents !== null);
    const endIndex = rows.findIndex((row, index) => {
        const followsSubtotal = rows[index - 1]?.kind === 'subtotal';
        const endsItems = row.kind === 'total' || (followsSubtotal && (row.kind === 'tax' || row.kind === 'tender'));
        return index > firstPriceIndex && endsItems;
    });
    return endIndex < 0 ? rows : rows.slice(0, endIndex + 1);
}

/** Returns the last printed subtotal or, where a store prints none, the total less its tax. */
function findSubtotal(rows: ClassifiedRow[]): Subtotal | null {
    const subtotal = rows.findLast(row => row.kind === 'subtotal');
    if (subtotal?.kind === 'subtotal') {
        return subtotal.cents === null ? null : {cents: subtotal.cents, confidence: subtotal.confidence};
    }
    const total = rows.at(-1);
    const taxes = rows.flatMap(row => (row.kind === 'tax' && row.cents !== null ? [row.cents] : []));
    if (total?.kind !== 'total' || total.cents === null || (total.taxCents === null && taxes.length === 0)) {
        return null;
    }
    const taxCents = total.taxCents ?? taxes.reduce((sum, cents) => sum + cents, 0);
    return {cents: total.cents - taxCents, confidence: total.confidence};
}

function sumItems(items: ParsedItem[]): number {
    return items.reduce((sum, item) => sum + item.priceCents - item.discountCents, 0);
}

function differsByOneSimilarDigit(firstCents: number, secondCents: number): boolean {
    const [first = '', second = ''] = [firstCents, secondCents].map(cents => String(cents).padStart(3, '0'));
    const pairs = [...first].map((digit, index) => [digit, second.charAt(index)]).filter(([a, b]) => a !== b);
    return (
        first.length === second.length &&
        pairs.length === 1 &&
        SIMILAR_DIGIT_GROUPS.some(group => pairs.flat().every(digit => group.includes(digit)))
    );
}

/** Returns `items` changed to add up to `subtotal` if there is one evident way to do so, and otherwise unchanged. */
function reconcileItems(items: ParsedItem[], subtotal: Subtotal): ParsedItem[] {
    const missingCents = subtotal.cents - sumItems(items);
    const discountedItems = items.map(item => ({...item, discountCents: item.discountCents + item.savingCents}));
    if (sumItems(discountedItems) === subtotal.cents) {
        return discountedItems.filter(item => item.priceCents > item.discountCents);
    }
    const suspects = items.filter(
        item =>
            item.confidence < Math.min(subtotal.confidence, MIN_TRUSTED_CONFIDENCE_ON_MISMATCH) &&
            item.priceCents + missingCents > item.discountCents &&
            !matchesPrice(item.quantity, item.priceCents) &&
            differsByOneSimilarDigit(item.priceCents, item.priceCents + missingCents),
    );
    // A repaired price is an inference, so a confidence of 0 has the chef check it.
    return items.map(item =>
        suspects.length === 1 && item === suspects[0]
            ? {...item, priceCents: item.priceCents + missingCents, confidence: 0}
            : item,
    );
}

/** Reads the purchased items from the printed rows of a US grocery receipt. */
export function parseReceipt(textRows: TextRow[]): Receipt {
    const rows = dropFooter(classifyRows(textRows));
    const subtotal = findSubtotal(rows);
    const items = subtotal ? reconcileItems(parseItems(rows), subtotal) : parseItems(rows);
    const isMismatch = subtotal !== null && sumItems(items) !== subtotal.cents;
    const minConfidence = isMismatch ? MIN_TRUSTED_CONFIDENCE_ON_MISMATCH : MIN_TRUSTED_CONFIDENCE;

    const lineItems = items.map(({name, priceCents, discountCents, quantity, confidence}): ReceiptLineItem => ({
        name,
        totalCents: priceCents - discountCents,
        quantity: quantity?.quantity ?? 1,
        unit: quantity?.unit ?? 'each',
        isDoubtful: confidence < minConfidence || (quantity !== null && !matchesPrice(quantity, priceCents)),
    }));
    return {lineItems, subtotalCents: subtotal?.cents ?? null};
}
