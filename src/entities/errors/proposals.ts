import {formatPrice} from '../../utils/formatMoney';
import {formatCount} from '../../utils/formatText';
import {defineErrors} from './defineErrors';

const STATUS_MESSAGES: Record<string, string> = {
    requested: 'The chef hasn’t sent a proposal yet.',
    sent: 'This proposal hasn’t been accepted yet.',
    accepted: 'This proposal has already been accepted.',
    declined: 'This proposal was declined.',
    cancelled: 'This booking was cancelled.',
};

export const proposalsErrors = defineErrors({
    'proposal-status': ({status}) => STATUS_MESSAGES[String(status)] ?? 'This booking has changed.',
    'proposal-date-invalid': 'Choose a time in the future, within the next year.',
    'proposal-chef-unavailable': 'This chef isn’t taking bookings right now.',
    'proposal-own-kitchen': 'You can’t book yourself. Choose another chef.',
    'proposal-host-unavailable': 'You can start a proposal only for a current member who has booked you before.',
    'proposal-menu-unavailable': 'That menu is no longer available. Choose another.',
    'proposal-menu-locked': 'The menu locks 72 hours before the dinner.',
    'proposal-public-needs-split': 'A dinner can be public only when the guests split the cost.',
    'proposal-late-terms': 'Inside 72 hours a dinner is private, and the host pays the whole total up front.',
    'booking-terms-changed': 'The terms just changed. Take another look before you continue.',
    'booking-terms-locked': 'The price and guest count lock 72 hours before the dinner.',
    'booking-started': 'This dinner has already started.',
    'booking-unconfirmed': 'The guest list opens once the deposit is paid.',
    'booking-address-locked': 'The address can’t change once the deposit is paid.',
    'booking-guest-count-low': ({minGuestCount}) =>
        `${minGuestCount} seats are taken or invited, so the guest count can’t be lower than that.`,
    'booking-seats-unavailable': ({availableSeatCount}) =>
        availableSeatCount === 0
            ? 'Every seat is taken. Remove a guest, or ask your chef for more seats.'
            : `You have room for only ${formatCount(Number(availableSeatCount), 'more guest')}.`,
    'booking-payment-processing': 'A payment is still with the bank. We’ll let you know as soon as it clears.',
    'booking-refund-changed': 'The refund amounts just changed. Check them again before you cancel.',
    'deposit-exceeds-total': ({totalCents}) =>
        `The deposit can’t be more than the ${formatPrice(Number(totalCents))} total.`,
    'deposit-already-paid': 'The deposit is already paid.',
    'deposit-locked': 'The deposit can’t change once the host has paid it.',
    'balance-not-due': 'There’s no balance to pay.',
    'invitation-code-invalid': 'We don’t recognize that code. Check it against your invitation email.',
    'invitation-claimed': 'Someone else has already used this invitation. Ask the host for your own.',
    'invitation-duplicate': 'You already have a place at this dinner.',
    'invitation-closed': 'This invitation is no longer open. Ask the host for a new one.',
    'invitation-answered': 'This invitation has already been answered.',
    'invitation-seat-locked': 'It’s too close to the dinner to give up this seat.',
});
