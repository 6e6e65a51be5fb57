import {createEvent, createMember, createPaidTicket} from '../../../dev/seed/builders';
import {getReports} from '../../../functions/src/community/collections';
import {eraseMemberContent} from '../../../functions/src/community/eraseMemberContent';
import {resolveReport} from '../../../functions/src/community/reports';
import {moderateReview} from '../../../functions/src/community/reviews';
import {listDocuments, requireDocument} from '../../../functions/src/core/collection';
import {getChefs, getProfiles} from '../../../functions/src/core/collections';
import {getMessages} from '../../../functions/src/threads/collections';
import type {ReportSubject} from '../../../src/entities/report';
import {DAY_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createProposalThread, postMessage, PROPOSAL_THREAD} from '../../support/threadFixture';

const COLLECTION_IDS = [
    'messages',
    'threadStates',
    'reviews',
    'follows',
    'blocks',
    'reports',
    'friendInvitations',
    'outgoingEmails',
];

let server: TestServer;
let parties: {dana: User; ines: User};
let messageSubject: ReportSubject;
setUpTestServer(async testServer => {
    server = testServer;
    parties = await createProposalThread(server);
    const messageId = await postMessage(server, 'dana', 'Call 555-0199');
    messageSubject = {kind: 'message', thread: PROPOSAL_THREAD, messageId};
});

const submitReport = (subject: ReportSubject, reporterId = 'ines') =>
    server.call(reporterId, 'submitReport', {reportId: 'report01', subject, reason: 'spam', note: ''});
const closeReport = (removesContent: boolean) =>
    resolveReport(server, {reportId: 'report01', resolution: 'Checked', removesContent});

/** Returns those of `collectionIds` in which a document contains `text`, in any letter case. */
async function findCollectionsWith(text: string, collectionIds: string[]) {
    const snapshots = await Promise.all(collectionIds.map(id => server.firestore.collectionGroup(id).get()));
    return collectionIds.filter((_, index) =>
        snapshots[index]!.docs.some(document => JSON.stringify(document.data()).toLowerCase().includes(text)),
    );
}

async function publishReview() {
    await createPaidTicket(server, await createEvent(server, parties.ines, {id: 'supper'}), parties.dana);
    server.advanceTime(11 * DAY_MS);
    await server.call('dana', 'submitReview', {eventId: 'supper', rating: 1, text: 'Bad.'});
    await moderateReview(server, {reviewId: 'supper_dana', isApproved: true});
}

describe('submitReport', () => {
    it('records the author and the text of a message once, however often it is retried', async () => {
        await submitReport(messageSubject);
        await submitReport(messageSubject);

        expect(await listDocuments(getReports(server))).toMatchObject([
            {status: 'open', reportedUserId: 'dana', excerpt: 'Call 555-0199'},
        ]);
    });

    it('refuses a member outside the thread', async () => {
        await createMember(server, {id: 'marcus'});

        await expect(submitReport(messageSubject, 'marcus')).rejects.toMatchObject({code: 'not-allowed'});
    });

    it('refuses a report of one’s own message', async () => {
        await expect(submitReport(messageSubject, 'dana')).rejects.toMatchObject({code: 'target-is-self'});
    });
});

describe('resolveReport', () => {
    it.each([
        [true, []],
        [false, ['messages', 'threadStates', 'notifications']],
    ])('with removesContent=%s leaves the message’s text in %j', async (removesContent, expectedIds) => {
        await submitReport(messageSubject);

        await closeReport(removesContent);

        expect(await findCollectionsWith('555-0199', ['messages', 'threadStates', 'notifications'])).toEqual(
            expectedIds,
        );
    });

    it('takes a removed review out of the chef’s rating', async () => {
        await publishReview();
        await submitReport({kind: 'review', reviewId: 'supper_dana'});

        await closeReport(true);

        expect(await requireDocument(getChefs(server).doc('ines'))).toMatchObject({reviewCount: 0, ratingSum: 0});
    });

    it('empties a reported member’s bio', async () => {
        await getProfiles(server).doc('dana').update({bio: 'Buy my course'});
        await submitReport({kind: 'member', userId: 'dana'});

        await closeReport(true);

        expect(await requireDocument(getProfiles(server).doc('dana'))).toMatchObject({bio: ''});
    });

    it('refuses a second resolution', async () => {
        await submitReport(messageSubject);
        await closeReport(false);

        await expect(closeReport(true)).rejects.toMatchObject({code: 'report-resolved'});
    });
});

describe('eraseMemberContent', () => {
    it('leaves the member’s name, id and email in none of the community’s collections', async () => {
        await publishReview();
        await createMember(server, {id: 'marcus', name: 'Marcus Okafor'});
        await Promise.all([
            submitReport(messageSubject),
            server.call('dana', 'followChef', {chefId: 'ines'}),
            server.call('marcus', 'blockMember', {userId: 'dana'}),
            server.call('dana', 'inviteFriend', {invitationId: 'invitation1', name: 'Ann', email: 'ann@example.com'}),
            server.call('marcus', 'inviteFriend', {
                invitationId: 'invitation2',
                name: 'Dana Kim',
                email: 'dana@example.com',
            }),
        ]);
        expect(await findCollectionsWith('dana', COLLECTION_IDS)).toEqual(COLLECTION_IDS);

        await eraseMemberContent(server, 'dana');

        expect(await findCollectionsWith('dana', COLLECTION_IDS)).toEqual([]);
    });

    it('removes the member’s words from the other party’s inbox', async () => {
        await eraseMemberContent(server, 'dana');

        expect(await findCollectionsWith('555-0199', ['notifications'])).toEqual([]);
    });

    it('keeps the other party’s messages', async () => {
        await postMessage(server, 'ines', 'Noted.');

        await eraseMemberContent(server, 'dana');

        expect(await listDocuments(getMessages(server, PROPOSAL_THREAD))).toMatchObject([{body: 'Noted.'}]);
    });

    it('corrects the chef’s rating once when it is repeated', async () => {
        await publishReview();

        await eraseMemberContent(server, 'dana');
        await eraseMemberContent(server, 'dana');

        expect(await requireDocument(getChefs(server).doc('ines'))).toMatchObject({reviewCount: 0, ratingSum: 0});
    });
});
