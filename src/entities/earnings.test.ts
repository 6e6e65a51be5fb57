import {getChartLastMonth} from './earnings';

it.each([
    ['2027-01', '2027-01'],
    ['2026-08', '2027-01'],
    ['2026-07', '2026-07'],
    ['2026-02', '2026-07'],
    ['2026-01', '2026-01'],
])('in January 2027, charts %s on the page that ends with %s', (month, expected) => {
    expect(getChartLastMonth(month, '2027-01')).toBe(expected);
});
