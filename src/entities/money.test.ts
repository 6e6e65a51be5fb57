import {parseCents} from './money';

it.each([
    ['85', 8500],
    ['$85.50', 8550],
    ['1,200', 120000],
    ['19.99', 1999],
    [' $ 85.5 ', 8550],
    ['.5', 50],
    ['85.', 8500],
])('parses %j as %i cents', (input, expected) => {
    expect(parseCents(input)).toBe(expected);
});

it.each(['8.555', '-5', '', '$', '.', '8,50', '1e3', '85 dollars', '9'.repeat(30)])('refuses %j', input => {
    expect(parseCents(input)).toBeNull();
});
