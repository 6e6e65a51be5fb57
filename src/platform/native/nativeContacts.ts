import Contacts from 'react-native-contacts';
import type {ContactsService} from '../ContactsService';
import {requestAccess} from './permissions';

export const nativeContacts: ContactsService = {
    async listContacts() {
        if ((await requestAccess('contacts')) !== 'granted') {
            return {status: 'denied'};
        }
        const records = await Contacts.getAllWithoutPhotos();
        const contacts = records.map(({recordID, givenName, familyName, emailAddresses}) => ({
            id: recordID,
            name: [givenName, familyName].filter(Boolean).join(' '),
            emails: emailAddresses.map(({email}) => email).filter(Boolean),
        }));
        return {status: 'granted', contacts};
    },
};
