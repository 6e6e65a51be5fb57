import type {TextBox} from '../pantry/TextRecognizer';

/** A box in page coordinates, where the text runs from left to right. */
export interface Span {
    box: TextBox;
    left: number;
    right: number;
    y: number;
    height: number;
    slope: number;
}

/** Boxes that follow each other on one printed row. `y` is where the row meets its column's left edge. */
export interface Chain {
    spans: Span[];
    first: Span;
    last: Span;
    y: number;
}

function getDirection({corners: [start, end]}: TextBox): {x: number; y: number} {
    return {x: (end?.x ?? 0) - (start?.x ?? 0), y: (end?.y ?? 0) - (start?.y ?? 0)};
}

export function toSpans(boxes: TextBox[]): Span[] {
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

export function getCenterX(span: Span): number {
    return (span.left + span.right) / 2;
}

/** Paper curls, so the slope at a point is averaged from the long boxes around it. */
export function getLocalSlope(spans: Span[], x: number, y: number): number {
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

/** Returns how far `second` lies below the line that continues `first`, in pixels. */
export function getLineOffset(spans: Span[], first: Span, second: Span): number {
    const slope = getLocalSlope(spans, (first.right + second.left) / 2, (first.y + second.y) / 2);
    const endY = first.y + (first.slope * (first.right - first.left)) / 2;
    const startY = second.y - (second.slope * (second.right - second.left)) / 2;
    return startY - endY - ((slope + second.slope) / 2) * (second.left - first.right);
}
