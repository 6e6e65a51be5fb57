import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {SubmitButton} from '../../../components/BottomBar';
import {FormTextField} from '../../../components/form/TextField';
import {Sheet} from '../../../components/Sheet';
import {updateBodySchema} from '../../../entities/dinner';
import {getEventCutoff, type DinnerEvent} from '../../../entities/event';
import {useCallable} from '../../../hooks/useAction';
import {useClient} from '../../../hooks/useClient';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useNavigation} from '../../../hooks/useNavigation';
import {useNow} from '../../../hooks/useNow';
import {createId} from '../../../services/client';
import {formatDeadline} from '../../../utils/formatDate';
import {formatCount} from '../../../utils/formatText';

const updateFormSchema = z.object({body: updateBodySchema});

/** Opens a sheet that writes to every ticket holder. Closing the sheet keeps the text. */
export function SendUpdateButton({event, recipientCount}: {event: DinnerEvent; recipientCount: number}): ReactElement {
    const client = useClient();
    const navigation = useNavigation();
    const sheet = useDisclosure();
    const [updateId, setUpdateId] = useState(() => createId(client));
    const form = useForm({resolver: zodResolver(updateFormSchema), defaultValues: {body: ''}});
    const sending = useCallable('sendDinnerUpdate');
    const cutoff = getEventCutoff(event.startsAt);
    const addressStatus =
        useNow() < cutoff ? `We send it ${formatDeadline(cutoff)}.` : 'It’s already on their tickets.';

    async function sendUpdate({body}: {body: string}): Promise<void> {
        const sent = await sending.run({eventId: event.id, updateId, body});
        if (sent) {
            sheet.close();
            form.reset();
            setUpdateId(createId(client));
            navigation.showToast(`Sent to ${formatCount(sent.value.recipientCount, 'ticket holder')}.`, 'positive');
        }
    }

    return (
        <>
            <SubmitButton icon="bullhorn-outline" label="Send an update" onPress={sheet.open} />
            <Sheet
                title="Update your guests"
                isOpen={sheet.isOpen}
                onClose={sheet.close}
                footer={
                    <SubmitButton
                        label={`Send to ${formatCount(recipientCount, 'ticket holder')}`}
                        action={sending}
                        onPress={form.handleSubmit(sendUpdate)}
                    />
                }>
                <FormTextField
                    control={form.control}
                    name="body"
                    label="Message"
                    placeholder="Parking, what to bring, when to arrive"
                    hint={`Leave out the street address. ${addressStatus}`}
                    multiline
                    maxLength={600}
                />
            </Sheet>
        </>
    );
}
