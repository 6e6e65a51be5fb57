import {defineErrors} from './defineErrors';

export const eventsErrors = defineErrors({
    'menu-incomplete': 'The menu needs a dining style and at least one dish.',
    'menu-price-missing': 'Set a price per seat before you publish the menu.',
    'menu-unpublished': 'Publish this menu first, or choose one that’s already published.',
    'menu-swap-closed': 'The menu can’t be swapped in the last 72 hours. You can still edit its dishes.',
    'dinner-closed': 'This dinner has started or was cancelled, so it can’t be changed.',
    'dinner-hosted': 'This dinner was booked by a host. Change or cancel it from the proposal.',
    'dinner-in-past': 'Choose a date and time that’s still ahead.',
    'dinner-time-nonexistent': 'Clocks skip that hour for daylight saving. Choose another time.',
    'dinner-too-distant': 'Choose a date within the next year.',
    'dinner-not-draft': 'This dinner is already published. Cancel it instead.',
    'dinner-not-published': 'This dinner isn’t open to guests.',
    'dinner-terms-frozen': 'The date, time and city can’t change once a seat is sold or in someone’s checkout.',
    'dinner-capacity-too-low': ({minCapacity}) => `Guests have ${minCapacity} seats, so you can’t offer fewer.`,
    'dinner-text-has-address':
        'Leave the street address out. Ticket holders get it from us 72 hours before the dinner.',
    'dinner-refund-changed': 'Ticket sales just changed. Check the new refund total and confirm again.',
    'dinner-has-no-guests': 'Nobody has a ticket yet.',
    'dinner-update-limit': ({maxCount}) => `You can send ${maxCount} updates a day for each dinner. Try again later.`,
    'check-in-closed': 'Check-in is open from 6 hours before the dinner until the day after.',
    'check-in-ticket-unpaid': 'This ticket was refunded.',
});
