import {formatDaysUntil} from './formatDaysUntil';

it.each([
    ['2027-03-12T23:30-05:00', 'Today'],
    ['2027-03-13T00:30-05:00', 'Tomorrow'],
    ['2027-03-15T19:00-04:00', 'In 3 days'],
])('counts Eastern calendar days to %s', (startsAt, expected) => {
    expect(formatDaysUntil(Date.parse(startsAt), Date.parse('2027-03-12T22:00-05:00'))).toBe(expected);
});
