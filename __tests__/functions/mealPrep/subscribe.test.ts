import {createChef, createMember, createRandomId} from '../../../dev/seed/builders';
import {createPlan, getSubscription, requestSubscription, SAMPLE_PLAN} from '../../../dev/seed/mealPrepBuilders';
import {getChefs, getUsers} from '../../../functions/src/core/collections';
import {getSubscriptions} from '../../../functions/src/mealPrep/collections';
import type {MealPrepPlan} from '../../../src/entities/mealPrepPlan';
import type {User} from '../../../src/entities/user';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createPlanFixture, createSubscriptionDriver, listNotificationTitles} from './mealPrepFixture';

let server: TestServer;
let chef: User;
let guest: User;
let plan: MealPrepPlan;

setUpTestServer(async testServer => {
    server = testServer;
    ({chef, guest, plan} = await createPlanFixture(server, {deliveryDays: ['wed', 'thu']}));
});

const countSubscriptions = async () => (await getSubscriptions(server).get()).size;

describe('plans', () => {
    it('needs four certifications to publish', async () => {
        const newChef = await createChef(server, {certifications: [{type: 'foodPermit', expiresOn: null}]});

        await expect(createPlan(server, newChef)).rejects.toMatchObject({code: 'certifications-required'});
    });

    it('lets a chef whose certifications expired close a plan', async () => {
        await getUsers(server).doc(chef.id).update({certifications: []});

        expect(await createPlan(server, chef, {id: plan.id, isOpen: false})).toMatchObject({isOpen: false});
    });

    it('refuses to overwrite another chef’s plan', async () => {
        const otherChef = await createChef(server);

        await expect(createPlan(server, otherChef, {id: plan.id})).rejects.toMatchObject({code: 'not-allowed'});
    });

    it('leaves the agreed price and notice alone when the plan changes', async () => {
        const subscriptionId = await requestSubscription(server, guest, plan);

        await createPlan(server, chef, {id: plan.id, weeklyPriceCents: 15_000, noticeWeeks: 4});

        expect(await getSubscription(server, subscriptionId)).toMatchObject({weeklyPriceCents: 12_000, noticeWeeks: 2});
    });
});

describe('subscribing', () => {
    it('keeps the street address out of the subscription and the chef’s notification', async () => {
        const subscription = await getSubscription(server, await requestSubscription(server, guest, plan));

        expect(JSON.stringify([subscription, await server.listNotifications(chef.id)])).not.toMatch(/Transit|02906/);
    });

    it('creates one subscription and one notification when the request is retried', async () => {
        const id = createRandomId();
        await requestSubscription(server, guest, plan, {id});

        await requestSubscription(server, guest, plan, {id});

        expect(await listNotificationTitles(server, chef.id)).toEqual(['Marcus asked to join Weeknight Suppers']);
    });

    it('accepts one of two concurrent requests for the same plan', async () => {
        await Promise.allSettled([requestSubscription(server, guest, plan), requestSubscription(server, guest, plan)]);

        expect(await countSubscriptions()).toBe(1);
    });

    it.each([
        ['a higher price', {weeklyPriceCents: 13_000}, 'meal-plan-terms-changed'],
        ['a longer notice', {noticeWeeks: 3}, 'meal-plan-terms-changed'],
        ['no Wednesday', {deliveryDays: ['thu' as const]}, 'meal-time-unavailable'],
        ['no evening slot', {slots: ['11:00-13:00']}, 'meal-time-unavailable'],
        ['been closed', {isOpen: false}, 'meal-plan-closed'],
    ])('refuses a plan that now has %s', async (_, changes, code) => {
        await server.call(chef.id, 'saveMealPrepPlan', {planId: plan.id, content: {...SAMPLE_PLAN, ...changes}});

        await expect(requestSubscription(server, guest, plan)).rejects.toMatchObject({code});
    });

    it('refuses the plan of a suspended chef', async () => {
        await getChefs(server).doc(chef.id).update({isListed: false});

        await expect(requestSubscription(server, guest, plan)).rejects.toMatchObject({code: 'meal-plan-closed'});
    });

    it('refuses the chef’s own plan', async () => {
        await expect(requestSubscription(server, chef, plan)).rejects.toMatchObject({code: 'meal-plan-own'});
    });

    it('refuses a pending member', async () => {
        const applicant = await createMember(server, {membership: 'pending'});

        await expect(requestSubscription(server, applicant, plan)).rejects.toMatchObject({code: 'membership-required'});
    });

    it('refuses a member whom the chef has blocked', async () => {
        await server.call(chef.id, 'blockMember', {userId: guest.id});

        await expect(requestSubscription(server, guest, plan)).rejects.toMatchObject({code: 'member-blocked'});
    });

    it('refuses a member without a saved card', async () => {
        jest.spyOn(server.paymentGateway, 'getSavedCard').mockResolvedValue(null);

        await expect(requestSubscription(server, guest, plan)).rejects.toMatchObject({
            code: 'subscription-card-required',
        });
    });

    it('refuses an address outside the service area', async () => {
        const address = {line1: '1 Main St', city: 'Hartford', state: 'MA', zip: '06103'} as const;

        await expect(requestSubscription(server, guest, plan, {address})).rejects.toMatchObject({
            code: 'invalid-input',
        });
    });
});

describe('a pending request', () => {
    it.each([
        ['2027-01-10T23:59:59-05:00', '2027-01-13'],
        ['2027-01-11T00:00:00-05:00', '2027-01-20'],
    ])('accepted at %s has its first order on %s', async (time, expectedDate) => {
        const subscriptionId = await requestSubscription(server, guest, plan);
        server.setTime(time);

        await server.call(chef.id, 'acceptSubscription', {subscriptionId});

        expect((await createSubscriptionDriver(server, subscriptionId).listDates())[0]).toBe(expectedDate);
    });

    it('cannot be accepted by another chef', async () => {
        const subscriptionId = await requestSubscription(server, guest, plan);
        const otherChef = await createChef(server);

        await expect(server.call(otherChef.id, 'acceptSubscription', {subscriptionId})).rejects.toMatchObject({
            code: 'not-allowed',
        });
    });

    it('cannot be accepted once it is withdrawn', async () => {
        const subscriptionId = await requestSubscription(server, guest, plan);
        await server.call(guest.id, 'withdrawSubscription', {subscriptionId});

        await expect(server.call(chef.id, 'acceptSubscription', {subscriptionId})).rejects.toMatchObject({
            code: 'subscription-status-conflict',
            details: {status: 'ended'},
        });
    });

    it('can be sent again after it is declined', async () => {
        const subscriptionId = await requestSubscription(server, guest, plan);
        await server.call(chef.id, 'declineSubscription', {subscriptionId, note: ''});

        await requestSubscription(server, guest, plan);

        expect(await countSubscriptions()).toBe(2);
    });
});
