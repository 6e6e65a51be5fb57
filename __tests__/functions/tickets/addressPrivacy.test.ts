import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import type {DocumentReference, Firestore as AdminFirestore} from 'firebase-admin/firestore';
import {doc, getDoc, setLogLevel, type Firestore} from 'firebase/firestore';
import {createMember, createRandomId} from '../../../dev/seed/builders';
import {readRules} from '../../../dev/stack/readRules';
import {getLinkPage} from '../../../functions/src/tickets/openLink';
import {renderLinkPage} from '../../../functions/src/tickets/renderLinkPage';
import {getEventCutoff} from '../../../src/entities/event';
import {FEATURES} from '../../../functions/src/features';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSale, type Sale} from './sale';

/** The street or the ZIP code of the venue. The ticket holder lives elsewhere. */
const VENUE_PATTERN = /Transit|\b02906\b/i;

let server: TestServer;
setUpTestServer(testServer => (server = testServer));

async function listAllDocuments(parent: AdminFirestore | DocumentReference): Promise<DocumentReference[]> {
    const collections = await parent.listCollections();
    const references = (await Promise.all(collections.map(collection => collection.listDocuments()))).flat();
    return [...references, ...(await Promise.all(references.map(listAllDocuments))).flat()];
}

/** Attempts to read every document in the database as `userId`, under the real rules. */
async function listReadableDocuments(userId: string) {
    setLogLevel('silent');
    const environment = await initializeTestEnvironment({
        projectId: server.auth.app.options.projectId,
        firestore: {rules: readRules()},
    });
    const firestore = environment.authenticatedContext(userId).firestore() as unknown as Firestore;
    const references = await listAllDocuments(server.firestore);
    const reads = await Promise.allSettled(references.map(({path}) => getDoc(doc(firestore, path))));
    await environment.cleanup();
    return reads.flatMap(read => (read.status === 'fulfilled' ? [read.value.data()] : []));
}

/** Buys, brings a friend, gets a chef's update, and then runs every job and delivers every notification at `now`. */
async function runTicketLifecycle(sale: Sale, now: number) {
    const {eventId} = sale;
    await createMember(server, {id: 'ann', zip: '02840', phone: '+14015550199', smsOptIn: true});
    await sale.buy('ann', {seatCount: 2});
    await server.call('ann', 'refundTicket', {ticketId: await sale.buy('ann', {friendName: 'Sasha'})});
    await server.call('ines', 'sendDinnerUpdate', {eventId, updateId: createRandomId(), body: 'Bring a bottle.'});
    const deliver = async () =>
        Promise.all(
            (await server.listNotifications('ann')).map(({id}) => server.runTrigger('deliverNotification', {id})),
        );
    await deliver();
    server.setTime(now);
    await Promise.all(Object.keys(FEATURES.jobs).map(server.runJob));
    await deliver();
}

/** Returns the names of the channels in which the ticket holder can find the venue at `now`. */
async function findVenueAt(sale: Sale, now: number) {
    await runTicketLifecycle(sale, now);
    const notifications = await server.listNotifications('ann');
    const channels = {
        documents: await listReadableDocuments('ann'),
        notifications,
        calendarEntries: [
            notifications.map(({calendarEntry}) => calendarEntry),
            server.sentEmails.map(({calendar}) => calendar),
        ],
        emails: server.sentEmails,
        sms: server.sentSms,
        getVenue: await server.call('ann', 'getVenue', {eventId: sale.eventId}),
        sharePage: renderLinkPage(await getLinkPage(server, `/event/${sale.eventId}`)),
    };
    return Object.entries(channels).flatMap(([name, content]) =>
        VENUE_PATTERN.test(JSON.stringify(content)) ? [name] : [],
    );
}

it('gives a ticket holder the street address through no channel before the cutoff', async () => {
    const sale = await createSale(server);

    expect(await findVenueAt(sale, getEventCutoff(sale.event.startsAt) - 1)).toEqual([]);
});

it('sends it from the cutoff, and stores it in no document that would outlive the ticket', async () => {
    const sale = await createSale(server);

    expect(await findVenueAt(sale, getEventCutoff(sale.event.startsAt))).toEqual([
        'calendarEntries',
        'emails',
        'sms',
        'getVenue',
    ]);
});
