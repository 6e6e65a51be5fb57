import {defineErrors} from './defineErrors';

export const ticketsErrors = defineErrors({
    'sales-closed': 'Seats for this dinner are no longer on sale.',
    'own-dinner': 'You’re cooking this one, so you don’t need a seat.',
    'ticket-required': 'You need a ticket to this dinner to do that.',
    'checkout-changed': 'The price or the number of seats changed. Check the total and try again.',
    'refund-closed': 'The refund deadline for this dinner has passed.',
    'host-ticket': 'You’re hosting this dinner. To cancel it, open the booking.',
    'ticket-closed': 'This ticket can’t be changed anymore.',
    'seats-available': 'Good news: seats just opened up, so there’s no need to wait.',
});
