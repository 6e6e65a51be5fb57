import {getEvents} from '../../../functions/src/core/collections';
import {getClubDate, MINUTE_MS} from '../../../src/entities/time';
import type {PhonePage} from '../../browser/PhonePage';
import {blockFirestoreRequests} from '../networkFaults';
import type {Scene} from '../scene';

async function openEvent(phone: PhonePage, eventId: string): Promise<void> {
    await phone.open('Discover/Event', {eventId});
    await phone.waitForText(/^Cooked by/);
}

async function openCheckout(phone: PhonePage, eventId: string): Promise<void> {
    await openEvent(phone, eventId);
    await phone.tap('Buy seats');
    await phone.waitForText(/held for/);
}

async function payWith(phone: PhonePage, card: RegExp): Promise<void> {
    await phone.tap(/^Pay \$/);
    await phone.waitForText('Pay with card');
    await phone.tap(card);
    await phone.tap(/^Confirm \$/);
}

async function openTicket(phone: PhonePage, ticketId: string): Promise<void> {
    await phone.open('Bookings/Ticket', {ticketId});
    await phone.waitForText('Seats');
}

async function chooseFilter(phone: PhonePage, chip: string, option: string): Promise<void> {
    await phone.tap(chip);
    await phone.tap(option);
}

const stateScenes: Scene[] = [
    {
        name: 'list-loading',
        route: 'Discover/List',
        userId: 'nora',
        isLoading: true,
        async prepare(phone) {
            await blockFirestoreRequests(phone);
            await chooseFilter(phone, 'MA & RI', 'Rhode Island');
        },
    },
    {
        name: 'bookings-loading',
        route: 'Bookings/List',
        userId: 'sam',
        isLoading: true,
        async prepare(phone) {
            await blockFirestoreRequests(phone);
            await phone.tapTab('Bookings');
            await phone.tap('Private');
        },
    },
    {
        name: 'event-error',
        route: 'Discover/Event',
        userId: 'nora',
        async prepare(phone) {
            await blockFirestoreRequests(phone);
            await phone.open('Discover/Event', {eventId: 'harvest'});
            await phone.waitForText('That didn’t load.');
        },
    },
    {
        name: 'event-crashed',
        route: 'Discover/Event',
        userId: 'nora',
        async prepare(phone) {
            await phone.page.evaluate(
                'window.tableleaf.client.platform.AreaMap = () => { throw new Error("Injected render failure"); }',
            );
            await phone.open('Discover/Event', {eventId: 'bistro'});
            await phone.waitForText('Something went wrong.');
            const unexpectedErrors = phone.errors.filter(error => !error.includes('Injected render failure'));
            phone.errors.splice(0, Infinity, ...unexpectedErrors);
        },
    },
];

const listScenes: Scene[] = [
    {
        name: 'list',
        route: 'Discover/List',
        userId: 'dana',
        prepare: phone => phone.tap('Save Littlenecks & Vinho Verde'),
    },
    {name: 'list-pending', route: 'Discover/List', userId: 'paula', prepare: phone => phone.tapTab('Discover')},
    {name: 'list-filter', route: 'Discover/List', userId: 'nora', prepare: phone => phone.tap('Any date')},
    {
        name: 'list-day',
        route: 'Discover/List',
        userId: 'nora',
        async prepare(phone, server) {
            const event = await getEvents(server).doc('littlenecks').get();
            await chooseFilter(phone, 'Any date', 'Pick a day');
            await phone.fill('YYYY-MM-DD', getClubDate(event.get('startsAt')));
            await phone.tap('Set');
            await phone.waitForText('Littlenecks & Vinho Verde');
        },
    },
    {
        name: 'list-no-match',
        route: 'Discover/List',
        userId: 'nora',
        async prepare(phone) {
            await chooseFilter(phone, 'Any date', 'Next 7 days');
            await chooseFilter(phone, 'Dining style', 'Cocktail');
            await phone.waitForText('No match for these filters.');
        },
    },
    {
        name: 'list-offline',
        route: 'Discover/List',
        userId: 'nora',
        async prepare(phone) {
            await phone.waitForText('A Winter Bistro Night');
            await phone.setDevice({isOnline: false});
        },
    },
    {
        name: 'saved',
        route: 'Discover/Saved',
        userId: 'dana',
        async prepare(phone, server) {
            await server.firestore
                .doc('savedEvents/dana')
                .set({eventIds: ['littlenecks', 'azores', 'dumplings', 'harvest']});
            await phone.tap('Saved');
        },
    },
    {name: 'saved-empty', route: 'Discover/Saved', userId: 'nora', prepare: phone => phone.tap('Saved')},
    {name: 'bookings', route: 'Bookings/List', userId: 'dana', prepare: phone => phone.tapTab('Bookings')},
    {name: 'bookings-empty', route: 'Bookings/List', userId: 'nora', prepare: phone => phone.tapTab('Bookings')},
];

