import {getRegionPoint, type TextRegion} from './pixels';

const TEXT_THRESHOLD = 0.3;
const MIN_PIXEL_COUNT = 12;
/** The detector marks a shrunken core of each text run; this is PaddleOCR's ratio for growing it back. */
const UNCLIP_RATIO = 1.6;
/** A shorter blob has no reliable direction of its own. */
const MIN_ELONGATION = 5;

/** As a multiple of the core's height. */
const MAX_FRAGMENT_GAP = 1.3;

/** The length of one straight piece of a curve, as a multiple of the core's thickness. */
const CURVE_STEP = 3;

type Point = [x: number, y: number];

interface TextRun {
    points: Point[];
    region: TextRegion;
}

/** Returns the pixels of each 4-connected blob whose probability exceeds the threshold. */
function findBlobs(probabilities: Float32Array, width: number): Point[][] {
    const isUnvisitedText = new Uint8Array(probabilities.map(probability => Number(probability > TEXT_THRESHOLD)));
    const blobs: Point[][] = [];
    for (let start = isUnvisitedText.indexOf(1); start >= 0; start = isUnvisitedText.indexOf(1, start)) {
        const indexes = [start];
        isUnvisitedText[start] = 0;
        for (const index of indexes) {
            for (const neighbor of [
                index - width,
                index + width,
                index % width > 0 ? index - 1 : -1,
                index % width < width - 1 ? index + 1 : -1,
            ]) {
                if (isUnvisitedText[neighbor]) {
                    isUnvisitedText[neighbor] = 0;
                    indexes.push(neighbor);
                }
            }
        }
        blobs.push(indexes.map(index => [index % width, Math.floor(index / width)]));
    }
    return blobs.filter(blob => blob.length >= MIN_PIXEL_COUNT);
}

/** Returns the angle of the blob's principal axis. */
function getAxisAngle(blob: Point[]): number {
    const getMean = (select: (point: Point) => number): number =>
        blob.reduce((sum, point) => sum + select(point), 0) / blob.length;
    const meanX = getMean(([x]) => x);
    const meanY = getMean(([, y]) => y);
    return (
        Math.atan2(
            2 * getMean(([x, y]) => (x - meanX) * (y - meanY)),
            getMean(([x, y]) => (x - meanX) ** 2 - (y - meanY) ** 2),
        ) / 2
    );
}

function encloseBlob(blob: Point[], angle: number): TextRegion {
    const getExtent = (cos: number, sin: number): {center: number; size: number} => {
        const positions = blob.map(([x, y]) => x * cos + y * sin);
        const min = positions.reduce((first, second) => Math.min(first, second));
        const max = positions.reduce((first, second) => Math.max(first, second));
        return {center: (min + max) / 2, size: max - min + 1};
    };
    const along = getExtent(Math.cos(angle), Math.sin(angle));
    const across = getExtent(-Math.sin(angle), Math.cos(angle));
    const region = {x: 0, y: 0, length: along.size, height: across.size, angle, curve: []};
    return {...region, ...getRegionPoint(region, along.center, across.center)};
}

/** Returns the mean axis of `regions`. Angles are doubled, because an axis has no direction. */
function getMeanAngle(regions: TextRegion[], getWeight: (region: TextRegion) => number): number {
    const sumComponents = (component: (angle: number) => number): number =>
        regions.reduce((sum, region) => sum + getWeight(region) * component(2 * region.angle), 0);
    return Math.atan2(sumComponents(Math.sin), sumComponents(Math.cos)) / 2;
}

/** Measures the run in slices, so that curled text gets its own height and not that of its bounding rectangle. */
function fitCurve({points, region}: TextRun): TextRegion {
    const stepCount = Math.floor(region.length / (CURVE_STEP * (points.length / region.length)));
    if (stepCount < 3) {
        return region;
    }
    const cos = Math.cos(region.angle);
    const sin = Math.sin(region.angle);
    const slices = Array.from({length: stepCount + 1}, () => ({top: Infinity, bottom: -Infinity}));
    for (const [x, y] of points) {
        const along = (x - region.x) * cos + (y - region.y) * sin;
        const across = (y - region.y) * cos - (x - region.x) * sin;
        const slice = slices[Math.round((along / region.length + 0.5) * stepCount)];
        if (slice) {
            slice.top = Math.min(slice.top, across);
            slice.bottom = Math.max(slice.bottom, across);
        }
    }
    const heights = slices.map(({top, bottom}) => bottom - top + 1).filter(Number.isFinite);
    return {
        ...region,
        height: heights.sort((first, second) => first - second)[Math.floor(heights.length * 0.75)] ?? region.height,
        // A slice in the gap between two merged fragments has no points.
        curve: slices.map(({top, bottom}) => (top <= bottom ? (top + bottom) / 2 : 0)),
    };
}

function growRegion(core: TextRegion): TextRegion {
    const margin = (UNCLIP_RATIO * core.length * core.height) / (core.length + core.height);
    return {...core, length: core.length + margin, height: core.height + margin};
}

function areAdjacent(first: TextRegion, second: TextRegion): boolean {
    const along = (second.x - first.x) * Math.cos(first.angle) + (second.y - first.y) * Math.sin(first.angle);
    const across = (second.y - first.y) * Math.cos(first.angle) - (second.x - first.x) * Math.sin(first.angle);
    const height = Math.min(first.height, second.height);
    return (
        Math.abs(across) < height / 2 &&
        Math.abs(along) - (first.length + second.length) / 2 < MAX_FRAGMENT_GAP * height
    );
}

/** Joins blobs that would overlap once grown; read apart, they would repeat the character between them. */
function mergeFragments(runs: TextRun[]): TextRun[] {
    const merged: TextRun[] = [];
    for (const run of [...runs].sort((first, second) => second.region.length - first.region.length)) {
        const neighbor = merged.find(other => areAdjacent(other.region, run.region));
        if (neighbor) {
            neighbor.points = neighbor.points.concat(run.points);
            neighbor.region = encloseBlob(neighbor.points, neighbor.region.angle);
        } else {
            merged.push(run);
        }
    }
    return merged.length < runs.length ? mergeFragments(merged) : merged;
}

/** Converts the detector's probability map to text regions that all point the same way along the page. */
export function findTextRegions(probabilities: Float32Array, width: number): TextRegion[] {
    const blobs = findBlobs(probabilities, width).map(points => ({
        points,
        region: encloseBlob(points, getAxisAngle(points)),
    }));
    const longRegions = blobs
        .map(blob => blob.region)
        .filter(region => region.length >= MIN_ELONGATION * region.height);
    const pageAngle = getMeanAngle(longRegions, region => region.length);

    const runs = blobs.map(({points, region}) => {
        const getProximity = (other: TextRegion): number =>
            other.length ** 2 / (Math.hypot(other.x - region.x, other.y - region.y) + other.length) ** 3;
        const axisAngle = longRegions.includes(region) ? region.angle : getMeanAngle(longRegions, getProximity);
        return {
            points,
            region: encloseBlob(points, Math.cos(axisAngle - pageAngle) < 0 ? axisAngle + Math.PI : axisAngle),
        };
    });
    return mergeFragments(runs).map(fitCurve).map(growRegion);
}
