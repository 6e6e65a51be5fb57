import {parseReceipt} from './parseReceipt';

const parseTexts = (...texts: string[]) => parseReceipt(texts.map(text => ({text, confidence: 0.99})));

it.each([
    ['GV WHOLE MILK 007874235186 F 3.28 N', 'GV WHOLE MILK', 328],
    ['E 673919 FF BS BREAST 23.99 E', 'FF BS BREAST', 2399],
    ['*ORG BABY SPINACH $4.99 F', 'ORG BABY SPINACH', 499],
    ['ROLLS 007874219415F 1.280', 'ROLLS', 128],
    ['GRAPE T0MATO 6,29', 'GRAPE TOMATO', 629],
    ['CILANTRO .99', 'CILANTRO', 99],
    ['CASHEWS 7.49', 'CASHEWS', 749],
    ['TOTAL GREEK YOGURT 5.49', 'TOTAL GREEK YOGURT', 549],
    ['MILK 2% 3.49', 'MILK 2%', 349],
])('reads the row %j', (text, name, totalCents) => {
    expect(parseTexts(text).lineItems).toEqual([{name, totalCents, quantity: 1, unit: 'each', isDoubtful: false}]);
});

it.each([
    ['with the price on it', ['BANANAS 000000004011KF', '2.50 lb @ 1 lb /0.58 1.45 N']],
    ['below the item', ['BANANAS 1.45 F', '2.50 lb @ $0.58/lb']],
    ['above the item', ['2.50 lb @ 0.58 /lb', 'WT BANANAS 1.45 F']],
])('reads a weight row %s', (_, texts) => {
    expect(parseTexts(...texts).lineItems).toMatchObject([
        {name: 'BANANAS', totalCents: 145, quantity: 2.5, unit: 'lb'},
    ]);
});

it.each([[['LEMONS 2.00', '4 @ 0.50']], [['LEMONS 4 @ $0.50 ea $2.00 F']], [['LEMONS', '4 @ 2 FOR 1.00 2.00']]])(
    'reads the multiple in %j',
    texts => {
        expect(parseTexts(...texts).lineItems).toMatchObject([
            {name: 'LEMONS', totalCents: 200, quantity: 4, unit: 'each'},
        ]);
    },
);

it.each(['COUPON 1.00-', 'SALE -$1.00', 'CARD SAVINGS 1.00'])('subtracts the discount %j from the item above', text => {
    expect(parseTexts('BUTTER 4.99', text).lineItems).toMatchObject([{name: 'BUTTER', totalCents: 399}]);
});

it('drops a voided item', () => {
    expect(parseTexts('EGGS 3.79', 'FLOUR 2.99', '** VOIDED ENTRY **', 'EGGS 3.79-').lineItems).toMatchObject([
        {name: 'FLOUR', totalCents: 299},
    ]);
});

it('takes no total, tax or tender row for an item', () => {
    const receipt = parseTexts(
        'EGGS 3.79',
        'WAS 4.54 YOU SAVED 0.75',
        'SUBTOTAL 3.79',
        'TAX 1 7.000 % 0.27',
        '**** BALANCE 4.06',
        'VISA 4.06',
        'FUEL POINTS 4.00',
    );

    expect(receipt).toMatchObject({lineItems: [{name: 'EGGS'}], subtotalCents: 379});
});

it('marks an item whose weight and unit price do not give its price', () => {
    expect(parseTexts('BANANAS', '2.50 lb @ 1 lb /0.58 7.45 N').lineItems).toMatchObject([{isDoubtful: true}]);
});

it('marks the least legible item if the items miss the subtotal', () => {
    const receipt = parseReceipt([
        {text: 'EGGS 3.79', confidence: 0.99},
        {text: 'FLOUR 2.69', confidence: 0.93},
        {text: 'SUBTOTAL 6.78', confidence: 0.99},
    ]);

    expect(receipt.lineItems.map(item => item.isDoubtful)).toEqual([false, true]);
});
