import {screen, waitFor} from '@testing-library/react-native';
import {createFakePurchaseToken, FAKE_PLANS} from '../../dev/fakes/fakePurchaseToken';
import {renderReceipt} from '../../dev/receipts/renderReceipt';
import {createChef, createEvent, SAMPLE_MENU} from '../../dev/seed/builders';
import {createIngredients, createRecipe, setUsedScanCount, subscribeChef} from '../../dev/seed/pantryBuilders';
import {getMenus} from '../../functions/src/core/collections';
import type {BillingService} from '../../src/platform/BillingService';
import type {ImagePickerService} from '../../src/platform/ImagePickerService';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, getVisibleScreen, launchApp, press, typeText} from '../support/testApp';

const LINES = {
    chicken: [
        {ingredientId: 'butter', qty: 1, unit: 'lb'},
        {ingredientId: 'lemons', qty: 2, unit: 'each'},
    ],
    cake: [{ingredientId: 'butter', qty: 8, unit: 'oz'}],
};

const server = setUpEmulatorServer();

beforeEach(async () => {
    const chef = await createChef(server, {id: 'chef'});
    const {cover} = await createEvent(server, chef, {id: 'dinner', seatsSold: 4});
    const menu = {
        ...SAMPLE_MENU,
        id: 'menu',
        chefId: 'chef',
        cover,
        pricePerSeatCents: 8500,
        published: true,
        updatedAt: 0,
    };
    await Promise.all([
        getMenus(server).doc('menu').set(menu),
        createRecipe(server, 'menu', 'chef', LINES),
        createRecipe(server, 'dinner', 'chef', LINES),
        createIngredients(server, 'chef', [
            ['butter', 'Butter', 400, 'lb'],
            ['lemons', 'Lemons', 50, 'each'],
        ]),
    ]);
});

async function createReceiptPicker(): Promise<ImagePickerService> {
    const photo = await renderReceipt([
        ['BUTTER 16OZ', '6.00 F'],
        ['SUBTOTAL', '6.00'],
    ]);
    return {
        pickImage: async () => ({
            status: 'picked',
            image: {uri: 'file:///receipt.jpg', base64: photo.toString('base64')},
        }),
    };
}

it('acceptance check 7: a chef deletes an ingredient used in a dish, and the dish no longer lists it', async () => {
    const app = await launchApp({userId: 'chef'});
    await app.open('Pantry/List');

    await press('Select');
    await press(/^Butter/);
    await press('Delete 1 selected');
    await findText('Roast chicken');
    await findText('Almond cake');
    await press('Delete 1 ingredient');
    await screen.findByText('Deleted 1 ingredient.');
    await app.open('Work/MenuBuilder', {menuId: 'menu'});
    await press(/Roast chicken/);

    await findText('Lemons');
    expect(getVisibleScreen().queryByText('Butter')).toBeNull();
});

it('acceptance check 12: a free chef’s fourth scan in a month opens the upgrade screen with the trial offer', async () => {
    await setUsedScanCount(server, 'chef', 3);
    const app = await launchApp({userId: 'chef'});
    await app.open('Pantry/List');
    await findText('No free scans left this month');

    await press('Scan receipt');

    expect(await findText('Start 14-day free trial')).toBeOnTheScreen();
});

it('opens the upgrade screen when the server refuses a scan', async () => {
    const app = await launchApp({userId: 'chef', platform: {imagePicker: await createReceiptPicker()}});
    await app.open('Pantry/Scan');
    await setUsedScanCount(server, 'chef', 3);

    await press('Take a photo');

    expect(await findText('Start 14-day free trial')).toBeOnTheScreen();
});

it('updates the total of a shopping list from a photographed receipt', async () => {
    const app = await launchApp({userId: 'chef', platform: {imagePicker: await createReceiptPicker()}});
    await app.open('Pantry/ShoppingList', {eventId: 'dinner'});
    await findText('$7.00');

    await app.open('Pantry/Scan');
    await press('Take a photo');
    await screen.findByText('Save 1 price', {}, {timeout: 90_000});
    await press('Save 1 price');

    expect(await findText('$10.00')).toBeOnTheScreen();
});

