import {parseInvitationCode} from './invitation';

it.each([
    ['7KQ2M-9XH4T', '7KQ2M9XH4T'],
    [' 7kq2m 9xh4t ', '7KQ2M9XH4T'],
    ['OIlo1-23456', '0110123456'],
    ['7KQ2M-9XH4', null],
    ['7KQ2M-9XH4U', null],
    ['', null],
])('parses the typed code %j', (input, expected) => {
    expect(parseInvitationCode(input)).toBe(expected);
});
