import {createChef, createEvent, createMember, createPaidTicket} from '../../../dev/seed/builders';
import {getReviews} from '../../../functions/src/community/collections';
import {moderateReview} from '../../../functions/src/community/reviews';
import {listDocuments, requireDocument} from '../../../functions/src/core/collection';
import {getChefs, getEvents} from '../../../functions/src/core/collections';
import {setUpTestServer, type TestServer} from '../../support/testServer';

let server: TestServer;
setUpTestServer(async testServer => {
    server = testServer;
    const [dana, ines] = await Promise.all([createMember(server, {id: 'dana'}), createChef(server, {id: 'ines'})]);
    const event = await createEvent(server, ines, {id: 'supper', startsAt: Date.parse('2027-01-20T19:00:00-05:00')});
    await createPaidTicket(server, event, dana);
    server.setTime('2027-01-20T22:00:00-05:00');
});

const submitReview = (rating = 4, userId = 'dana') =>
    server.call(userId, 'submitReview', {eventId: 'supper', rating, text: 'Lovely.'});
const decideReview = (isApproved: boolean) =>
    moderateReview(server, {reviewId: 'supper_dana', isApproved, reason: 'It names a guest.'});
const getChef = () => requireDocument(getChefs(server).doc('ines'));

describe('submitReview', () => {
    it('stores a pending review under the author’s display name', async () => {
        await submitReview();

        expect(await listDocuments(getReviews(server))).toMatchObject([{status: 'pending', authorName: 'Dana K.'}]);
    });

    it('accepts a retry of the same review', async () => {
        await submitReview();

        await expect(submitReview()).resolves.toEqual({});
    });

    it('refuses a second, different review', async () => {
        await submitReview(4);

        await expect(submitReview(5)).rejects.toMatchObject({code: 'review-exists'});
    });

    it('refuses a review before the dinner ends', async () => {
        server.advanceTime(-1);

        await expect(submitReview()).rejects.toMatchObject({code: 'review-not-open'});
    });

    it('refuses a review of a cancelled dinner', async () => {
        await getEvents(server).doc('supper').update({status: 'cancelled'});

        await expect(submitReview()).rejects.toMatchObject({code: 'review-not-open'});
    });

    it('refuses someone without a seat, such as the chef', async () => {
        await expect(submitReview(5, 'ines')).rejects.toMatchObject({code: 'review-not-attended'});
    });

    it.each([0, 6, 4.5])('refuses rating=%d', async rating => {
        await expect(submitReview(rating)).rejects.toMatchObject({code: 'invalid-input'});
    });

    it('does not disclose the title of a private dinner', async () => {
        await getEvents(server).doc('supper').update({visibility: 'private'});

        await submitReview();

        expect(await listDocuments(getReviews(server))).toMatchObject([{eventTitle: 'Private dinner'}]);
    });
});

describe('moderateReview', () => {
    beforeEach(() => submitReview());

    it('counts a review once when it is approved twice', async () => {
        await Promise.all([decideReview(true), decideReview(true)]);

        expect(await getChef()).toMatchObject({reviewCount: 1, ratingSum: 4});
    });

    it('restores the rating when an approved review is rejected', async () => {
        await decideReview(true);

        await decideReview(false);

        expect(await getChef()).toMatchObject({reviewCount: 0, ratingSum: 0});
    });

    it('tells the author why a review was rejected', async () => {
        await decideReview(false);

        expect(await server.listNotifications('dana')).toMatchObject([{body: 'It names a guest.'}]);
    });
});

describe('promptForReviews', () => {
    async function runJobAt(...times: string[]) {
        for (const time of times) {
            server.setTime(`2027-01-${time}:00-05:00`);
            await server.runJob('promptForReviews');
        }
        return (await server.listNotifications('dana')).map(({route}) => route);
    }

    it.each([
        ['not before 10 AM the next day', ['21T09:59'], []],
        ['once over several runs', ['21T09:59', '21T10:00', '21T11:00'], ['review/supper']],
        ['after the job missed three days', ['20T12:00', '23T12:00'], ['review/supper']],
        ['not about a dinner over a week old', ['28T12:00'], []],
    ])('asks an attendee %s', async (_, times, expectedRoutes) => {
        expect(await runJobAt(...times)).toEqual(expectedRoutes);
    });

    it('asks once when two runs overlap', async () => {
        await Promise.all([runJobAt('21T10:00'), runJobAt('21T10:00')]);

        expect(await server.listNotifications('dana')).toHaveLength(1);
    });

    it('skips an attendee who has already written a review', async () => {
        await submitReview();

        expect(await runJobAt('21T10:00')).toEqual([]);
    });
});
