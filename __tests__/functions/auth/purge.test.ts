import {getChallenges} from '../../../functions/src/auth/challenge';
import {getDocument, listDocuments} from '../../../functions/src/core/collection';
import {purgeDocument} from '../../../functions/src/core/purgeDocument';
import {getRateLimits} from '../../../functions/src/core/rateLimit';
import {HOUR_MS} from '../../../src/entities/time';
import {setUpTestServer, type TestServer} from '../../support/testServer';

let server: TestServer;
setUpTestServer(async testServer => {
    server = testServer;
    await server.call(null, 'requestCode', {identifier: 'dana@example.com'});
});

it.each([
    [23, 1],
    [24, 0],
])('%i hours after a code is sent keeps %i challenges', async (hourCount, expectedCount) => {
    server.advanceTime(hourCount * HOUR_MS);

    await server.runJob('purgeSignInChallenges');

    expect(await listDocuments(getChallenges(server))).toHaveLength(expectedCount);
});

it.each([
    [0, 4],
    [1, 1],
    [24, 0],
])('%i hours after a code is sent keeps %i rate limits', async (hourCount, expectedCount) => {
    server.advanceTime(hourCount * HOUR_MS);

    await server.runJob('purgeRateLimits');

    expect(await listDocuments(getRateLimits(server))).toHaveLength(expectedCount);
});

it('keeps a document whose purgeAt is still ahead', async () => {
    const reference = getRateLimits(server).doc('code-daily');

    await purgeDocument(server, reference);

    expect(await getDocument(reference)).not.toBeNull();
});
