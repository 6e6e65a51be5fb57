import type {Cover, CoverCloth, CoverDish} from '../../entities/cover';
import {DISH_DRAWINGS} from './dishes';
import {drawSprig, SHADOW} from './ingredients';
import {
    drawBox,
    drawCircle,
    drawEllipse,
    drawRing,
    repeatShape,
    scatterShape,
    strokePath,
    transformShapes,
} from './svg';

export const COVER_WIDTH = 360;
export const COVER_HEIGHT = 240;

export const CLOTH_COLORS: Record<CoverCloth, string> = {
    forest: '#1F4F3B',
    navy: '#254E6E',
    wine: '#7A2233',
    mustard: '#C4922B',
    terracotta: '#B5573A',
    plum: '#553A63',
};

const THREAD = 'rgba(255,255,255,0.08)';
const BRASS = '#B8913D';

const CHECKS = repeatShape(
    11,
    index => strokePath(`M${index * 36} 0V240`, THREAD, 14) + strokePath(`M0 ${index * 36 + 12}H360`, THREAD, 14),
);
const STRIPES = repeatShape(
    13,
    index => strokePath(`M${index * 30} 0V240`, THREAD, 9) + strokePath(`M${index * 30 + 10} 0V240`, THREAD, 2),
);
const DOTS = repeatShape(176, index =>
    drawCircle(
        2.6,
        'rgba(255,255,255,0.13)',
        (index % 16) * 24 + (Math.floor(index / 16) % 2) * 12,
        Math.floor(index / 16) * 24,
    ),
);

const NAPKIN =
    transformShapes({x: 2, y: 3}, drawBox(56, 140, 3, SHADOW)) +
    drawBox(56, 140, 3, '#EBDFC6') +
    strokePath('M-27 52H27M-27 59H27', '#C2563E', 1.8) +
    strokePath('M0 -22V54', BRASS, 4.6) +
    strokePath('M-8 -54V-32Q-8 -22 0 -22Q8 -22 8 -32V-54M0 -54V-22', BRASS, 2.8);

const BREAD_SLICE =
    drawEllipse(13, 25, '#B06A2C') +
    drawEllipse(10.5, 22.5, '#F3DCA8') +
    scatterShape(5, 10, drawCircle(1.4, '#DDBB78'));

function drawSidePlate(...food: string[]): string {
    return drawCircle(44, SHADOW, 3, 4) + drawCircle(44, '#FBF8EF') + drawRing(40, '#2B5A8A', 1.1) + food.join('');
}

const BREAD = drawSidePlate(
    transformShapes({x: -13, y: -4, angle: -35}, BREAD_SLICE),
    transformShapes({x: 4, y: 4, angle: -35}, BREAD_SLICE),
);
const OLIVES = drawSidePlate(
    scatterShape(11, 24, drawEllipse(6, 8, '#6F8334') + drawEllipse(1.4, 2.6, '#A9BA63', -2, -2)),
);

function drawGlass(drinkColor: string): string {
    return (
        drawCircle(28, 'rgba(0,0,0,0.16)', 4, 5) +
        drawCircle(28, 'rgba(255,255,255,0.26)') +
        drawRing(28, 'rgba(255,255,255,0.6)', 1.2) +
        drawCircle(20, drinkColor) +
        strokePath('M-15 -6Q-12 -14 -4 -16', 'rgba(255,255,255,0.7)', 2)
    );
}

const SETTINGS: Record<CoverCloth, {pattern: string; drinkColor: string; side: string}> = {
    forest: {pattern: CHECKS, drinkColor: '#8C2438', side: BREAD},
    navy: {pattern: CHECKS, drinkColor: '#E8CF7A', side: BREAD},
    wine: {pattern: STRIPES, drinkColor: '#E8CF7A', side: OLIVES},
    mustard: {pattern: DOTS, drinkColor: '#8C2438', side: OLIVES},
    terracotta: {pattern: STRIPES, drinkColor: '#F0DFA4', side: BREAD},
    plum: {pattern: DOTS, drinkColor: '#F0A9A0', side: OLIVES},
};

function wrapInSvg(...shapes: string[]): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${COVER_WIDTH}" height="${COVER_HEIGHT}">${shapes.join('')}</svg>`;
}

function drawCloth(cloth: CoverCloth): string {
    const {pattern, drinkColor, side} = SETTINGS[cloth];
    return [
        `<rect width="${COVER_WIDTH}" height="${COVER_HEIGHT}" fill="${CLOTH_COLORS[cloth]}"/>`,
        pattern,
        transformShapes({x: 46, y: 140, angle: -7}, NAPKIN),
        transformShapes({x: 20, y: 42, angle: -16, scale: 1.15}, drawSprig(7, '#9CBB86')),
        transformShapes({x: 306, y: 76}, drawGlass(drinkColor)),
        transformShapes({x: 328, y: 200}, side),
    ].join('');
}

function drawDish(dish: CoverDish): string {
    return transformShapes({x: COVER_WIDTH / 2, y: COVER_HEIGHT / 2}, DISH_DRAWINGS[dish]());
}

export function createClothSvg(cloth: CoverCloth): string {
    return wrapInSvg(drawCloth(cloth));
}

/** The dish on a transparent background, to be layered over a cloth. */
export function createDishSvg(dish: CoverDish): string {
    return wrapInSvg(drawDish(dish));
}

export function createCoverSvg({dish, cloth}: Pick<Cover, 'dish' | 'cloth'>): string {
    return wrapInSvg(drawCloth(cloth), drawDish(dish));
}
