/** Functions that return SVG markup. A shape is centred on the origin unless it takes coordinates. */

export function drawCircle(radius: number, fill: string, x = 0, y = 0): string {
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawRing(radius: number, stroke: string, width: number): string {
    return `<circle r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
}

export function drawEllipse(radiusX: number, radiusY: number, fill: string, x = 0, y = 0): string {
    return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawBox(width: number, height: number, cornerRadius: number, fill: string): string {
    return `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function fillPath(path: string, fill: string): string {
    return `<path d="${path}" fill="${fill}"/>`;
}

export function strokePath(path: string, stroke: string, width: number): string {
    return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export interface Placement {
    x?: number;
    y?: number;
    /** Clockwise degrees. */
    angle?: number;
    scale?: number;
}

export function transformShapes({x = 0, y = 0, angle = 0, scale = 1}: Placement, ...shapes: string[]): string {
    return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${shapes.join('')}</g>`;
}

export function repeatShape(count: number, draw: (index: number) => string): string {
    return Array.from({length: count}, (_, index) => draw(index)).join('');
}

/** Spaces `count` copies evenly on a circle, each with its top pointing outward. */
export function arrangeRadially(count: number, radius: number, shape: string, startAngle = 0): string {
    return repeatShape(count, index =>
        transformShapes({angle: startAngle + (index * 360) / count}, transformShapes({y: -radius}, shape)),
    );
}

const GOLDEN_ANGLE = 137.5;

/** Spreads `count` copies over a disc in a sunflower spiral, which looks scattered and is the same every time. */
export function scatterShape(count: number, radius: number, shape: string, startAngle = 0): string {
    return repeatShape(count, index =>
        transformShapes(
            {angle: startAngle + index * GOLDEN_ANGLE},
            transformShapes({x: radius * Math.sqrt((index + 0.5) / count), angle: index * 67}, shape),
        ),
    );
}
