import {contactEmailSchema} from './friendInvitation';

interface DeviceContact {
    id: string;
    name: string;
    emails: string[];
}

export interface ContactOption extends DeviceContact {
    /** The name, or the first email of a contact without one. */
    label: string;
}

function normalizeEmails(emails: string[]): string[] {
    return [...new Set(emails.flatMap(email => contactEmailSchema.safeParse(email).data ?? []))];
}

/**
 * Returns the contacts that a member can pick, sorted by label. Emails are lowercase and each occurs once, under a
 * named contact if there is one. A contact is omitted if all its emails are duplicates or equal `ownEmail`.
 */
export function createContactOptions(contacts: DeviceContact[], ownEmail: string | null): ContactOption[] {
    const seenEmails = new Set(ownEmail ? [ownEmail.toLowerCase()] : []);
    const namedContacts = contacts.filter(contact => contact.name.trim());
    const unnamedContacts = contacts.filter(contact => !contact.name.trim());
    const options: ContactOption[] = [];
    for (const contact of [...namedContacts, ...unnamedContacts]) {
        const validEmails = normalizeEmails(contact.emails);
        const emails = validEmails.filter(email => !seenEmails.has(email));
        emails.forEach(email => seenEmails.add(email));
        const name = contact.name.trim();
        const label = name || emails[0];
        const isDuplicate = validEmails.length > 0 && emails.length === 0;
        if (label && !isDuplicate) {
            options.push({id: contact.id, name, label, emails});
        }
    }
    return options.sort((first, second) => first.label.localeCompare(second.label));
}
