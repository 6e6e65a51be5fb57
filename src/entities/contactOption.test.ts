import {createContactOptions} from './contactOption';

const createContact = (name: string, ...emails: string[]) => ({id: name, name, emails});

const listOptions = (...contacts: ReturnType<typeof createContact>[]) =>
    createContactOptions(contacts, 'dana@example.com').map(({label, emails}) => [label, ...emails]);

it('labels a contact without a name with its email', () => {
    expect(listOptions(createContact(' ', 'pat@example.com'))).toEqual([['pat@example.com', 'pat@example.com']]);
});

it('keeps a contact without an email, for manual entry', () => {
    expect(listOptions(createContact('Eli'))).toEqual([['Eli']]);
});

it('omits a contact with neither a name nor an email', () => {
    expect(listOptions(createContact(''))).toEqual([]);
});

it('keeps both emails of a contact, for a choice', () => {
    expect(listOptions(createContact('Carmen', 'c@example.com', 'c@work.example'))).toEqual([
        ['Carmen', 'c@example.com', 'c@work.example'],
    ]);
});

it('omits the member’s own email in any letter case', () => {
    expect(listOptions(createContact('Me', 'Dana@Example.com'))).toEqual([]);
});

it('lists an email once when another contact has it in another letter case', () => {
    const options = listOptions(
        createContact('Ann', 'ann@example.com'),
        createContact('Ann (work)', ' Ann@Example.com'),
    );

    expect(options).toEqual([['Ann', 'ann@example.com']]);
});

it('prefers the named contact among duplicates', () => {
    const options = listOptions(createContact('', 'ann@example.com'), createContact('Ann', 'ann@example.com'));

    expect(options).toEqual([['Ann', 'ann@example.com']]);
});

it('drops a malformed email', () => {
    expect(listOptions(createContact('Bo', 'bo at example'))).toEqual([['Bo']]);
});
