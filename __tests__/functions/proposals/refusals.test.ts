import {
    createAcceptedBooking,
    createInvitations,
    createRequest,
    createSentProposal,
    SAMPLE_TERMS,
} from '../../../dev/seed/bookingBuilders';
import {createChef, createMember, SAMPLE_ADDRESS} from '../../../dev/seed/builders';
import {NO_ALLERGIES} from '../../../src/entities/allergies';
import type {CallableName} from '../../../src/entities/callables';
import type {Proposal} from '../../../src/entities/proposal';
import type {TestServer} from '../../support/testServer';
import {cancelBooking, confirmBooking, PARTIES, setUpBookingServer} from './bookingFixture';

let server: TestServer;
setUpBookingServer(ready => (server = ready));

const STATES = {
    requested: () => createRequest(server, PARTIES),
    sent: () => createSentProposal(server, PARTIES),
    accepted: () => createAcceptedBooking(server, PARTIES),
    confirmed: () => confirmBooking(server),
    async started() {
        const booking = await confirmBooking(server);
        server.setTime(booking.startsAt);
        return booking;
    },
    async declined() {
        const request = await createRequest(server, PARTIES);
        await server.call('chef', 'declineProposal', {proposalId: request.id, reason: ''});
        return request;
    },
    cancelled: async () => cancelBooking(server, await confirmBooking(server), 'chef'),
};

const CHEF_ACTIONS = ['sendProposal', 'attachProposalMenu', 'reviseBookingTerms'];
const HOST_ACTIONS = [
    'acceptProposal',
    'changeBookingAddress',
    'answerBookingRevision',
    'startDepositPayment',
    'startBalancePayment',
    'setCompanionCount',
    'inviteGuests',
];
const SHARED_ACTIONS = ['declineProposal', 'cancelBooking'];
const INVITATION_ACTIONS = [
    'resendInvitation',
    'removeInvitation',
    'claimInvitation',
    'acceptInvitation',
    'declineInvitation',
];
const PROPOSAL_ACTIONS = [...CHEF_ACTIONS, ...HOST_ACTIONS, ...SHARED_ACTIONS];

/** A valid input for every action; each contract strips the fields that it does not declare. */
function createInput({id, termsVersion}: Proposal, invitationId = 'none') {
    return {
        proposalId: id,
        termsVersion,
        invitationId,
        terms: SAMPLE_TERMS,
        visibility: 'private',
        menuId: 'menu',
        reason: '',
        address: SAMPLE_ADDRESS,
        isAccepted: true,
        expectedRetainedCents: 0,
        expectedShareCents: 8500,
        companionCount: 1,
        allergies: NO_ALLERGIES,
        guests: [{name: '', email: 'ann@example.com'}],
    };
}

async function readDatabase() {
    const paths = [
        'proposals',
        'events',
        'venues',
        'tickets',
        'payments',
        'invitations',
        'notifications',
        'outgoingEmails',
    ];
    const snapshots = await Promise.all(paths.map(path => server.firestore.collection(path).get()));
    return snapshots.flatMap(({docs}) => docs.map(document => document.data()));
}

/** Attempts each action, checks that the database is unchanged, and returns the error codes by action. */
async function collectRefusals(actions: string[], getUserId: (action: string) => string, input: object) {
    const previousDocuments = await readDatabase();
    const codes: Record<string, string> = {};
    for (const action of actions) {
        codes[action] = await server.call(getUserId(action), action as CallableName, input as never).then(
            () => 'succeeded',
            error => error.code,
        );
    }
    expect(await readDatabase()).toEqual(previousDocuments);
    return codes;
}

const mapActions = (actions: string[], code: string) => Object.fromEntries(actions.map(action => [action, code]));

it.each([
    ['requested', ['sendProposal', 'declineProposal', 'changeBookingAddress'], {}],
    ['sent', ['sendProposal', 'attachProposalMenu', 'acceptProposal', 'declineProposal', 'changeBookingAddress'], {}],
    [
        'accepted',
        ['reviseBookingTerms', 'changeBookingAddress', 'startDepositPayment', 'cancelBooking'],
        {
            answerBookingRevision: 'booking-terms-changed',
            setCompanionCount: 'booking-unconfirmed',
            inviteGuests: 'booking-unconfirmed',
        },
    ],
    [
        'confirmed',
        ['reviseBookingTerms', 'setCompanionCount', 'inviteGuests', 'cancelBooking'],
        {
            answerBookingRevision: 'booking-terms-changed',
            changeBookingAddress: 'booking-address-locked',
            startDepositPayment: 'deposit-already-paid',
        },
    ],
    [
        'started',
        [],
        {
            ...mapActions(['reviseBookingTerms', 'answerBookingRevision'], 'booking-terms-locked'),
            ...mapActions(['setCompanionCount', 'inviteGuests', 'cancelBooking'], 'booking-started'),
            changeBookingAddress: 'booking-address-locked',
            startDepositPayment: 'deposit-already-paid',
        },
    ],
    ['declined', [], {}],
    ['cancelled', [], {}],
] as [keyof typeof STATES, string[], object][])(
    'refuses every action that a %s booking does not allow',
    async (state, allowedActions, specificCodes) => {
        const actions = PROPOSAL_ACTIONS.filter(action => !allowedActions.includes(action));
        const input = createInput(await STATES[state]());

        const codes = await collectRefusals(
            actions,
            action => (CHEF_ACTIONS.includes(action) ? 'chef' : 'host'),
            input,
        );

        expect(codes).toEqual({
            ...mapActions(actions, 'proposal-status'),
            startBalancePayment: 'balance-not-due',
            ...specificCodes,
        });
    },
);

it.each([
    ['outsider', [...PROPOSAL_ACTIONS, ...INVITATION_ACTIONS]],
    ['guest', [...HOST_ACTIONS, ...SHARED_ACTIONS, 'resendInvitation', 'removeInvitation']],
    ['chef', [...HOST_ACTIONS, ...INVITATION_ACTIONS]],
    ['host', [...CHEF_ACTIONS, 'claimInvitation', 'acceptInvitation', 'declineInvitation']],
])('refuses the %s every action of another party', async (userId, actions) => {
    // With the chef role, the host and the outsider pass each contract's access check.
    const [guest] = await Promise.all([
        createMember(server, {id: 'guest'}),
        createChef(server, {id: 'outsider'}),
        createChef(server, {id: 'host'}),
    ]);
    const booking = await confirmBooking(server);
    const [invitation] = await createInvitations(server, booking, [guest]);

    const codes = await collectRefusals(actions, () => userId, createInput(booking, invitation!.id));

    expect(codes).toEqual(mapActions(actions, 'not-allowed'));
});
