import {createChef, SAMPLE_ADDRESS} from '../../dev/seed/builders';
import {addDays, getClubDate} from '../../src/entities/time';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {setUpBrowser} from '../support/testBrowser';

const server = setUpEmulatorServer();
const openPhone = setUpBrowser();

it('takes a chef from a new menu to a dinner in Discover', async () => {
    const chef = await createChef(server, {homeAddress: SAMPLE_ADDRESS});
    const phone = await openPhone(chef.id);
    await phone.tapTab('Work');
    await phone.tap('New dinner');
    await phone.tap(/^Choose a menu/);
    await phone.tap('Build a new menu');

    await phone.fill('Menu title', 'Winter Greens');
    await phone.fill('Price per seat', '64.50');
    await phone.tap('Family Style / Buffet');
    await phone.tap('Add a dish');
    await phone.fill('Dish name', 'Braised leeks');
    await phone.tap('Done');
    await phone.tap('Publish');

    await phone.fill('Description', 'A long table of vegetables.');
    await phone.tap('Continue');
    await phone.tap(/^Date/);
    await phone.fill('YYYY-MM-DD', addDays(getClubDate(server.clock.now()), 10));
    await phone.tap('Set');
    await phone.tap('Continue');
    await phone.tap('Increase Seats');
    await phone.tap('Continue');
    await phone.tap('Publish');
    await phone.waitForText('0 of 11');

    await phone.tap('Back');
    await phone.tapTab('Discover');
    const card = phone.getActiveArea().getByRole('button', {name: /Winter Greens.*\$64\.50/});
    await card.waitFor();
    expect(await card.count()).toBe(1);
    expect(phone.errors).toEqual([]);
});
