import {getStartsAtRange} from './discoverFilters';

it.each([
    ['weekend', '2027-01-11T12:00-05:00', '2027-01-15T00:00-05:00', '2027-01-18T00:00-05:00'],
    ['weekend', '2027-01-17T21:00-05:00', '2027-01-17T21:00-05:00', '2027-01-18T00:00-05:00'],
    ['week', '2027-01-11T23:30-05:00', '2027-01-11T23:30-05:00', '2027-01-18T00:00-05:00'],
    ['month', '2027-01-11T12:00-05:00', '2027-01-11T12:00-05:00', '2027-02-10T00:00-05:00'],
    [{day: '2027-03-14'}, '2027-01-11T12:00-05:00', '2027-03-14T00:00-05:00', '2027-03-15T00:00-04:00'],
] as const)('makes %j at %s the range from %s to %s', (date, now, start, end) => {
    expect(getStartsAtRange(date, Date.parse(now))).toEqual({start: Date.parse(start), end: Date.parse(end)});
});
