import {defineScreen} from '../defineScreen';

export const mealPrepRoutes = {
    'MealPrep/Plans': defineScreen({
        load: () => require('../../screens/MealPrep/PlansScreen').PlansScreen,
        title: 'Plans',
    }),
    'MealPrep/Subscription': defineScreen<{subscriptionId: string}>({
        load: () => require('../../screens/MealPrep/SubscriptionScreen').SubscriptionScreen,
        title: 'Subscription',
    }),
    'MealPrep/Subscriber': defineScreen<{subscriptionId: string}>({
        load: () => require('../../screens/MealPrep/SubscriberScreen').SubscriberScreen,
        title: 'Subscriber',
    }),
};
