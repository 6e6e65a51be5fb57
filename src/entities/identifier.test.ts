import {extractCodeDigits, formatPhoneInput, getIdentifierProblem, normalizeIdentifier} from './identifier';

it.each([
    '(617) 555-0123',
    '16175550123',
    '+1 617 555 0123',
    ' 617.555.0123 ',
    '\u202A617‑555‑0123\u202C',
    '６１７５５５０１２３',
])('normalizes the phone number %j', input => {
    expect(normalizeIdentifier(input)).toEqual({kind: 'phone', value: '+16175550123'});
});

it('trims and lowercases an email', () => {
    expect(normalizeIdentifier('  Dana.Kim@Example.COM\n')).toEqual({kind: 'email', value: 'dana.kim@example.com'});
});

it.each(['', '555-0123', '617 555 0123 x4', 'call 6175550123', 'dana@', 'a@example.com, b@example.com'])(
    'refuses %j',
    input => {
        expect(normalizeIdentifier(input)).toBeNull();
    },
);

it.each(['(416) 555-0123', '+44 20 7946 0958', '876-555-0123'])('says that %j is not a US number', input => {
    expect(getIdentifierProblem(input, 'phone')).toBe('We can only text US numbers. Use email instead.');
});

it.each(['012345', '012 345', '012-345\n', '012345 is your Tableleaf code. It expires in 10 minutes.'])(
    'reads the code in %j',
    input => {
        expect(extractCodeDigits(input)).toBe('012345');
    },
);

it.each([
    ['617', '61', '(617)'],
    ['(617) 5550', '(617) 555', '(617) 555-0'],
    ['(617', '(617)', '(617'],
    ['+16175550123', '', '(617) 555-0123'],
])('formats the phone field %j after %j as %j', (text, previousText, expected) => {
    expect(formatPhoneInput(text, previousText)).toBe(expected);
});
