import type {ReactElement} from 'react';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {DividedList} from '../../../components/Card';
import {ContactPickerSheet} from '../../../components/ContactPickerSheet';
import {TextField} from '../../../components/form/TextField';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Section} from '../../../components/Section';
import {Row} from '../../../components/Stack';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {formatList} from '../../../utils/formatText';
import type {GuestDraft} from './useGuestDraft';

const MAX_PASTE_LENGTH = 6000;

export function InviteSection({draft, description}: {draft: GuestDraft; description: string}): ReactElement {
    const picker = useDisclosure();
    const {addedGuests, skippedEmails} = draft;
    return (
        <Section title="Invite guests" description={description}>
            <TextField
                label="Email addresses"
                placeholder="Type or paste one or more"
                multiline
                maxLength={MAX_PASTE_LENGTH}
                keyboardType="email-address"
                autoCapitalize="none"
                autoCorrect={false}
                value={draft.text}
                onChangeText={draft.setText}
                error={draft.error}
            />
            <Row gap={8} wrap>
                <Button
                    isCompact
                    variant="secondary"
                    icon="account-box-outline"
                    label="Choose from contacts"
                    onPress={picker.open}
                />
                {draft.text.trim() !== '' && (
                    <Button isCompact variant="secondary" icon="plus" label="Add" onPress={draft.commitText} />
                )}
            </Row>
            <Notice
                message={
                    skippedEmails.length > 0 ? `Already on the list, so we skipped ${formatList(skippedEmails)}.` : null
                }
            />
            {addedGuests.length > 0 && (
                <DividedList isCard>
                    {addedGuests.map(({name, email}) => (
                        <ListRow
                            key={email}
                            leading={<Avatar name={name || email} size={40} />}
                            title={name || email}
                            subtitle={name ? email : ''}
                            trailing={
                                <IconButton
                                    icon="close"
                                    label={`Remove ${name || email}`}
                                    onPress={() => draft.removeGuest(email)}
                                />
                            }
                        />
                    ))}
                </DividedList>
            )}
            <ContactPickerSheet isMultiple isOpen={picker.isOpen} onClose={picker.close} onPick={draft.addGuests} />
        </Section>
    );
}
