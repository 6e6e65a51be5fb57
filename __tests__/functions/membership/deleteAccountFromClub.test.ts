import {populateClub} from '../../../dev/seed';
import {requireDocument} from '../../../functions/src/core/collection';
import {getTickets, getUsers} from '../../../functions/src/core/collections';
import {FEATURES} from '../../../functions/src/features';
import {
    cancelMealPrep,
    cancelPrivateDinner,
    cancelPublicDinner,
} from '../../../functions/src/membership/backOffice/cancellations';
import {refundPayment} from '../../../functions/src/membership/backOffice/payments';
import {listCommitments} from '../../../functions/src/membership/listCommitments';
import type {Commitment} from '../../../src/entities/membership';
import {DAY_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {getFirstName} from '../../../src/utils/formatText';
import {listAllDocuments} from '../../support/listAllDocuments';
import {setUpTestServer, type TestServer} from '../../support/testServer';

/** A host and guest, a meal prep subscriber, and a chef. */
const DELETED_USER_IDS = ['dana', 'marcus', 'ines'];

let server: TestServer;
setUpTestServer(testServer => (server = testServer));

async function findPersonalData({name, phone, email, homeAddress}: User) {
    const values = [name, getFirstName(name), phone!, email!, homeAddress!.line1];
    const documents = await listAllDocuments(server);
    return documents.flatMap(({path, json}) =>
        values.filter(value => json.includes(value)).map(value => `${path}: ${value}`),
    );
}

async function cancelCommitment({kind, id}: Commitment) {
    const staff = {...server, operator: 'test'};
    const cancellations = {
        publicDinner: cancelPublicDinner,
        privateDinner: cancelPrivateDinner,
        subscription: cancelMealPrep,
        subscriber: cancelMealPrep,
    };
    if (kind === 'ticket') {
        const {paymentId} = await requireDocument(getTickets(server).doc(id));
        await refundPayment(staff, paymentId!, {reason: 'Leaving'});
    } else if (kind !== 'payment') {
        await cancellations[kind](staff, id, 'Leaving');
    }
}

async function runAllJobs() {
    for (const name of Object.keys(FEATURES.jobs)) {
        await server.runJob(name);
    }
}

it('leaves a deleted member’s name, phone, email and address in no document of the sample club', async () => {
    await populateClub(server);
    // Reminders and revealed addresses reach other members' notifications.
    server.advanceTime(10 * DAY_MS);
    await runAllJobs();

    for (const userId of DELETED_USER_IDS) {
        const user = await requireDocument(getUsers(server).doc(userId));
        for (const commitment of await listCommitments(server, userId)) {
            await cancelCommitment(commitment);
        }
        expect((await findPersonalData(user)).length).toBeGreaterThan(20);

        await server.call(userId, 'deleteAccount', {});

        expect(await findPersonalData(user)).toEqual([]);
    }
});
