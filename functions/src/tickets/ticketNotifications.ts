import {formatAllergies} from '../../../src/entities/allergies';
import {getEventCutoff, type DinnerEvent} from '../../../src/entities/event';
import type {Ticket} from '../../../src/entities/ticket';
import {formatAllergenConflicts} from '../../../src/utils/formatAllergenConflicts';
import {formatDeadline} from '../../../src/utils/formatDate';
import {formatCents} from '../../../src/utils/formatMoney';
import {formatCount} from '../../../src/utils/formatText';
import {addNotification} from '../core/notify';
import type {Transaction} from '../core/Transaction';
import {getEventMessageDetails} from './eventMessageDetails';

export function notifyChef(transaction: Transaction, event: DinnerEvent, content: {title: string; body: string}): void {
    addNotification(transaction, {
        ...content,
        userId: event.chefId,
        topic: 'bookings',
        route: `roster/${event.id}`,
        actionLabel: 'See the guest list',
    });
}

/** The allergies of `ticket` and the dishes that conflict with them, in words for the chef. */
export function describeAllergies(ticket: Ticket, event: DinnerEvent): string {
    const allergies = formatAllergies(ticket.allergies);
    const conflicts = formatAllergenConflicts(event.menu, ticket.allergies.allergens);
    return allergies ? `Allergies: ${allergies}. ${conflicts}`.trim() : 'No allergies listed.';
}

/** Confirms a paid ticket to its buyer and reports the sale to the chef. */
export function notifyOfPurchase(transaction: Transaction, ticket: Ticket, event: DinnerEvent): void {
    const {details, calendarEntry, venueEventId} = getEventMessageDetails(transaction, event);
    const cutoff = getEventCutoff(event.startsAt);
    const seats = formatCount(ticket.seats, 'seat');
    const terms =
        transaction.now < cutoff
            ? `We’ll send the address on ${formatDeadline(cutoff)}. You can get a full refund until then.`
            : 'The address is on your ticket.';
    addNotification(transaction, {
        userId: ticket.buyerId,
        topic: 'tickets',
        title: ticket.friendName
            ? `${ticket.friendName} is coming to ${event.title}`
            : `You’re going to ${event.title}`,
        body: `${seats} on ${formatDeadline(event.startsAt)}. ${terms}`,
        route: `ticket/${ticket.id}`,
        actionLabel: 'View your ticket',
        details: [
            ...details,
            {label: 'Seats', value: ticket.isGroup ? `${ticket.seats} (Group)` : '1'},
            {label: 'Paid', value: formatCents(ticket.amountCents)},
        ],
        calendarEntry,
        venueEventId,
    });
    notifyChef(transaction, event, {
        title: ticket.friendName
            ? `${ticket.buyerName} is bringing ${ticket.friendName}`
            : `${ticket.buyerName} bought ${seats}`,
        body: `For ${event.title}. ${describeAllergies(ticket, event)}`,
    });
}
