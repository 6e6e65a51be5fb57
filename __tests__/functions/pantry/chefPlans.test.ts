import {createChef, createMember} from '../../../dev/seed/builders';
import {setUsedScanCount, subscribeChef} from '../../../dev/seed/pantryBuilders';
import {createSeedContext} from '../../../dev/seed/seedContext';
import {requireDocument} from '../../../functions/src/core/collection';
import {getChefPlans} from '../../../functions/src/pantry/collections';
import {DAY_MS} from '../../../src/entities/time';
import {setUpTestServer, type TestServer} from '../../support/testServer';

let server: TestServer;

setUpTestServer(testServer => {
    server = testServer;
    return createChef(server, {id: 'chef'});
});

const getPlan = () => requireDocument(getChefPlans(server).doc('chef'));
const listTitles = async () => (await server.listNotifications('chef')).map(({title}) => title);

async function runJobsAfter(dayCount: number) {
    server.advanceTime(dayCount * DAY_MS);
    await server.runJob('renewChefPlans');
    await server.runJob('sendTrialReminders');
}

describe('verifying a purchase', () => {
    it('starts a 14-day trial', async () => {
        await subscribeChef(server, 'chef');

        expect(await getPlan()).toMatchObject({status: 'trial', trialEndsAt: Date.parse('2027-01-25T12:00:00-05:00')});
    });

    it('keeps the count of free scans', async () => {
        await setUsedScanCount(server, 'chef', 2);

        expect(await subscribeChef(server, 'chef')).toMatchObject({scansThisMonth: 2});
    });

    it('does not extend a trial that is restored', async () => {
        await subscribeChef(server, 'chef', {purchaseId: 'first'});
        server.advanceTime(5 * DAY_MS);

        const plan = await subscribeChef(server, 'chef', {purchaseId: 'first'});

        expect(plan.expiresAt).toBe(Date.parse('2027-01-25T12:00:00-05:00'));
    });

    it('refuses a second trial', async () => {
        await subscribeChef(server, 'chef', {willRenew: false});
        await runJobsAfter(15);

        await expect(subscribeChef(server, 'chef')).rejects.toMatchObject({code: 'trial-already-used'});
    });

    it('accepts a paid plan after a trial has lapsed', async () => {
        await subscribeChef(server, 'chef', {willRenew: false});
        await runJobsAfter(15);

        expect(await subscribeChef(server, 'chef', {planId: 'chef-pro-monthly'})).toMatchObject({status: 'active'});
    });

    it('gives a purchase that two chefs present at once to one of them', async () => {
        await createChef(server, {id: 'other'});

        const outcomes = await Promise.all(
            ['chef', 'other'].map(chefId =>
                subscribeChef(server, chefId, {purchaseId: 'shared'}).then(
                    plan => plan.status,
                    error => error.code,
                ),
            ),
        );

        expect(outcomes.sort()).toEqual(['purchase-claimed', 'trial']);
    });

    it('refuses to restore a subscription that has ended', async () => {
        const purchase = {purchaseId: 'first', willRenew: false};
        await subscribeChef(server, 'chef', purchase);
        server.advanceTime(14 * DAY_MS);

        await expect(subscribeChef(server, 'chef', purchase)).rejects.toMatchObject({code: 'purchase-expired'});
    });

    it('refuses a token that the store does not know', async () => {
        const result = server.call('chef', 'verifyChefPurchase', {purchaseToken: 'invented'});

        await expect(result).rejects.toMatchObject({code: 'purchase-not-found'});
    });

    it('refuses a member who is not a chef', async () => {
        const member = await createMember(server);

        await expect(subscribeChef(server, member.id)).rejects.toMatchObject({code: 'chef-required'});
    });

    it('refuses every purchase while no verifier is configured', async () => {
        const result = subscribeChef(createSeedContext({...server, purchaseVerifier: null}), 'chef');

        await expect(result).rejects.toMatchObject({code: 'billing-unavailable'});
    });
});

describe('the end of a period', () => {
    it('turns a trial into a paid month', async () => {
        await subscribeChef(server, 'chef');

        await runJobsAfter(14);

        expect(await getPlan()).toMatchObject({status: 'active', expiresAt: Date.parse('2027-02-25T12:00:00-05:00')});
    });

    it('expires a cancelled trial', async () => {
        await subscribeChef(server, 'chef', {willRenew: false});

        await runJobsAfter(14);

        expect(await getPlan()).toMatchObject({status: 'expired'});
    });

    it('tells the chef of an expiry once', async () => {
        await subscribeChef(server, 'chef', {willRenew: false});

        await runJobsAfter(14);
        await runJobsAfter(1);

        expect(await listTitles()).toEqual(['Chef Pro has ended']);
    });

    it('reminds the chef once, three days before the trial ends', async () => {
        await subscribeChef(server, 'chef');

        await runJobsAfter(11);
        await runJobsAfter(1);

        expect(await listTitles()).toEqual(['Your Chef Pro trial ends Monday, January 25']);
    });

    it('keeps the plan while the store cannot be reached', async () => {
        await subscribeChef(server, 'chef');
        jest.spyOn(server.purchaseVerifier!, 'verifyPurchase').mockRejectedValue(new Error('Store outage'));

        await expect(runJobsAfter(14)).rejects.toThrow('Store outage');

        expect(await getPlan()).toMatchObject({status: 'trial'});
    });
});
