import {defineScreen} from '../defineScreen';

export const discoverRoutes = {
    'Discover/List': defineScreen({
        load: () => require('../../screens/Discover/DiscoverScreen').DiscoverScreen,
        title: null,
    }),
    'Bookings/List': defineScreen({
        load: () => require('../../screens/Bookings/BookingsScreen').BookingsScreen,
        title: null,
    }),
    'Discover/Event': defineScreen<{eventId: string}>({
        load: () => require('../../screens/Discover/EventScreen').EventScreen,
        title: null,
        link: {kind: 'event', getParams: eventId => ({eventId}), isOpenToApplicants: true},
    }),
    'Discover/Attendees': defineScreen<{eventId: string}>({
        load: () => require('../../screens/Discover/AttendeesScreen').AttendeesScreen,
        title: 'Guests',
    }),
    'Discover/Checkout': defineScreen<{eventId: string; isForFriend?: boolean}>({
        load: () => require('../../screens/Discover/CheckoutScreen').CheckoutScreen,
        title: 'Checkout',
        presentation: 'modal',
    }),
    'Discover/Saved': defineScreen({
        load: () => require('../../screens/Discover/SavedScreen').SavedScreen,
        title: 'Saved',
    }),
    'Bookings/Ticket': defineScreen<{ticketId: string; isNew?: boolean}>({
        load: () => require('../../screens/Bookings/TicketScreen').TicketScreen,
        title: null,
        presentation: 'modal',
        hasLightStatusBar: true,
        link: {kind: 'ticket', getParams: ticketId => ({ticketId})},
    }),
};
