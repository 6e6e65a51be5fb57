import {useState, type ReactElement} from 'react';
import type {ContactOption} from '../entities/contactOption';
import type {Friend} from '../entities/friendInvitation';
import {usePlatform} from '../hooks/useClient';
import {useContactOptions} from '../hooks/useContactOptions';
import {formatCount} from '../utils/formatText';
import {Button} from './Button';
import {DividedList} from './Card';
import {ContactList} from './contacts/ContactList';
import {ManualContactForm} from './contacts/ManualContactForm';
import {ListRow} from './ListRow';
import {Notice} from './Notice';
import {Sheet} from './Sheet';
import {RowsSkeleton} from './Skeleton';

interface ContactPickerSheetProps {
    isOpen: boolean;
    isMultiple: boolean;
    onClose(): void;
    /** Runs after `onClose`. Emails are lowercase and distinct; `name` is empty for a contact without one. */
    onPick(contacts: Friend[]): void;
}

const UNAVAILABLE_MESSAGES = {
    denied: 'Tableleaf can’t see your contacts. Allow access in Settings, or type the details here.',
    failed: 'We couldn’t read your contacts. Type the details here instead.',
    granted: 'There are no contacts on this phone. Type the details here instead.',
};

function ManualEntry({
    reason,
    onSubmit,
}: {
    reason: keyof typeof UNAVAILABLE_MESSAGES;
    onSubmit(contact: Friend): void;
}): ReactElement {
    const {links} = usePlatform();
    const action = reason === 'denied' ? {label: 'Open Settings', onPress: links.openSettings} : undefined;
    return (
        <>
            <Notice icon="account-off-outline" message={UNAVAILABLE_MESSAGES[reason]} action={action} />
            <ManualContactForm onSubmit={onSubmit} />
        </>
    );
}

/** Asks for the email of a contact who has none, or for a choice among several. */
function EmailStep({option, onSubmit}: {option: ContactOption; onSubmit(contact: Friend): void}): ReactElement {
    const {name, emails} = option;
    if (emails.length === 0) {
        return <ManualContactForm initialName={name} onSubmit={onSubmit} />;
    }
    return (
        <DividedList>
            {emails.map(email => (
                <ListRow key={email} icon="email-outline" title={email} onPress={() => onSubmit({name, email})} />
            ))}
        </DividedList>
    );
}

function OpenContactPicker({isMultiple, onClose, onPick}: ContactPickerSheetProps): ReactElement {
    const contacts = useContactOptions();
    const [selection, setSelection] = useState<(Friend & {id: string})[]>([]);
    const [ambiguousOption, setAmbiguousOption] = useState<ContactOption | null>(null);

    function submitContacts(picked: Friend[]): void {
        onClose();
        onPick(picked.map(({name, email}) => ({name, email})));
    }

    function selectContact(id: string, contact: Friend): void {
        setAmbiguousOption(null);
        if (isMultiple) {
            setSelection([...selection.filter(({email}) => email !== contact.email), {...contact, id}]);
        } else {
            submitContacts([contact]);
        }
    }

    function toggleOption(option: ContactOption): void {
        const [email, ...otherEmails] = option.emails;
        if (selection.some(({id}) => id === option.id)) {
            setSelection(selection.filter(({id}) => id !== option.id));
        } else if (email && otherEmails.length === 0) {
            selectContact(option.id, {name: option.name, email});
        } else {
            setAmbiguousOption(option);
        }
    }

    if (ambiguousOption) {
        return (
            <Sheet isOpen title={`Email for ${ambiguousOption.label}`} onClose={() => setAmbiguousOption(null)}>
                <EmailStep option={ambiguousOption} onSubmit={contact => selectContact(ambiguousOption.id, contact)} />
            </Sheet>
        );
    }
    const title = isMultiple ? 'Choose contacts' : 'Choose a contact';
    if (contacts.status !== 'granted' || contacts.options.length === 0) {
        return (
            <Sheet isOpen title={title} onClose={onClose}>
                {contacts.status === 'loading' ? (
                    <RowsSkeleton />
                ) : (
                    <ManualEntry reason={contacts.status} onSubmit={contact => submitContacts([contact])} />
                )}
            </Sheet>
        );
    }
    const confirmButton = (
        <Button
            label={selection.length > 0 ? `Add ${formatCount(selection.length, 'contact')}` : 'Choose at least one'}
            isDisabled={selection.length === 0}
            onPress={() => submitContacts(selection)}
        />
    );
    return (
        <Sheet isOpen title={title} onClose={onClose} footer={isMultiple && confirmButton}>
            <ContactList
                options={contacts.options}
                selectedEmails={new Map(selection.map(({id, email}) => [id, email]))}
                isMultiple={isMultiple}
                onPress={toggleOption}
            />
        </Sheet>
    );
}

/** Picks names and emails from the phone's contacts. Permission is requested when it opens, never before. */
export function ContactPickerSheet(props: ContactPickerSheetProps): ReactElement | null {
    return props.isOpen ? <OpenContactPicker {...props} /> : null;
}
