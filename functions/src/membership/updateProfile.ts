import type {Ticket} from '../../../src/entities/ticket';
import {DAY_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {formatDisplayName} from '../../../src/utils/formatText';
import {getEvents, getProfiles, getTickets, getUsers} from '../core/collections';
import type {ServerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import {assertOwnImage, getImages} from '../images/imageStore';
import {copyProfileToMealPrep} from '../mealPrep/copyProfile';
import {getProposals} from '../proposals/collections';
import {updateAll} from './bulkWrites';
import {updateAttendee} from './updateAttendee';
import {updateUser} from './updateUser';

function copyToTicket(context: ServerContext, ticket: Ticket, {name, photoId}: User): Promise<void> {
    return runTransaction(context, ticket.eventId, async transaction => {
        await transaction.update(getTickets(transaction).doc(ticket.id), {buyerName: name});
        await updateAttendee(transaction, ticket, {displayName: formatDisplayName(name), photoId});
    });
}

/** Updates the copies of a name and photo on dinners that are upcoming or in progress. Past dinners keep theirs. */
async function copyToUpcomingDinners(context: ServerContext, user: User): Promise<void> {
    const since = context.clock.now() - DAY_MS;
    const tickets = getTickets(context).where('buyerId', '==', user.id).where('startsAt', '>=', since);
    const events = getEvents(context).where('chefId', '==', user.id).where('startsAt', '>=', since);
    const hostedProposals = getProposals(context).where('hostId', '==', user.id).where('startsAt', '>=', since);
    const cookedProposals = getProposals(context).where('chefId', '==', user.id).where('startsAt', '>=', since);
    await Promise.all([
        processDocuments(tickets, ticket => copyToTicket(context, ticket, user)),
        updateAll(events, () => ({chefName: user.name})),
        updateAll(hostedProposals, () => ({hostName: user.name})),
        updateAll(cookedProposals, () => ({chefName: user.name})),
    ]);
}

export const updateProfile: CallableHandler<'updateProfile'> = async (context, {name, photoId, town, bio}) => {
    const userId = context.user.id;
    if (photoId !== null && photoId !== context.user.photoId) {
        await assertOwnImage(context, {id: photoId, ownerId: userId, purpose: 'avatar'});
    }
    const user = await runTransaction(context, userId, async transaction => {
        const {photoId: previousPhotoId} = await transaction.require(getUsers(transaction).doc(userId));
        if (previousPhotoId !== null && previousPhotoId !== photoId) {
            transaction.delete(getImages(transaction).doc(previousPhotoId));
        }
        const updated = await updateUser(transaction, userId, {name, photoId});
        await transaction.update(getProfiles(transaction).doc(userId), {town, bio});
        return updated;
    });
    // Runs even if nothing changed, so that a retry completes the copies that a failed request left out.
    await Promise.all([copyToUpcomingDinners(context, user), copyProfileToMealPrep(context, user)]);
    return {};
};
