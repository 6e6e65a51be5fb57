import Contacts from 'react-native-contacts';
import {request} from 'react-native-permissions';
import {nativeContacts} from './nativeContacts';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-contacts', () => ({getAllWithoutPhotos: jest.fn()}));

beforeEach(() => jest.mocked(request).mockResolvedValue('granted'));

it('lists contacts, including those without a name or an email', async () => {
    jest.mocked(Contacts.getAllWithoutPhotos).mockResolvedValue([
        {recordID: '1', givenName: 'Bo', familyName: 'Tran', emailAddresses: []},
        {recordID: '2', givenName: null, familyName: '', emailAddresses: [{label: 'home', email: 'pat@example.com'}]},
    ] as never);

    expect(await nativeContacts.listContacts()).toEqual({
        status: 'granted',
        contacts: [
            {id: '1', name: 'Bo Tran', emails: []},
            {id: '2', name: '', emails: ['pat@example.com']},
        ],
    });
});

it.each(['denied', 'blocked'] as const)('reports a %s permission as denied', async status => {
    jest.mocked(request).mockResolvedValue(status);

    expect(await nativeContacts.listContacts()).toEqual({status: 'denied'});
});

it('rejects when the address book cannot be read', async () => {
    jest.mocked(Contacts.getAllWithoutPhotos).mockRejectedValue(new Error('No contact store'));

    await expect(nativeContacts.listContacts()).rejects.toThrow('No contact store');
});
