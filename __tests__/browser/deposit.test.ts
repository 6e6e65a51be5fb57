import type {PhonePage} from '../../dev/browser/PhonePage';
import {createChef, createMember, SAMPLE_ADDRESS} from '../../dev/seed/builders';
import {addDays, getClubDate} from '../../src/entities/time';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {setUpBrowser} from '../support/testBrowser';

const server = setUpEmulatorServer();
const openPhone = setUpBrowser();

function waitForDepositStep(phone: PhonePage, checked: boolean) {
    return phone
        .getActiveArea()
        .getByRole('checkbox', {name: /^Deposit/, checked})
        .waitFor();
}

async function requestCustomDinner(host: PhonePage) {
    await host.open('Proposals/Request', {});
    await host.tap('Birthday');
    await host.tap('Seafood');
    await host.fill('Budget per seat', '90');
    await host.tap('Continue');
    await host.tap(/Inês Medeiros/);
    await host.fill('Name of the dinner', 'Spring Supper');
    await host.tap('Date: Choose');
    await host.fill('YYYY-MM-DD', addDays(getClubDate(Date.now()), 21));
    await host.tap('Set');
    await host.tap('Continue');
    await host.waitForText('We filled in your home address.');
    await host.tap('Continue');
    await host.tap('Guests split');
    await host.tap('Send request');
}

async function sendProposal(chef: PhonePage) {
    await chef.tapTab('Work');
    await chef.tap('Proposals');
    await chef.tap(/Spring Supper/);
    await chef.tap('Write proposal');
    await chef.fill('Price per seat', '85');
    await chef.fill('Deposit', '250');
    await chef.tap('Send proposal');
}

it('checks Deposit live on the host’s and the chef’s phones, from request to payment', async () => {
    await Promise.all([
        createMember(server, {id: 'host', homeAddress: SAMPLE_ADDRESS}),
        createChef(server, {id: 'chef'}),
    ]);
    const [host, chef] = await Promise.all([openPhone('host'), openPhone('chef')]);
    await requestCustomDinner(host);
    await sendProposal(chef);
    await host.tap('Accept $680 proposal');
    await host.tap('Pay $250 deposit');
    await host.tap('Agree and pay $250.00');
    await waitForDepositStep(chef, false);

    await host.tap('Confirm $250.00');

    await Promise.all([waitForDepositStep(host, true), waitForDepositStep(chef, true)]);
    expect([...host.errors, ...chef.errors]).toEqual([]);
});