const eventScenes: Scene[] = [
    {name: 'event', route: 'Discover/Event', userId: 'dana', prepare: phone => openEvent(phone, 'littlenecks')},
    {
        name: 'event-menu',
        route: 'Discover/Event',
        userId: 'dana',
        async prepare(phone) {
            await openEvent(phone, 'littlenecks');
            await phone.scrollToText('Lemon and almond cake');
        },
    },
    {
        name: 'event-address',
        route: 'Discover/Event',
        userId: 'dana',
        async prepare(phone) {
            await openEvent(phone, 'bistro');
            await phone.waitForText('Directions');
        },
    },
    {
        name: 'event-waitlist',
        route: 'Discover/Event',
        userId: 'nora',
        async prepare(phone) {
            await openEvent(phone, 'dumplings');
            await phone.tap('Join waitlist');
            await phone.waitForText('Leave waitlist');
        },
    },
    {name: 'event-pending', route: 'Discover/Event', userId: 'paula', prepare: phone => openEvent(phone, 'tacos')},
    {name: 'event-own', route: 'Discover/Event', userId: 'ines', prepare: phone => openEvent(phone, 'azores')},
    {
        name: 'event-offline',
        route: 'Discover/Event',
        userId: 'nora',
        async prepare(phone) {
            await openEvent(phone, 'chettinad');
            await phone.setDevice({isOnline: false});
        },
    },
    {
        name: 'event-cancelled',
        route: 'Discover/Event',
        userId: 'nora',
        async prepare(phone, server) {
            await getEvents(server).doc('sourdough-pizza').update({status: 'cancelled'});
            await openEvent(phone, 'sourdough-pizza');
        },
    },
    {
        name: 'event-gone',
        route: 'Discover/Event',
        userId: 'nora',
        prepare: phone => phone.open('Discover/Event', {eventId: 'deleted'}),
    },
    {
        name: 'event-share',
        route: 'Discover/Event',
        userId: 'dana',
        async prepare(phone) {
            await openEvent(phone, 'oysters');
            await phone.tap('Share');
        },
    },
    {
        name: 'attendees',
        route: 'Discover/Attendees',
        userId: 'dana',
        async prepare(phone) {
            await openEvent(phone, 'bistro');
            await phone.tap(/Who’s coming/);
        },
    },
];

