import {createChef, createEvent, createMember} from '../../dev/seed/builders';
import {listBillingPlans, purchaseChefPlan, restoreChefPlan} from '../../src/services/chefPlan';
import {saveCard} from '../../src/services/payments';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, launchApp, press} from '../support/testApp';

/** What index.js passes until the vendors are connected. */
const platform = {paymentSheet: null, billing: null};

const server = setUpEmulatorServer();

it('tells a buyer that payments are not available', async () => {
    const [event] = await Promise.all([
        createEvent(server, await createChef(server)),
        createMember(server, {id: 'dana'}),
    ]);
    const app = await launchApp({userId: 'dana', platform});
    await app.open('Discover/Checkout', {eventId: event.id});
    await findText(/held for/);

    await press('Pay $85.00');

    expect(await findText('Payments aren’t available yet. You haven’t been charged.')).toBeTruthy();
});

it('refuses to save a card and every store request', async () => {
    await createChef(server, {id: 'ines'});
    const {client} = await launchApp({userId: 'ines', platform});

    const results = await Promise.allSettled([
        saveCard(client, 'Weeknight Suppers'),
        listBillingPlans(client),
        purchaseChefPlan(client, 'chef-pro-yearly'),
        restoreChefPlan(client),
    ]);

    expect(results).toMatchObject([
        {reason: {code: 'payments-unavailable'}},
        {reason: {code: 'billing-unavailable'}},
        {reason: {code: 'billing-unavailable'}},
        {reason: {code: 'billing-unavailable'}},
    ]);
});
