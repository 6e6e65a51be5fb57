import type {TextBox} from '../pantry/TextRecognizer';

/** How far a box may sit above or below the line of its neighbour, as a fraction of the text height. */
const MAX_OFFSET = 0.6;
/** Makes the nearer of two equally aligned boxes the neighbour. */
const GAP_COST = 0.04;

export interface TextRow {
    text: string;
    confidence: number;
}

/** A box in page coordinates, where the text runs from left to right. */
interface Span {
    box: TextBox;
    left: number;
    right: number;
    y: number;
    height: number;
    slope: number;
}

function getDirection({corners: [start, end]}: TextBox): {x: number; y: number} {
    return {x: (end?.x ?? 0) - (start?.x ?? 0), y: (end?.y ?? 0) - (start?.y ?? 0)};
}

function toSpans(boxes: TextBox[]): Span[] {
    const total = boxes.map(getDirection).reduce((sum, {x, y}) => ({x: sum.x + x, y: sum.y + y}), {x: 0, y: 0});
    const pageAngle = Math.atan2(total.y, total.x);
    const cos = Math.cos(pageAngle);
    const sin = Math.sin(pageAngle);
    return boxes.map(box => {
        const xs = box.corners.map(({x, y}) => x * cos + y * sin);
        const [topLeft = 0, topRight = 0, bottomRight = 0, bottomLeft = 0] = box.corners.map(
            ({x, y}) => y * cos - x * sin,
        );
        const left = Math.min(...xs);
        const right = Math.max(...xs);
        return {
            box,
            left,
            right,
            y: (topLeft + bottomRight) / 2,
            height: bottomLeft - topLeft,
            slope: (topRight - topLeft) / (right - left),
        };
    });
}

function getCenterX(span: Span): number {
    return (span.left + span.right) / 2;
}

/** Paper curls, so the slope at a point is averaged from the long boxes around it. */
function getLocalSlope(spans: Span[], x: number, y: number): number {
    const weights = spans.map(
        span =>
            (span.right - span.left) ** 2 /
            (1 + (Math.hypot((getCenterX(span) - x) / 4, span.y - y) / span.height) ** 2),
    );
    return (
        spans.reduce((sum, span, index) => sum + span.slope * (weights[index] ?? 0), 0) /
        weights.reduce((sum, weight) => sum + weight, 0)
    );
}

/** Returns how unlikely it is that `second` follows `first` on one printed row, or Infinity if it cannot. */
function getLinkCost(spans: Span[], first: Span, second: Span): number {
    const height = Math.min(first.height, second.height);
    const gap = (second.left - first.right) / height;
    if (
        gap < -1.5 ||
        getCenterX(second) <= first.right - height / 2 ||
        second.left <= first.left ||
        Math.abs(second.y - first.y) > 4 * height
    ) {
        return Infinity;
    }
    const slope = getLocalSlope(spans, (first.right + second.left) / 2, (first.y + second.y) / 2);
    const expectedY =
        first.y + (first.slope * (first.right - first.left)) / 2 + slope * (getCenterX(second) - first.right);
    const offset = Math.abs(second.y - expectedY) / height;
    return offset > MAX_OFFSET ? Infinity : offset + GAP_COST * gap;
}

/** Joins text boxes into the receipt's printed rows, from top to bottom, whatever the photo's rotation. */
export function groupRows(boxes: TextBox[]): TextRow[] {
    const spans = toSpans(boxes);
    const links = spans
        .flatMap(first => spans.map(second => ({first, second, cost: getLinkCost(spans, first, second)})))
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

    const pageLeft = Math.min(...spans.map(span => span.left));
    const collectRow = (span: Span | undefined): Span[] => (span ? [span, ...collectRow(successors.get(span))] : []);
    return spans
        .filter(span => !linkedSpans.has(span))
        .map(span => ({
            row: collectRow(span),
            y: span.y - getLocalSlope(spans, getCenterX(span), span.y) * (getCenterX(span) - pageLeft),
        }))
        .sort((first, second) => first.y - second.y)
        .map(({row}) => ({
            text: row.map(span => span.box.text).join(' '),
            confidence: Math.min(...row.map(({box}) => (box.text.length > 2 ? box.confidence : 1))),
        }));
}
