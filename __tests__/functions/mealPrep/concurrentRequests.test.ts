import {setTimeout as sleep} from 'node:timers/promises';
import {requestSubscription} from '../../../dev/seed/mealPrepBuilders';
import {listDocuments} from '../../../functions/src/core/collection';
import {runTransaction} from '../../../functions/src/core/runTransaction';
import {getSubscriptions} from '../../../functions/src/mealPrep/collections';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createPlanFixture} from './mealPrepFixture';

let server: TestServer;
setUpTestServer(testServer => (server = testServer));

it('creates one subscription for two requests that wait in the member’s queue together', async () => {
    const {guest, plan} = await createPlanFixture(server);

    await Promise.allSettled([
        runTransaction(server, guest.id, () => sleep(500)),
        requestSubscription(server, guest, plan),
        requestSubscription(server, guest, plan),
    ]);

    expect(await listDocuments(getSubscriptions(server))).toHaveLength(1);
});
