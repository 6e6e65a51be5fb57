import {deleteApp} from 'firebase-admin/app';
import {createDevDependencies} from '../../dev/functions/devDependencies';
import {renderSpecimenPhoto} from '../../dev/seed/applicants';
import {createConfirmedBooking, createInvitations, createSentProposal} from '../../dev/seed/bookingBuilders';
import {createChef, createEvent, createMember, createPaidTicket, createRandomId} from '../../dev/seed/builders';
import {createPublishedMenu} from '../../dev/seed/dinnerBuilders';
import {createPlan, listOrders, startSubscription} from '../../dev/seed/mealPrepBuilders';
import {createIngredients, createRecipe, subscribeChef} from '../../dev/seed/pantryBuilders';
import {createSeedContext, type SeedContext} from '../../dev/seed/seedContext';
import {createMessage} from '../../dev/seed/threads';
import {clearFirestore} from '../../dev/stack/emulators';
import {getPortOffset} from '../../dev/stack/runScript';
import {storeImage} from '../../functions/src/images/imageStore';
import {getReceiptScans} from '../../functions/src/pantry/collections';
import type {User} from '../../src/entities/user';
import {TEST_START} from '../support/testServer';

/** The documents of the member `owner` and the chef `chef`. `outsider` is a party to none of them. */
export const OWNED = {
    eventId: 'dinner-owned',
    menuId: 'menu-owned',
    ticketId: 'ownedTicket',
    proposalId: 'ownedProposal',
    planId: 'ownedPlan',
    subscriptionId: 'ownedSubscription',
    ingredientId: 'ownedIngredient',
    scanId: 'ownedScan',
    friendInvitationId: 'ownedFriendInvitation',
    reportId: 'ownedReport',
    purchaseId: 'ownedPurchase',
};

/** The documents of `outsider`, a subscribed chef who passes every access check. */
export const OUTSIDER = {
    eventId: 'dinner-outsider',
    menuId: 'menu-outsider',
    proposalId: 'outsiderProposal',
    planId: 'outsiderPlan',
    guestSubscriptionId: 'outsiderAsGuest',
    chefSubscriptionId: 'outsiderAsChef',
};

/** The ids that the server generates for the documents of `owner`. */
export interface GeneratedIds {
    paymentId: string;
    invitationId: string;
    orderId: string;
    messageId: string;
}

async function seedOwnedContent(server: SeedContext) {
    const photo = await renderSpecimenPhoto();
    const lines = {chicken: [{ingredientId: OWNED.ingredientId, qty: 1, unit: 'lb'}]};
    await Promise.all([
        ...(['cover', 'avatar', 'identity', 'certificate'] as const).map(purpose =>
            storeImage(server, {id: `${purpose}Image`, ownerId: 'chef', purpose}, photo),
        ),
        createPublishedMenu(server, 'chef', {menuId: OWNED.menuId}),
        createIngredients(server, 'chef', [[OWNED.ingredientId, 'Chicken', 399, 'lb']]),
        createRecipe(server, OWNED.eventId, 'chef', lines),
        getReceiptScans(server, 'chef')
            .doc(OWNED.scanId)
            .set({id: OWNED.scanId, lines: [], subtotalCents: null, createdAt: TEST_START}),
        subscribeChef(server, 'chef', {purchaseId: OWNED.purchaseId}),
        server.call('owner', 'followChef', {chefId: 'chef'}),
        server.call('owner', 'inviteFriend', {
            invitationId: OWNED.friendInvitationId,
            name: 'Ann',
            email: 'ann@example.com',
        }),
        server.call('owner', 'submitReport', {
            reportId: OWNED.reportId,
            subject: {kind: 'member', userId: 'chef'},
            reason: 'spam',
            note: '',
        }),
    ]);
}

async function seedOwnedCommitments(server: SeedContext, owner: User, chef: User): Promise<GeneratedIds> {
    const [event, booking, plan] = await Promise.all([
        createEvent(server, chef, {id: OWNED.eventId}),
        createConfirmedBooking(server, {proposalId: OWNED.proposalId, hostId: 'owner', chefId: 'chef'}),
        createPlan(server, chef, {id: OWNED.planId}),
    ]);
    const [ticket, [invitation], messageId] = await Promise.all([
        createPaidTicket(server, event, owner, {id: OWNED.ticketId}),
        createInvitations(server, booking, [{name: 'Ann', email: 'ann@example.com'}]),
        createMessage(server, {kind: 'proposal', id: booking.id}, {senderId: 'owner', body: 'Ring twice.'}),
        startSubscription(server, owner, plan, {id: OWNED.subscriptionId}),
    ]);
    await server.call('owner', 'holdSeats', {eventId: event.id, seatCount: 1});
    const [order] = await listOrders(server, OWNED.subscriptionId);
    return {paymentId: ticket.paymentId!, invitationId: invitation!.id, orderId: order!.id, messageId};
}

async function seedOutsider(server: SeedContext, outsider: User) {
    const partner = await createChef(server, {id: 'partner'});
    const [ownPlan, partnerPlan] = await Promise.all([
        createPlan(server, outsider, {id: OUTSIDER.planId}),
        createPlan(server, partner),
    ]);
    await Promise.all([
        subscribeChef(server, 'outsider'),
        createEvent(server, outsider, {id: OUTSIDER.eventId}),
        createPublishedMenu(server, 'outsider', {menuId: OUTSIDER.menuId}),
        createSentProposal(server, {proposalId: OUTSIDER.proposalId, hostId: 'partner', chefId: 'outsider'}),
        startSubscription(server, outsider, partnerPlan, {id: OUTSIDER.guestSubscriptionId}),
        startSubscription(server, partner, ownPlan, {id: OUTSIDER.chefSubscriptionId}),
    ]);
}

/** Seeds one club for all tests of the file. The fake gateway keeps its records in the same database. */
export function setUpClub(onReady: (ids: GeneratedIds) => void): SeedContext {
    const projectId = `demo-test-${createRandomId().slice(0, 12)}`;
    const server = createSeedContext(createDevDependencies(getPortOffset(), {now: () => TEST_START}, projectId));
    beforeAll(async () => {
        const [owner, chef, outsider] = await Promise.all([
            createMember(server, {id: 'owner'}),
            createChef(server, {id: 'chef'}),
            createChef(server, {id: 'outsider'}),
            createMember(server, {id: 'guest'}),
            createMember(server, {id: 'pending', membership: 'pending'}),
            createChef(server, {id: 'suspended', membership: 'suspended'}),
            createMember(server, {id: 'rejected', membership: 'rejected'}),
        ]);
        const [ids] = await Promise.all([
            seedOwnedCommitments(server, owner, chef),
            seedOwnedContent(server),
            seedOutsider(server, outsider),
        ]);
        onReady(ids);
    });
    afterAll(async () => {
        await clearFirestore(getPortOffset(), projectId);
        await server.firestore.terminate();
        await deleteApp(server.auth.app);
    });
    return server;
}