const checkoutScenes: Scene[] = [
    {
        name: 'checkout',
        route: 'Discover/Checkout',
        userId: 'dana',
        async prepare(phone) {
            await openCheckout(phone, 'littlenecks');
            await phone.tap('Increase Seats');
        },
    },
    {
        name: 'checkout-submitting',
        route: 'Discover/Checkout',
        userId: 'nora',
        async prepare(phone) {
            await openCheckout(phone, 'oysters');
            await phone.page.route('**/startTicketPayment', () => undefined);
            await phone.tap(/^Pay \$/);
        },
    },
    {
        name: 'checkout-payment-sheet',
        route: 'Discover/Checkout',
        userId: 'nora',
        async prepare(phone) {
            await openCheckout(phone, 'tacos');
            await phone.tap(/^Pay \$/);
            await phone.waitForText('Pay with card');
        },
    },
    {
        name: 'checkout-declined',
        route: 'Discover/Checkout',
        userId: 'nora',
        async prepare(phone) {
            await openCheckout(phone, 'bistro');
            await payWith(phone, /Mastercard/);
            await phone.waitForText(/We released your seats/);
        },
    },
    {
        name: 'checkout-expired',
        route: 'Discover/Checkout',
        userId: 'nora',
        async prepare(phone) {
            await openCheckout(phone, 'kerala');
            await phone.page.evaluate(
                clockOffsetMs => window.tableleaf.client.connectivity.setState({clockOffsetMs}),
                11 * MINUTE_MS,
            );
        },
    },
    {
        name: 'checkout-processing',
        route: 'Discover/Checkout',
        userId: 'nora',
        async prepare(phone) {
            await openCheckout(phone, 'paella');
            await phone.page.route('**/confirmPayment', route => route.abort());
            await payWith(phone, /3220/);
            await phone.waitForText(/still confirming/);
        },
    },
    {
        name: 'checkout-friend',
        route: 'Discover/Checkout',
        userId: 'dana',
        async prepare(phone) {
            await openEvent(phone, 'pasta');
            await phone.tap('Bring a friend');
            await phone.fill('Your friend’s name', 'Sasha Brandt');
        },
    },
];

const ticketScenes: Scene[] = [
    {
        name: 'ticket-new',
        route: 'Bookings/Ticket',
        userId: 'dana',
        async prepare(phone, server) {
            // The checkout scene left its hold behind.
            await server.call('dana', 'releaseSeats', {eventId: 'littlenecks'});
            await openCheckout(phone, 'littlenecks');
            await phone.tap('Increase Seats');
            await payWith(phone, /4242/);
            await phone.waitForText('You’re going!');
        },
    },
    {
        name: 'ticket-address',
        route: 'Bookings/Ticket',
        userId: 'dana',
        prepare: phone => openTicket(phone, 'bistro-dana'),
    },
    {
        name: 'ticket-past',
        route: 'Bookings/Ticket',
        userId: 'dana',
        prepare: phone => openTicket(phone, 'harvest-dana'),
    },
    {
        name: 'ticket-allergies',
        route: 'Bookings/Ticket',
        userId: 'dana',
        async prepare(phone) {
            await openTicket(phone, 'pasta-dana');
            await phone.tap(/^Allergies/);
            await phone.tap('Eggs');
        },
    },
    {
        name: 'ticket-refund',
        route: 'Bookings/Ticket',
        userId: 'dana',
        async prepare(phone) {
            await openTicket(phone, 'pasta-dana');
            await phone.tap('Get a refund');
            await phone.waitForText('Back to your card');
        },
    },
    {
        name: 'ticket-refunded',
        route: 'Bookings/Ticket',
        userId: 'dana',
        async prepare(phone, server) {
            await server.call('dana', 'refundTicket', {ticketId: 'pasta-dana'});
            await openTicket(phone, 'pasta-dana');
        },
    },
];

/** Removes every dinner from Discover, so it runs last. */
const emptyScene: Scene = {
    name: 'list-empty',
    route: 'Discover/List',
    userId: 'nora',
    async prepare(phone, server) {
        const {docs} = await getEvents(server).where('status', '==', 'published').get();
        await Promise.all(docs.map(({ref}) => ref.update({status: 'draft'})));
        await phone.waitForText('No dinners scheduled yet.');
    },
};

export const discoverScenes: Scene[] = [
    ...listScenes,
    ...stateScenes,
    ...eventScenes,
    ...checkoutScenes,
    ...ticketScenes,
    emptyScene,
];
