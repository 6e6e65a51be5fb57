import {z} from 'zod';
import {centsSchema, clientIdSchema, createOptionalTextSchema, dateSchema, emptySchema, idSchema} from '../fields';
import {deliveryTimeSchema} from '../mealPrepCalendar';
import {noticeWeeksSchema, planContentSchema, planModeSchema} from '../mealPrepPlan';
import {paymentSessionSchema} from '../payment';
import {subscriberDetailsSchema, subscriptionChoicesSchema} from '../subscription';
import {defineCallables} from './defineCallable';

export const MAX_CHEF_NOTE_LENGTH = 300;

const subscriptionInput = z.object({subscriptionId: idSchema});
const subscriptionWithNoteInput = subscriptionInput.extend({note: createOptionalTextSchema(MAX_CHEF_NOTE_LENGTH)});
const orderInput = z.object({subscriptionId: idSchema, orderId: idSchema});

export const mealPrepCallables = defineCallables({
    saveMealPrepPlan: {
        access: 'chef',
        input: z.object({planId: clientIdSchema, content: planContentSchema}),
        output: emptySchema,
    },
    subscribeToMealPrep: {
        access: 'member',
        input: subscriptionChoicesSchema.extend({
            subscriptionId: clientIdSchema,
            planId: idSchema,
            /** The terms that the guest was shown. */
            terms: z.object({weeklyPriceCents: centsSchema, noticeWeeks: noticeWeeksSchema, mode: planModeSchema}),
        }),
        output: emptySchema,
    },
    withdrawSubscription: {access: 'member', input: subscriptionInput, output: emptySchema},
    acceptSubscription: {access: 'chef', input: subscriptionInput, output: emptySchema},
    declineSubscription: {access: 'chef', input: subscriptionWithNoteInput, output: emptySchema},
    setSubscriptionPaused: {
        access: 'member',
        input: subscriptionInput.extend({isPaused: z.boolean()}),
        output: emptySchema,
    },
    updateSubscriberDetails: {
        access: 'member',
        input: subscriptionInput.extend(subscriberDetailsSchema.shape),
        output: emptySchema,
    },
    requestDeliveryChange: {
        access: 'member',
        /** A null `time` withdraws the open request. */
        input: subscriptionInput.extend({time: deliveryTimeSchema.nullable()}),
        output: emptySchema,
    },
    answerDeliveryChange: {
        access: 'chef',
        input: subscriptionInput.extend({time: deliveryTimeSchema, isApproved: z.boolean()}),
        output: emptySchema,
    },
    cancelSubscription: {
        access: 'member',
        /** `endsOn` is the date that the guest was shown. */
        input: subscriptionInput.extend({endsOn: dateSchema}),
        output: emptySchema,
    },
    endSubscription: {access: 'chef', input: subscriptionWithNoteInput, output: emptySchema},
    setMealOrderSkipped: {access: 'member', input: orderInput.extend({isSkipped: z.boolean()}), output: emptySchema},
    fulfillMealOrder: {access: 'chef', input: orderInput, output: emptySchema},
    cancelMealOrder: {access: 'chef', input: orderInput, output: emptySchema},
    startMealOrderPayment: {access: 'member', input: orderInput, output: paymentSessionSchema},
});
