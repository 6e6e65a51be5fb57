import {createChef, createEvent, createMember, createPaidTicket} from '../../../dev/seed/builders';
import {announceDinner} from '../../../functions/src/community/announceDinner';
import {getFollows} from '../../../functions/src/community/collections';
import {listDocuments} from '../../../functions/src/core/collection';
import {getNotifications} from '../../../functions/src/core/collections';
import {runTransaction} from '../../../functions/src/core/runTransaction';
import type {DinnerEvent} from '../../../src/entities/event';
import type {User} from '../../../src/entities/user';
import {setUpTestServer, type TestServer} from '../../support/testServer';

let server: TestServer;
let dana: User;
let ines: User;
setUpTestServer(async testServer => {
    server = testServer;
    [dana, ines] = await Promise.all([createMember(server, {id: 'dana'}), createChef(server, {id: 'ines'})]);
});

const followChef = (userId = 'dana', chefId = 'ines') => server.call(userId, 'followChef', {chefId});

async function publishDinner(overrides: Partial<DinnerEvent> = {}) {
    const event = await createEvent(server, ines, {id: 'supper', ...overrides});
    await runTransaction(server, event.id, transaction => announceDinner(transaction, event));
    await server.runTrigger('notifyFollowers', {id: event.id});
}

describe('following', () => {
    it('tells a follower about a new dinner, with the town and no street', async () => {
        await followChef();

        await publishDinner();

        expect(await server.listNotifications('dana')).toMatchObject([
            {
                topic: 'newDinners',
                route: 'event/supper',
                body: 'Thu, Jan 21 at 12:00 PM in Providence, RI. $85 a seat.',
            },
        ]);
    });

    it('announces a dinner once when it is published twice', async () => {
        await followChef();

        await publishDinner();
        await publishDinner();

        expect(await server.listNotifications('dana')).toHaveLength(1);
    });

    it('notifies each of 250 followers once when two triggers overlap', async () => {
        const batch = server.firestore.batch();
        for (let index = 0; index < 250; index += 1) {
            const id = `member${index}_ines`;
            batch.set(getFollows(server).doc(id), {id, userId: `member${index}`, chefId: 'ines', createdAt: 0});
        }
        await batch.commit();

        await Promise.all([publishDinner(), publishDinner()]);

        const recipientIds = (await listDocuments(getNotifications(server))).map(({userId}) => userId);
        expect([recipientIds.length, new Set(recipientIds).size]).toEqual([250, 250]);
    });

    it('does not announce a private dinner', async () => {
        await followChef();

        await publishDinner({visibility: 'private'});

        expect(await server.listNotifications('dana')).toEqual([]);
    });

    it('stops after unfollowChef', async () => {
        await followChef();
        await server.call('dana', 'unfollowChef', {chefId: 'ines'});

        await publishDinner();

        expect(await server.listNotifications('dana')).toEqual([]);
    });

    it.each([
        ['oneself', 'ines', 'ines', 'target-is-self'],
        ['a member who is not a chef', 'ines', 'dana', 'not-found'],
    ])('refuses to follow %s', async (_, userId, chefId, code) => {
        await expect(followChef(userId, chefId)).rejects.toMatchObject({code});
    });
});

describe('blocking', () => {
    it.each([
        ['dana', 'ines'],
        ['ines', 'dana'],
    ])('ends the follow when %s blocks %s', async (blockerId, userId) => {
        await followChef();

        await server.call(blockerId, 'blockMember', {userId});

        expect(await listDocuments(getFollows(server))).toEqual([]);
    });

    it('refuses a follow from a blocked member', async () => {
        await server.call('ines', 'blockMember', {userId: 'dana'});

        await expect(followChef()).rejects.toMatchObject({code: 'member-blocked'});
    });

    it('cannot be lifted by the blocked member', async () => {
        await server.call('ines', 'blockMember', {userId: 'dana'});

        await server.call('dana', 'unblockMember', {userId: 'ines'});

        await expect(followChef()).rejects.toMatchObject({code: 'member-blocked'});
    });

    it('allows a follow again after unblockMember', async () => {
        await server.call('ines', 'blockMember', {userId: 'dana'});

        await server.call('ines', 'unblockMember', {userId: 'dana'});

        await expect(followChef()).resolves.toEqual({});
    });
});

describe('listSharedDinners', () => {
    beforeEach(async () => {
        const marcus = await createMember(server, {id: 'marcus'});
        const [shared, unshared] = await Promise.all([
            createEvent(server, ines, {id: 'shared', startsAt: Date.parse('2027-01-20')}),
            createEvent(server, ines, {id: 'unshared', startsAt: Date.parse('2027-01-25')}),
        ]);
        await Promise.all([
            createPaidTicket(server, shared, dana),
            createPaidTicket(server, shared, marcus),
            createPaidTicket(server, unshared, marcus),
        ]);
    });

    const listEventIds = async (callerId: string, userId: string) =>
        (await server.call(callerId, 'listSharedDinners', {userId})).map(({id}) => id);

    it.each([
        ['dana', 'marcus', ['shared']],
        ['dana', 'ines', ['shared']],
        ['ines', 'marcus', ['unshared', 'shared']],
    ])('gives %s and %s only the dinners that both are at', async (callerId, userId, expectedIds) => {
        expect(await listEventIds(callerId, userId)).toEqual(expectedIds);
    });

    it('gives a blocked member nothing', async () => {
        await server.call('marcus', 'blockMember', {userId: 'dana'});

        expect(await listEventIds('dana', 'marcus')).toEqual([]);
    });
});
