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
    ['TURKEY FRANK 4222281210 .88FS', 'TURKEY FRANK', 88],
    ['212340949 GG BEANS NF $1.59', 'GG BEANS', 159],
    ['FAM SZ NAANPC 5.49B', 'FAM SZ NAAN', 549],
    ['DRUMSTICKS 8PC 5.49', 'DRUMSTICKS 8PC', 549],
    ['E 1558958 0AT MILK 9.99 E', 'OAT MILK', 999],
    ['D0G F00D PC 11.65T', 'DOG FOOD', 1165],
    ['MILK 1.5% 3.49', 'MILK 1.5%', 349],
    ['SOUR CREAM 3 49 F', 'SOUR CREAM', 349],
    ['4400002827 RYE CRACKERS 5.49 4.99 S', 'RYE CRACKERS', 499],
])('reads the row %j', (text, name, totalCents) => {
    expect(parseTexts(text).lineItems).toEqual([{name, totalCents, quantity: 1, unit: 'each', isDoubtful: false}]);
});

it.each([
    ['with the price on it', ['BANANAS 000000004011KF', '2.50 lb @ 1 lb /0.58 1.45 N']],
    ['below the item', ['BANANAS 1.45 F', '2.50 lb @ $0.58/lb']],
    ['above the item', ['2.50 lb @ 0.58 /lb', 'WT BANANAS 1.45 F']],
    ['with a tare', ['2.501b@0.58/1b TARE=.01', '*WT BANANAS 1.45B', 'ITEM=4011']],
    ['whose unit price is unreadable', ['BANANAS 000000004011KF', '2.501b1lb70:58A 1.45 N']],
])('reads a weight row %s', (_, texts) => {
    expect(parseTexts(...texts).lineItems).toMatchObject([
        {name: 'BANANAS', totalCents: 145, quantity: 2.5, unit: 'lb'},
    ]);
});

it.each([
    [['LEMONS 2.00', '4 @ 0.50']],
    [['LEMONS 4 @ $0.50 ea $2.00 F']],
    [['LEMONS', '4 @ 2 FOR 1.00 2.00']],
    [['LEMONS 2.00', '4$0.50ea']],
    [['LEMONS 2.00', '40.50']],
    [['LEMONS 2.00', '4 qty @ 2 / 1.00']],
    [['4053 4@ LEMONS 2.40 2.00 S']],
])('reads the multiple in %j', texts => {
    expect(parseTexts(...texts).lineItems).toMatchObject([
        {name: 'LEMONS', totalCents: 200, quantity: 4, unit: 'each'},
    ]);
});

it.each(['COUPON 1.00-', 'SALE -$1.00', 'CARD SAVINGS 1.00-', 'DISCOUNT GIVEN 1.00', '0000340050 /1731104 1.00-A'])(
    'subtracts the discount %j from the item above',
    text => {
        expect(parseTexts('BUTTER 4.99', text).lineItems).toMatchObject([{name: 'BUTTER', totalCents: 399}]);
    },
);

it.each([
    ['an unsigned saving', ['BUTTER PC 4.99 B', 'SC KROGER SAVINGS 1.00']],
    ['an unsigned digital coupon', ['BUTTER PC 4.99 B', 'SC eCpn Dairy1.00']],
    ['a saving below two prices', ['BUTTER 5.99 4.99 S', 'Member Savings -1.00']],
    ['a saving below a regular price', ['BUTTER 4.99 F', 'Regular Price 5.99', 'Card Savings 1.00-']],
    ['a coupon that exceeds the price', ['BUTTER 4.99', 'COUPON 6.00-']],
])('does not subtract %s', (_, texts) => {
    expect(parseTexts(...texts).lineItems).toMatchObject([{name: 'BUTTER', totalCents: 499}]);
});

it('subtracts an unsigned saving if the subtotal requires it', () => {
    expect(parseTexts('BUTTER 4.99', 'CARD SAVINGS 1.00', 'SUBTOTAL 3.99').lineItems).toMatchObject([
        {totalCents: 399},
    ]);
});

it('takes no restated price for an item', () => {
    const receipt = parseTexts('BUTTER 4.99 F', 'BONUS BUY SAVINGS 1.00-F', 'PRICE YOU PAY 3.99');

    expect(receipt.lineItems).toMatchObject([{name: 'BUTTER', totalCents: 399}]);
});

it.each([[['****TAX .27 BAL 4.06']], [['TAX 0.27', '**** BALANCE 4.06']]])('derives the subtotal from %j', texts => {
    expect(parseTexts('EGGS 3.79', ...texts).subtotalCents).toBe(379);
});

it.each([[['TOIA 3.79']], [['TL $3.79']], [['SUBTOTAL 3.79', 'TAX 0.00', 'heta TOTAL 3.79']]])(
    'reads no item after %j',
    texts => {
        expect(parseTexts('EGGS 3.79', ...texts, 'CASHI IIN 5.00').lineItems).toMatchObject([{name: 'EGGS'}]);
    },
);

it('takes no date for the name of an item', () => {
    expect(parseTexts('REG 02-06-2012 12:54', '3.05').lineItems).toEqual([]);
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

describe('a subtotal that differs by one digit', () => {
    const parseWithConfidences = (eggs: number, flour: number, subtotal: number) =>
        parseReceipt([
            {text: 'EGGS 3.69', confidence: eggs},
            {text: 'FLOUR 2.69', confidence: flour},
            {text: 'SUBTOTAL 6.28', confidence: subtotal},
        ]).lineItems;

    it('repairs and marks the only price that can be the cause', () => {
        expect(parseWithConfidences(0.99, 0.93, 0.99)).toMatchObject([
            {totalCents: 369, isDoubtful: false},
            {totalCents: 259, isDoubtful: true},
        ]);
    });

    it.each([
        ['two prices can be the cause', 0.93, 0.99],
        ['the subtotal is less legible than the price', 0.99, 0.9],
    ])('repairs nothing if %s', (_, eggsConfidence, subtotalConfidence) => {
        expect(parseWithConfidences(eggsConfidence, 0.93, subtotalConfidence)).toMatchObject([
            {totalCents: 369},
            {totalCents: 269},
        ]);
    });
});
