export interface Contact {
    id: string;
    /** Empty if the contact has no name. */
    name: string;
    emails: string[];
}

export interface ContactsService {
    /** Asks for permission if needed. */
    listContacts(): Promise<{status: 'granted'; contacts: Contact[]} | {status: 'denied'}>;
}
