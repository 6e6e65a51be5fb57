import type {Feature} from '../core/feature';
import {cancelSubscription, endCancelledSubscriptions, endSubscription} from './cancellation';
import {chargeMealOrders, handleMealOrderCharge, startMealOrderPayment} from './charges';
import {answerDeliveryChange, requestDeliveryChange} from './deliveryChanges';
import {cancelMealOrder, createMealOrders, fulfillMealOrder} from './orders';
import {acceptSubscription, declineSubscription, withdrawSubscription} from './pendingRequests';
import {saveMealPrepPlan} from './plans';
import {setMealOrderSkipped, setSubscriptionPaused} from './skips';
import {subscribeToMealPrep} from './subscribe';
import {updateSubscriberDetails} from './subscriberDetails';

export const mealPrepFeature: Feature = {
    callables: {
        acceptSubscription,
        answerDeliveryChange,
        cancelMealOrder,
        cancelSubscription,
        declineSubscription,
        endSubscription,
        fulfillMealOrder,
        requestDeliveryChange,
        saveMealPrepPlan,
        setMealOrderSkipped,
        setSubscriptionPaused,
        startMealOrderPayment,
        subscribeToMealPrep,
        updateSubscriberDetails,
        withdrawSubscription,
    },
    jobs: {
        createMealOrders: {schedule: 'every 60 minutes', run: createMealOrders},
        chargeMealOrders: {schedule: 'every 5 minutes', run: chargeMealOrders},
        endCancelledSubscriptions: {schedule: 'every 15 minutes', run: endCancelledSubscriptions},
    },
    chargeHandlers: {mealOrder: handleMealOrderCharge},
};
