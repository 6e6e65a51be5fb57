import type {Query} from 'firebase-admin/firestore';
import {getEventEnd, type DinnerEvent} from '../../../src/entities/event';
import type {Commitment} from '../../../src/entities/membership';
import {getBookingEnd, getHostTicketId, isProposalClosed} from '../../../src/entities/proposal';
import {OPEN_STATUSES} from '../../../src/entities/subscription';
import {DAY_MS} from '../../../src/entities/time';
import {joinDetails} from '../../../src/utils/formatText';
import {listDocuments, requireDocument} from '../core/collection';
import {getEvents, getPayments, getTickets} from '../core/collections';
import type {ServerContext} from '../core/context';
import {getMealPrepOrders, getSubscriptions} from '../mealPrep/collections';
import {getProposals} from '../proposals/collections';

const MAX_COUNT_PER_QUERY = 100;

/** No dinner lasts this long, so one that started earlier has ended. */
const LOOKBACK_MS = DAY_MS;

function listPage<T>(query: Query<T>): Promise<T[]> {
    return listDocuments(query.limit(MAX_COUNT_PER_QUERY));
}

function isUnfinished(event: DinnerEvent, now: number): boolean {
    return event.status === 'published' && now < getEventEnd(event);
}

async function listTickets(context: ServerContext, userId: string, now: number): Promise<Commitment[]> {
    const tickets = await listPage(
        getTickets(context)
            .where('buyerId', '==', userId)
            .where('status', '==', 'paid')
            .where('startsAt', '>', now - LOOKBACK_MS),
    );
    const commitments = await Promise.all(
        tickets.map(async ({id, eventId}): Promise<Commitment[]> => {
            const event = await requireDocument(getEvents(context).doc(eventId));
            const isHostTicket = event.proposalId !== null && id === getHostTicketId(event.proposalId);
            return isUnfinished(event, now) && !isHostTicket ? [{kind: 'ticket', id, title: event.title}] : [];
        }),
    );
    return commitments.flat();
}

async function listPrivateDinners(context: ServerContext, userId: string, now: number): Promise<Commitment[]> {
    const since = now - LOOKBACK_MS;
    const [hosted, cooked, unpaid] = await Promise.all([
        listPage(getProposals(context).where('hostId', '==', userId).where('startsAt', '>', since)),
        listPage(getProposals(context).where('chefId', '==', userId).where('startsAt', '>', since)),
        listPage(getProposals(context).where('hostId', '==', userId).where('balanceStatus', '==', 'due')),
    ]);
    const upcoming = [...hosted, ...cooked].filter(
        proposal => !isProposalClosed(proposal) && now < getBookingEnd(proposal),
    );
    const titlesById = new Map([...upcoming, ...unpaid].map(({id, title}) => [id, title]));
    return [...titlesById].map(([id, title]) => ({kind: 'privateDinner', id, title}));
}

async function listPublicDinners(context: ServerContext, userId: string, now: number): Promise<Commitment[]> {
    const events = await listPage(
        getEvents(context)
            .where('chefId', '==', userId)
            .where('status', '==', 'published')
            .where('startsAt', '>', now - LOOKBACK_MS),
    );
    return events
        .filter(event => event.proposalId === null && isUnfinished(event, now))
        .map(({id, title}) => ({kind: 'publicDinner', id, title}));
}

async function listSubscriptions(context: ServerContext, userId: string): Promise<Commitment[]> {
    const [asGuest, asChef, unpaidOrders] = await Promise.all([
        listPage(getSubscriptions(context).where('guestId', '==', userId).where('status', 'in', OPEN_STATUSES)),
        listPage(getSubscriptions(context).where('chefId', '==', userId).where('status', 'in', OPEN_STATUSES)),
        listPage(getMealPrepOrders(context).where('guestId', '==', userId).where('paymentStatus', '==', 'unpaid')),
    ]);
    const titlesById = new Map([
        ...unpaidOrders.map(
            ({subscriptionId, planTitle}) => [subscriptionId, joinDetails(planTitle, 'Unpaid order')] as const,
        ),
        ...asGuest.map(({id, planTitle}) => [id, planTitle] as const),
    ]);
    return [
        ...[...titlesById].map(([id, title]): Commitment => ({kind: 'subscription', id, title})),
        ...asChef.map(({id, planTitle, guestName}): Commitment => ({
            kind: 'subscriber',
            id,
            title: joinDetails(guestName, planTitle),
        })),
    ];
}

async function listUnfinishedCharges(context: ServerContext, userId: string): Promise<Commitment[]> {
    const charges = await listPage(
        getPayments(context)
            .where('payerId', '==', userId)
            .where('kind', '==', 'charge')
            .where('status', 'in', ['pending', 'processing']),
    );
    return charges.map(({id, description}) => ({kind: 'payment', id, title: description}));
}

/** Returns everything that another member, or a payment in progress, still depends on `userId` for. */
export async function listCommitments(context: ServerContext, userId: string): Promise<Commitment[]> {
    const now = context.clock.now();
    const lists = await Promise.all([
        listTickets(context, userId, now),
        listPrivateDinners(context, userId, now),
        listPublicDinners(context, userId, now),
        listSubscriptions(context, userId),
        listUnfinishedCharges(context, userId),
    ]);
    return lists.flat();
}
