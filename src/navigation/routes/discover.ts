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
        title: 'Event',
    }),
    'Discover/Saved': defineScreen({
        load: () => require('../../screens/Discover/SavedScreen').SavedScreen,
        title: 'Saved',
    }),
    'Bookings/Ticket': defineScreen<{ticketId: string; isNew?: boolean}>({
        load: () => require('../../screens/Bookings/TicketScreen').TicketScreen,
        title: 'Ticket',
    }),
};
