import {parseGuestEmails, parseGuests} from './guestEmails';

it.each([
    ['Ann <ann@example.com>; bo@example.com,', ['ann@example.com', 'bo@example.com']],
    ['Ann <ann@example.com>; bo@example.com\r\n', ['ann@example.com', 'bo@example.com']],
    ['ann@example.com bo@example.com', ['ann@example.com', 'bo@example.com']],
    ['ann@example.com\tbo@example.com', ['ann@example.com', 'bo@example.com']],
    ['"Lindqvist, Ann" <ann@example.com>', ['ann@example.com']],
    ['Ann L. <ann@example.com>', ['ann@example.com']],
    ['Inês O’Neil <ines+dinner@example.co.uk>', ['ines+dinner@example.co.uk']],
    ['ann@example.com <ann@example.com>', ['ann@example.com']],
    ['Ann Lindqvist ann@example.com', ['ann@example.com']],
    ['Ann@Example.com, ann@example.com', ['ann@example.com']],
    [' ,; \n', []],
])('parses %j', (input, emails) => {
    expect(parseGuestEmails(input)).toEqual({emails, invalidEntries: []});
});

it.each(['Bo Tran', 'bo@', 'bo@example', '@example.com', 'Bo <bo@example.com', `${'b'.repeat(400)}@example.com`])(
    'reports the invalid entry at index %# and keeps the valid one',
    entry => {
        expect(parseGuestEmails(`ann@example.com, ${entry}`)).toEqual({
            emails: ['ann@example.com'],
            invalidEntries: [entry],
        });
    },
);

it('keeps the name of an entry', () => {
    expect(parseGuests('Ann Lindqvist <ann@example.com>').guests).toEqual([
        {name: 'Ann Lindqvist', email: 'ann@example.com'},
    ]);
});
