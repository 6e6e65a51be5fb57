import {AppError} from '../../../src/entities/errors';
import type {TextBox, TextRecognizer} from '../pantry/TextRecognizer';
import {loadPaddleModels, type PaddleModels} from './ocr/paddleModels';
import {getCurvePoint, reverseRegion, type Pixels, type TextRegion} from './ocr/pixels';

const READING_PIXEL_COUNT = 4_000_000;
/** Enough to find where the text is; the second pass spends all its pixels on that area. */
const OVERVIEW_PIXEL_COUNT = 500_000;
const DETECTION_PIXEL_COUNT = 1_000_000;
const DETECTION_STRIDE = 32;
/** In text heights. */
const TEXT_AREA_MARGIN = 3;
const MAX_REGION_COUNT = 500;
const ORIENTATION_SAMPLE_COUNT = 3;
const MIN_CONFIDENCE = 0.5;

type Size = Pick<Pixels, 'width' | 'height'>;

interface Area extends Size {
    left: number;
    top: number;
}

/** Returns the size of about `pixelCount` pixels with the proportions of `size`, each side a multiple of `stride`. */
function scaleSize(size: Size, pixelCount: number, stride: number): Size {
    const scale = Math.sqrt(pixelCount / (size.width * size.height));
    const scaleSide = (side: number): number => Math.ceil((side * scale) / stride) * stride;
    return {width: scaleSide(size.width), height: scaleSide(size.height)};
}

/** Decodes `image` upright. */
async function decodePixels(image: Buffer): Promise<Pixels> {
    const {default: sharp} = await import('sharp');
    try {
        const source = sharp(image, {autoOrient: true});
        const size = scaleSize((await source.metadata()).autoOrient, READING_PIXEL_COUNT, 1);
        const data = await source
            .resize({...size, fit: 'fill'})
            .flatten({background: 'white'})
            .toColourspace('srgb')
            .raw()
            .toBuffer();
        return {data, ...size};
    } catch {
        throw new AppError('image-invalid', `The image of byteCount=${image.length} is not a decodable photo`);
    }
}

function scaleRegion(region: TextRegion, scaleX: number, scaleY: number): TextRegion {
    const alongX = Math.cos(region.angle) * scaleX;
    const alongY = Math.sin(region.angle) * scaleY;
    const scale = Math.hypot(alongX, alongY);
    return {
        x: (region.x + 0.5) * scaleX,
        y: (region.y + 0.5) * scaleY,
        length: region.length * scale,
        height: region.height * scale,
        angle: Math.atan2(alongY, alongX),
        curve: region.curve.map(offset => offset * scale),
    };
}

/** Detection finds each line's axis but not which end it starts at, so a few lines are read both ways. */
async function orientRegions(models: PaddleModels, pixels: Pixels, regions: TextRegion[]): Promise<TextRegion[]> {
    const reversedRegions = regions.map(reverseRegion);
    const scoreSample = async (candidates: TextRegion[]): Promise<number> => {
        const sample = candidates.slice(Math.floor(candidates.length / 4)).slice(0, ORIENTATION_SAMPLE_COUNT);
        const results = await Promise.all(sample.map(region => models.readRegion(pixels, region)));
        return results.reduce((sum, {text, confidence}) => sum + text.length * confidence ** 3, 0);
    };
    return (await scoreSample(regions)) >= (await scoreSample(reversedRegions)) ? regions : reversedRegions;
}

function getCorners(region: TextRegion): TextBox['corners'] {
    const across = region.height / 2;
    return [
        getCurvePoint(region, 0, -across),
        getCurvePoint(region, 1, -across),
        getCurvePoint(region, 1, across),
        getCurvePoint(region, 0, across),
    ];
}

/** Detects the text of `area` at a resolution of `pixelCount`. The regions are in the coordinates of `pixels`. */
async function detectInArea(
    models: PaddleModels,
    pixels: Pixels,
    area: Area,
    pixelCount: number,
): Promise<TextRegion[]> {
    const {default: sharp} = await import('sharp');
    const size = scaleSize(area, pixelCount, DETECTION_STRIDE);
    const data = await sharp(pixels.data, {raw: {width: pixels.width, height: pixels.height, channels: 3}})
        .extract(area)
        .resize({...size, fit: 'fill'})
        .raw()
        .toBuffer();
    return (await models.detectRegions({data, ...size}))
        .map(region => scaleRegion(region, area.width / size.width, area.height / size.height))
        .map(region => ({...region, x: region.x + area.left, y: region.y + area.top}));
}

function getTextArea(regions: TextRegion[], {width, height}: Size): Area {
    const corners = regions.flatMap(getCorners);
    const margin = (TEXT_AREA_MARGIN * regions.reduce((sum, region) => sum + region.height, 0)) / regions.length;
    const left = Math.max(0, Math.floor(Math.min(...corners.map(({x}) => x)) - margin));
    const top = Math.max(0, Math.floor(Math.min(...corners.map(({y}) => y)) - margin));
    const right = Math.min(width, Math.ceil(Math.max(...corners.map(({x}) => x)) + margin));
    const bottom = Math.min(height, Math.ceil(Math.max(...corners.map(({y}) => y)) + margin));
    return {left, top, width: right - left, height: bottom - top};
}

/** Returns the photo's text regions, the longest first. */
async function detectRegions(models: PaddleModels, pixels: Pixels): Promise<TextRegion[]> {
    const photoArea = {left: 0, top: 0, width: pixels.width, height: pixels.height};
    const overview = await detectInArea(models, pixels, photoArea, OVERVIEW_PIXEL_COUNT);
    const textArea = overview.length > 0 ? getTextArea(overview, pixels) : photoArea;
    const regions = await detectInArea(models, pixels, textArea, DETECTION_PIXEL_COUNT);
    return regions.sort((first, second) => second.length - first.length).slice(0, MAX_REGION_COUNT);
}

/** Runs PaddleOCR on the CPU. The models load on first use, so other functions never pay for them. */
export function createOcrTextRecognizer(): TextRecognizer {
    let modelsPromise: Promise<PaddleModels> | undefined;
    return {
        async recognizeText(image) {
            const pixels = await decodePixels(image);
            const models = await (modelsPromise ??= loadPaddleModels());
            const regions = await detectRegions(models, pixels);
            const boxes: TextBox[] = [];
            for (const region of await orientRegions(models, pixels, regions)) {
                boxes.push({...(await models.readRegion(pixels, region)), corners: getCorners(region)});
            }
            return boxes.filter(box => box.text !== '' && box.confidence >= MIN_CONFIDENCE);
        },
    };
}
