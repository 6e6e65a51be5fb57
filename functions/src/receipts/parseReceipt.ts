import type {Receipt, ReceiptLineItem} from '../../../src/entities/receipt';
import {classifyRow, type Quantity} from './classifyRow';
import type {TextRow} from './groupRows';

const MIN_TRUSTED_CONFIDENCE = 0.9;
/** When the items miss the subtotal, something was misread, so less is trusted. */
const MIN_TRUSTED_CONFIDENCE_ON_MISMATCH = 0.96;

interface ParsedItem {
    name: string;
    priceCents: number;
    discountCents: number;
    quantity: Quantity | null;
    confidence: number;
}

function matchesPrice(quantity: Quantity | null, priceCents: number): boolean {
    return quantity !== null && quantity.expectedCents !== null && Math.abs(quantity.expectedCents - priceCents) <= 1;
}

function parseRows(rows: TextRow[]): {items: ParsedItem[]; subtotalCents: number | null} {
    const items: ParsedItem[] = [];
    let subtotalCents: number | null = null;
    let pendingName = '';
    let pendingQuantity: Quantity | null = null;

    for (const {text, confidence} of rows) {
        const row = classifyRow(text);
        const lastItem = items[items.length - 1];
        if (row.kind === 'total' && lastItem) {
            break;
        }
        if (row.kind === 'subtotal') {
            subtotalCents = row.cents;
        } else if (row.kind === 'discount' && lastItem) {
            // A voided entry repeats the name of an earlier item; any other discount belongs to the item above it.
            const voidedItem = items.findLast(
                item => item.name === row.name && item.priceCents - item.discountCents === row.cents,
            );
            (voidedItem ?? lastItem).discountCents += row.cents ?? 0;
        } else if (row.kind === 'item' && row.cents !== null) {
            const name = row.name || pendingName;
            const quantity = row.quantity ?? (matchesPrice(pendingQuantity, row.cents) ? pendingQuantity : null);
            if (name) {
                items.push({name, priceCents: row.cents, discountCents: 0, quantity, confidence});
            }
        } else if (row.kind === 'item' && row.quantity) {
            // Stores print a quantity row either below or above its item; the arithmetic tells which.
            if (lastItem && !lastItem.quantity && !pendingName && matchesPrice(row.quantity, lastItem.priceCents)) {
                lastItem.quantity = row.quantity;
            } else {
                pendingQuantity = row.quantity;
                pendingName = row.name || pendingName;
                continue;
            }
        }
        pendingName = row.kind === 'item' && row.cents === null && !row.quantity ? row.name : '';
        pendingQuantity = null;
    }
    return {items, subtotalCents};
}

/** Reads the purchased items from the printed rows of a US grocery receipt. */
export function parseReceipt(rows: TextRow[]): Receipt {
    const {items, subtotalCents} = parseRows(rows);
    const purchasedItems = items.filter(item => item.priceCents > item.discountCents);
    const sumCents = purchasedItems.reduce((sum, item) => sum + item.priceCents - item.discountCents, 0);
    const minConfidence =
        subtotalCents === null || sumCents === subtotalCents
            ? MIN_TRUSTED_CONFIDENCE
            : MIN_TRUSTED_CONFIDENCE_ON_MISMATCH;

    const lineItems = purchasedItems.map(
        ({name, priceCents, discountCents, quantity, confidence}): ReceiptLineItem => ({
            name,
            totalCents: priceCents - discountCents,
            quantity: quantity?.quantity ?? 1,
            unit: quantity?.unit ?? 'each',
            isDoubtful: confidence < minConfidence || (quantity !== null && !matchesPrice(quantity, priceCents)),
        }),
    );
    return {lineItems, subtotalCents};
}
