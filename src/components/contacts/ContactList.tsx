import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ContactOption} from '../../entities/contactOption';
import {createSearch} from '../../utils/createSearch';
import {Avatar} from '../Avatar';
import {DividedList} from '../Card';
import {CheckMark} from '../CheckMark';
import {SearchField} from '../form/TextField';
import {ListRow} from '../ListRow';
import {Column} from '../Stack';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/** The sheet is not virtualized, so a large address book is reached through search. */
const MAX_ROW_COUNT = 40;

interface ContactRowProps {
    option: ContactOption;
    selectedEmail: string | undefined;
    isMultiple: boolean;
    onPress(): void;
}

function formatEmails({name, emails}: ContactOption): string {
    if (emails.length === 0) {
        return 'No email saved. Tap to add one.';
    }
    if (emails.length > 1) {
        return `${emails.length} emails. Tap to choose.`;
    }
    return name ? emails.join('') : '';
}

function ContactRow({option, selectedEmail, isMultiple, onPress}: ContactRowProps): ReactElement {
    const isSelected = selectedEmail !== undefined;
    return (
        <Touchable
            role={isMultiple ? 'checkbox' : 'button'}
            aria-checked={isMultiple ? isSelected : undefined}
            onPress={onPress}>
            <ListRow
                title={option.label}
                subtitle={(option.name && selectedEmail) || formatEmails(option)}
                leading={<Avatar name={option.label} size={40} />}
                trailing={isMultiple ? <CheckMark isChecked={isSelected} /> : null}
            />
        </Touchable>
    );
}

interface ContactListProps {
    options: ContactOption[];
    /** The chosen email of each selected contact, by contact id. */
    selectedEmails: Map<string, string>;
    isMultiple: boolean;
    onPress(option: ContactOption): void;
}

export function ContactList({options, selectedEmails, isMultiple, onPress}: ContactListProps): ReactElement {
    const [searchText, setSearchText] = useState('');
    const searchContacts = useMemo(() => createSearch(options, ['name', 'emails']), [options]);
    const matches = useMemo(() => searchContacts(searchText), [searchContacts, searchText]);
    return (
        <Column gap={8} style={styles.list}>
            <SearchField label="Search contacts" value={searchText} onChangeText={setSearchText} />
            <DividedList>
                {matches.slice(0, MAX_ROW_COUNT).map(option => (
                    <ContactRow
                        key={option.id}
                        option={option}
                        selectedEmail={selectedEmails.get(option.id)}
                        isMultiple={isMultiple}
                        onPress={() => onPress(option)}
                    />
                ))}
            </DividedList>
            {matches.length === 0 && (
                <Text variant="secondary" align="center">
                    No contacts match that search.
                </Text>
            )}
            {matches.length > MAX_ROW_COUNT && (
                <Text variant="secondary" align="center">
                    {`Search to find the other ${matches.length - MAX_ROW_COUNT}.`}
                </Text>
            )}
        </Column>
    );
}

// A minimum height keeps the search field in place while the matches change.
const styles = StyleSheet.create({list: {minHeight: 420}});
