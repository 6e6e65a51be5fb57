import type {SubscriberGroup} from '../../entities/subscription';
import {defineScreen} from '../defineScreen';

export const mealPrepRoutes = {
    'MealPrep/Plans': defineScreen({
        load: () => require('../../screens/MealPrep/PlansScreen').PlansScreen,
        title: 'Meal prep',
    }),
    'MealPrep/Plan': defineScreen<{planId: string}>({
        load: () => require('../../screens/MealPrep/PlanScreen').PlanScreen,
        title: 'Meal prep plan',
    }),
    'MealPrep/Subscribe': defineScreen<{planId: string}>({
        load: () => require('../../screens/MealPrep/SubscribeScreen').SubscribeScreen,
        title: 'Subscribe',
    }),
    'MealPrep/Subscription': defineScreen<{subscriptionId: string}>({
        load: () => require('../../screens/MealPrep/SubscriptionScreen').SubscriptionScreen,
        title: 'Subscription',
        link: {kind: 'subscription', getParams: subscriptionId => ({subscriptionId})},
    }),
    'MealPrep/SubscriberDetails': defineScreen<{subscriptionId: string}>({
        load: () => require('../../screens/MealPrep/SubscriberDetailsScreen').SubscriberDetailsScreen,
        title: 'Your details',
    }),
    'MealPrep/OrderHistory': defineScreen<{subscriptionId: string}>({
        load: () => require('../../screens/MealPrep/OrderHistoryScreen').OrderHistoryScreen,
        title: 'Past orders',
    }),
    'MealPrep/OwnPlans': defineScreen({
        load: () => require('../../screens/MealPrep/OwnPlansScreen').OwnPlansScreen,
        title: 'Your plans',
    }),
    'MealPrep/PlanEditor': defineScreen<{planId?: string}>({
        load: () => require('../../screens/MealPrep/PlanEditorScreen').PlanEditorScreen,
        title: 'Plan',
    }),
    'MealPrep/Subscribers': defineScreen<{group: SubscriberGroup}>({
        load: () => require('../../screens/MealPrep/SubscribersScreen').SubscribersScreen,
        title: 'Subscribers',
    }),
    'MealPrep/Subscriber': defineScreen<{subscriptionId: string}>({
        load: () => require('../../screens/MealPrep/SubscriberScreen').SubscriberScreen,
        title: 'Subscriber',
        link: {kind: 'subscriber', getParams: subscriptionId => ({subscriptionId})},
    }),
    'MealPrep/Planner': defineScreen({
        load: () => require('../../screens/MealPrep/PlannerScreen').PlannerScreen,
        title: 'Planner',
    }),
};
