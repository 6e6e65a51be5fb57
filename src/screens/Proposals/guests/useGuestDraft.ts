import {useState} from 'react';
import {parseGuests, removeDuplicateGuests, type Guest} from '../../../entities/guestEmails';

export interface GuestDraft {
    /** Those who are ready to be invited: picked from contacts, added, or still in the text field. */
    guests: Guest[];
    addedGuests: Guest[];
    text: string;
    error: string | null;
    /** Emails that were left out by the last addition, because they already have a seat. */
    skippedEmails: string[];
    setText(text: string): void;
    addGuests(guests: Guest[]): void;
    /** Moves the valid entries of the text into `addedGuests`. Returns false if any entry was not valid. */
    commitText(): boolean;
    removeGuest(email: string): void;
    clear(): void;
}

/** The guests whom the host is about to invite. `seatedEmails` are the host's own and those already invited. */
export function useGuestDraft(seatedEmails: string[]): GuestDraft {
    const [enteredGuests, setEnteredGuests] = useState<Guest[]>([]);
    const [text, setText] = useState('');
    const [error, setError] = useState<string | null>(null);
    const [skippedEmails, setSkippedEmails] = useState<string[]>([]);
    const isNew = ({email}: Guest): boolean => !seatedEmails.includes(email);
    const addedGuests = enteredGuests.filter(isNew);
    const {guests: typedGuests, invalidEntries} = parseGuests(text);

    function addGuests(guests: Guest[]): void {
        setSkippedEmails(guests.filter(guest => !isNew(guest)).map(({email}) => email));
        setEnteredGuests(current => removeDuplicateGuests([...current, ...guests.filter(isNew)]));
    }
    return {
        guests: removeDuplicateGuests([...addedGuests, ...typedGuests.filter(isNew)]),
        addedGuests,
        text,
        error,
        skippedEmails,
        addGuests,
        setText(changedText) {
            setText(changedText);
            setError(null);
        },
        commitText() {
            addGuests(typedGuests);
            setText(invalidEntries.join(', '));
            setError(
                invalidEntries.length > 0
                    ? `“${invalidEntries[0]}” isn’t an email address. Fix it or delete it.`
                    : null,
            );
            return invalidEntries.length === 0;
        },
        removeGuest: removedEmail => setEnteredGuests(current => current.filter(({email}) => email !== removedEmail)),
        clear: () => setEnteredGuests([]),
    };
}
