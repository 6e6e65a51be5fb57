import type {TextBox} from '../pantry/TextRecognizer';
import {alignPrices, splitColumns} from './priceColumn';
import {cleanPriceBoxes} from './priceText';
import {getCenterX, getLineOffset, getLocalSlope, toSpans, type Chain, type Span} from './spans';

/** How far a box may sit above or below the line of its neighbour, as a fraction of the text height. */
const MAX_OFFSET = 0.6;
/** Makes the nearer of two equally aligned boxes the neighbour. */
const GAP_COST = 0.04;
/** A shorter box is a tax flag or a speck. */
const MIN_TEXT_LENGTH = 3;

export interface TextRow {
    text: string;
    confidence: number;
}

/** Returns how unlikely it is that `second` follows `first` on one printed row, or Infinity if it cannot. */
function getLinkCost(pageSpans: Span[], first: Span, second: Span): number {
    const height = Math.min(first.height, second.height);
    const gap = (second.left - first.right) / height;
    const isToTheRight = gap >= -1.5 && getCenterX(second) > first.right - height / 2 && second.left > first.left;
    if (!isToTheRight || Math.abs(second.y - first.y) > 4 * height) {
        return Infinity;
    }
    const offset = Math.abs(getLineOffset(pageSpans, first, second)) / height;
    return offset > MAX_OFFSET ? Infinity : offset + GAP_COST * gap;
}

/** Links `spans` to their neighbours, the cheapest links first. Returns the chains from top to bottom. */
function linkSpans(pageSpans: Span[], spans: Span[]): Chain[] {
    const links = spans
        .flatMap(first => spans.map(second => ({first, second, cost: getLinkCost(pageSpans, first, second)})))
        .filter(link => link.cost < Infinity)
        .sort((firstLink, secondLink) => firstLink.cost - secondLink.cost);
    const successors = new Map<Span, Span>();
    const linkedSpans = new Set<Span>();
    for (const {first, second} of links) {
        if (!successors.has(first) && !linkedSpans.has(second)) {
            successors.set(first, second);
            linkedSpans.add(second);
        }
    }

    const left = Math.min(...spans.map(span => span.left));
    const collectSpans = (span: Span | undefined): Span[] =>
        span ? [span, ...collectSpans(successors.get(span))] : [];
    return spans
        .filter(span => !linkedSpans.has(span))
        .map(first => {
            const chainSpans = collectSpans(first);
            const slope = getLocalSlope(pageSpans, getCenterX(first), first.y);
            const y = first.y - slope * (getCenterX(first) - left);
            return {spans: chainSpans, first, last: chainSpans[chainSpans.length - 1] ?? first, y};
        })
        .filter(chain => chain.spans.some(span => span.box.text.length >= MIN_TEXT_LENGTH))
        .sort((first, second) => first.y - second.y);
}

function getBoxes(chain: Chain | undefined): TextBox[] {
    return chain?.spans.map(span => span.box) ?? [];
}

function toTextRow(boxes: TextBox[]): TextRow {
    return {
        text: boxes.map(box => box.text).join(' '),
        confidence: Math.min(...boxes.filter(box => box.text.length >= MIN_TEXT_LENGTH).map(box => box.confidence)),
    };
}

/** Joins text boxes into the receipt's printed rows, from top to bottom, whatever the photo's rotation. */
export function groupRows(boxes: TextBox[]): TextRow[] {
    const spans = toSpans(boxes);
    const {descriptionSpans, priceSpans} = splitColumns(spans);
    const rows = linkSpans(spans, descriptionSpans);
    const prices = linkSpans(spans, priceSpans);
    const priceIndexes = alignPrices(spans, rows, prices);
    return rows.map((row, rowIndex) => {
        const price = prices[priceIndexes.get(rowIndex) ?? -1];
        return toTextRow([...getBoxes(row), ...cleanPriceBoxes(getBoxes(price))]);
    });
}
