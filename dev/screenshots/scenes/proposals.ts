import {advanceBookings} from '../../../functions/src/proposals/advanceBookings';
import {addDays, DAY_MS, getClubDate, getClubInstant} from '../../../src/entities/time';
import type {PhonePage} from '../../browser/PhonePage';
import {DECLINED_CARD} from '../../functions/fakePaymentGateway';
import {
    createAcceptedBooking,
    createConfirmedBooking,
    createSentProposal,
    SAMPLE_TERMS,
    startDeposit,
} from '../../seed/bookingBuilders';
import {createContextAt, type SeedContext} from '../../seed/seedContext';
import type {Scene} from '../scene';

function getEvening(dayCount: number): number {
    return getClubInstant(addDays(getClubDate(Date.now()), dayCount), '18:30') as number;
}

const BIRTHDAY = {hostId: 'dana', chefId: 'ines', menuId: 'littlenecks-menu', startsAt: getEvening(33)};

async function openBooking(phone: PhonePage, proposalId: string): Promise<void> {
    await phone.open('Proposals/Detail', {proposalId});
    await phone.waitForText('The menu');
}

async function openPrivateBookings(phone: PhonePage): Promise<void> {
    await phone.tapTab('Bookings');
    await phone.tap('Private');
}

async function openGuestList(phone: PhonePage): Promise<void> {
    await phone.open('Proposals/GuestList', {proposalId: 'danasbookclub'});
    await phone.waitForText('Your table');
}

async function fillDinnerStep(phone: PhonePage): Promise<void> {
    await phone.fill('Name of the dinner', 'Spring Supper');
    await phone.tap('Date: Choose');
    await phone.fill('YYYY-MM-DD', addDays(getClubDate(Date.now()), 21));
    await phone.tap('Set');
}

async function fillBriefStep(phone: PhonePage): Promise<void> {
    await phone.open('Proposals/Request', {});
    await phone.tap('Birthday');
    await phone.tap('Seafood');
    await phone.fill('Budget per seat', '90');
}

async function openRevisedBooking(phone: PhonePage, server: SeedContext): Promise<void> {
    const {id: proposalId} = await createConfirmedBooking(server, BIRTHDAY);
    await server.call('ines', 'reviseBookingTerms', {proposalId, terms: {...SAMPLE_TERMS, pricePerSeatCents: 9500}});
    await openBooking(phone, proposalId);
}

async function openBookingWithBalanceDue(phone: PhonePage, server: SeedContext): Promise<void> {
    const pastContext = createContextAt(server, server.clock.now() - 8 * DAY_MS);
    const {id} = await createConfirmedBooking(pastContext, {...BIRTHDAY, startsAt: getEvening(2)});
    await server.paymentGateway.setSavedCard('dana', DECLINED_CARD);
    await advanceBookings(server);
    await openBooking(phone, id);
}

function createDetailScene(name: string, userId: string, prepare: NonNullable<Scene['prepare']>): Scene {
    return {name, route: 'Proposals/Detail', userId, prepare};
}

const listScenes: Scene[] = [
    {name: 'list', route: 'Bookings/List', userId: 'dana', prepare: openPrivateBookings},
    {name: 'list-empty', route: 'Bookings/List', userId: 'nora', prepare: openPrivateBookings},
    {
        name: 'chef-list',
        route: 'Work/Home',
        userId: 'ines',
        async prepare(phone) {
            await phone.tapTab('Work');
            await phone.tap('Proposals');
        },
    },
];

const requestScenes: Scene[] = [
    {name: 'request-brief', route: 'Proposals/Request', userId: 'dana', prepare: fillBriefStep},
    {
        name: 'request-dinner',
        route: 'Proposals/Request',
        userId: 'dana',
        async prepare(phone) {
            await fillBriefStep(phone);
            await phone.tap('Continue');
            await phone.tap(/Inês Medeiros/);
            await phone.tap('Continue');
            await phone.waitForText('Choose a date.');
        },
    },
    {
        name: 'request-funding',
        route: 'Proposals/Request',
        userId: 'dana',
        async prepare(phone) {
            await phone.open('Proposals/Request', {chefId: 'ines', menuId: 'littlenecks-menu'});
            await fillDinnerStep(phone);
            await phone.tap('Continue');
            await phone.waitForText('We filled in your home address.');
            await phone.tap('Continue');
            await phone.tap('Guests split');
            await phone.waitForText('Littlenecks');
        },
    },
];

