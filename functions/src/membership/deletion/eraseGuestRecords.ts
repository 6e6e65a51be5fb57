import {NO_ALLERGIES} from '../../../../src/entities/allergies';
import {getInviteeLabel, isInvitationOpen, type Invitation} from '../../../../src/entities/invitation';
import type {LinkPath} from '../../../../src/entities/link';
import type {Subscription} from '../../../../src/entities/subscription';
import type {Ticket} from '../../../../src/entities/ticket';
import type {User} from '../../../../src/entities/user';
import {getFirstName} from '../../../../src/utils/formatText';
import {getDocument} from '../../core/collection';
import {getEvents, getParticipants, getTickets} from '../../core/collections';
import type {ServerContext} from '../../core/context';
import {processDocuments} from '../../core/processDocuments';
import {runTransaction} from '../../core/runTransaction';
import {
    getMealPrepActivities,
    getMealPrepOrders,
    getSubscriptionAddresses,
    getSubscriptions,
} from '../../mealPrep/collections';
import {getInvitationAllergies, getInvitations} from '../../proposals/collections';
import {closeInvitation, runInvitationTransaction} from '../../proposals/invitationStore';
import {getTicketReminders} from '../../tickets/collections';
import {updateAttendee} from '../updateAttendee';
import {deleteAll, updateAll} from '../bulkWrites';
import {deleteNotificationsAbout, deleteNotificationsMentioning, FORMER_MEMBER_NAME} from './redaction';

// Each function removes the notifications first: a retry could not find them once the name on the record is gone.

async function anonymizeTicket(context: ServerContext, ticket: Ticket): Promise<void> {
    const {id, eventId, buyerId, buyerName, friendName} = ticket;
    const proposalId = (await getDocument(getEvents(context).doc(eventId)))?.proposalId;
    const routes: LinkPath[] = proposalId ? [`roster/${eventId}`, `proposal/${proposalId}`] : [`roster/${eventId}`];
    await deleteNotificationsMentioning(context, routes, [getFirstName(buyerName)]);
    await runTransaction(context, eventId, async transaction => {
        await transaction.update(getTickets(transaction).doc(id), {
            buyerName: FORMER_MEMBER_NAME,
            friendName: friendName && 'Guest',
            allergies: NO_ALLERGIES,
        });
        await updateAttendee(transaction, ticket, {displayName: FORMER_MEMBER_NAME, photoId: null});
        transaction.delete(getParticipants(transaction, eventId).doc(buyerId));
    });
}

/** Declines the invitation if it is open, which returns its seat to the host. */
async function anonymizeInvitation(context: ServerContext, userId: string, invitation: Invitation): Promise<void> {
    const terms = [getFirstName(getInviteeLabel(invitation)), invitation.email];
    await deleteNotificationsMentioning(context, [`proposal/${invitation.proposalId}`], terms);
    await runInvitationTransaction(context, invitation.id, async (transaction, current, proposal) => {
        if (isInvitationOpen(current)) {
            await closeInvitation(transaction, proposal, current, 'declined');
        }
        await transaction.update(getInvitations(transaction).doc(current.id), {
            name: FORMER_MEMBER_NAME,
            email: '',
            recipient: userId,
            guestName: current.guestName && FORMER_MEMBER_NAME,
            codeHash: null,
        });
        transaction.delete(getInvitationAllergies(transaction).doc(current.id));
        transaction.delete(getParticipants(transaction, current.eventId).doc(userId));
    });
}

async function anonymizeInvitations(context: ServerContext, {id: userId, email}: User): Promise<void> {
    const anonymize = (invitation: Invitation): Promise<void> => anonymizeInvitation(context, userId, invitation);
    await processDocuments(getInvitations(context).where('guestId', '==', userId), anonymize);
    if (email) {
        await processDocuments(getInvitations(context).where('recipient', '==', email), anonymize);
        // What is left under this address was claimed by another member, whose seat stays.
        await updateAll(getInvitations(context).where('email', '==', email), () => ({name: '', email: ''}));
    }
}

async function anonymizeSubscription(context: ServerContext, {id}: Subscription): Promise<void> {
    const guestFields = {guestName: FORMER_MEMBER_NAME, allergies: NO_ALLERGIES};
    await Promise.all([
        deleteNotificationsAbout(context, [`subscriber/${id}`]),
        deleteAll(getMealPrepActivities(context).where('refId', '==', id)),
        updateAll(getMealPrepOrders(context).where('subscriptionId', '==', id), () => guestFields),
        getSubscriptionAddresses(context).doc(id).delete(),
        getSubscriptions(context)
            .doc(id)
            .update({...guestFields, guestPhotoId: null, chefNote: ''}),
    ]);
}

/** Removes `user` from the tickets, invitations and subscriptions that chefs and hosts keep as their own history. */
export async function eraseGuestRecords(context: ServerContext, user: User): Promise<void> {
    const {firestore} = context;
    await Promise.all([
        processDocuments(getTickets(context).where('buyerId', '==', user.id), ticket =>
            anonymizeTicket(context, ticket),
        ),
        anonymizeInvitations(context, user),
        processDocuments(getSubscriptions(context).where('guestId', '==', user.id), subscription =>
            anonymizeSubscription(context, subscription),
        ),
        deleteAll(getTicketReminders(context).where('userId', '==', user.id)),
        // `waitlists/{eventId}/members/{userId}`
        deleteAll(firestore.collectionGroup('members').where('id', '==', user.id)),
        firestore.recursiveDelete(firestore.doc(`savedEvents/${user.id}`)),
    ]);
}
