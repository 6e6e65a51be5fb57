import type {PhonePage} from '../../browser/PhonePage';
import {renderReceipt, type ReceiptTextRow} from '../../receipts/renderReceipt';
import {setUsedScanCount, subscribeChef} from '../../seed/pantryBuilders';
import {blockFirestoreRequests} from '../networkFaults';
import type {Scene} from '../scene';

const RECEIPT_ROWS: ReceiptTextRow[] = [
    'EAST SIDE MARKET',
    '165 PITMAN ST PROVIDENCE RI',
    ['UNSLTD BTR 16OZ', '5.49 F'],
    ['HVY CREAM QT', '5.29 F'],
    ['CILANTRO', '1.29 F'],
    ['SHALLOTS', '3.44 F'],
    '  0.82 lb @ 4.19 /lb',
    ['LG EGGS', '4.79 F'],
    ['SALT COD', '12.00 F'],
    ['SAFFRON THREADS', '12.99 F'],
    ['PAPER TOWELS', '6.49 T'],
    ['SUBTOTAL', '51.78'],
    ['TAX', '0.45'],
    ['TOTAL', '52.23'],
];

async function submitReceipt(phone: PhonePage, rows: ReceiptTextRow[]): Promise<void> {
    await phone.open('Pantry/Scan');
    await phone.pickImage('Take a photo', await renderReceipt(rows, 2));
}

async function openPendingReceipt(phone: PhonePage): Promise<void> {
    await phone.open('Pantry/List');
    await phone.tap('Review it');
}

async function selectIngredients(phone: PhonePage): Promise<void> {
    await phone.open('Pantry/List');
    await phone.tap('Select');
    await phone.tap(/^Allspice berries/);
    await phone.tap(/^Almond flour/);
    await phone.tap(/^Beef chuck/);
}

async function openShoppingList(phone: PhonePage, eventId: string): Promise<void> {
    await phone.open('Pantry/ShoppingList', {eventId});
    await phone.waitForText(/in the cart/);
}

