import {birthDateTextSchema, isAdult} from './verification';

it.each(['04/23/1988', '4/23/1988', '04-23-1988', '04231988', ' 4.23.1988 '])('parses the birth date %j', text => {
    expect(birthDateTextSchema.parse(text)).toBe('1988-04-23');
});

it.each(['', '23/04/1988', '02/30/1988', '4/23/88', 'April'])('refuses the birth date %j', text => {
    expect(birthDateTextSchema.safeParse(text).error?.issues[0]?.message).toBe('Enter a date like 04/23/1988.');
});

it.each([
    ['2027-01-10T23:59:00-05:00', false],
    ['2027-01-11T00:00:00-05:00', true],
])('at %s, someone born on 2009-01-11 is an adult: %s', (time, expected) => {
    expect(isAdult('2009-01-11', Date.parse(time))).toBe(expected);
});
