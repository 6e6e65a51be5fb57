import {MINUTE_MS} from '../../../src/entities/time';
import type {TestServer} from '../../support/testServer';
import {createSubscriptionFixture} from '../mealPrep/mealPrepFixture';
import {cancelBooking, confirmBooking, setUpBookingServer, startOneShare} from '../proposals/bookingFixture';

let server: TestServer;
setUpBookingServer(ready => (server = ready));

it('refunds a share that clears after the host cancelled and deleted their account', async () => {
    const booking = await confirmBooking(server);
    const {guestId, session} = await startOneShare(server, booking);
    await server.pay(guestId, session, 'process');
    await cancelBooking(server, booking, 'host');
    await server.call('host', 'deleteAccount', {});
    server.advanceTime(MINUTE_MS);

    await server.runJob('reconcilePayments');

    expect(server.getGatewayNetCents(guestId)).toBe(0);
});

it('refuses deletion while a delivered order of an ended subscription is unpaid', async () => {
    const subscription = await createSubscriptionFixture(server);
    await server.paymentGateway.setSavedCard('marcus', null);
    server.setTime('2027-01-13T18:00:00-05:00');
    await server.runJob('chargeMealOrders');
    await subscription.fulfill('2027-01-13');
    await subscription.end();

    await expect(server.call('marcus', 'deleteAccount', {})).rejects.toMatchObject({code: 'account-has-commitments'});
});
