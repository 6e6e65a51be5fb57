import {defineScreen} from '../defineScreen';

export const pantryRoutes = {
    'Pantry/List': defineScreen({
        load: () => require('../../screens/Pantry/PantryScreen').PantryScreen,
        title: 'Pantry',
    }),
    'Pantry/Ingredient': defineScreen<{ingredientId?: string; initialName?: string}>({
        load: () => require('../../screens/Pantry/IngredientScreen').IngredientScreen,
        title: 'Ingredient',
        presentation: 'modal',
    }),
    'Pantry/ChangeLog': defineScreen({
        load: () => require('../../screens/Pantry/ChangeLogScreen').ChangeLogScreen,
        title: 'Change log',
    }),
    'Pantry/ShoppingLists': defineScreen({
        load: () => require('../../screens/Pantry/ShoppingListsScreen').ShoppingListsScreen,
        title: 'Shopping lists',
    }),
    'Pantry/ShoppingList': defineScreen<{eventId: string}>({
        load: () => require('../../screens/Pantry/ShoppingListScreen').ShoppingListScreen,
        title: 'Shopping list',
    }),
    'Pantry/Scan': defineScreen({
        load: () => require('../../screens/Pantry/ScanScreen').ScanScreen,
        title: 'Scan receipt',
    }),
    'Pantry/ReceiptReview': defineScreen<{scanId: string | null}>({
        load: () => require('../../screens/Pantry/ReceiptReviewScreen').ReceiptReviewScreen,
        title: 'Review receipt',
    }),
    'Pantry/ChefPlan': defineScreen<{reason?: 'scanLimit'}>({
        load: () => require('../../screens/Pantry/ChefPlanScreen').ChefPlanScreen,
        title: 'Chef Pro',
        link: {kind: 'chef-plan', getParams: () => ({})},
    }),
};