const depositScenes: Scene[] = [
    createDetailScene('deposit-unpaid', 'dana', phone => openBooking(phone, 'danas40th')),
    createDetailScene('deposit-consent', 'dana', async phone => {
        await openBooking(phone, 'danas40th');
        await phone.tap('Pay $250 deposit');
    }),
    createDetailScene('deposit-failed', 'dana', async (phone, server) => {
        const booking = await createAcceptedBooking(server, BIRTHDAY);
        await server.pay('dana', await startDeposit(server, booking), 'decline');
        await openBooking(phone, booking.id);
    }),
    createDetailScene('deposit-processing', 'dana', async (phone, server) => {
        const booking = await createAcceptedBooking(server, BIRTHDAY);
        await server.pay('dana', await startDeposit(server, booking), 'process');
        await openBooking(phone, booking.id);
    }),
    createDetailScene('deposit-paid', 'dana', phone => openBooking(phone, 'danasbookclub')),
    createDetailScene('deposit-refunded', 'dana', async (phone, server) => {
        const {id: proposalId} = await createConfirmedBooking(server, BIRTHDAY);
        const reason = 'I’m so sorry. I’ve broken my wrist.';
        await server.call('ines', 'cancelBooking', {proposalId, reason, expectedRetainedCents: 0});
        await openBooking(phone, proposalId);
    }),
];

const detailScenes: Scene[] = [
    createDetailScene('costs', 'dana', async phone => {
        await openBooking(phone, 'danasbookclub');
        await phone.waitForText('Receipts');
        await phone.scrollToText('Details');
    }),
    createDetailScene('proposal-menu', 'dana', async phone => {
        await openBooking(phone, 'danasanniversary');
        await phone.scrollToText('To finish');
    }),
    createDetailScene('revision', 'dana', openRevisedBooking),
    createDetailScene('revision-accepted', 'dana', async (phone, server) => {
        await openRevisedBooking(phone, server);
        await phone.tap('Accept new terms');
        await phone.waitForText('$95 a seat');
    }),
    createDetailScene('revision-refused', 'dana', async (phone, server) => {
        await openRevisedBooking(phone, server);
        await phone.tap('Keep current terms');
        await phone.page.getByText('proposed new terms').waitFor({state: 'hidden'});
    }),
    createDetailScene('revision-sent', 'ines', async (phone, server) => {
        await openBooking(phone, (await createConfirmedBooking(server, BIRTHDAY)).id);
        await phone.tap('Change pricing');
        await phone.fill('Price per seat', '95');
        await phone.tap('Ask Dana to accept');
        await phone.waitForText('Waiting for Dana');
    }),
    createDetailScene('balance-due', 'dana', openBookingWithBalanceDue),
    createDetailScene('balance-paid', 'dana', async (phone, server) => {
        await openBookingWithBalanceDue(phone, server);
        await phone.tap(/^Pay now/);
        await phone.tap(/4242/);
        await phone.tap(/^Confirm \$/);
        await phone.waitForText('Balance paid');
    }),
    createDetailScene('address-changed', 'dana', async (phone, server) => {
        await openBooking(phone, (await createAcceptedBooking(server, BIRTHDAY)).id);
        await phone.tap(/sees the street once/);
        await phone.fill('Street address', '9 Laurel Street');
        await phone.tap('Save address');
        await phone.page.getByText('Save address').waitFor({state: 'hidden'});
        await phone.scrollToText('9 Laurel Street');
    }),
    createDetailScene('declined', 'dana', async (phone, server) => {
        await openBooking(phone, (await createSentProposal(server, BIRTHDAY)).id);
        await phone.tap('Decline proposal');
        await phone.waitForText('Keep it');
        await phone.tap('Decline proposal');
        await phone.waitForText('Find a Chef');
    }),
    createDetailScene('cancelled', 'dana', async (phone, server) => {
        await openBooking(phone, (await createConfirmedBooking(server, BIRTHDAY)).id);
        await phone.tap('Cancel booking');
        await phone.waitForText('Keep it');
        await phone.tap('Cancel booking');
        await phone.waitForText('Find a Chef');
    }),
    createDetailScene('late-terms-offline', 'dana', async (phone, server) => {
        const {id} = await createSentProposal(server, {
            ...BIRTHDAY,
            startsAt: getEvening(2),
            offer: {terms: {...SAMPLE_TERMS, depositCents: 102_000}},
        });
        await openBooking(phone, id);
        await phone.setDevice({isOnline: false});
    }),
    createDetailScene('cancel', 'dana', async phone => {
        await openBooking(phone, 'danasbookclub');
        await phone.tap('Cancel booking');
    }),
    createDetailScene('gone', 'dana', phone => phone.open('Proposals/Detail', {proposalId: 'missing'})),
    createDetailScene('chef-request', 'ines', phone => openBooking(phone, 'marcusrequest')),
    createDetailScene('chef-menu-attached', 'ines', async phone => {
        await openBooking(phone, 'samproposal');
        await phone.tap('Attach a menu');
        await phone.tap(/Caldo Verde/);
        await phone.scrollToText('Swap menu');
    }),
    createDetailScene('chef-started', 'ines', async phone => {
        await phone.open('Proposals/New');
        await phone.tap(/Dana Kim/);
        await fillDinnerStep(phone);
        await phone.tap('Continue');
        await phone.tap('Send proposal');
        await phone.waitForText('You started this');
    }),
];

