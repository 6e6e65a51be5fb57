import type {Cover} from '../../../src/entities/cover';
import {COVER_WIDTH, createCoverSvg} from '../../../src/utils/artwork/tableSetting';

const IMAGE_WIDTH = 1200;
const SVG_DENSITY = 72;

/** Renders an illustrated cover as a 1200 × 800 JPEG, for link previews. */
export async function renderIllustrationImage(cover: Pick<Cover, 'dish' | 'cloth'>): Promise<Buffer> {
    const {default: sharp} = await import('sharp');
    const density = (SVG_DENSITY * IMAGE_WIDTH) / COVER_WIDTH;
    return sharp(Buffer.from(createCoverSvg(cover)), {density})
        .jpeg({quality: 85})
        .toBuffer();
}
