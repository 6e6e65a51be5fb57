import {mkdtemp, readFile, rm, stat, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {runBackOffice} from '../../../admin/runBackOffice';
import {createApplication, submitSpecimenCertificate} from '../../../dev/seed/applicants';
import {createConfirmedBooking, readProposal, seatGuests} from '../../../dev/seed/bookingBuilders';
import {createChef, createEvent, createMember, createPaidTicket} from '../../../dev/seed/builders';
import {createPlan, getSubscription, startSubscription} from '../../../dev/seed/mealPrepBuilders';
import {requireDocument} from '../../../functions/src/core/collection';
import {getChefs, getEvents, getPayments, getUsers} from '../../../functions/src/core/collections';
import {DAY_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {setUpTestServer, type TestServer} from '../../support/testServer';

let server: TestServer;
let member: User;
let chef: User;
let outputPath: string;
setUpTestServer(async testServer => {
    server = testServer;
    member = await createMember(server, {id: 'dana', phone: '+16175550101'});
    chef = await createChef(server, {id: 'ines'});
    outputPath = join(await mkdtemp(join(tmpdir(), 'tableleaf-')), 'output');
});
afterEach(() => rm(join(outputPath, '..'), {recursive: true}));

/** Runs a command line as the real back office does, without a payment gateway. */
async function runCommand(commandLine: string) {
    const result = {exitCode: 0, stdout: '', stderr: ''};
    result.exitCode = await runBackOffice(['--project', 'demo', '--operator', 'sam', ...commandLine.split(' ')], {
        createContext: () => ({...server, paymentGateway: null}),
        writeOutput: text => (result.stdout += text),
        writeError: text => (result.stderr += text),
    });
    return result;
}

async function runJson(commandLine: string) {
    const {stdout, stderr} = await runCommand(`${commandLine} --json`);
    return JSON.parse(stdout || stderr);
}

const buyTicket = async (seats = 2) =>
    createPaidTicket(server, await createEvent(server, chef, {id: 'supper'}), member, {seats});
const getSeatsSold = async () => (await requireDocument(getEvents(server).doc('supper'))).seatsSold;

describe('exit codes', () => {
    it.each([
        ['--help', 0],
        ['queues', 0],
        ['members show nobody', 1],
        ['members commitments nobody', 1],
        ['applicants approve-id dana', 1],
        ['members reinstate dana --reason Mistake', 1],
        ['frobnicate', 2],
        ['members suspend dana', 2],
        ['members show users/dana', 2],
        ['applicants list --limit 0', 2],
        ['payments refund charge --reason Late --amount 8.555', 2],
        ['payments export-payouts 2027-13 -o payouts.csv', 2],
    ])('"%s" exits with %i', async (commandLine, expectedExitCode) => {
        expect((await runCommand(commandLine)).exitCode).toBe(expectedExitCode);
    });

    it('reports a failure as JSON on stderr', async () => {
        expect(await runCommand('members show nobody --json')).toMatchObject({
            stdout: '',
            stderr: '{"error":"not-found","message":"No document at path=users/nobody"}\n',
        });
    });
});

describe('applicants and certifications', () => {
    it('lists the longest wait first and leaves out those who have sent no ID', async () => {
        await createApplication(server, {id: 'zed'});
        server.advanceTime(1000);
        await createApplication(server, {id: 'amy'});
        await createApplication(server, {id: 'unfinished', step: 'identity'});

        expect(await runJson('applicants list')).toMatchObject([{userId: 'zed'}, {userId: 'amy'}]);
    });

    it('empties the queues as staff approve', async () => {
        await createApplication(server, {id: 'amara', role: 'chef'});
        const [{certificationId}] = await runJson('certifications list');

        await runCommand('applicants approve-id amara');
        await runCommand('applicants clear-background amara');
        await runCommand(`certifications approve ${certificationId}`);

        expect((await runJson('queues')).map(({waitingCount}: {waitingCount: number}) => waitingCount)).toEqual([
            0, 0, 0, 0, 0,
        ]);
    });

    it('saves an ID as a JPEG that only the operator can read', async () => {
        await createApplication(server, {id: 'paula'});

        await runCommand(`applicants view-id paula -o ${outputPath}`);

        expect([(await readFile(outputPath)).toString('hex', 0, 3), (await stat(outputPath)).mode.toString(8)]).toEqual(
            ['ffd8ff', '100600'],
        );
    });

    it('does not overwrite a file', async () => {
        const certificationId = await submitSpecimenCertificate(server, 'dana', 'foodPermit');
        await writeFile(outputPath, 'notes');

        const {exitCode} = await runCommand(`certifications view ${certificationId} -o ${outputPath}`);

        expect([exitCode, await readFile(outputPath, 'utf8')]).toEqual([1, 'notes']);
    });
});

describe('moderation', () => {
    it('publishes a listed review', async () => {
        await buyTicket();
        server.advanceTime(11 * DAY_MS);
        await server.call('dana', 'submitReview', {eventId: 'supper', rating: 5, text: 'Superb.'});
        const [{reviewId}] = await runJson('reviews list');

        await runCommand(`reviews approve ${reviewId}`);

        expect(await requireDocument(getChefs(server).doc('ines'))).toMatchObject({reviewCount: 1, ratingSum: 5});
    });

    it('resolves a listed report', async () => {
        const subject = {kind: 'member', userId: 'dana'} as const;
        await server.call('ines', 'submitReport', {reportId: 'report01', subject, reason: 'spam', note: ''});
        const [{reportId}] = await runJson('reports list');

        const result = await runJson(`reports resolve ${reportId} --reason Confirmed --remove-content`);

        expect(result).toEqual({reportId: 'report01', status: 'resolved', isContentRemoved: true});
    });
});

describe('members', () => {
    it.each(['617-555-0101', 'DANA@example.com', 'Dan'])('finds a member by %s', async text => {
        expect(await runJson(`members find ${text}`)).toMatchObject([{userId: 'dana'}]);
    });

    it('refuses a suspended member’s next request', async () => {
        await runCommand('members suspend dana --reason Spam');

        await expect(server.call('dana', 'getSavedCard', {})).rejects.toMatchObject({code: 'account-blocked'});
    });

    it('unlists a chef’s kitchen only while they are suspended', async () => {
        const isListed = async () => (await requireDocument(getChefs(server).doc('ines'))).isListed;

        await runCommand('members suspend ines --reason Spam');
        const isListedWhileSuspended = await isListed();
        await runCommand('members reinstate ines --reason Appeal');

        expect([isListedWhileSuspended, await isListed()]).toEqual([false, true]);
    });

    it('records who did what and why, and nothing for a refused command', async () => {
        await runCommand('members suspend dana --reason Spam');
        await runCommand('members suspend dana --reason Again');

        expect(await runJson('audit --user dana')).toMatchObject([
            {operator: 'sam', action: 'member.suspend', reason: 'Spam'},
        ]);
    });
});

describe('cancel', () => {
    it.each([
        ['public-dinner', async () => (await buyTicket()).eventId],
        ['private-dinner', async () => (await createConfirmedBooking(server, {hostId: 'dana', chefId: 'ines'})).id],
    ])('refunds the %s of a suspended chef', async (kind, createDinner) => {
        const id = await createDinner();
        await runCommand('members suspend ines --reason Unsafe');

        await runCommand(`cancel ${kind} ${id} --reason Suspended`);
        await server.runJob('reconcilePayments');

        expect(server.getGatewayNetCents()).toBe(0);
    });

    it('ends a subscription', async () => {
        const id = await startSubscription(server, member, await createPlan(server, chef));

        await runCommand(`cancel subscription ${id} --reason Suspended`);

        expect((await getSubscription(server, id)).status).toBe('ended');
    });
});

describe('payments', () => {
    it('leaves a refund for the reconciliation job to send', async () => {
        const {paymentId} = await buyTicket();

        await runCommand(`payments refund ${paymentId} --reason Illness`);
        const unsentRefunds = await runJson('payments unsent-refunds');
        await server.runJob('reconcilePayments');

        expect([unsentRefunds, server.getGatewayNetCents()]).toMatchObject([[{amountCents: 17000}], 0]);
    });

    it.each([
        ['all', '--reason Illness', 0],
        ['part', '--reason Late --amount 20', 2],
    ])('frees the seats only on a full refund: %s of a 2-seat ticket', async (_, options, expectedSeatsSold) => {
        const {paymentId} = await buyTicket();

        await runCommand(`payments refund ${paymentId} ${options}`);

        expect(await getSeatsSold()).toBe(expectedSeatsSold);
    });

    it('refuses to refund more than is left', async () => {
        const {paymentId} = await buyTicket();
        await runCommand(`payments refund ${paymentId} --reason Late --amount 100`);

        const {stderr} = await runCommand(`payments refund ${paymentId} --reason Late --amount 100`);

        expect(stderr).toContain('refundableCents=7000');
    });

    it('refuses to refund a deposit that settlement would collect again', async () => {
        const {depositPaymentId} = await createConfirmedBooking(server, {hostId: 'dana', chefId: 'ines'});

        expect((await runCommand(`payments refund ${depositPaymentId} --reason Goodwill`)).stderr).toContain(
            'not settled',
        );
    });

    it('takes a refunded share out of the booking’s guest payments', async () => {
        const proposal = await createConfirmedBooking(server, {hostId: 'dana', chefId: 'ines'});
        await seatGuests(server, proposal, [await createMember(server, {id: 'jun'})]);
        const [{paymentId}] = await runJson('payments list jun');

        await runCommand(`payments refund ${paymentId} --reason Illness`);

        expect((await readProposal(server, proposal.id)).guestPaymentsCents).toBe(0);
    });

    it.each([
        ['declined', 1],
        ['noSavedCard', 1],
        ['cancelled', 0],
    ] as const)('lists a charge that failed as %s %i times', async (failure, expectedCount) => {
        const {paymentId} = await buyTicket();
        await getPayments(server).doc(paymentId!).update({status: 'failed', failure});

        expect(await runJson('payments failed')).toHaveLength(expectedCount);
    });

    it('exports a chef whose name starts with "=" as text', async () => {
        await buyTicket();
        await getUsers(server).doc('ines').update({name: '=1+1'});

        await runCommand(`payments export-payouts 2027-01 -o ${outputPath}`);

        expect((await readFile(outputPath, 'utf8')).split('\r\n')[1]).toBe(
            "2027-01,ines,'=1+1,ines@example.com,1,170,0,170",
        );
    });

    it('counts a charge and its refund in the Eastern months in which they completed', async () => {
        server.setTime('2027-01-31T23:30:00-05:00');
        const {paymentId} = await buyTicket();
        server.setTime('2027-02-01T00:30:00-05:00');
        await runCommand(`payments refund ${paymentId} --reason Late --amount 20`);
        await server.runJob('reconcilePayments');

        const january = await runJson(`payments export-payouts 2027-01 -o ${outputPath}-01`);
        const february = await runJson(`payments export-payouts 2027-02 -o ${outputPath}-02`);

        expect([january, february]).toMatchObject([[{netCents: 17000}], [{netCents: -2000}]]);
    });
});
