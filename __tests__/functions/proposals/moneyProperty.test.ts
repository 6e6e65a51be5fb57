import fc from 'fast-check';
import {APPROVED_CARD, DECLINED_CARD} from '../../../dev/functions/fakePaymentGateway';
import {createInvitations, readProposal, startShare} from '../../../dev/seed/bookingBuilders';
import {createMember} from '../../../dev/seed/builders';
import {listDocuments} from '../../../functions/src/core/collection';
import {getPayments} from '../../../functions/src/core/collections';
import {AppError} from '../../../src/entities/errors';
import type {PaymentSession} from '../../../src/entities/payment';
import {silenceErrorLog} from '../../support/silenceErrorLog';
import {TEST_START, type TestServer} from '../../support/testServer';
import {confirmBooking, createGuests, moveToCutoff, setUpBookingServer} from './bookingFixture';
import {injectGatewayFailure, InjectedFailure} from './gatewayFailure';

beforeAll(silenceErrorLog);

const GUEST_COUNT = 4;
const DEPOSIT_CENTS = 15_000;

let server: TestServer;
setUpBookingServer(ready => (server = ready));

const guestIndex = fc.nat(GUEST_COUNT - 2);
const defineStep = <Kind extends string, Fields>(
    kind: Kind,
    fields: {[Key in keyof Fields]: fc.Arbitrary<Fields[Key]>},
) => fc.record(fields).map(values => ({kind, ...(values as Fields)}));

const payStep = defineStep('pay', {guestIndex, isDelayed: fc.boolean()});
const cancelStep = defineStep('cancel', {party: fc.constantFrom('host' as const, 'chef' as const)});
const sharedSteps = [
    defineStep('finishPayments', {}),
    defineStep('remove', {guestIndex}),
    defineStep('failGateway', {
        method: fc.constantFrom('getCharge' as const, 'chargeSavedCard' as const, 'refundCharge' as const),
        timing: fc.constantFrom('before' as const, 'after' as const),
    }),
    defineStep('runJobs', {}),
] as const;
const earlyStep = fc.oneof(
    {arbitrary: payStep, weight: 8},
    {
        arbitrary: defineStep('revise', {
            priceCents: fc.integer({min: 4000, max: 12_000}),
            guestCount: fc.integer({min: 3, max: 6}),
            isAccepted: fc.boolean(),
        }),
        weight: 6,
    },
    {arbitrary: fc.oneof(...sharedSteps), weight: 6},
    {arbitrary: cancelStep, weight: 1},
);
const lateStep = fc.oneof(
    payStep,
    cancelStep,
    defineStep('runJobs', {}),
    defineStep('declineCard', {}),
    ...sharedSteps,
);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = ValueOf<typeof earlyStep> | ValueOf<typeof lateStep>;

/** Refusals and injected failures are expected outcomes of a random step; any other error fails the test. */
function ignoreExpectedError(error: unknown) {
    const causes = error instanceof AggregateError ? error.errors : [error];
    if (!causes.every(cause => cause instanceof AppError || cause instanceof InjectedFailure)) {
        throw error;
    }
}

