import {formatAllergies} from '../../../src/entities/allergies';
import type {CallableInput} from '../../../src/entities/callables';
import {AppError} from '../../../src/entities/errors';
import type {User} from '../../../src/entities/user';
import {assertParty} from '../core/access';
import {getEvents, getTickets} from '../core/collections';
import type {Transaction} from '../core/Transaction';
import {describeAllergies, notifyChef} from './ticketNotifications';

/** Changes the allergies on a paid ticket until the dinner starts, and tells the chef if they differ. */
export async function changeTicketAllergies(
    transaction: Transaction,
    buyer: User,
    {ticketId, allergies}: CallableInput<'updateTicketAllergies'>,
): Promise<void> {
    const reference = getTickets(transaction).doc(ticketId);
    const ticket = await transaction.require(reference);
    assertParty(buyer, ticket.buyerId);
    const event = await transaction.require(getEvents(transaction).doc(ticket.eventId));
    if (ticket.status !== 'paid' || transaction.now >= event.startsAt) {
        throw new AppError('ticket-closed', `ticketId=${ticketId} is not a paid ticket to an upcoming dinner`);
    }
    if (formatAllergies(allergies) !== formatAllergies(ticket.allergies)) {
        const updated = await transaction.update(reference, {allergies});
        notifyChef(transaction, event, {
            title: `Allergy update for ${ticket.friendName ?? ticket.buyerName}`,
            body: `For ${event.title}. ${describeAllergies(updated, event)}`,
        });
    }
}
