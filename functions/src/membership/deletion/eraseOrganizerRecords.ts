import type {Cover} from '../../../../src/entities/cover';
import type {DinnerEvent} from '../../../../src/entities/event';
import type {LinkPath} from '../../../../src/entities/link';
import type {MenuContent} from '../../../../src/entities/menu';
import {getProposalEventId, type Proposal} from '../../../../src/entities/proposal';
import type {Subscription} from '../../../../src/entities/subscription';
import type {User} from '../../../../src/entities/user';
import {getFirstName} from '../../../../src/utils/formatText';
import {getReviews} from '../../community/collections';
import {listDocuments} from '../../core/collection';
import {getChefs, getEvents, getMenus, getPayments, getTickets, getVenues} from '../../core/collections';
import type {ServerContext} from '../../core/context';
import {processDocuments} from '../../core/processDocuments';
import {getMealPrepActivities, getMealPrepOrders, getMealPrepPlans, getSubscriptions} from '../../mealPrep/collections';
import {getChefPlans, getChefPurchases} from '../../pantry/collections';
import {getRecipes} from '../../pantry/recipes';
import {getInvitations, getProposals} from '../../proposals/collections';
import {deleteAll, updateAll} from '../bulkWrites';
import {containsAny, deleteNotificationsAbout, FORMER_MEMBER_NAME} from './redaction';

const PRIVATE_DINNER_TITLE = 'Private dinner';

/** Other members' receipts show a chef's titles, so only a title that names the chef is replaced. */
function redactTitle(title: string, chef: User): string {
    return containsAny(title, [getFirstName(chef.name)]) ? 'Chef’s table' : title;
}

function redactMenu(menu: MenuContent | null, chef: User): MenuContent | null {
    return menu && {...menu, title: redactTitle(menu.title, chef)};
}

function removePhoto(cover: Cover): Cover {
    return {...cover, imageId: null};
}

/** A dinner's notifications name its chef and host, and from the cutoff they hold its address. */
async function deleteDinnerNotifications(context: ServerContext, eventId: string): Promise<void> {
    const [tickets, invitations] = await Promise.all([
        listDocuments(getTickets(context).where('eventId', '==', eventId)),
        listDocuments(getInvitations(context).where('eventId', '==', eventId)),
    ]);
    await deleteNotificationsAbout(context, [
        `event/${eventId}`,
        `roster/${eventId}`,
        `review/${eventId}`,
        ...tickets.map(({id}): LinkPath => `ticket/${id}`),
        ...invitations.map(({id}): LinkPath => `invitation/${id}`),
    ]);
}

async function anonymizeHostedDinner(context: ServerContext, {id}: Proposal): Promise<void> {
    const eventId = getProposalEventId(id);
    const title = PRIVATE_DINNER_TITLE;
    await deleteDinnerNotifications(context, eventId);
    await Promise.all([
        deleteNotificationsAbout(context, [`proposal/${id}`]),
        deleteAll(getInvitations(context).where('proposalId', '==', id)),
        updateAll(getEvents(context).where('proposalId', '==', id), () => ({title, description: ''})),
        updateAll(getPayments(context).where('groupId', '==', eventId), () => ({description: title})),
        updateAll(getReviews(context).where('eventId', '==', eventId), () => ({eventTitle: title})),
        getVenues(context).doc(eventId).delete(),
        getProposals(context)
            .doc(id)
            .update({hostName: FORMER_MEMBER_NAME, title, note: '', brief: null, closeReason: ''}),
    ]);
}

export function eraseHostRecords(context: ServerContext, host: User): Promise<void> {
    return processDocuments(getProposals(context).where('hostId', '==', host.id), proposal =>
        anonymizeHostedDinner(context, proposal),
    );
}

async function anonymizeCookedDinner(context: ServerContext, chef: User, event: DinnerEvent): Promise<void> {
    const reference = getEvents(context).doc(event.id);
    await Promise.all([
        deleteDinnerNotifications(context, event.id),
        deleteAll(reference.collection('updates')),
        // The venue of a host's dinner is the host's address.
        event.proposalId === null && getVenues(context).doc(event.id).delete(),
        reference.update({
            chefName: FORMER_MEMBER_NAME,
            title: redactTitle(event.title, chef),
            description: '',
            cover: removePhoto(event.cover),
            menuId: null,
            menu: redactMenu(event.menu, chef),
        }),
    ]);
}

async function anonymizeCookedProposal(
    context: ServerContext,
    chef: User,
    {id, title, cover, menu}: Proposal,
): Promise<void> {
    const sharedFields = {title: redactTitle(title, chef), cover: removePhoto(cover)};
    await Promise.all([
        deleteNotificationsAbout(context, [`proposal/${id}`]),
        updateAll(getInvitations(context).where('proposalId', '==', id), () => sharedFields),
        getProposals(context)
            .doc(id)
            .update({
                ...sharedFields,
                chefName: FORMER_MEMBER_NAME,
                note: '',
                closeReason: '',
                menuId: null,
                menu: redactMenu(menu, chef),
            }),
    ]);
}

async function anonymizeCookedSubscription(
    context: ServerContext,
    chef: User,
    subscription: Subscription,
): Promise<void> {
    const {id, cover} = subscription;
    const planTitle = redactTitle(subscription.planTitle, chef);
    await Promise.all([
        deleteNotificationsAbout(context, [`subscription/${id}`]),
        updateAll(getMealPrepOrders(context).where('subscriptionId', '==', id), () => ({planTitle})),
        getSubscriptions(context)
            .doc(id)
            .update({chefName: FORMER_MEMBER_NAME, planTitle, cover: removePhoto(cover), chefNote: ''}),
    ]);
}

/** Deletes a chef's kitchen, and removes them from the dinners and subscriptions that their guests still see. */
export async function eraseChefRecords(context: ServerContext, chef: User): Promise<void> {
    const {firestore} = context;
    const chefId = chef.id;
    await Promise.all([
        processDocuments(getEvents(context).where('chefId', '==', chefId), event =>
            anonymizeCookedDinner(context, chef, event),
        ),
        processDocuments(getProposals(context).where('chefId', '==', chefId), proposal =>
            anonymizeCookedProposal(context, chef, proposal),
        ),
        processDocuments(getSubscriptions(context).where('chefId', '==', chefId), subscription =>
            anonymizeCookedSubscription(context, chef, subscription),
        ),
        updateAll(getPayments(context).where('chefId', '==', chefId), ({description}) => ({
            description: redactTitle(description, chef),
        })),
        deleteNotificationsAbout(context, [`chef/${chefId}`]),
        deleteAll(getMenus(context).where('chefId', '==', chefId)),
        deleteAll(getRecipes(context).where('chefId', '==', chefId)),
        deleteAll(getMealPrepPlans(context).where('chefId', '==', chefId)),
        deleteAll(getMealPrepActivities(context).where('chefId', '==', chefId)),
        deleteAll(getChefPurchases(context).where('chefId', '==', chefId)),
        firestore.recursiveDelete(firestore.doc(`pantries/${chefId}`)),
        getChefPlans(context).doc(chefId).delete(),
        getChefs(context).doc(chefId).delete(),
    ]);
}
