import {createChef, createMember, SAMPLE_ADDRESS} from '../../dev/seed/builders';
import {createPlan} from '../../dev/seed/mealPrepBuilders';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {setUpBrowser} from '../support/testBrowser';

const server = setUpEmulatorServer();
const openPhone = setUpBrowser();

it('takes a member from subscribing to the chef accepting, which reveals the street address', async () => {
    const chef = await createChef(server);
    const guest = await createMember(server, {name: 'Marcus Okafor', homeAddress: SAMPLE_ADDRESS});
    await createPlan(server, chef);
    const [guestPhone, chefPhone] = await Promise.all([openPhone(guest.id), openPhone(chef.id)]);
    await chefPhone.tapTab('Work');
    await chefPhone.tap('Meal Prep');
    await chefPhone.waitForText('All quiet.');

    await guestPhone.open('MealPrep/Plans');
    await guestPhone.tap(/Weeknight Suppers/);
    await guestPhone.tap('Subscribe for $120 a week');
    await guestPhone.tap('Wednesday');
    await guestPhone.tap('5 – 7 PM');
    await guestPhone.tap('Continue');
    await guestPhone.waitForText('Where to?');
    await guestPhone.tap('Continue');
    await guestPhone.tap('Add a card to continue');
    await guestPhone.tap('Save card');
    await guestPhone.waitForText('For the weekly charge');
    await guestPhone.tap('Subscribe for $120 a week');
    await guestPhone.waitForText('Waiting for Inês');

    await chefPhone.tap(/^1\s*Pending$/);
    await chefPhone.tap(/^Marcus Okafor/);
    await chefPhone.waitForText('You’ll see the street once you accept.');
    await chefPhone.tap('Accept subscriber');

    await chefPhone.waitForText('48 Transit Street');
    await guestPhone.waitForText('Next delivery');
    expect([...guestPhone.errors, ...chefPhone.errors]).toEqual([]);
});
