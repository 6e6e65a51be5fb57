import {z} from 'zod';
import {addressSchema, stateSchema} from './address';
import {allergiesSchema} from './allergies';
import {coverSchema} from './cover';
import {centsSchema, dateSchema, idSchema, instantSchema} from './fields';
import {deliveryTimeSchema} from './mealPrepCalendar';
import {noticeWeeksSchema, planModeSchema} from './mealPrepPlan';

export const subscriptionStatusSchema = z.enum(['pending', 'active', 'paused', 'declined', 'cancelling', 'ended']);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

/** Accepted and not yet ended: the statuses that count as Subscribers. */
export const RUNNING_STATUSES: SubscriptionStatus[] = ['active', 'paused', 'cancelling'];

/** Running, or waiting for the chef's answer. */
export const OPEN_STATUSES: SubscriptionStatus[] = ['pending', ...RUNNING_STATUSES];

/** The lists that the chef's dashboard opens. */
export const SUBSCRIBER_GROUP_STATUSES = {
    pending: ['pending'],
    running: RUNNING_STATUSES,
    declined: ['declined'],
    ended: ['ended'],
} satisfies Record<string, SubscriptionStatus[]>;
export type SubscriberGroup = keyof typeof SUBSCRIBER_GROUP_STATUSES;

/** `subscriptions/{id}`: read by its guest and its chef. The plan's terms are copied as they were agreed. */
export const subscriptionSchema = deliveryTimeSchema.extend({
    id: idSchema,
    planId: idSchema,
    planTitle: z.string(),
    cover: coverSchema,
    mode: planModeSchema,
    weeklyPriceCents: centsSchema,
    noticeWeeks: noticeWeeksSchema,
    chefId: idSchema,
    chefName: z.string(),
    guestId: idSchema,
    guestName: z.string(),
    guestPhotoId: idSchema.nullable(),
    city: z.string(),
    state: stateSchema,
    allergies: allergiesSchema,
    status: subscriptionStatusSchema,
    /** Separate from `status`, because a cancelling subscription can also be paused. */
    isPaused: z.boolean(),
    changeRequest: deliveryTimeSchema.nullable(),
    /** The Monday of the first week that has no order yet; null until the chef accepts. */
    nextWeekStart: dateSchema.nullable(),
    endsOn: dateSchema.nullable(),
    endReason: z.enum(['withdrawn', 'cancelled', 'endedByChef']).nullable(),
    /** The chef's words to the guest on declining or ending. */
    chefNote: z.string(),
    createdAt: instantSchema,
    /** Also advances when one of its orders changes, which tells the chef's dashboard to count again. */
    updatedAt: instantSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** `subscriptionAddresses/{subscriptionId}`: the chef can read it only while the subscription is running. */
export const subscriptionAddressSchema = z.object({id: idSchema, address: addressSchema});
export type SubscriptionAddress = z.infer<typeof subscriptionAddressSchema>;

export const subscriberDetailsSchema = z.object({address: addressSchema, allergies: allergiesSchema});
export type SubscriberDetails = z.infer<typeof subscriberDetailsSchema>;

export const subscriptionChoicesSchema = deliveryTimeSchema.extend(subscriberDetailsSchema.shape);
export type SubscriptionChoices = z.infer<typeof subscriptionChoicesSchema>;

export function isRunning({status}: Subscription): boolean {
    return RUNNING_STATUSES.includes(status);
}

export function isOpenSubscription({status}: Subscription): boolean {
    return OPEN_STATUSES.includes(status);
}
