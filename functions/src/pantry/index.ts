import type {Feature} from '../core/feature';
import {addSuggestedLines, createAiShoppingList} from './aiShoppingList';
import {renewChefPlans, sendTrialReminders, verifyChefPurchase} from './chefPlans';
import {deleteIngredients} from './deleteIngredients';
import {listIngredientUses} from './ingredientUses';
import {confirmReceipt} from './scanning/confirmReceipt';
import {scanReceipt} from './scanning/scanReceipt';

export const pantryFeature: Feature = {
    callables: {
        addSuggestedLines,
        confirmReceipt,
        createAiShoppingList,
        deleteIngredients,
        listIngredientUses,
        scanReceipt,
        verifyChefPurchase,
    },
    // The OCR models take about 1.5 GB, so an instance reads one photo at a time.
    callableOptions: {scanReceipt: {memory: '2GiB', cpu: 2, concurrency: 1, timeoutSeconds: 120}},
    jobs: {
        renewChefPlans: {schedule: 'every 5 minutes', run: renewChefPlans},
        sendTrialReminders: {schedule: 'every day 10:00', run: sendTrialReminders},
    },
};
