import {
    createAcceptedBooking,
    createInvitations,
    payDeposit,
    readProposal,
    startDeposit,
    startShare,
} from '../../../dev/seed/bookingBuilders';
import {createMember} from '../../../dev/seed/builders';
import {createPlan} from '../../../dev/seed/mealPrepBuilders';
import {requireDocument} from '../../../functions/src/core/collection';
import {getMealPrepPlans} from '../../../functions/src/mealPrep/collections';
import {reinstateMember, suspendMember} from '../../../functions/src/membership/backOffice/members';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSubscriptionFixture} from '../mealPrep/mealPrepFixture';
import {confirmBooking, runJobAtCutoff, startOneShare} from '../proposals/bookingFixture';
import {createSale, type Sale} from '../tickets/sale';

const PARTIES = {hostId: 'ann', chefId: 'ines'};

let server: TestServer;
let sale: Sale;
setUpTestServer(async testServer => {
    server = testServer;
    sale = await createSale(server);
});

const suspendChef = () => suspendMember({...server, operator: 'sam'}, 'ines', 'Unsafe');
const reinstateChef = () => reinstateMember({...server, operator: 'sam'}, 'ines', 'Appeal');

describe('a suspended chef’s public dinner', () => {
    it('sells no seat', async () => {
        await suspendChef();

        await expect(sale.startPayment('ann')).rejects.toMatchObject({code: 'sales-closed'});
    });

    it('refunds a payment that started before the suspension', async () => {
        const session = await sale.startPayment('ann');
        await suspendChef();

        await server.pay('ann', session);

        expect(server.getGatewayNetCents()).toBe(0);
    });

    it('keeps its waitlist until reinstatement', async () => {
        sale = await createSale(server, {capacity: 2});
        const ticketId = await sale.buy('ann', {seatCount: 2});
        await server.call('bo', 'joinWaitlist', {eventId: sale.eventId});
        await suspendChef();
        await server.call('ann', 'refundTicket', {ticketId});
        await server.runJob('notifyWaitlists');
        await reinstateChef();

        await server.runJob('notifyWaitlists');

        expect(await sale.listTitles('bo')).toEqual(['2 seats opened up at Sunday Supper']);
    });

    it('sells again after reinstatement', async () => {
        await suspendChef();
        await reinstateChef();

        await sale.buy('ann');

        expect(server.getGatewayNetCents()).toBe(8500);
    });
});

describe('a suspended chef’s private dinner', () => {
    it('refunds a deposit that started before the suspension', async () => {
        const session = await startDeposit(server, await createAcceptedBooking(server, PARTIES));
        await suspendChef();

        await server.pay('ann', session);

        expect(server.getGatewayNetCents()).toBe(0);
    });

    it('accepts a new deposit after reinstatement', async () => {
        const booking = await createAcceptedBooking(server, PARTIES);
        const session = await startDeposit(server, booking);
        await suspendChef();
        await server.pay('ann', session);
        await reinstateChef();

        expect(await payDeposit(server, booking)).toMatchObject({depositPaid: true});
    });

    it('takes no share', async () => {
        const guest = await createMember(server);
        const [invitation] = await createInvitations(server, await confirmBooking(server, PARTIES), [guest]);
        await suspendChef();

        await expect(startShare(server, invitation!, guest)).rejects.toMatchObject({code: 'proposal-chef-unavailable'});
    });

    it('refunds a share that started before the suspension', async () => {
        const {guestId, session} = await startOneShare(server, await confirmBooking(server, PARTIES));
        await suspendChef();

        await server.pay(guestId, session);

        expect(server.getGatewayNetCents(guestId)).toBe(0);
    });

    it('is cancelled and refunded at the cutoff instead of charging the host', async () => {
        const booking = await confirmBooking(server, PARTIES);
        await suspendChef();

        const {status} = await runJobAtCutoff(server, booking);

        expect([status, server.getGatewayNetCents()]).toEqual(['cancelled', 0]);
    });

    it('takes no overdue balance before the dinner', async () => {
        const booking = await confirmBooking(server, PARTIES);
        await server.paymentGateway.setSavedCard('ann', null);
        await runJobAtCutoff(server, booking);
        await suspendChef();

        await expect(server.call('ann', 'startBalancePayment', {proposalId: booking.id})).rejects.toMatchObject({
            code: 'proposal-chef-unavailable',
        });
    });

    it('stays confirmed until the cutoff', async () => {
        const {id} = await confirmBooking(server, PARTIES);
        await suspendChef();

        await server.runJob('advanceBookings');

        expect(await readProposal(server, id)).toMatchObject({status: 'accepted', depositPaid: true});
    });
});

describe('a suspended chef’s meal prep', () => {
    it('closes its plans', async () => {
        const {id} = await createPlan(server, {id: 'ines'});

        await suspendChef();

        expect(await requireDocument(getMealPrepPlans(server).doc(id))).toMatchObject({isOpen: false});
    });

    it('takes no payment for an unpaid order that is still to be cooked', async () => {
        const subscription = await createSubscriptionFixture(server);
        await server.paymentGateway.setSavedCard('marcus', null);
        server.setTime('2027-01-11T00:00:00-05:00');
        await server.runJob('chargeMealOrders');
        await suspendChef();

        const payment = server.call('marcus', 'startMealOrderPayment', await subscription.getOrderInput('2027-01-13'));

        await expect(payment).rejects.toMatchObject({code: 'meal-chef-unavailable'});
    });
});
