import {defineScreen} from '../defineScreen';

export const pantryRoutes = {
    'Pantry/List': defineScreen({load: () => require('../../screens/Pantry/PantryScreen').PantryScreen, title: 'List'}),
    'Pantry/ShoppingList': defineScreen<{eventId: string}>({
        load: () => require('../../screens/Pantry/ShoppingListScreen').ShoppingListScreen,
        title: 'ShoppingList',
    }),
    'Pantry/ChefPlan': defineScreen({
        load: () => require('../../screens/Pantry/ChefPlanScreen').ChefPlanScreen,
        title: 'ChefPlan',
    }),
};
