import {findTrailingAmount} from './amounts';
import {getLineOffset, type Chain, type Span} from './spans';

/** An amount with nothing but a sign and tax flags around it. */
const PRICE_BOX_PATTERN = /^\W{0,3}\d{0,4}\s?[.,]\s?\d\d.{0,4}$/;
/** How far the column extends to each side of a price, in text heights. */
const COLUMN_MARGIN = 1.5;

/** Offsets are in text heights, and the costs are relative to a change in shift of one text height. */
const MAX_OFFSET = 1.3;
const OFFSET_COST = 0.3;
const MAX_SHIFT_COST = 1;
const UNPAIRED_PRICE_COST = 1.5;
/** A row that ends in an amount of its own, such as "2 @ 1.34", less often has a price as well. */
const SECOND_AMOUNT_COST = 0.5;

export interface Columns {
    descriptionSpans: Span[];
    priceSpans: Span[];
}

/** The last pair of a partial alignment, with the cost of all its pairs. */
interface Pairing {
    rowIndex: number;
    priceIndex: number;
    /** How far the price lies below the start of its row. */
    shift: number;
    cost: number;
    previous: Pairing | null;
}

/** Returns the prices of the rightmost well-filled column; others hold unit prices, savings or regular prices. */
function findColumnPrices(spans: Span[]): Span[] {
    const prices = spans.filter(span => PRICE_BOX_PATTERN.test(span.box.text));
    const columns = prices
        .sort((first, second) => second.left - first.left)
        .map(price => prices.filter(other => other.left < price.right && other.right > price.left));
    const maxPriceCount = Math.max(...columns.map(column => column.length));
    return columns.find(column => column.length > maxPriceCount / 2) ?? [];
}

/** Splits the page at its price column. Text beyond the column, such as a second receipt, is in neither part. */
export function splitColumns(spans: Span[]): Columns {
    const prices = findColumnPrices(spans);
    if (prices.length === 0) {
        return {descriptionSpans: spans, priceSpans: []};
    }
    const columns: Columns = {descriptionSpans: [], priceSpans: []};
    for (const span of spans) {
        // Perspective slants the column, so its edges are taken from the nearest price.
        const price = prices.reduce((nearest, other) =>
            Math.abs(other.y - span.y) < Math.abs(nearest.y - span.y) ? other : nearest,
        );
        const margin = COLUMN_MARGIN * price.height;
        if (span.left < price.left - margin || span.right < price.left) {
            columns.descriptionSpans.push(span);
        } else if (span.left < price.right + margin) {
            columns.priceSpans.push(span);
        }
    }
    return columns;
}

/**
 * Maps each index of `rows` to the index of its price; both lists run from top to bottom. A fold can shift prices
 * by a whole row, but it keeps their order and shifts neighbours alike. So this finds the order-preserving alignment
 * whose shifts change least from one row to the next.
 */
export function alignPrices(spans: Span[], rows: Chain[], prices: Chain[]): Map<number, number> {
    const start: Pairing = {rowIndex: -1, priceIndex: -1, shift: 0, cost: 0, previous: null};
    const pairings = [start];
    const getSkipCost = (previous: Pairing, priceIndex: number): number =>
        UNPAIRED_PRICE_COST * (priceIndex - previous.priceIndex - 1);
    const getCheapest = (candidates: Pairing[]): Pairing =>
        candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));

    for (const [priceIndex, price] of prices.entries()) {
        for (const [rowIndex, row] of rows.entries()) {
            const offset = Math.abs(getLineOffset(spans, row.last, price.first)) / price.first.height;
            if (offset <= MAX_OFFSET) {
                const shift = price.first.y - row.y;
                const pairCost =
                    OFFSET_COST * offset + (findTrailingAmount(row.last.box.text) ? SECOND_AMOUNT_COST : 0);
                const candidates = pairings
                    .filter(previous => previous.rowIndex < rowIndex && previous.priceIndex < priceIndex)
                    .map(previous => {
                        const shiftChange = Math.abs(shift - previous.shift) / price.first.height;
                        const shiftCost = previous === start ? offset : Math.min(shiftChange, MAX_SHIFT_COST);
                        const cost = previous.cost + getSkipCost(previous, priceIndex) + pairCost + shiftCost;
                        return {rowIndex, priceIndex, shift, cost, previous};
                    });
                pairings.push(getCheapest(candidates));
            }
        }
    }

    const priceIndexes = new Map<number, number>();
    let pairing = getCheapest(pairings.map(last => ({...last, cost: last.cost + getSkipCost(last, prices.length)})));
    for (; pairing.previous; pairing = pairing.previous) {
        priceIndexes.set(pairing.rowIndex, pairing.priceIndex);
    }
    return priceIndexes;
}
