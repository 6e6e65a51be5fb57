import type {ReactElement} from 'react';
import {Avatar} from '../../../components/Avatar';
import {DividedList} from '../../../components/Card';
import {CheckMark} from '../../../components/CheckMark';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatAllergies} from '../../../entities/allergies';
import {CHECK_IN_LEAD_TIME_MS, isCheckInOpen} from '../../../entities/dinner';
import type {DinnerEvent} from '../../../entities/event';
import {getGuestName, sortRoster, sumSeats} from '../../../entities/roster';
import type {Ticket} from '../../../entities/ticket';
import {useCallable} from '../../../hooks/useAction';
import {useNow} from '../../../hooks/useNow';
import {formatDeadline, formatTime} from '../../../utils/formatDate';
import {formatPrice} from '../../../utils/formatMoney';
import {formatCount, getFirstName, joinDetails} from '../../../utils/formatText';

function GuestRow({ticket, trailing}: {ticket: Ticket; trailing?: ReactElement}): ReactElement {
    const name = getGuestName(ticket);
    const allergies = formatAllergies(ticket.allergies);
    const subtitle = (
        <>
            <Text variant="secondary">
                {joinDetails(
                    ticket.friendName === null
                        ? formatCount(ticket.seats, 'seat')
                        : `With ${getFirstName(ticket.buyerName)}`,
                    ticket.amountCents > 0 && formatPrice(ticket.amountCents),
                    ticket.checkedInAt !== null && `Arrived ${formatTime(ticket.checkedInAt)}`,
                )}
            </Text>
            {allergies ? (
                <Text variant="secondary" color="error">
                    {`Allergies: ${allergies}`}
                </Text>
            ) : null}
        </>
    );
    return (
        <ListRow
            leading={<Avatar name={name} />}
            title={ticket.seats > 1 ? `${name} +${ticket.seats - 1}` : name}
            subtitle={subtitle}
            trailing={trailing}
        />
    );
}

function CheckInRow({ticket}: {ticket: Ticket}): ReactElement {
    const checkIn = useCallable('checkInGuest', {showsErrorToast: true});
    const isCheckedIn = ticket.checkedInAt !== null;

    return (
        <Touchable
            role="checkbox"
            aria-checked={isCheckedIn}
            onPress={() => checkIn.run({ticketId: ticket.id, isCheckedIn: !isCheckedIn})}>
            <GuestRow
                ticket={ticket}
                trailing={checkIn.isPending ? <Spinner label="Saving" /> : <CheckMark isChecked={isCheckedIn} />}
            />
        </Touchable>
    );
}

function describeCheckIn(event: DinnerEvent, tickets: Ticket[], now: number): string {
    const opensAt = event.startsAt - CHECK_IN_LEAD_TIME_MS;
    if (now < opensAt) {
        return `Check-in opens ${formatDeadline(opensAt)}.`;
    }
    const arrivedCount = sumSeats(tickets.filter(ticket => ticket.checkedInAt !== null));
    const progress = `${arrivedCount} of ${sumSeats(tickets)} checked in.`;
    return isCheckInOpen(event, now) ? `${progress} Tap a guest when they arrive.` : progress;
}

export function GuestList({event, tickets}: {event: DinnerEvent; tickets: Ticket[]}): ReactElement {
    const now = useNow();
    const RowComponent = isCheckInOpen(event, now) ? CheckInRow : GuestRow;
    return (
        <Section title="Guest list" description={describeCheckIn(event, tickets, now)}>
            <DividedList isCard>
                {sortRoster(tickets).map(ticket => (
                    <RowComponent key={ticket.id} ticket={ticket} />
                ))}
            </DividedList>
        </Section>
    );
}
