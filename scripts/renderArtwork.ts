import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {COVER_CLOTHS, COVER_DISHES} from '../src/entities/cover';
import {BRAND_COLORS} from '../src/styles/colors';
import {LOGO_PATH, LOGO_STROKE_WIDTH} from '../src/utils/artwork/logo';
import {drawBox, drawCircle, drawRing, strokePath, transformShapes} from '../src/utils/artwork/svg';
import {createClothSvg, createDishSvg} from '../src/utils/artwork/tableSetting';
import {PROJECT_DIRECTORY} from './buildFunctions';

const SVG_DENSITY = 72;

/** Writes `svg` at `scale` times its size. The extension of `assetPath` selects the format. */
async function writeAsset(assetPath: string, svg: string, scale: number): Promise<void> {
    const outputPath = path.join(PROJECT_DIRECTORY, 'assets', assetPath);
    fs.mkdirSync(path.dirname(outputPath), {recursive: true});
    await sharp(Buffer.from(svg), {density: SVG_DENSITY * scale}).toFile(outputPath);
}

function createSquareSvg(...shapes: string[]): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" width="128" height="128" viewBox="-64 -64 128 128">${shapes.join('')}</svg>`;
}

function drawLogo(color: string, scale: number): string {
    return transformShapes({scale}, transformShapes({x: -24, y: -25}, strokePath(LOGO_PATH, color, LOGO_STROKE_WIDTH)));
}

const PLATE_WITH_LOGO =
    drawCircle(50, 'rgba(0,0,0,0.22)', 2, 3) +
    drawCircle(50, '#FBF8EF') +
    drawRing(45, BRAND_COLORS.brass, 1.4) +
    drawLogo(BRAND_COLORS.green, 1.4);

void Promise.all([
    ...COVER_CLOTHS.map(cloth => writeAsset(`covers/${cloth}.webp`, createClothSvg(cloth), 4)),
    ...COVER_DISHES.map(dish => writeAsset(`covers/${dish}.webp`, createDishSvg(dish), 5)),
    writeAsset('brand/app-icon.png', createSquareSvg(drawBox(128, 128, 0, BRAND_COLORS.green), PLATE_WITH_LOGO), 8),
    writeAsset('brand/app-icon-foreground.png', createSquareSvg(transformShapes({scale: 0.66}, PLATE_WITH_LOGO)), 8),
    writeAsset('brand/launch-logo.png', createSquareSvg(PLATE_WITH_LOGO), 4),
    writeAsset('brand/notification-icon.png', createSquareSvg(drawLogo(BRAND_COLORS.white, 2.6)), 2),
]);
