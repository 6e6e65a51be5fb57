import {arrangeRadially, drawCircle, drawEllipse, fillPath, repeatShape, strokePath, transformShapes} from './svg';

export const SHADOW = 'rgba(0,0,0,0.2)';

export function drawLeaf(scale: number, fill = '#3F7D3A'): string {
    return transformShapes(
        {scale},
        fillPath('M0 -10C7 -5 7 5 0 10C-7 5 -7 -5 0 -10Z', fill),
        strokePath('M0 -6V8', 'rgba(255,255,255,0.3)', 0.8),
    );
}

export function drawSprig(leafPairCount: number, fill: string): string {
    const drawPair = (index: number): string =>
        transformShapes(
            {x: index * 11 + 8},
            transformShapes({y: -5, x: 3, angle: 42}, drawLeaf(0.68, fill)),
            transformShapes({y: 5, x: 3, angle: 138}, drawLeaf(0.68, fill)),
        );
    return strokePath(`M0 0H${leafPairCount * 11}`, fill, 1.2) + repeatShape(leafPairCount, drawPair);
}

export function drawCitrusSlice(rind = '#F2CE45', flesh = '#F8E585'): string {
    return (
        drawCircle(16, 'rgba(0,0,0,0.12)', 1, 2) +
        drawCircle(16, rind) +
        drawCircle(13.8, '#FDF8DC') +
        arrangeRadially(8, 0, fillPath('M0 -2L-4 -11.5Q0 -13 4 -11.5Z', flesh))
    );
}

export const MUSSEL =
    fillPath('M0 18C-13 6 -12 -16 0 -18C12 -16 13 6 0 18Z', '#1F2638') +
    fillPath('M0 12C-9 3 -8 -13 0 -14C8 -13 9 3 0 12Z', '#BFC5D8') +
    drawEllipse(4.6, 8, '#F08C3C', 0, -3);

export const OYSTER =
    fillPath(
        'M0 23C-7 21 -9 12 -14 5C-19 -3 -15 -9 -15 -14C-10 -22 -4 -20 0 -23C6 -21 13 -22 15 -13C19 -5 14 0 13 6C9 13 7 21 0 23Z',
        '#7D7A74',
    ) +
    fillPath('M0 19C-6 14 -14 0 -12 -11C-9 -21 9 -21 12 -11C14 0 6 14 0 19Z', '#F6F3EA') +
    fillPath('M0 12C-6 6 -10 -4 -7 -11C-3 -17 7 -15 8 -8C9 0 4 7 0 12Z', '#D8C7A6') +
    strokePath('M-6 -10C-9 -3 -5 5 0 10', '#6F6558', 1.2) +
    drawCircle(2.6, '#F1E7D0', 2, -6);

export const SHRIMP =
    strokePath('M-9 8C-15 -8 6 -16 11 -2', '#EE7A4B', 9) +
    strokePath('M-14 0L-7 1M-8 -11L-4 -5M4 -13L2 -6', '#FCD9C0', 1.4) +
    fillPath('M11 -2L17 10L10 7L5 11Z', '#D1452B');

export const TOMATO =
    drawCircle(7.5, '#D8402F') + drawCircle(5.5, '#EC6A4C') + arrangeRadially(5, 3, drawEllipse(0.8, 1.4, '#F9D98A'));

export const DUMPLING =
    drawCircle(18.5, 'rgba(0,0,0,0.14)', 1.5, 2) +
    drawCircle(18, '#FAF1DC') +
    arrangeRadially(9, 0, strokePath('M0 -2Q6 -7 3 -14', '#DEC9A0', 1.3)) +
    drawCircle(3, '#E8D5AE');

export const TACO =
    fillPath('M-42 14A42 42 0 0 1 42 14Z', '#E3B04F') +
    transformShapes(
        {y: 14},
        repeatShape(9, index =>
            transformShapes(
                {angle: index * 19 - 76},
                drawCircle(7, index % 2 ? '#7B3F22' : '#93502B', 0, -31),
                transformShapes({y: -37, angle: 60}, drawLeaf(0.45, '#5E9E3F')),
                drawCircle(2.4, index % 2 ? '#E06C9A' : '#D8402F', 5, -33),
            ),
        ),
    ) +
    fillPath('M-42 16Q-36 -15 0 -15Q36 -15 42 16Z', '#F3CE72') +
    [
        [-20, 4],
        [-4, -5],
        [12, 6],
        [24, 2],
        [0, 9],
    ]
        .map(([x, y]) => drawEllipse(2.4, 1.4, '#D19A3E', x, y))
        .join('');

export const EGG_HALF =
    drawEllipse(12, 15, '#D9B382') + drawEllipse(10.8, 13.8, '#FFFBF0') + drawCircle(7, '#F29D1F', 0, 2);

export const POTATO = drawEllipse(9, 7, '#C98A2E') + drawEllipse(7, 5, '#EDBE5E', -0.5, -0.5);
