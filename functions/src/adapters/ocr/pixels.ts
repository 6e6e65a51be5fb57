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
}

/** Returns the image position of the point that is `along` and `across` pixels from the region's centre. */
export function getRegionPoint(region: TextRegion, along: number, across: number): {x: number; y: number} {
    const cos = Math.cos(region.angle);
    const sin = Math.sin(region.angle);
    return {x: region.x + along * cos - across * sin, y: region.y + along * sin + across * cos};
}

/** Returns the bilinearly interpolated value, from 0 to 1, of `channel` at a position. */
export function samplePixel({data, width, height}: Pixels, x: number, y: number, channel: number): number {
    const clampedX = Math.min(Math.max(x, 0), width - 1.001);
    const clampedY = Math.min(Math.max(y, 0), height - 1.001);
    const weightX = clampedX % 1;
    const weightY = clampedY % 1;
    const topIndex = (Math.floor(clampedY) * width + Math.floor(clampedX)) * 3 + channel;
    const sampleRow = (index: number): number => (data[index] ?? 0) * (1 - weightX) + (data[index + 3] ?? 0) * weightX;
    return (sampleRow(topIndex) * (1 - weightY) + sampleRow(topIndex + width * 3) * weightY) / 255;
}
