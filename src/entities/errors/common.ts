import {defineErrors} from './defineErrors';

export const commonErrors = defineErrors({
    internal: 'Something went wrong on our side. Please try again.',
    offline: 'You’re offline. Reconnect and try again.',
    unreachable: 'We couldn’t reach Tableleaf. Check your connection and try again.',
    'invalid-input': ({reason}) => String(reason ?? 'Something in that request isn’t right. Check it and try again.'),
    'signed-out': 'Please sign in again.',
    'membership-required': 'You can do this once your membership is active.',
    'account-blocked': 'Your membership isn’t active.',
    'chef-required': 'This is for chefs with an approved certification.',
    'certifications-required': ({requiredCount}) =>
        requiredCount === 1 ? 'An approved, current certification is required.' : '4 approved certifications required.',
    'not-allowed': 'You don’t have access to this.',
    'not-found': 'This is no longer available.',
    busy: 'A lot of people are doing this right now. Please try again.',
    'rate-limited': 'That’s a lot in a short time. Please try again later.',
    'image-invalid': 'We couldn’t read that file as a photo. Use a JPEG or PNG.',
    'image-too-large': 'That photo is too large. Choose a smaller one.',
    'payments-unavailable': 'Payments aren’t available yet. You haven’t been charged.',
    'payment-declined': 'Your card was declined. You haven’t been charged.',
    'saved-card-in-use': ({title}) => `This card is still needed for ${title}. You can replace it instead.`,
    'payment-unconfirmed':
        'We’re still confirming your payment. Don’t pay again. We’ll let you know as soon as it’s done.',
    'seats-unavailable': ({availableSeatCount}) => {
        if (availableSeatCount === 0) {
            return 'There are no seats left.';
        }
        return availableSeatCount === 1 ? 'Only 1 seat is left.' : `Only ${availableSeatCount} seats are left.`;
    },
});
