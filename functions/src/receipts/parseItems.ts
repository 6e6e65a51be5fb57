import {classifyRow, type ItemRow, type ReceiptRow} from './classifyRow';
import type {TextRow} from './groupRows';
import {matchesPrice, parseGarbledCount, type Quantity} from './quantities';

export type ClassifiedRow = ReceiptRow & TextRow;

export interface ParsedItem {
    name: string;
    priceCents: number;
    discountCents: number;
    /** Printed below the item, and taken to be part of `priceCents` unless the subtotal says otherwise. */
    savingCents: number;
    hasRegularPrice: boolean;
    quantity: Quantity | null;
    confidence: number;
}

/** The parts of an item that were printed on rows above its price. */
type PendingParts = Pick<ItemRow, 'name' | 'quantity'>;

const NO_PENDING_PARTS: PendingParts = {name: '', quantity: null};

export function classifyRows(rows: TextRow[]): ClassifiedRow[] {
    return rows.map(row => ({...row, ...classifyRow(row.text)}));
}

function applyDiscount(items: ParsedItem[], name: string, cents: number): void {
    // A voided entry repeats the name of an earlier item; any other discount belongs to the item above it.
    const compactName = name.replace(/\s/g, '');
    const voidedItem = items.findLast(
        item => item.name.replace(/\s/g, '') === compactName && item.priceCents - item.discountCents === cents,
    );
    const item = voidedItem ?? items.at(-1);
    if (item?.hasRegularPrice && !voidedItem) {
        item.savingCents += cents;
    } else if (item && cents <= item.priceCents - item.discountCents) {
        // A larger coupon covers several items, and the receipt does not say which.
        item.discountCents += cents;
    }
}

/** Adds `row` to `items`, or returns it as part of the next item. */
function addItemRow(items: ParsedItem[], row: ItemRow & TextRow, pending: PendingParts): PendingParts {
    const name = row.name || pending.name;
    if (row.cents !== null && name) {
        items.push({
            name,
            priceCents: row.cents,
            discountCents: 0,
            savingCents: 0,
            hasRegularPrice: row.hasRegularPrice,
            quantity: row.quantity ?? (matchesPrice(pending.quantity, row.cents) ? pending.quantity : null),
            confidence: row.confidence,
        });
        return NO_PENDING_PARTS;
    }
    // Stores print a quantity row either below or above its item; the arithmetic tells which.
    const quantity = row.quantity ?? parseGarbledCount(row.text);
    const lastItem = items.at(-1);
    if (lastItem && !lastItem.quantity && !name && matchesPrice(quantity, lastItem.priceCents)) {
        lastItem.quantity = quantity;
        return NO_PENDING_PARTS;
    }
    return {name, quantity};
}

/** Reads the items from the rows above the receipt's total. */
export function parseItems(rows: ClassifiedRow[]): ParsedItem[] {
    const items: ParsedItem[] = [];
    let pending = NO_PENDING_PARTS;
    for (const row of rows) {
        const lastItem = items.at(-1);
        if (row.kind === 'discount') {
            applyDiscount(items, row.name, row.cents);
        } else if (row.kind === 'saving' && lastItem) {
            lastItem.savingCents += row.cents;
        } else if (row.kind === 'regularPrice' && lastItem) {
            lastItem.hasRegularPrice = true;
        }
        pending = row.kind === 'item' ? addItemRow(items, row, pending) : NO_PENDING_PARTS;
    }
    return items.filter(item => item.priceCents > item.discountCents);
}
