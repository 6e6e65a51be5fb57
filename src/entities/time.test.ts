import {getEventCutoff} from './event';
import {getClubDate, getClubInstant} from './time';

it.each([
    ['2027-03-14T19:00:00-04:00', '2027-03-11T18:00:00-05:00'],
    ['2027-11-07T19:00:00-05:00', '2027-11-04T20:00:00-04:00'],
])('puts the cutoff of a dinner at %s 72 elapsed hours earlier, at %s', (startsAt, cutoff) => {
    expect(getEventCutoff(Date.parse(startsAt))).toBe(Date.parse(cutoff));
});

it('refuses a time that daylight saving skips', () => {
    expect(getClubInstant('2027-03-14', '02:30')).toBeNull();
});

it('takes the first occurrence of a time that daylight saving repeats', () => {
    expect(getClubInstant('2027-11-07', '01:30')).toBe(Date.parse('2027-11-07T01:30:00-04:00'));
});

it('dates an instant by Eastern time', () => {
    expect(getClubDate(Date.parse('2027-02-01T04:30:00Z'))).toBe('2027-01-31');
});
