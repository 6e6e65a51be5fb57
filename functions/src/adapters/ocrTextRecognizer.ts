import {AppError} from '../../../src/entities/errors';
import type {TextBox, TextRecognizer} from '../pantry/TextRecognizer';
import {loadPaddleModels, type PaddleModels} from './ocr/paddleModels';
import {getRegionPoint, type Pixels, type TextRegion} from './ocr/pixels';

const READING_PIXEL_COUNT = 2_400_000;
const DETECTION_PIXEL_COUNT = 900_000;
const DETECTION_STRIDE = 32;
const MAX_REGION_COUNT = 500;
const ORIENTATION_SAMPLE_COUNT = 3;
const MIN_CONFIDENCE = 0.5;

/** Decodes `image` upright, scaled to about `pixelCount` pixels, with each side a multiple of `stride`. */
async function decodePixels(image: Buffer, pixelCount: number, stride: number): Promise<Pixels> {
    const {default: sharp} = await import('sharp');
    try {
        const source = sharp(image, {autoOrient: true});
        const size = (await source.metadata()).autoOrient;
        const scale = Math.sqrt(pixelCount / (size.width * size.height));
        const [width = 0, height = 0] = [size.width, size.height].map(
            side => Math.ceil((side * scale) / stride) * stride,
        );
        const data = await source
            .resize(width, height, {fit: 'fill'})
            .flatten({background: 'white'})
            .toColourspace('srgb')
            .raw()
            .toBuffer();
        return {data, width, height};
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
    };
}

/** Detection finds each line's axis but not which end it starts at, so a few lines are read both ways. */
async function orientRegions(models: PaddleModels, pixels: Pixels, regions: TextRegion[]): Promise<TextRegion[]> {
    const reversedRegions = regions.map(region => ({...region, angle: region.angle + Math.PI}));
    const scoreSample = async (candidates: TextRegion[]): Promise<number> => {
        const sample = candidates.slice(Math.floor(candidates.length / 4)).slice(0, ORIENTATION_SAMPLE_COUNT);
        const results = await Promise.all(sample.map(region => models.readRegion(pixels, region)));
        return results.reduce((sum, {text, confidence}) => sum + text.length * confidence ** 3, 0);
    };
    return (await scoreSample(regions)) >= (await scoreSample(reversedRegions)) ? regions : reversedRegions;
}

function getCorners(region: TextRegion): TextBox['corners'] {
    const along = region.length / 2;
    const across = region.height / 2;
    return [
        getRegionPoint(region, -along, -across),
        getRegionPoint(region, along, -across),
        getRegionPoint(region, along, across),
        getRegionPoint(region, -along, across),
    ];
}

/** Runs PaddleOCR on the CPU. The models load on first use, so other functions never pay for them. */
export function createOcrTextRecognizer(): TextRecognizer {
    let modelsPromise: Promise<PaddleModels> | undefined;
    return {
        async recognizeText(image) {
            const [pixels, detectionPixels] = await Promise.all([
                decodePixels(image, READING_PIXEL_COUNT, 1),
                decodePixels(image, DETECTION_PIXEL_COUNT, DETECTION_STRIDE),
            ]);
            const models = await (modelsPromise ??= loadPaddleModels());
            const regions = (await models.detectRegions(detectionPixels))
                .map(region =>
                    scaleRegion(region, pixels.width / detectionPixels.width, pixels.height / detectionPixels.height),
                )
                .sort((first, second) => second.length - first.length)
                .slice(0, MAX_REGION_COUNT);
            const boxes: TextBox[] = [];
            for (const region of await orientRegions(models, pixels, regions)) {
                boxes.push({...(await models.readRegion(pixels, region)), corners: getCorners(region)});
            }
            return boxes.filter(box => box.text !== '' && box.confidence >= MIN_CONFIDENCE);
        },
    };
}