it('takes prices by hand when the camera is denied', async () => {
    const app = await launchApp({
        userId: 'chef',
        platform: {imagePicker: {pickImage: async () => ({status: 'denied'})}},
    });
    await app.open('Pantry/Scan');
    await press('Take a photo');
    await findText(/can’t use your camera/);

    await press('Enter prices by hand');
    await press('Add a line');
    await press(/^Lemons/);
    await typeText('Amount bought', '4');
    await typeText('Price paid', '3');
    await press('Save line');

    expect(await findText('$0.75 each')).toBeOnTheScreen();
});

it('keeps the items that were checked off without a connection, across a restart', async () => {
    const app = await launchApp({userId: 'chef'});
    await app.open('Pantry/ShoppingList', {eventId: 'dinner'});
    await findText('0 of 2 in the cart');
    await app.setDevice({isOnline: false});
    await press(/^Butter/);

    const restartedApp = await launchApp({userId: 'chef', device: {isOnline: false}});
    await restartedApp.open('Pantry/ShoppingList', {eventId: 'dinner'});

    expect(await findText('1 of 2 in the cart')).toBeOnTheScreen();
});

it('shares a shopping list as text, for the edited guest count', async () => {
    const app = await launchApp({userId: 'chef'});
    await app.open('Pantry/ShoppingList', {eventId: 'dinner'});
    await press('Decrease Guests');
    await press('Decrease Guests');

    await press('Share list');

    await waitFor(() => expect(app.device.getState().shares[0]?.message).toContain('☐ Butter: 12 oz ($3.00)'));
});

it('adds a suggestion to the total only once the chef accepts it', async () => {
    await Promise.all([subscribeChef(server, 'chef'), createRecipe(server, 'dinner', 'chef', {cake: LINES.cake})]);
    const app = await launchApp({userId: 'chef'});
    await app.open('Pantry/ShoppingList', {eventId: 'dinner'});
    await press('AI list');
    await findText('Suggested');
    await findText('0 of 1 in the cart');

    await press('Add to this dish');

    expect(await findText('$7.00')).toBeOnTheScreen();
});

it('creates an ingredient from within a dish', async () => {
    const app = await launchApp({userId: 'chef'});
    await app.open('Work/MenuBuilder', {menuId: 'menu'});
    await press(/Almond cake/);

    await press('Add ingredient');
    await typeText('Search your pantry', 'Almonds');
    await press('Create “Almonds”');
    await typeText('Price per lb', '9');
    await press('Add to pantry');
    await typeText('Amount', '1 1/2');
    await press('Add to dish');

    expect(await findText('$13.50')).toBeOnTheScreen();
});

it('restores a purchase that was made on another device', async () => {
    const purchaseToken = createFakePurchaseToken({purchaseId: 'earlier', planId: 'chef-pro-yearly', willRenew: true});
    const billing: BillingService = {
        getPlans: async () => FAKE_PLANS,
        purchase: async () => ({status: 'cancelled'}),
        restore: async () => ({purchaseToken}),
        entitlement: async () => null,
    };
    const app = await launchApp({userId: 'chef', platform: {billing}});
    await app.open('Pantry/ChefPlan');

    await press('Restore purchase');

    expect(await findText('You’re subscribed')).toBeOnTheScreen();
});

it('starts the trial once the store approves', async () => {
    const app = await launchApp({userId: 'chef'});
    await app.open('Pantry/ChefPlan');

    await press('Start 14-day free trial');
    await press('Confirm with store');

    expect(await findText('Your trial is on')).toBeOnTheScreen();
});

it('says that nothing was charged when the store declines', async () => {
    const app = await launchApp({userId: 'chef'});
    await app.open('Pantry/ChefPlan');

    await press('Start 14-day free trial');
    await press('Decline');
    await press('Confirm with store');

    expect(await findText(/You haven’t been charged/)).toBeOnTheScreen();
});

it('offers no purchase while no billing service is configured', async () => {
    const app = await launchApp({userId: 'chef', platform: {billing: null}});

    await app.open('Pantry/ChefPlan');

    await findText(/Subscriptions aren’t available yet/);
    await waitFor(() => expect(getVisibleScreen().queryByText(/free trial/)).toBeNull());
});
