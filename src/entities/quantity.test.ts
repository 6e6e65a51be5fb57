import {parseQuantity} from './quantity';

it.each([
    ['2', 2],
    ['1 1/2', 1.5],
    ['½', 0.5],
    ['1½', 1.5],
    ['.5', 0.5],
    [' 3/4 ', 0.75],
    ['1,200', 1200],
])('parses %j as %d', (input, expected) => {
    expect(parseQuantity(input)).toBe(expected);
});

it('keeps a third exact, so that three of them make one', () => {
    expect(parseQuantity('1/3')! * 3).toBe(1);
});

it.each(['', ' ', '0', '-1', '1/0', '0/0', 'two', '2 cups', '1e3', '1,5', '1_0', '1-2', 'Infinity'])(
    'refuses %j',
    input => {
        expect(parseQuantity(input)).toBeNull();
    },
);