const editorScenes: Scene[] = [
    {
        name: 'editor',
        route: 'Proposals/Editor',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('Proposals/Editor', {proposalId: 'junrequest'});
            await phone.fill('Deposit', '300');
        },
    },
    {
        name: 'editor-revision',
        route: 'Proposals/Editor',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('Proposals/Editor', {proposalId: 'danasbookclub'});
            await phone.fill('Price per seat', '82.50');
        },
    },
    {
        name: 'new-proposal',
        route: 'Proposals/New',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('Proposals/New');
            await phone.tap(/Dana Kim/);
            await fillDinnerStep(phone);
        },
    },
];

const guestScenes: Scene[] = [
    {
        name: 'guests-invite',
        route: 'Proposals/GuestList',
        userId: 'dana',
        async prepare(phone) {
            await openGuestList(phone);
            await phone.fill('Email addresses', 'Ann Lindqvist <ann@example.com>; jun@example.com, bo@');
            await phone.tap('Add');
        },
    },
    {
        name: 'guests-tracker',
        route: 'Proposals/GuestList',
        userId: 'dana',
        async prepare(phone) {
            await openGuestList(phone);
            await phone.scrollToText('Aisha Rahman');
        },
    },
    {
        name: 'guests-remove',
        route: 'Proposals/GuestList',
        userId: 'dana',
        async prepare(phone) {
            await openGuestList(phone);
            await phone.tap('Companions');
            await phone.tap('Increase Companions');
            await phone.tap('Save');
            await phone.waitForText('With 1 companion');
            await phone.tap(/Jun Li/);
            await phone.tap(/Remove from the list/);
            await phone.waitForText('Remove and refund $75.00');
        },
    },
    {
        name: 'guests-resent',
        route: 'Proposals/GuestList',
        userId: 'dana',
        async prepare(phone) {
            await openGuestList(phone);
            await phone.tap(/Owen Gallagher/);
            await phone.tap(/Remove from the list/);
            await phone.tap('Remove and refund $75.00');
            await phone.waitForText('Owen Gallagher is off the list.');
            await phone.tap(/Marcus Okafor/);
            await phone.tap(/Resend invitation/);
            await phone.waitForText('Sent to Marcus Okafor.');
        },
    },
    {
        name: 'invitation',
        route: 'Proposals/Invitation',
        userId: 'marcus',
        async prepare(phone) {
            await openPrivateBookings(phone);
            await phone.tap(/Book Club Turns Ten/);
            await phone.waitForText('Your share is $75');
        },
    },
    {
        name: 'invitation-declined',
        route: 'Proposals/Invitation',
        userId: 'aisha',
        async prepare(phone) {
            await openPrivateBookings(phone);
            await phone.tap(/Book Club Turns Ten/);
            await phone.tap('I can’t make it');
            await phone.tap('Give up my seat');
            await phone.waitForText('Maybe next time.');
        },
    },
    {
        name: 'enter-code',
        route: 'Proposals/EnterCode',
        userId: 'nora',
        async prepare(phone) {
            await phone.open('Proposals/EnterCode');
            await phone.fill('Invitation code', '7KQ2M-9XH4T');
            await phone.tap('Open invitation');
            await phone.waitForText('We don’t recognize that code');
        },
    },
];

export const proposalsScenes = [
    ...listScenes,
    ...requestScenes,
    ...editorScenes,
    ...guestScenes,
    ...depositScenes,
    ...detailScenes,
];
