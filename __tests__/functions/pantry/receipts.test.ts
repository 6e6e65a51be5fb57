import {createChef, createRandomId} from '../../../dev/seed/builders';
import {createIngredients, setUsedScanCount, subscribeChef} from '../../../dev/seed/pantryBuilders';
import {getDocument, listDocuments} from '../../../functions/src/core/collection';
import {getChefPlans, getPantryChanges, getReceiptScans, listPantry} from '../../../functions/src/pantry/collections';
import type {TextBox} from '../../../functions/src/pantry/TextRecognizer';
import type {ReceiptScan, ReviewLine} from '../../../src/entities/receiptScan';
import {setUpTestServer, type TestServer} from '../../support/testServer';

type PrintedRow = [name: string, price: string];

const BUTTER_ROW: PrintedRow = ['UNSLTD BTR 16OZ', '5.49'];

let server: TestServer;

function createTextBox(text: string, left: number, rowIndex: number): TextBox {
    const [top, right, bottom] = [rowIndex * 40, left + text.length * 15, rowIndex * 40 + 28];
    const corners = [
        {x: left, y: top},
        {x: right, y: top},
        {x: right, y: bottom},
        {x: left, y: bottom},
    ];
    return {text, confidence: 0.99, corners};
}

setUpTestServer(async testServer => {
    server = testServer;
    // The "photo" is the JSON of its printed rows.
    jest.spyOn(server.textRecognizer, 'recognizeText').mockImplementation(async image =>
        (JSON.parse(image.toString()) as PrintedRow[]).flatMap(([name, price], rowIndex) => [
            createTextBox(name, 20, rowIndex),
            createTextBox(price, 600, rowIndex),
        ]),
    );
    await Promise.all([
        createChef(server, {id: 'chef'}),
        createIngredients(server, 'chef', [['butter', 'Unsalted butter', 400, 'lb']]),
    ]);
});

function scanRows(rows: PrintedRow[], scanId = createRandomId()) {
    return server.call('chef', 'scanReceipt', {scanId, base64: Buffer.from(JSON.stringify(rows)).toString('base64')});
}

function confirmScan({id, lines}: ReceiptScan, corrections: Partial<ReviewLine> = {}) {
    return server.call('chef', 'confirmReceipt', {scanId: id, lines: lines.map(line => ({...line, ...corrections}))});
}

const getOutcome = (scan: Promise<unknown>) =>
    scan.then(
        () => 'scanned',
        error => error.code,
    );
const getScanCount = async () => (await getDocument(getChefPlans(server).doc('chef')))?.scansThisMonth ?? 0;
const getCosts = async () =>
    Object.fromEntries((await listPantry(server, 'chef')).map(({name, unitCostCents}) => [name, unitCostCents]));

describe('the monthly limit', () => {
    it('lets one of two simultaneous scans take the last free one', async () => {
        server.setTime('2027-01-31T23:30:00-05:00');
        await setUsedScanCount(server, 'chef', 2);

        const outcomes = await Promise.all([getOutcome(scanRows([BUTTER_ROW])), getOutcome(scanRows([BUTTER_ROW]))]);

        expect(outcomes.sort()).toEqual(['scan-limit-reached', 'scanned']);
    });

    it.each([
        ['2027-01-31T23:59:59-05:00', 'scan-limit-reached'],
        ['2027-02-01T00:00:00-05:00', 'scanned'],
    ])('answers a fourth scan at %s with %s', async (time, expectedOutcome) => {
        await setUsedScanCount(server, 'chef', 3);
        server.setTime(time);

        expect(await getOutcome(scanRows([BUTTER_ROW]))).toBe(expectedOutcome);
    });

    it('does not count a photo without items', async () => {
        await expect(scanRows([])).rejects.toMatchObject({code: 'receipt-unreadable'});

        expect(await getScanCount()).toBe(0);
    });

    it('counts a retried scan once', async () => {
        await Promise.all([scanRows([BUTTER_ROW], 'scan0001'), scanRows([BUTTER_ROW], 'scan0001')]);

        expect(await getScanCount()).toBe(1);
    });

    it('does not apply to a subscriber', async () => {
        await setUsedScanCount(server, 'chef', 3);
        await subscribeChef(server, 'chef');

        expect(await getOutcome(scanRows([BUTTER_ROW]))).toBe('scanned');
    });
});

describe('confirming', () => {
    it('is needed before a scan changes any cost', async () => {
        await scanRows([BUTTER_ROW]);

        expect(await getCosts()).toEqual({'Unsalted butter': 400});
    });

    it('sets the cost per purchase unit', async () => {
        await confirmScan(await scanRows([['UNSLTD BTR 8OZ', '2.75']]));

        expect(await getCosts()).toEqual({'Unsalted butter': 550});
    });

    it('averages several lines of one ingredient by amount', async () => {
        await confirmScan(await scanRows([BUTTER_ROW, ['BUTTER 2LB', '8.01']]));

        expect(await getCosts()).toEqual({'Unsalted butter': 450});
    });

    it.each([
        [true, {'Unsalted butter': 400, Saffron: 1299}],
        [false, {'Unsalted butter': 400}],
    ])('treats an unmatched line with isIncluded=%s as %j', async (isIncluded, expectedCosts) => {
        await confirmScan(await scanRows([['SAFFRON', '12.99']]), {isIncluded});

        expect(await getCosts()).toEqual(expectedCosts);
    });

    it('guesses no weight for a package of unknown size', async () => {
        await confirmScan(await scanRows([['BUTTER', '2.75']]));

        expect(await getCosts()).toEqual({'Unsalted butter': 400});
    });

    it('remembers a corrected match and its package size for the next scan', async () => {
        const firstScan = await scanRows([['KERRYGOLD', '4.99']]);
        await confirmScan(firstScan, {ingredientId: 'butter', qty: 8, unit: 'oz', isIncluded: true});

        const {lines} = await scanRows([['KERRYGOLD', '5.29']]);

        expect(lines).toMatchObject([{ingredientId: 'butter', qty: 8, unit: 'oz', isIncluded: true}]);
    });

    it('logs the old and the new cost once, also when it is retried', async () => {
        const scan = await scanRows([BUTTER_ROW]);

        await confirmScan(scan);
        await confirmScan(scan);

        expect(await listDocuments(getPantryChanges(server, 'chef'))).toMatchObject([
            {costChanges: [{name: 'Unsalted butter', previousCostCents: 400, unitCostCents: 549}]},
        ]);
    });

    it('removes the scan from those that await review', async () => {
        await confirmScan(await scanRows([BUTTER_ROW]));

        expect(await listDocuments(getReceiptScans(server, 'chef'))).toEqual([]);
    });

    it.each([{qty: 0}, {totalCents: -1}, {name: ''}])('refuses the correction %j', async corrections => {
        const result = confirmScan(await scanRows([BUTTER_ROW]), corrections);

        await expect(result).rejects.toMatchObject({code: 'invalid-input'});
    });
});
