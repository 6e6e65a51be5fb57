import {mealPrepActivitySchema} from '../../../src/entities/mealPrepActivity';
import {mealPrepOrderSchema} from '../../../src/entities/mealPrepOrder';
import {mealPrepPlanSchema} from '../../../src/entities/mealPrepPlan';
import {subscriptionAddressSchema, subscriptionSchema} from '../../../src/entities/subscription';
import {defineCollection} from '../core/collection';

export const getMealPrepPlans = defineCollection('mealPrepPlans', mealPrepPlanSchema);
export const getSubscriptions = defineCollection('subscriptions', subscriptionSchema);
export const getSubscriptionAddresses = defineCollection('subscriptionAddresses', subscriptionAddressSchema);
export const getMealPrepOrders = defineCollection('mealPrepOrders', mealPrepOrderSchema);
export const getMealPrepActivities = defineCollection('mealPrepActivities', mealPrepActivitySchema);
