import {readProposal} from '../../../dev/seed/bookingBuilders';
import {listMemberPayments, refundPayment} from '../../../functions/src/membership/backOffice/payments';
import {getStaffRefundCents} from '../../../src/entities/proposal';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {confirmBooking, runJobAtCutoff, seatPayingGuests} from '../proposals/bookingFixture';
import {createSale, type Sale} from '../tickets/sale';

let server: TestServer;
let sale: Sale;
setUpTestServer(async testServer => {
    server = testServer;
    sale = await createSale(server);
});

const refundCharge = (paymentId: string, amountCents?: number) =>
    refundPayment({...server, operator: 'sam'}, paymentId, {amountCents, reason: 'Goodwill'});

describe('a ticket', () => {
    it('takes the tickets of the member’s friends with it', async () => {
        const ticketId = await sale.buy('ann');
        await sale.buy('ann', {friendName: 'Sasha'});

        expect(await refundCharge(`ticket-${ticketId}-1`)).toEqual({refundedCents: 17_000, freedSeatCount: 2});
    });

    it('takes a partial refund out of the dinner’s sales', async () => {
        await refundCharge(`ticket-${await sale.buy('ann')}-1`, 2000);

        expect(await sale.getEvent()).toMatchObject({ticketSalesCents: 6500});
    });

    it('is promised only what is left of it when the dinner is cancelled', async () => {
        await refundCharge(`ticket-${await sale.buy('ann')}-1`, 2000);

        await sale.cancel();

        expect(JSON.stringify(await server.listNotifications('ann'))).toContain('Your $65.00 is on its way');
    });
});

describe('a host’s dinner', () => {
    async function createBookingWithShare() {
        const booking = await confirmBooking(server, {hostId: 'ann', chefId: 'ines'});
        const [guest] = await seatPayingGuests(server, booking, 1);
        const [share] = await listMemberPayments(server, guest!.id, 1);
        return {booking, shareId: share!.id};
    }

    it('refuses to refund a share while the balance is due, which would raise that balance', async () => {
        const {booking, shareId} = await createBookingWithShare();
        await server.paymentGateway.setSavedCard('ann', null);
        await runJobAtCutoff(server, booking);

        await expect(refundCharge(shareId)).rejects.toMatchObject({code: 'back-office-conflict'});
    });

    it('takes a refund of the deposit out of what the host has paid', async () => {
        const {booking} = await createBookingWithShare();
        await runJobAtCutoff(server, booking);

        await refundCharge(booking.depositPaymentId!, 5000);

        expect(await readProposal(server, booking.id)).toMatchObject({hostPaymentsCents: 88_500});
    });

    it.each([
        [undefined, 8500],
        [2000, 2000],
    ])(
        'shows a share refund of amountCents=%s after settlement as %i from staff',
        async (amountCents, expectedCents) => {
            const {booking, shareId} = await createBookingWithShare();
            await runJobAtCutoff(server, booking);

            await refundCharge(shareId, amountCents);

            expect(getStaffRefundCents(await readProposal(server, booking.id))).toBe(expectedCents);
        },
    );
});
