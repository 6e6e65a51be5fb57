import {useState, type ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {AllergyFields} from '../../components/form/AllergyFields';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {formatAllergies} from '../../entities/allergies';
import type {DinnerEvent} from '../../entities/event';
import type {Ticket} from '../../entities/ticket';
import {useCallable} from '../../hooks/useAction';
import {useAttendeePreview} from '../../hooks/useAttendeePreview';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {getFirstName} from '../../utils/formatText';
import {AllergyConflictNotice} from '../Discover/CheckoutSections';

export function AttendeesRow({event, hasEnded}: {event: DinnerEvent; hasEnded: boolean}): ReactElement {
    const navigation = useNavigation();
    return (
        <ListRow
            isCompact
            icon="account-multiple-outline"
            title={`${event.seatsSold} ${hasEnded ? 'at the table' : 'going'}`}
            subtitle={useAttendeePreview(event).names}
            onPress={() => navigation.open('Discover/Attendees', {eventId: event.id})}
        />
    );
}

/** Shows the ticket's allergies and edits them in a sheet. A draft survives closing the sheet. */
export function AllergiesRow({ticket, event}: {ticket: Ticket; event: DinnerEvent}): ReactElement {
    const {showToast} = useNavigation();
    const sheet = useDisclosure();
    const update = useCallable('updateTicketAllergies');
    const [draft, setDraft] = useState<Ticket['allergies'] | null>(null);
    const allergies = draft ?? ticket.allergies;
    const chefName = getFirstName(event.chefName);

    async function saveAllergies(): Promise<void> {
        if (await update.run({ticketId: ticket.id, allergies})) {
            sheet.close();
            setDraft(null);
            showToast(`Saved. ${chefName} has your latest allergies.`, 'positive');
        }
    }

    return (
        <>
            <ListRow
                isCompact
                icon="food-off-outline"
                title="Allergies"
                subtitle={formatAllergies(ticket.allergies) || 'None listed'}
                onPress={sheet.open}
            />
            <Sheet
                title="Allergies"
                isOpen={sheet.isOpen}
                onClose={sheet.close}
                footer={<SubmitButton label={`Save and tell ${chefName}`} action={update} onPress={saveAllergies} />}>
                <Text color="onSurfaceVariant">{`For everyone on this ticket. Only ${chefName} sees this.`}</Text>
                <AllergyFields value={allergies} onChange={setDraft} />
                <AllergyConflictNotice event={event} allergens={allergies.allergens} />
            </Sheet>
        </>
    );
}
