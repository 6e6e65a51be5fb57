/** Interleaved 8-bit RGB. */
export interface Pixels {
    data: Buffer;
    width: number;
    height: number;
}

/** A rotated rectangle around a run of text. `angle` is the reading direction, in radians from the x axis. */
export interface TextRegion {
    x: number;
    y: number;
    length: number;
    height: number;
    angle: number;
    /** How far curled text lies below the rectangle's axis, in pixels, at even steps from its start to its end. */
    curve: number[];
}

function interpolate(start: number | undefined, end: number | undefined, fraction: number): number {
    return (start ?? 0) * (1 - fraction) + (end ?? 0) * fraction;
}

/** Returns the image position of the point that is `along` and `across` pixels from the region's centre. */
export function getRegionPoint(region: TextRegion, along: number, across: number): {x: number; y: number} {
    const cos = Math.cos(region.angle);
    const sin = Math.sin(region.angle);
    return {x: region.x + along * cos - across * sin, y: region.y + along * sin + across * cos};
}

/** Returns the image position on the text's centre line at `progress`, from 0 (start) to 1 (end), moved by `across`. */
export function getCurvePoint(region: TextRegion, progress: number, across: number): {x: number; y: number} {
    const position = progress * (region.curve.length - 1);
    const offset = interpolate(region.curve[Math.floor(position)], region.curve[Math.ceil(position)], position % 1);
    return getRegionPoint(region, (progress - 0.5) * region.length, offset + across);
}

/** Returns the same area with the opposite reading direction. */
export function reverseRegion(region: TextRegion): TextRegion {
    return {...region, angle: region.angle + Math.PI, curve: region.curve.map(offset => -offset).reverse()};
}

/** Returns the bilinearly interpolated value, from 0 to 1, of `channel` at a position. */
export function samplePixel({data, width, height}: Pixels, x: number, y: number, channel: number): number {
    const clampedX = Math.min(Math.max(x, 0), width - 1.001);
    const clampedY = Math.min(Math.max(y, 0), height - 1.001);
    const left = Math.floor(clampedX);
    const top = Math.floor(clampedY);
    const topIndex = (top * width + left) * 3 + channel;
    const bottomIndex = topIndex + width * 3;
    const topValue = interpolate(data[topIndex], data[topIndex + 3], clampedX - left);
    const bottomValue = interpolate(data[bottomIndex], data[bottomIndex + 3], clampedX - left);
    return interpolate(topValue, bottomValue, clampedY - top) / 255;
}
