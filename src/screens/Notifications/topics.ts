import type {IconName} from '../../components/Icon';
import type {NotificationTopic} from '../../entities/notification';

export const TOPICS: Record<NotificationTopic, {title: string; description: string; icon: IconName}> = {
    tickets: {
        title: 'Tickets',
        description: 'Confirmations, refunds and open seats',
        icon: 'ticket-confirmation-outline',
    },
    reminders: {title: 'Reminders', description: 'The address, and the day before', icon: 'clock-outline'},
    chefUpdates: {title: 'Chef updates', description: 'Notes and menu changes', icon: 'chef-hat'},
    bookings: {title: 'Bookings', description: 'Proposals, deposits and guests', icon: 'silverware-fork-knife'},
    messages: {title: 'Messages', description: 'Replies from chefs and members', icon: 'message-text-outline'},
    mealPrep: {title: 'Meal prep', description: 'Orders, skips and changes', icon: 'basket-outline'},
    newDinners: {title: 'New dinners', description: 'From the chefs you follow', icon: 'calendar-star-outline'},
    account: {title: 'Your account', description: 'Membership and security', icon: 'account-circle-outline'},
};
