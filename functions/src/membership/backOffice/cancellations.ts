import {sumAmountCents} from '../../../../src/entities/roster';
import {listDocuments, requireDocument} from '../../core/collection';
import {getEvents, getTickets, getUsers} from '../../core/collections';
import type {CallerContext} from '../../core/context';
import {cancelDinner} from '../../events/cancelDinner';
import {endSubscription} from '../../mealPrep/cancellation';
import {getSubscriptions} from '../../mealPrep/collections';
import {declineSubscription} from '../../mealPrep/pendingRequests';
import {cancelBooking, CLUB_CANCELLATION_NOTE} from '../../proposals/cancellation';
import {getProposals} from '../../proposals/collections';
import {declineProposal} from '../../proposals/respond';
import {recordAction, type OperatorContext} from './auditLog';

// A suspended member cannot cancel anything, so staff run the chef's own handlers, which refund everyone in full.

async function createChefContext(context: OperatorContext, chefId: string): Promise<CallerContext> {
    return {...context, ipAddress: '', user: await requireDocument(getUsers(context).doc(chefId))};
}

export async function cancelPublicDinner(context: OperatorContext, eventId: string, reason: string): Promise<void> {
    const {chefId} = await requireDocument(getEvents(context).doc(eventId));
    const tickets = await listDocuments(
        getTickets(context).where('eventId', '==', eventId).where('status', '==', 'paid'),
    );
    await cancelDinner(await createChefContext(context, chefId), {
        eventId,
        reason: CLUB_CANCELLATION_NOTE,
        expectedRefundCents: sumAmountCents(tickets),
    });
    await recordAction(context, {action: 'dinner.cancel', subjectId: eventId, userId: chefId, reason});
}

export async function cancelPrivateDinner(context: OperatorContext, proposalId: string, reason: string): Promise<void> {
    const {chefId, hostId, status} = await requireDocument(getProposals(context).doc(proposalId));
    const chefContext = await createChefContext(context, chefId);
    if (status === 'accepted') {
        await cancelBooking(chefContext, {proposalId, reason: CLUB_CANCELLATION_NOTE, expectedRetainedCents: 0});
    } else {
        await declineProposal(chefContext, {proposalId, reason: CLUB_CANCELLATION_NOTE});
    }
    await recordAction(context, {action: 'booking.cancel', subjectId: proposalId, userId: hostId, reason});
}

export async function cancelMealPrep(context: OperatorContext, subscriptionId: string, reason: string): Promise<void> {
    const {chefId, guestId, status} = await requireDocument(getSubscriptions(context).doc(subscriptionId));
    const closeSubscription = status === 'pending' ? declineSubscription : endSubscription;
    await closeSubscription(await createChefContext(context, chefId), {subscriptionId, note: CLUB_CANCELLATION_NOTE});
    await recordAction(context, {action: 'subscription.cancel', subjectId: subscriptionId, userId: guestId, reason});
}
