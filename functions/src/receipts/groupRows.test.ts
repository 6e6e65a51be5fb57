import type {TextBox} from '../pantry/TextRecognizer';
import {groupRows} from './groupRows';

const TEXT_HEIGHT = 30;
const CHARACTER_WIDTH = 12;

function createBox(text: string, left: number, top: number): TextBox {
    const right = left + text.length * CHARACTER_WIDTH;
    const bottom = top + TEXT_HEIGHT;
    return {
        text,
        confidence: 0.99,
        corners: [
            {x: left, y: top},
            {x: right, y: top},
            {x: right, y: bottom},
            {x: left, y: bottom},
        ],
    };
}

const getRowTexts = (...boxes: TextBox[]) => groupRows(boxes).map(row => row.text);

it('keeps each price with its item where curled paper shifts it towards the next row', () => {
    const names = ['EGGS', 'FLOUR', 'SUGAR', 'CREAM'].map((name, index) => createBox(name, 0, index * 25));
    const prices = ['1.00', '2.00', '3.00', '4.00'].map((price, index) => createBox(price, 400, index * 32));

    expect(getRowTexts(...names, ...prices)).toEqual(['EGGS 1.00', 'FLOUR 2.00', 'SUGAR 3.00', 'CREAM 4.00']);
});

it('gives a price between two rows to the item, not to its quantity row', () => {
    const rowTexts = getRowTexts(createBox('LEMONS', 0, 0), createBox('4 @ 0.50', 0, 25), createBox('2.00', 400, 14));

    expect(rowTexts).toEqual(['LEMONS 2.00', '4 @ 0.50']);
});

it('leaves out text beyond the price column', () => {
    const rowTexts = getRowTexts(
        createBox('EGGS', 0, 0),
        createBox('3.79', 400, 0),
        createBox('9.99', 600, 0),
        createBox('FLOUR', 0, 25),
        createBox('2.99', 400, 25),
    );

    expect(rowTexts).toEqual(['EGGS 3.79', 'FLOUR 2.99']);
});

it('leaves out a speck after a price', () => {
    const rowTexts = getRowTexts(createBox('EGGS', 0, 0), createBox('3.79 N', 400, 0), createBox('85', 490, 0));

    expect(rowTexts).toEqual(['EGGS 3.79 N']);
});

it('corrects a letter in a price, with low confidence', () => {
    const rows = groupRows([
        createBox('EGGS', 0, 0),
        createBox('3.79', 400, 0),
        createBox('TOMATO', 0, 25),
        createBox('Q.66B', 400, 25),
    ]);

    expect(rows[1]).toEqual({text: 'TOMATO 0.66B', confidence: 0.5});
});

it('returns no row for no box', () => {
    expect(getRowTexts()).toEqual([]);
});
