import type {CoverDish} from '../../entities/cover';
import {
    drawCitrusSlice,
    drawLeaf,
    drawSprig,
    DUMPLING,
    EGG_HALF,
    MUSSEL,
    OYSTER,
    POTATO,
    SHADOW,
    SHRIMP,
    TACO,
    TOMATO,
} from './ingredients';
import {
    arrangeRadially,
    drawBox,
    drawCircle,
    drawEllipse,
    drawRing,
    fillPath,
    repeatShape,
    scatterShape,
    strokePath,
    transformShapes,
} from './svg';

function drawVessel(rim: string, well: string, wellRadius: number): string {
    return drawCircle(92, SHADOW, 5, 7) + drawCircle(92, rim) + drawCircle(wellRadius, well);
}

function drawPlate(lineColor: string): string {
    return drawVessel('#FBF8EF', '#EEE9DB', 71) + drawRing(86, lineColor, 1.6);
}

const drawHerbs = (count: number, radius: number): string => scatterShape(count, radius, drawLeaf(0.34), 40);
const LIME = drawCitrusSlice('#6BA43A', '#C3DD7C');

/** Each dish is centred on the origin, in a vessel of radius 92. */
export const DISH_DRAWINGS: Record<CoverDish, () => string> = {
    mussels: () =>
        drawPlate('#2B5A8A') +
        drawCircle(63, '#E9B763') +
        arrangeRadially(8, 42, MUSSEL, 8) +
        arrangeRadially(3, 14, transformShapes({angle: 65}, MUSSEL)) +
        drawHerbs(16, 54) +
        transformShapes({x: 47, y: 47}, drawCitrusSlice()),
    pasta: () =>
        drawPlate('#B5482F') +
        drawCircle(54, '#D9A441') +
        [44, 30]
            .map((radius, layer) =>
                arrangeRadially(
                    13 - layer * 3,
                    radius - 14,
                    strokePath('M-30 -4C-22 -32 22 -32 30 2', '#D9A441', 7.5) +
                        strokePath('M-30 -4C-22 -32 22 -32 30 2', '#F4CF76', 5),
                    layer * 15,
                ),
            )
            .join('') +
        scatterShape(26, 22, drawCircle(7, '#B93A24')) +
        scatterShape(14, 22, drawCircle(3.2, '#86301C'), 20) +
        scatterShape(18, 36, drawBox(5, 1.8, 1, '#FFF8E1')) +
        transformShapes({x: -4, y: -8, angle: -35}, drawLeaf(1.1)) +
        transformShapes({x: 9, y: -4, angle: 55}, drawLeaf(0.95, '#559648')),
    roast: () =>
        drawPlate('#1D4D3A') +
        arrangeRadially(13, 60, POTATO, 6) +
        [-1, 1]
            .map(side => transformShapes({x: side * 33, y: -16, angle: side * 18}, drawEllipse(10, 21, '#A85A1F')))
            .join('') +
        drawEllipse(34, 43, '#B96724', 0, -6) +
        drawEllipse(27, 35, '#D58A36', 0, -10) +
        drawEllipse(7, 16, '#E6A956', -12, -18) +
        strokePath('M0 -42V18', '#B96724', 1.6) +
        [-1, 1]
            .map(side =>
                transformShapes(
                    {x: side * 25, y: 20, angle: side * 28},
                    strokePath('M0 16V36', '#FBF3DE', 5),
                    drawCircle(3.6, '#FBF3DE', -3, 38),
                    drawCircle(3.6, '#FBF3DE', 3, 38),
                    fillPath('M0 25C-9 18 -17 0 -14 -12C-10 -26 10 -26 14 -12C17 0 9 18 0 25Z', '#9E511B'),
                    drawEllipse(9, 14, '#C4762C', 0, -7),
                ),
            )
            .join('') +
        transformShapes({x: -14, y: -4, angle: -40, scale: 0.7}, drawSprig(4, '#3F7D3A')),
    oysters: () =>
        drawVessel('#B9C2C6', '#DFECF0', 82) +
        drawRing(87, '#E3E8EA', 2) +
        scatterShape(90, 78, drawBox(7, 6, 1.5, 'rgba(255,255,255,0.75)')) +
        arrangeRadially(8, 54, OYSTER, 12) +
        drawCircle(21, '#FBF8EF') +
        drawCircle(17, '#B5475C') +
        scatterShape(16, 13, drawBox(3, 2.4, 0.6, '#F0C4CE')) +
        transformShapes({x: 66, y: 56}, drawCitrusSlice()),
    tacos: () =>
        drawPlate('#1F8A8A') +
        [-34, 0, 34]
            .map(offset =>
                transformShapes(
                    {angle: -24},
                    transformShapes(
                        {y: offset + 6, x: -4, scale: offset === 0 ? 1.3 : 1.12},
                        drawEllipse(42, 3, 'rgba(0,0,0,0.12)', 0, 16),
                        TACO,
                    ),
                ),
            )
            .join('') +
        transformShapes({x: 62, y: 30, scale: 0.85}, LIME) +
        transformShapes({x: -58, y: -38, scale: 0.7}, LIME),
    curry: () =>
        drawVessel('#C99A3F', '#A87A28', 80) +
        drawRing(86, '#E5C173', 2) +
        drawCircle(76, '#DB7A24') +
        transformShapes(
            {x: 24, y: 8},
            scatterShape(34, 46, drawCircle(4.6, '#F0B654') + drawCircle(1.3, '#FBDC98', -1.3, -1.3)),
            strokePath('M2 -30C40 -24 34 26 8 22C-6 18 4 -4 16 2', 'rgba(255,246,226,0.85)', 2.6),
        ) +
        fillPath('M8 -75.5A76 76 0 0 0 -30 70C4 44 -34 -18 8 -75.5Z', '#FBF5E4') +
        transformShapes({x: -42, y: -8}, scatterShape(46, 30, drawBox(6, 1.8, 1, '#E6DABB'))) +
        drawHerbs(9, 46) +
        transformShapes(
            {x: 30, y: -42, angle: 20},
            strokePath('M-14 0Q0 8 15 -3', '#B5231D', 5),
            strokePath('M-15 -1L-20 -5', '#3F7D3A', 2.4),
        ),
    dumplings: () =>
        drawVessel('#D6AE6B', '#B98A45', 81) +
        drawRing(87, '#B98A45', 1.2) +
        repeatShape(9, index =>
            strokePath(
                `M${-Math.sqrt(78 ** 2 - (index * 17 - 68) ** 2)} ${index * 17 - 68}h${2 * Math.sqrt(78 ** 2 - (index * 17 - 68) ** 2)}`,
                '#9A6E30',
                1.6,
            ),
        ) +
        arrangeRadially(7, 40, drawLeaf(3.3, '#9CC26B')) +
        arrangeRadially(6, 46, DUMPLING, 14) +
        DUMPLING +
        scatterShape(16, 62, drawRing(2, '#4E9440', 1.4)),
    salad: () =>
        drawPlate('#7A4A8C') +
        arrangeRadially(11, 44, drawLeaf(2.4, '#4C8A3C')) +
        arrangeRadially(7, 36, transformShapes({angle: 30}, drawLeaf(2, '#8E2F55')), 15) +
        scatterShape(16, 42, drawLeaf(1.9, '#8DBE55')) +
        scatterShape(5, 48, transformShapes({scale: 0.72}, drawCitrusSlice('#EE8A2B', '#F7A94B')), 70) +
        scatterShape(6, 52, drawCircle(7.5, '#D6446B') + drawCircle(6, '#FFF7F5'), 190) +
        scatterShape(4, 40, TOMATO, 310) +
        scatterShape(11, 50, drawBox(6, 5.5, 1, '#FFFDF4'), 120),
    tart: () =>
        drawPlate('#C9A24A') +
        arrangeRadially(28, 65, drawCircle(8, '#CE9146')) +
        drawCircle(64, '#DFA95C') +
        drawCircle(59, '#FAEBC3') +
        arrangeRadially(
            13,
            46,
            fillPath('M0 -12C9 -4 11 9 0 10C-11 9 -9 -4 0 -12Z', '#D3323C') +
                fillPath('M0 -6C4 -1 5 6 0 6C-5 6 -4 -1 0 -6Z', '#F08C8C'),
        ) +
        arrangeRadially(14, 29, drawCircle(6, '#39407A') + drawCircle(1.6, '#7E86BD')) +
        arrangeRadially(5, 13, drawCircle(7.5, '#B82648') + scatterShape(7, 6, drawCircle(1.7, '#DB5472'))) +
        transformShapes({x: 3, y: -3, angle: 40}, drawLeaf(0.8, '#559648')) +
        transformShapes({x: -5, y: -2, angle: -40}, drawLeaf(0.7)),
    ramen: () =>
        drawVessel('#23262E', '#B5352B', 82) +
        drawCircle(74, '#D9A55B') +
        transformShapes(
            {x: -10, y: 26},
            repeatShape(8, index =>
                strokePath(
                    `M${-48 + index * 1.5} ${index * 6 - 22}q12 -9 24 0t24 0t24 0t${18 - index * 3} 0`,
                    '#F8E1A0',
                    3.8,
                ),
            ),
        ) +
        transformShapes({x: 10, y: -56, angle: 12}, drawBox(34, 44, 2, '#22382B')) +
        [
            [-42, -24],
            [-24, -38],
        ]
            .map(([x, y]) =>
                transformShapes(
                    {x, y},
                    drawCircle(20, '#9A5533'),
                    drawCircle(17.5, '#EBBFA0'),
                    strokePath('M-9 4C-10 -12 12 -11 10 2C8 10 -2 8 0 1', '#FAE6D4', 2.6),
                ),
            )
            .join('') +
        transformShapes({x: 48, y: -14, angle: 20}, EGG_HALF) +
        transformShapes({x: 46, y: 16, angle: 60}, EGG_HALF) +
        transformShapes({x: 6, y: -8}, scatterShape(14, 16, drawRing(2.6, '#4E9440', 1.8))) +
        strokePath('M-62 92L104 40M-58 100L107 52', '#E7C892', 4),
    paella: () =>
        arrangeRadially(2, 90, strokePath('M-20 4C-20 -20 20 -20 20 4', '#C43B2C', 6), 35) +
        drawVessel('#2E3033', '#C9861F', 86) +
        drawCircle(81, '#EDB230') +
        scatterShape(170, 79, drawBox(5.5, 1.9, 1, '#F9D873')) +
        arrangeRadially(5, 58, transformShapes({scale: 0.9}, MUSSEL)) +
        arrangeRadially(5, 58, SHRIMP, 36) +
        arrangeRadially(10, 30, drawBox(4, 20, 2, '#CE3A28'), 18) +
        scatterShape(26, 76, drawCircle(2.6, '#5E9E3F'), 25) +
        drawCitrusSlice(),
    steak: () =>
        drawPlate('#23262E') +
        transformShapes(
            {x: 34, y: 18},
            scatterShape(
                20,
                24,
                transformShapes({angle: 10}, drawBox(7, 42, 1.5, '#D9A03C'), drawBox(5, 40, 1, '#F5CD6B')),
            ),
        ) +
        transformShapes(
            {x: -22, y: -8, angle: 18},
            drawEllipse(40, 52, '#C9A06A', 0, 4),
            repeatShape(6, index =>
                transformShapes(
                    {y: index * 14 - 34, angle: index * 2 - 5},
                    drawBox(66 - Math.abs(index - 2.5) * 8, 17, 7, '#4A2617'),
                    drawBox(57 - Math.abs(index - 2.5) * 8, 10, 5, '#B4675A'),
                    drawBox(44 - Math.abs(index - 2.5) * 8, 6, 3, '#D0504F'),
                ),
            ),
            scatterShape(18, 36, drawCircle(1.2, '#24160F')),
        ) +
        transformShapes({x: 26, y: -46}, scatterShape(9, 13, drawLeaf(0.85, '#4C8A3C'))),
    pizza: () =>
        drawVessel('#B98A55', '#E2AE62', 84) +
        arrangeRadially(15, 78, drawEllipse(4, 2.2, '#94592A'), 7) +
        drawCircle(70, '#CF4429') +
        scatterShape(
            13,
            60,
            drawEllipse(13, 10, '#FCF1D3') + drawCircle(6, '#FCF1D3', 7, 6) + drawCircle(2, '#EBC983', -3, -2),
        ) +
        scatterShape(8, 56, drawLeaf(1), 80) +
        arrangeRadially(6, 0, strokePath('M0 0V-84', 'rgba(110,45,20,0.45)', 1.2), 14),
};
