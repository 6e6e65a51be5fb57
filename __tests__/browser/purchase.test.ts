import {createChef, createEvent, createMember} from '../../dev/seed/builders';
import {listDocuments} from '../../functions/src/core/collection';
import {getTickets} from '../../functions/src/core/collections';
import {MEMBER_PHONE, receiveCode, requestPhoneCode} from '../support/browserSignIn';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {setUpBrowser} from '../support/testBrowser';

const server = setUpEmulatorServer();
const openPhone = setUpBrowser();

it('takes a member from their phone number to a paid Group ticket that is still there after a reload', async () => {
    await createMember(server, {id: 'dana', phone: MEMBER_PHONE});
    await createEvent(server, await createChef(server));
    const phone = await openPhone(null);

    await requestPhoneCode(phone);
    await phone.fill('6-digit code', await receiveCode(phone, server));
    await phone.tap(/Sunday Supper.*\$85/);
    await phone.tap('Buy seats');
    await phone.tap('Increase Seats');
    await phone.tap('Increase Seats');
    await phone.tap('Pay $255.00');
    await phone.tap('Confirm $255.00');
    await phone.waitForText('You’re going!');
    await phone.waitForText(/^Group/);

    await phone.page.reload();
    await phone.tapTab('Bookings');
    await phone.waitForText(/Group of 3/);

    expect(await listDocuments(getTickets(server))).toMatchObject([
        {buyerId: 'dana', seats: 3, isGroup: true, amountCents: 25_500, status: 'paid'},
    ]);
    expect(phone.errors).toEqual([]);
});
