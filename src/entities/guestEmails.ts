import emailAddresses from 'email-addresses';
import {z} from 'zod';
import {createOptionalTextSchema} from './fields';

const MAX_NAME_LENGTH = 80;

export const guestSchema = z.object({
    name: createOptionalTextSchema(MAX_NAME_LENGTH),
    email: z.string().trim().toLowerCase().max(254).pipe(z.email('Check the email addresses.')),
});
export type Guest = z.infer<typeof guestSchema>;

/** One entry of a list: a run of quoted names and of characters other than a comma, semicolon, tab or line break. */
const ENTRY_PATTERN = /(?:"[^"\r\n]*"|[^,;\t\r\n])+/g;

/** The longest valid address with the longest name. The RFC 5322 parser is too slow for arbitrary lengths. */
const MAX_ENTRY_LENGTH = 340;

function parseMailbox(entry: string): Guest | null {
    const mailbox =
        entry.length > MAX_ENTRY_LENGTH ? null : emailAddresses.parseOneAddress({input: entry, atInDisplayName: true});
    if (mailbox?.type !== 'mailbox') {
        return null;
    }
    const name = (mailbox.name ?? '').slice(0, MAX_NAME_LENGTH);
    return guestSchema.safeParse({name, email: mailbox.address}).data ?? null;
}

/** Rewrites what people type without angle brackets, several addresses or a name and an address, as mailboxes. */
function toMailboxes(entry: string): string[] {
    const words = entry.split(/\s+/);
    const addresses = words.filter(word => word.includes('@'));
    if (entry.includes('<') || addresses.length === 0) {
        return [entry];
    }
    if (addresses.length === words.length) {
        return addresses;
    }
    const endsInOnlyAddress = words.findIndex(word => word.includes('@')) === words.length - 1;
    return endsInOnlyAddress ? [`${words.slice(0, -1).join(' ')} <${addresses[0]}>`] : [entry];
}

/** Keeps the first guest of each email. */
export function removeDuplicateGuests(guests: Guest[]): Guest[] {
    return guests.filter((guest, index) => guests.findIndex(({email}) => email === guest.email) === index);
}

/** Parses a typed or pasted list of addresses, with or without names. Emails are lowercased and deduplicated. */
export function parseGuests(input: string): {guests: Guest[]; invalidEntries: string[]} {
    const entries = (input.match(ENTRY_PATTERN) ?? []).map(entry => entry.trim()).filter(Boolean);
    const results = entries.flatMap(entry => {
        const mailboxes = toMailboxes(entry);
        return mailboxes.map(mailbox => ({
            entry: mailboxes.length > 1 ? mailbox : entry,
            guest: parseMailbox(mailbox),
        }));
    });
    return {
        guests: removeDuplicateGuests(results.flatMap(({guest}) => guest ?? [])),
        invalidEntries: results.filter(({guest}) => !guest).map(({entry}) => entry),
    };
}

export function parseGuestEmails(input: string): {emails: string[]; invalidEntries: string[]} {
    const {guests, invalidEntries} = parseGuests(input);
    return {emails: guests.map(guest => guest.email), invalidEntries};
}