export const pantryScenes: Scene[] = [
    {name: 'list', route: 'Pantry/List', userId: 'ines', prepare: phone => phone.open('Pantry/List')},
    {name: 'list-empty', route: 'Pantry/List', userId: 'theo', prepare: phone => phone.open('Pantry/List')},
    {
        name: 'list-no-match',
        route: 'Pantry/List',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('Pantry/List');
            await phone.fill('Search ingredients', 'Saffron');
            await phone.waitForText('Not in your pantry.');
        },
    },
    {name: 'list-selection', route: 'Pantry/List', userId: 'ines', prepare: selectIngredients},
    {
        name: 'delete-confirmation',
        route: 'Pantry/List',
        userId: 'ines',
        async prepare(phone) {
            await selectIngredients(phone);
            await phone.tap('Delete 3 selected');
            await phone.waitForText('2 dishes will lose them');
        },
    },
    {
        name: 'ingredient',
        route: 'Pantry/Ingredient',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('Pantry/Ingredient', {ingredientId: 'lemons'});
            await phone.waitForText('Grilled sardines');
        },
    },
    {
        name: 'ingredient-invalid',
        route: 'Pantry/Ingredient',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('Pantry/Ingredient', {initialName: 'lemon'});
            await phone.fill('Price per lb', '1.999');
            await phone.tap('Add to pantry');
            await phone.waitForText(/already in your pantry/);
        },
    },
    {
        name: 'dish-line',
        route: 'Work/Dish',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('Work/MenuBuilder', {menuId: 'littlenecks-menu'});
            await phone.tap(/Grilled sardines/);
            await phone.tap('Add ingredient');
            await phone.fill('Search your pantry', 'parsley');
            await phone.tap(/^Flat-leaf parsley/);
            await phone.fill('Amount', '1/2');
            await phone.tap('cup');
        },
    },
    {
        name: 'food-cost',
        route: 'Work/Menu',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('Work/Menu', {menuId: 'azores-menu'});
            await phone.scrollToText(/^Leaves out/);
        },
    },
    {
        name: 'dish-lines',
        route: 'Work/Dish',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('Work/MenuBuilder', {menuId: 'littlenecks-menu'});
            await phone.tap(/Grilled sardines/);
            await phone.scrollToText('Yukon Gold potatoes');
        },
    },
    {name: 'change-log', route: 'Pantry/ChangeLog', userId: 'ines', prepare: phone => phone.open('Pantry/ChangeLog')},
    {
        name: 'shopping-lists',
        route: 'Pantry/ShoppingLists',
        userId: 'ines',
        prepare: phone => phone.open('Pantry/ShoppingLists'),
    },
    {
        name: 'shopping-list',
        route: 'Pantry/ShoppingList',
        userId: 'ines',
        async prepare(phone) {
            await openShoppingList(phone, 'littlenecks');
            await phone.tap('Increase Guests');
            await phone.tap('Increase Guests');
            await phone.tap(/^Almond flour/);
            await phone.tap(/^Cilantro/);
        },
    },
    {
        name: 'shopping-list-offline-incomplete',
        route: 'Pantry/ShoppingList',
        userId: 'ines',
        async prepare(phone) {
            await openShoppingList(phone, 'azores');
            await phone.setDevice({isOnline: false});
            await phone.scrollToText('Pimenta moída');
        },
    },
    {
        name: 'shopping-list-empty',
        route: 'Pantry/ShoppingList',
        userId: 'theo',
        prepare: phone => phone.open('Pantry/ShoppingList', {eventId: 'roast'}),
    },
    {name: 'scan', route: 'Pantry/Scan', userId: 'ines', prepare: phone => phone.open('Pantry/Scan')},
    {
        name: 'scan-camera-denied',
        route: 'Pantry/Scan',
        userId: 'ines',
        async prepare(phone) {
            await phone.setDevice({deniedPermissions: ['camera']});
            await phone.open('Pantry/Scan');
            await phone.tap('Take a photo');
        },
    },
    {
        name: 'scan-progress',
        route: 'Pantry/Scan',
        userId: 'theo',
        async prepare(phone) {
            await phone.page.route('**/scanReceipt', () => undefined);
            await submitReceipt(phone, RECEIPT_ROWS);
            await phone.waitForText('Reading your receipt');
        },
    },
    {
        name: 'scan-unreadable',
        route: 'Pantry/Scan',
        userId: 'ines',
        async prepare(phone) {
            await submitReceipt(phone, ['THANK YOU']);
            await phone.waitForText('We couldn’t read that one.');
        },
    },
    {
        name: 'receipt-review',
        route: 'Pantry/ReceiptReview',
        userId: 'ines',
        async prepare(phone) {
            await submitReceipt(phone, RECEIPT_ROWS);
            await phone.waitForText('In your pantry');
        },
    },
    {
        name: 'receipt-line',
        route: 'Pantry/ReceiptReview',
        userId: 'ines',
        async prepare(phone) {
            await openPendingReceipt(phone);
            await phone.tap(/^Salt cod/);
        },
    },
    {
        name: 'receipt-new-items',
        route: 'Pantry/ReceiptReview',
        userId: 'ines',
        async prepare(phone) {
            await openPendingReceipt(phone);
            await phone.tap(/^Include Saffron/);
            await phone.scrollToText('Not in your pantry');
        },
    },
    {
        name: 'upgrade-at-scan-limit',
        route: 'Pantry/ChefPlan',
        userId: 'ines',
        async prepare(phone, server) {
            await setUsedScanCount(server, 'ines', 3);
            await phone.open('Pantry/List');
            await phone.waitForText('No free scans left this month');
            await phone.tap(/^Scan receipt/);
            await phone.waitForText('Start 14-day free trial');
        },
    },
    {
        name: 'store-sheet',
        route: 'Pantry/ChefPlan',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('Pantry/ChefPlan');
            await phone.tap('Start 14-day free trial');
            await phone.waitForText('Confirm subscription');
        },
    },
    {
        name: 'trial',
        route: 'Pantry/ChefPlan',
        userId: 'mei',
        async prepare(phone) {
            await phone.open('Pantry/ChefPlan');
            await phone.tap('Start 14-day free trial');
            await phone.tap('Confirm with store');
            await phone.waitForText('Your trial is on');
        },
    },
    {
        name: 'ai-list',
        route: 'Pantry/ShoppingList',
        userId: 'ines',
        async prepare(phone, server) {
            await subscribeChef(server, 'ines');
            await openShoppingList(phone, 'oysters');
            await phone.tap('AI list');
            await phone.waitForText('Produce');
        },
    },
    {
        name: 'ai-list-suggestion',
        route: 'Pantry/ShoppingList',
        userId: 'ines',
        async prepare(phone) {
            await openShoppingList(phone, 'oysters');
            await phone.tap('AI list');
            await phone.scrollToText(/^Based on your/);
        },
    },
    {
        name: 'list-loading',
        route: 'Pantry/List',
        userId: 'rafael',
        isLoading: true,
        async prepare(phone) {
            await blockFirestoreRequests(phone);
            await phone.open('Pantry/List');
        },
    },
    {
        name: 'scan-error',
        route: 'Pantry/Scan',
        userId: 'theo',
        async prepare(phone) {
            await phone.page.route('**/scanReceipt', request => request.abort());
            await submitReceipt(phone, RECEIPT_ROWS);
            await phone.waitForText('Try this photo again');
        },
    },
    {
        name: 'shopping-list-after-receipt',
        route: 'Pantry/ShoppingList',
        userId: 'ines',
        async prepare(phone) {
            await submitReceipt(phone, RECEIPT_ROWS);
            await phone.tap(/^Save \d+ prices/);
            await phone.waitForText(/^Saved \d+ prices/);
            await openShoppingList(phone, 'littlenecks');
            await phone.scrollToText('Heavy cream');
        },
    },
];
