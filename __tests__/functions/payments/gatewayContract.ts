import type {PaymentGateway} from '../../../functions/src/payments/PaymentGateway';

export interface GatewayUnderTest {
    gateway: PaymentGateway;
    /** Does what the member does in the vendor's payment sheet, with one of the vendor's test cards. */
    completeSheet(clientSecret: string, outcome: 'approve' | 'decline'): Promise<void>;
}

const REQUEST = {key: 'charge-1', userId: 'dana', amountCents: 17000, description: 'Sunday Supper', saveCard: false};

/** What the payment path relies on. Run it against each vendor's adapter; `createSubject` starts from no data. */
export function describeGatewayContract(createSubject: () => GatewayUnderTest) {
    let gateway: PaymentGateway;
    let completeSheet: GatewayUnderTest['completeSheet'];
    beforeEach(() => void ({gateway, completeSheet} = createSubject()));

    async function payCharge(outcome: 'approve' | 'decline', request = REQUEST) {
        await completeSheet((await gateway.createCharge(request)).clientSecret, outcome);
    }

    const refundCharge = (key: string, amountCents: number) =>
        gateway.refundCharge({key, chargeKey: 'charge-1', amountCents});

    it('reports a key that has no charge as pending', async () => {
        expect(await gateway.getCharge('charge-1')).toEqual({status: 'pending'});
    });

    it('returns the same session for a repeated key', async () => {
        expect(await gateway.createCharge(REQUEST)).toEqual(await gateway.createCharge(REQUEST));
    });

    it.each([
        ['approve', {status: 'succeeded', card: {last4: expect.stringMatching(/^\d{4}$/)}}],
        ['decline', {status: 'failed', failure: 'declined'}],
    ] as const)('reports the outcome %s of the sheet', async (outcome, expected) => {
        await payCharge(outcome);

        expect(await gateway.getCharge('charge-1')).toMatchObject(expected);
    });

    it('cannot complete a charge whose key was cancelled first', async () => {
        await gateway.cancelCharge('charge-1');
        await payCharge('approve').catch(() => undefined);

        expect(await gateway.getCharge('charge-1')).toEqual({status: 'failed', failure: 'cancelled'});
    });

    it('does not cancel a charge that has succeeded', async () => {
        await payCharge('approve');

        expect(await gateway.cancelCharge('charge-1')).toMatchObject({status: 'succeeded'});
    });

    it('refunds a repeated key once', async () => {
        await payCharge('approve');
        await refundCharge('refund-1', 10000);
        await refundCharge('refund-1', 10000);

        await expect(refundCharge('refund-2', 7000)).resolves.toBeUndefined();
    });

    it('refuses to refund more than was captured', async () => {
        await payCharge('approve');

        await expect(refundCharge('refund-1', 17001)).rejects.toThrow();
    });

    it('fails a saved-card charge if no card is saved', async () => {
        expect(await gateway.chargeSavedCard(REQUEST)).toEqual({status: 'failed', failure: 'noSavedCard'});
    });

    it('charges a card that was saved with an earlier payment', async () => {
        await payCharge('approve', {...REQUEST, saveCard: true});

        expect(await gateway.chargeSavedCard({...REQUEST, key: 'charge-2'})).toMatchObject({status: 'succeeded'});
    });

    it('saves no card without consent', async () => {
        await payCharge('approve');

        expect(await gateway.getSavedCard('dana')).toBeNull();
    });

    it('saves a card through a setup session, until it is removed', async () => {
        await completeSheet((await gateway.createCardSetup({key: 'setup-1', userId: 'dana'})).clientSecret, 'approve');
        expect(await gateway.getSavedCard('dana')).not.toBeNull();

        await gateway.removeSavedCard('dana');

        expect(await gateway.getSavedCard('dana')).toBeNull();
    });
}
