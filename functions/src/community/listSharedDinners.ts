import type {Ticket} from '../../../src/entities/ticket';
import {getDocument, listDocuments} from '../core/collection';
import {getEvents, getTickets} from '../core/collections';
import type {ServerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {runTransaction} from '../core/runTransaction';
import {hasBlockBetween} from './connections';

const MAX_TICKET_COUNT = 100;
const MAX_DINNER_COUNT = 10;

function listLatestTickets(context: ServerContext, buyerId: string): Promise<Ticket[]> {
    return listDocuments(
        getTickets(context)
            .where('buyerId', '==', buyerId)
            .where('status', '==', 'paid')
            .orderBy('startsAt', 'desc')
            .limit(MAX_TICKET_COUNT),
    );
}

/** Returns the latest dinners at which both members sat or cooked, so it discloses none that the caller was not at. */
export const listSharedDinners: CallableHandler<'listSharedDinners'> = async (context, {userId}) => {
    const callerId = context.user.id;
    if (await runTransaction(context, callerId, transaction => hasBlockBetween(transaction, callerId, userId))) {
        return [];
    }
    const [callerTickets, otherTickets] = await Promise.all([
        listLatestTickets(context, callerId),
        listLatestTickets(context, userId),
    ]);
    const otherEventIds = new Set(otherTickets.map(ticket => ticket.eventId));
    const sharedTickets = [
        ...callerTickets.filter(ticket => ticket.chefId === userId || otherEventIds.has(ticket.eventId)),
        ...otherTickets.filter(ticket => ticket.chefId === callerId),
    ].sort((first, second) => second.startsAt - first.startsAt);
    const eventIds = [...new Set(sharedTickets.map(ticket => ticket.eventId))].slice(0, MAX_DINNER_COUNT);
    const events = await Promise.all(eventIds.map(eventId => getDocument(getEvents(context).doc(eventId))));
    return events.filter(event => event !== null).filter(event => event.status !== 'cancelled');
};
