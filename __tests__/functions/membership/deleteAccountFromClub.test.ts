import type {CollectionReference} from 'firebase-admin/firestore';
import {seedCommunity} from '../../../dev/seed/community';
import {seedDinners} from '../../../dev/seed/dinners';
import {seedMealPrep} from '../../../dev/seed/mealPrep';
import {seedMembership} from '../../../dev/seed/membership';
import {seedPantry} from '../../../dev/seed/pantry';
import {seedPeople} from '../../../dev/seed/people';
import {seedProposals} from '../../../dev/seed/proposals';
import {seedThreads} from '../../../dev/seed/threads';
import {requireDocument} from '../../../functions/src/core/collection';
import {getUsers} from '../../../functions/src/core/collections';
import {FEATURES} from '../../../functions/src/features';
import {
    cancelMealPrep,
    cancelPrivateDinner,
    cancelPublicDinner,
} from '../../../functions/src/membership/backOffice/cancellations';
import {listCommitments} from '../../../functions/src/membership/listCommitments';
import type {Commitment} from '../../../src/entities/membership';
import {DAY_MS} from '../../../src/entities/time';
import {formatDisplayName} from '../../../src/utils/formatText';
import {setUpTestServer, type TestServer} from '../../support/testServer';

/** A host and guest, a meal prep subscriber, and a chef. */
const DELETED_USER_IDS = ['dana', 'marcus', 'ines'];

let server: TestServer;
setUpTestServer(testServer => (server = testServer));

async function populateClub() {
    const people = await seedPeople(server);
    await seedDinners(server, people);
    await Promise.all(
        [seedMembership, seedCommunity, seedProposals, seedMealPrep, seedPantry].map(seed => seed(server, people)),
    );
    await seedThreads(server, people);
}

/** Lists subcollections too, including those under a document that does not exist. */
async function dumpCollections(collections: CollectionReference[]): Promise<{path: string; json: string}[]> {
    const dumps = await Promise.all(
        collections.map(async collection => {
            const [{docs}, references] = await Promise.all([collection.get(), collection.listDocuments()]);
            const subcollections = await Promise.all(references.map(reference => reference.listCollections()));
            return [
                ...docs.map(snapshot => ({path: snapshot.ref.path, json: JSON.stringify(snapshot.data())})),
                ...(await dumpCollections(subcollections.flat())),
            ];
        }),
    );
    return dumps.flat();
}

async function listPersonalData(userId: string) {
    const {name, phone, email, homeAddress} = await requireDocument(getUsers(server).doc(userId));
    return [name, formatDisplayName(name), phone!, email!, homeAddress!.line1];
}

async function cancelCommitment({kind, id}: Commitment, userId: string) {
    const cancellations = {
        publicDinner: cancelPublicDinner,
        privateDinner: cancelPrivateDinner,
        subscription: cancelMealPrep,
        subscriber: cancelMealPrep,
    };
    if (kind === 'ticket') {
        await server.call(userId, 'refundTicket', {ticketId: id});
    } else if (kind !== 'payment') {
        await cancellations[kind]({...server, operator: 'test'}, id, 'Leaving the club');
    }
}

/** Runs every job, so that reminders and revealed addresses reach other members' notifications. */
async function advanceDays(dayCount: number) {
    server.advanceTime(dayCount * DAY_MS);
    for (const name of Object.keys(FEATURES.jobs)) {
        await server.runJob(name);
    }
}

it('leaves a deleted member’s name, phone, email and address in no document of the sample club', async () => {
    await populateClub();
    const personalData = (await Promise.all(DELETED_USER_IDS.map(listPersonalData))).flat();
    await advanceDays(5);
    await advanceDays(60);

    for (const userId of DELETED_USER_IDS) {
        for (const commitment of await listCommitments(server, userId)) {
            await cancelCommitment(commitment, userId);
        }
        await server.call(userId, 'deleteAccount', {});
    }

    const documents = await dumpCollections(await server.firestore.listCollections());
    const leaks = documents.flatMap(({path, json}) =>
        personalData.filter(value => json.includes(value)).map(value => `${path}: ${value}`),
    );
    expect(documents.length).toBeGreaterThan(500);
    expect(leaks).toEqual([]);
});
