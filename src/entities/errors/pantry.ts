import {defineErrors} from './defineErrors';

export const pantryErrors = defineErrors({
    'pantry-full': 'Your pantry is full. Delete some ingredients to make room.',
    'dish-has-lines': 'This dish has its own ingredients now, so we left them as they are.',
    'receipt-unreadable': 'We couldn’t find any items in that photo.',
    'scan-limit-reached': 'You’ve used this month’s free scans.',
    'chef-plan-required': 'This is part of Chef Pro.',
    'billing-unavailable': 'Subscriptions aren’t available yet. You haven’t been charged.',
    'store-unreachable': 'We couldn’t reach the store. Check your connection and try again.',
    'purchase-failed': 'The store couldn’t complete the purchase. You haven’t been charged.',
    'purchase-unconfirmed':
        'The store has your purchase, but we couldn’t confirm it. Don’t buy again: tap Restore purchase.',
    'purchase-not-found': 'We didn’t find a subscription for this store account.',
    'purchase-expired': 'That subscription has ended. Choose a plan to start again.',
    'purchase-claimed': 'That subscription belongs to another Tableleaf account. Sign in to that account to use it.',
    'trial-already-used':
        'You’ve already had your free trial. Cancel this one in your store account, then choose a plan.',
});
