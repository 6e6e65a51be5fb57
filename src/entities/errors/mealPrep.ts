import {defineErrors} from './defineErrors';

const SUBSCRIPTION_STATUS_MESSAGES: Record<string, string> = {
    pending: 'This subscription is still waiting for the chef’s answer.',
    active: 'This subscription is already active.',
    paused: 'This subscription is paused.',
    declined: 'This request was declined.',
    cancelling: 'This subscription is already set to end.',
    ended: 'This subscription has ended.',
};

const ORDER_STATUS_MESSAGES: Record<string, string> = {
    skipped: 'That week was skipped.',
    cancelled: 'That week’s order was cancelled.',
    complete: 'That order is already complete.',
    delivered: 'That order was already delivered.',
};

export const mealPrepErrors = defineErrors({
    'meal-chef-unavailable': 'This chef isn’t cooking right now, so we can’t take this payment.',
    'meal-plan-closed': 'This plan isn’t taking new subscribers.',
    'meal-plan-own': 'You can’t subscribe to your own plan.',
    'meal-plan-terms-changed': 'The chef just changed this plan. Review the new terms and try again.',
    'meal-time-unavailable': 'The chef doesn’t offer that day and time anymore. Choose another.',
    'meal-time-unchanged': 'That’s already your day and time.',
    'subscription-exists': 'You already have this plan. You’ll find it in Bookings.',
    'subscription-card-required': 'Add a card for the weekly charge first.',
    'subscription-status-conflict': ({status}) =>
        SUBSCRIPTION_STATUS_MESSAGES[String(status)] ?? 'This subscription has changed. Take another look.',
    'subscription-paused': 'Your meals are paused. Resume them to bring this week back.',
    'subscription-change-outdated': 'That request was changed or withdrawn.',
    'subscription-end-date-changed': 'Your last delivery date just changed. Review it and try again.',
    'meal-order-status-conflict': ({status}) =>
        ORDER_STATUS_MESSAGES[String(status)] ?? 'That order has changed. Take another look.',
    'meal-order-locked': 'It’s too late to change that week. Skips close 48 hours before delivery day.',
    'meal-order-early': 'You can mark this order once its delivery day arrives.',
    'meal-order-not-unpaid': 'There’s nothing to pay for that week.',
});
