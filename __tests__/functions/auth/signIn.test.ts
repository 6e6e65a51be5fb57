import {createMember} from '../../../dev/seed/builders';
import {getChallenges} from '../../../functions/src/auth/challenge';
import {listDocuments} from '../../../functions/src/core/collection';
import {getUsers} from '../../../functions/src/core/collections';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/entities/time';
import {silenceErrorLog} from '../../support/silenceErrorLog';
import {setUpTestServer, TEST_START, type TestServer} from '../../support/testServer';

const PHONE = '(617) 555-0123';

let server: TestServer;
setUpTestServer(testServer => (server = testServer));

async function sendCode(identifier = PHONE) {
    await server.call(null, 'requestCode', {identifier});
    const {text} = (identifier.includes('@') ? server.sentEmails : server.sentSms).at(-1)!;
    return /\d{6}/.exec(text)![0];
}

const verifyCode = (code: string, identifier = PHONE) => server.call(null, 'verifyCode', {identifier, code});
const getOtherCode = (code: string) => (code === '000000' ? '111111' : '000000');
const getTokenUserId = ({token}: {token: string}) =>
    JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString()).uid;

async function enterWrongCodes(code: string, count: number) {
    for (let attempt = 0; attempt < count; attempt += 1) {
        await verifyCode(getOtherCode(code)).catch(() => undefined);
    }
}

describe('verifyCode', () => {
    it('creates a pending applicant for a new phone number', async () => {
        const userId = getTokenUserId(await verifyCode(await sendCode()));

        expect(await listDocuments(getUsers(server))).toMatchObject([
            {id: userId, phone: '+16175550123', membership: 'pending'},
        ]);
    });

    it('signs a member in by email, in any letter case', async () => {
        await createMember(server, {id: 'dana', email: 'dana@example.com'});

        const result = await verifyCode(await sendCode(' Dana@Example.com'), 'DANA@example.com');

        expect(getTokenUserId(result)).toBe('dana');
    });

    it('keeps one attempt counter for every spelling of a number', async () => {
        const wrongCode = getOtherCode(await sendCode());
        await verifyCode(wrongCode, '16175550123').catch(() => undefined);

        await expect(verifyCode(wrongCode, '+1 617 555 0123')).rejects.toMatchObject({
            code: 'code-incorrect',
            details: {remainingAttemptCount: 3},
        });
    });

    it('accepts a code only once', async () => {
        const code = await sendCode();
        await verifyCode(code);

        await expect(verifyCode(code)).rejects.toMatchObject({code: 'code-expired'});
    });

    it('refuses a code after 10 minutes', async () => {
        const code = await sendCode();
        server.advanceTime(10 * MINUTE_MS);

        await expect(verifyCode(code)).rejects.toMatchObject({
            code: 'code-expired',
            details: {remainingAttemptCount: 5},
        });
    });

    it('locks for 15 minutes after five wrong codes across a resend, even against the right code', async () => {
        await enterWrongCodes(await sendCode(), 3);
        server.advanceTime(MINUTE_MS);
        const code = await sendCode();
        await enterWrongCodes(code, 2);

        await expect(verifyCode(code)).rejects.toMatchObject({
            code: 'code-locked',
            details: {lockedUntil: Date.parse('2027-01-11T12:16:00-05:00')},
        });
    });

    it('accepts a new code once the lockout has ended', async () => {
        await enterWrongCodes(await sendCode(), 5);
        server.advanceTime(15 * MINUTE_MS);

        await expect(verifyCode(await sendCode())).resolves.toHaveProperty('token');
    });

    it('locks for 24 hours after twenty wrong codes in a day', async () => {
        for (let round = 0; round < 4; round += 1) {
            await enterWrongCodes(await sendCode(), 5);
            server.advanceTime(HOUR_MS);
        }

        await expect(sendCode()).rejects.toMatchObject({
            code: 'code-locked',
            details: {lockedUntil: Date.parse('2027-01-12T15:00:00-05:00')},
        });
    });

    it('compares only five of twenty concurrent wrong codes', async () => {
        const wrongCode = getOtherCode(await sendCode());

        await Promise.allSettled(Array.from({length: 20}, () => verifyCode(wrongCode)));

        const [challenge] = await listDocuments(getChallenges(server));
        expect(challenge!.failedAt).toHaveLength(5);
    });
});

describe('requestCode', () => {
    it('stores neither the code nor the phone number', async () => {
        const code = await sendCode();

        const [challenge] = await listDocuments(getChallenges(server));
        expect(JSON.stringify(challenge)).not.toMatch(new RegExp(`"${code}"|6175550123`));
    });

    it('answers the same for a known and an unknown number', async () => {
        await createMember(server, {phone: '+16175550123'});

        const answers = [
            await server.call(null, 'requestCode', {identifier: PHONE}),
            await server.call(null, 'requestCode', {identifier: '6175550199'}),
        ];

        expect(answers).toEqual([{sentAt: TEST_START}, {sentAt: TEST_START}]);
    });

    it('refuses a Canadian number with the reason', async () => {
        await expect(sendCode('+1 416 555 0123')).rejects.toMatchObject({
            details: {reason: 'We can only text US numbers. Use email instead.'},
        });
    });

    it('refuses a second send within 30 seconds', async () => {
        await sendCode();
        server.advanceTime(29 * SECOND_MS);

        await expect(sendCode()).rejects.toMatchObject({code: 'code-resend-too-soon'});
    });

    it('refuses a sixth send within an hour', async () => {
        for (let index = 0; index < 5; index += 1) {
            await sendCode();
            server.advanceTime(MINUTE_MS);
        }

        await expect(sendCode()).rejects.toMatchObject({
            code: 'code-send-limit',
            details: {retryAt: Date.parse('2027-01-11T13:00:00-05:00')},
        });
    });

    it.each(['hourlyCodeLimitPerIp', 'dailyCodeLimit'] as const)('applies %s across numbers', async limitName => {
        server.config[limitName] = 1;
        await sendCode();

        await expect(sendCode('6175550199')).rejects.toMatchObject({code: 'code-send-limit'});
    });

    it('does not count a send that fails at the gateway', async () => {
        silenceErrorLog();
        jest.spyOn(server.smsSender, 'sendSms').mockRejectedValueOnce(new Error('The gateway is down'));
        await expect(sendCode()).rejects.toMatchObject({code: 'code-send-failed'});

        await expect(sendCode()).resolves.toMatch(/^\d{6}$/);
    });
});

describe('changeIdentifier', () => {
    const changePhone = async (userId: string) =>
        server.call(userId, 'changeIdentifier', {identifier: PHONE, code: await sendCode()});

    it('lets the member sign in with the new number', async () => {
        await createMember(server, {id: 'dana', phone: '+16175550199'});
        await changePhone('dana');
        server.advanceTime(MINUTE_MS);

        expect(getTokenUserId(await verifyCode(await sendCode()))).toBe('dana');
    });

    it('releases the previous number', async () => {
        await createMember(server, {id: 'dana', phone: '+16175550199'});
        await changePhone('dana');

        expect(getTokenUserId(await verifyCode(await sendCode('6175550199'), '6175550199'))).not.toBe('dana');
    });

    it('refuses a number that belongs to another account', async () => {
        await createMember(server, {id: 'dana'});
        await createMember(server, {phone: '+16175550123'});

        await expect(changePhone('dana')).rejects.toMatchObject({code: 'identifier-taken'});
    });
});
