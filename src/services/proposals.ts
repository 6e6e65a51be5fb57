import {collection, orderBy, query, where} from 'firebase/firestore';
import type {Allergies} from '../entities/allergies';
import {MAX_CAPACITY, venueSchema, type Venue} from '../entities/event';
import {invitationSchema, type Invitation} from '../entities/invitation';
import {paymentSchema, type Payment} from '../entities/payment';
import {getProposalEventId, proposalSchema, type Proposal} from '../entities/proposal';
import type {User} from '../entities/user';
import {callFunction} from './callFunction';
import type {Client} from './client';
import {collectPayment} from './payments';
import {defineDocumentQuery} from './query/documentQuery';
import {defineListQuery} from './query/listQuery';
import type {QuerySource} from './query/querySource';

export function createProposalQuery(proposalId: string): QuerySource<Proposal | null> {
    return defineDocumentQuery(`proposals/${proposalId}`, proposalSchema);
}

/** Readable by the host, and by the chef while the booking is confirmed. */
export function createBookingVenueQuery(proposalId: string): QuerySource<Venue | null> {
    return defineDocumentQuery(`venues/${getProposalEventId(proposalId)}`, venueSchema);
}

export function createHostedProposalsQuery(): QuerySource<Proposal[]> {
    return defineListQuery({
        key: 'proposals/hosted',
        schema: proposalSchema,
        build: ({firestore, userId}) =>
            query(collection(firestore, 'proposals'), where('hostId', '==', userId), orderBy('startsAt', 'desc')),
    });
}

export function createChefProposalsQuery(statuses: Proposal['status'][]): QuerySource<Proposal[]> {
    return defineListQuery({
        key: `proposals/chef/${statuses.join()}`,
        schema: proposalSchema,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'proposals'),
                where('chefId', '==', userId),
                where('status', 'in', statuses),
                orderBy('startsAt', 'desc'),
            ),
    });
}

/** The chef's bookings with a paid deposit, whose hosts can be sent a new proposal. */
export function createConfirmedBookingsQuery(): QuerySource<Proposal[]> {
    return defineListQuery({
        key: 'proposals/confirmed',
        schema: proposalSchema,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'proposals'),
                where('chefId', '==', userId),
                where('depositPaid', '==', true),
                orderBy('startsAt', 'desc'),
            ),
    });
}

/** The member's own charges and refunds for a booking. */
export function createBookingPaymentsQuery(proposalId: string): QuerySource<Payment[]> {
    return defineListQuery({
        key: `proposals/${proposalId}/payments`,
        schema: paymentSchema,
        pageSize: 8,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'payments'),
                where('payerId', '==', userId),
                where('groupId', '==', getProposalEventId(proposalId)),
                where('status', '==', 'succeeded'),
                orderBy('createdAt', 'desc'),
            ),
    });
}

export function createGuestListQuery(proposalId: string): QuerySource<Invitation[]> {
    return defineListQuery({
        key: `proposals/${proposalId}/invitations`,
        schema: invitationSchema,
        pageSize: 2 * MAX_CAPACITY,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'invitations'),
                where('hostId', '==', userId),
                where('proposalId', '==', proposalId),
                where('status', 'in', ['sent', 'joined', 'paid', 'declined', 'expired']),
                orderBy('createdAt'),
            ),
    });
}

/** Invitations to upcoming dinners that `user` has claimed or that were sent to their email. */
export function createReceivedInvitationsQuery({id, email}: User): QuerySource<Invitation[]> {
    return defineListQuery({
        key: `invitations/received/${email}`,
        schema: invitationSchema,
        pageSize: 50,
        build: ({firestore, now}) =>
            query(
                collection(firestore, 'invitations'),
                where('recipient', 'in', email ? [id, email] : [id]),
                where('startsAt', '>', now),
                orderBy('startsAt'),
            ),
    });
}

export function createInvitationQuery(invitationId: string): QuerySource<Invitation | null> {
    return defineDocumentQuery(`invitations/${invitationId}`, invitationSchema);
}

export async function payDeposit(client: Client, {id, termsVersion}: Proposal): Promise<Payment | null> {
    return collectPayment(client, await callFunction(client, 'startDepositPayment', {proposalId: id, termsVersion}));
}

export async function payBalance(client: Client, proposalId: string): Promise<Payment | null> {
    return collectPayment(client, await callFunction(client, 'startBalancePayment', {proposalId}));
}

/** Accepts the invitation and collects the guest's share, if there is one. Returns whether they now have a ticket. */
export async function acceptInvitation(
    client: Client,
    answer: {invitationId: string; allergies: Allergies; expectedShareCents: number},
): Promise<boolean> {
    const {session} = await callFunction(client, 'acceptInvitation', answer);
    return session === null || (await collectPayment(client, session))?.status === 'succeeded';
}

/** The proposal holds the menu until it is accepted, and the event holds it from then on. */
export async function replaceBookingMenu(client: Client, {id, eventId}: Proposal, menuId: string): Promise<void> {
    await (eventId
        ? callFunction(client, 'swapEventMenu', {eventId, menuId})
        : callFunction(client, 'attachProposalMenu', {proposalId: id, menuId}));
}

/** Cancels an accepted booking, and declines any other proposal. */
export async function closeProposal(
    client: Client,
    {id: proposalId, status}: Proposal,
    {reason, expectedRetainedCents}: {reason: string; expectedRetainedCents: number},
): Promise<void> {
    await (status === 'accepted'
        ? callFunction(client, 'cancelBooking', {proposalId, reason, expectedRetainedCents})
        : callFunction(client, 'declineProposal', {proposalId, reason}));
}
