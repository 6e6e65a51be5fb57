import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {renderReceipt, type ReceiptTextRow} from '../../../dev/receipts/renderReceipt';

const ROWS: ReceiptTextRow[] = [
    'HARBOR MARKET PROVIDENCE',
    ['UNSALTED BUTTER 004150', '4.99 F'],
    'YELLOW ONIONS',
    ['2.50 lb @ 1.20 /lb', '3.00 F'],
    ['HEAVY CREAM', '5.49 F'],
    ['SUBTOTAL', '13.48'],
    ['TOTAL', '13.48'],
];
const ANGLES = [0, 7, 90, 180];

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'receipts-'));
const getPhotoPath = (name: string | number) => path.join(directory, `${name}.jpg`);
let result: {stdout: string; stderr: string; status: number | null};

// ONNX Runtime rejects typed arrays from Jest's sandbox, so the scanner runs in its own process.
beforeAll(async () => {
    for (const angle of ANGLES) {
        fs.writeFileSync(getPhotoPath(angle), await renderReceipt(ROWS, angle));
    }
    fs.writeFileSync(getPhotoPath('blank'), await renderReceipt(['', '']));
    fs.writeFileSync(getPhotoPath('text'), 'not a photo');
    const photoPaths = [...ANGLES, 'blank', 'text'].map(getPhotoPath);
    result = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/scanReceipt.ts', ...photoPaths], {
        encoding: 'utf8',
    });
});
afterAll(() => fs.rmSync(directory, {recursive: true}));

function getLineItems(name: string | number) {
    const outputs = result.stdout
        .trim()
        .split('\n')
        .map(line => JSON.parse(line));
    return outputs.find(output => output.filePath === getPhotoPath(name)).lineItems;
}

it.each(ANGLES)('reads a receipt that is rotated by %i degrees', angle => {
    expect(getLineItems(angle)).toEqual([
        {name: expect.stringMatching(/^UNSALTED ?BUTTER$/), totalCents: 499},
        {name: expect.stringMatching(/^YELLOW ?ONIONS$/), totalCents: 300},
        {name: expect.stringMatching(/^HEAVY ?CREAM$/), totalCents: 549},
    ]);
});

it('finds no item on blank paper', () => {
    expect(getLineItems('blank')).toEqual([]);
});

it('fails for a file that is not a photo, and names it', () => {
    expect(result).toMatchObject({status: 1, stderr: expect.stringContaining('text.jpg')});
});