/** Creates a confirmed booking with open invitations, and a model of what its chef must end up with. */
async function createScenario() {
    server.setTime(TEST_START);
    const [{id: hostId}, guests] = await Promise.all([createMember(server), createGuests(server, GUEST_COUNT - 1)]);
    const terms = {pricePerSeatCents: 8500, guestCount: GUEST_COUNT, depositCents: DEPOSIT_CENTS};
    const booking = await confirmBooking(server, {hostId, offer: {terms}});
    const proposalId = booking.id;
    const invitations = await createInvitations(server, booking, guests);
    const delayedPayments: [string, PaymentSession][] = [];
    let expectedCents = 34_000;
    let isPastCutoff = false;
    let failure: jest.SpyInstance | undefined;

    async function runStep(step: Step) {
        switch (step.kind) {
            case 'pay': {
                const guest = guests[step.guestIndex]!;
                const session = (await startShare(server, invitations[step.guestIndex]!, guest))!;
                return step.isDelayed ? delayedPayments.push([guest.id, session]) : server.pay(guest.id, session);
            }
            case 'finishPayments':
                return Promise.all(
                    delayedPayments.splice(0).map(payment => server.pay(...payment).catch(ignoreExpectedError)),
                );
            case 'remove':
                return server.call(hostId, 'removeInvitation', {invitationId: invitations[step.guestIndex]!.id});
            case 'revise': {
                const revision = {...terms, pricePerSeatCents: step.priceCents, guestCount: step.guestCount};
                await server.call('chef', 'reviseBookingTerms', {proposalId, terms: revision});
                const {pendingRevision, termsVersion} = await readProposal(server, proposalId);
                if (pendingRevision && step.isAccepted) {
                    await server.call(hostId, 'answerBookingRevision', {proposalId, termsVersion, isAccepted: true});
                }
                expectedCents = !pendingRevision || step.isAccepted ? step.priceCents * step.guestCount : expectedCents;
                return;
            }
            case 'cancel': {
                const expectedRetainedCents = step.party === 'host' && isPastCutoff ? DEPOSIT_CENTS : 0;
                await server.call(step.party === 'host' ? hostId : 'chef', 'cancelBooking', {
                    proposalId,
                    reason: '',
                    expectedRetainedCents,
                });
                expectedCents = expectedRetainedCents;
                return;
            }
            case 'failGateway':
                failure?.mockRestore();
                failure = injectGatewayFailure(server, step.method, step.timing);
                return;
            case 'declineCard':
                return server.paymentGateway.setSavedCard(hostId, DECLINED_CARD);
            case 'runJobs':
                return Promise.all(
                    ['advanceBookings', 'advanceBookings', 'reconcilePayments'].map(name =>
                        server.runJob(name).catch(ignoreExpectedError),
                    ),
                );
        }
    }

    return {
        getExpectedCents: () => expectedCents,
        getNetCents: () =>
            [hostId, ...guests.map(({id}) => id)].reduce((sum, id) => sum + server.getGatewayNetCents(id), 0),
        async runSteps(steps: Step[]) {
            for (const step of steps) {
                await runStep(step).catch(ignoreExpectedError);
            }
        },
        passCutoff() {
            moveToCutoff(server, booking);
            isPastCutoff = true;
        },
        /** Ends the outage, completes every payment and pays any balance that is due. */
        async drainPayments() {
            failure?.mockRestore();
            await server.paymentGateway.setSavedCard(hostId, APPROVED_CARD);
            await Promise.all([runStep({kind: 'finishPayments'}), runStep({kind: 'runJobs'})]);
            await server.runJob('reconcilePayments');
            if ((await readProposal(server, proposalId)).balanceStatus === 'due') {
                await server.pay(hostId, await server.call(hostId, 'startBalancePayment', {proposalId}));
            }
        },
        async listCapturedObligations() {
            const payments = await listDocuments(getPayments(server).where('groupId', '==', booking.eventId));
            return payments
                .filter(({kind, status}) => kind === 'charge' && status === 'succeeded')
                .map(({payerId, purpose}) => `${payerId}/${purpose}`);
        },
    };
}

it('nets every booking to its total or its cancellation policy, and charges nobody twice', async () => {
    const property = fc.asyncProperty(
        fc.array(earlyStep, {minLength: 3, maxLength: 10}),
        fc.array(lateStep, {maxLength: 5}),
        async (earlySteps, lateSteps) => {
            const scenario = await createScenario();

            await scenario.runSteps(earlySteps);
            scenario.passCutoff();
            await scenario.runSteps(lateSteps);
            await scenario.drainPayments();

            const obligations = await scenario.listCapturedObligations();
            expect(scenario.getNetCents()).toBe(scenario.getExpectedCents());
            expect(obligations).toEqual([...new Set(obligations)]);
        },
    );

    await fc.assert(property, {seed: 20270111, numRuns: 25, endOnFailure: true});
});
