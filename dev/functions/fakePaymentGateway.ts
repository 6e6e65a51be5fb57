import type {Clock} from '../../functions/src/core/context';
import type {ChargeRequest, ChargeState, PaymentGateway} from '../../functions/src/payments/PaymentGateway';
import type {Card} from '../../src/entities/payment';
import type {SheetOutcome} from '../devCommands';
import type {FakeState} from './fakeState';

export const APPROVED_CARD: Card = {brand: 'Visa', last4: '4242'};
export const DECLINED_CARD: Card = {brand: 'Mastercard', last4: '0002'};
export const PROCESSING_DURATION_MS = 8000;

export interface FakeCharge {
    userId: string;
    amountCents: number;
    saveCard: boolean;
    state: ChargeState;
    /** When a `processing` charge succeeds. */
    succeedsAt: number;
    refundCentsByKey: Record<string, number>;
}

export interface FakePaymentGateway extends PaymentGateway {
    /** Does what the member's action in a vendor's sheet would do. */
    completeSheet(clientSecret: string, outcome: SheetOutcome): Promise<void>;
    setSavedCard(userId: string, card: Card | null): Promise<void>;
}

const SUCCEEDED: ChargeState = {status: 'succeeded', card: APPROVED_CARD};
const DECLINED: ChargeState = {status: 'failed', failure: 'declined'};
const SHEET_STATES: Record<SheetOutcome, ChargeState> = {
    approve: SUCCEEDED,
    decline: DECLINED,
    process: {status: 'processing'},
};

function createRecord(
    {userId, amountCents}: Pick<ChargeRequest, 'userId' | 'amountCents'>,
    state: ChargeState,
    saveCard = false,
): FakeCharge {
    return {userId, amountCents, saveCard, state, succeedsAt: 0, refundCentsByKey: {}};
}

export function createFakePaymentGateway(store: FakeState, clock: Clock): FakePaymentGateway {
    const updateCharge = (key: string, change: (charge: FakeCharge | undefined) => FakeCharge): Promise<FakeCharge> =>
        store.update(`devCharges/${key}`, change);
    const getState = ({state, succeedsAt}: FakeCharge): ChargeState =>
        state.status === 'processing' && clock.now() >= succeedsAt ? SUCCEEDED : state;

    const gateway: FakePaymentGateway = {
        async createCharge({key, saveCard, ...request}) {
            await updateCharge(key, charge => charge ?? createRecord(request, {status: 'pending'}, saveCard));
            return {clientSecret: key};
        },
        async chargeSavedCard({key, ...request}) {
            const card = await gateway.getSavedCard(request.userId);
            const cardState = card?.last4 === DECLINED_CARD.last4 ? DECLINED : SUCCEEDED;
            const state: ChargeState = card ? cardState : {status: 'failed', failure: 'noSavedCard'};
            return getState(await updateCharge(key, charge => charge ?? createRecord(request, state)));
        },
        async getCharge(key) {
            const charge = await store.get<FakeCharge>(`devCharges/${key}`);
            return charge ? getState(charge) : {status: 'pending'};
        },
        async cancelCharge(key) {
            const cancelled = await updateCharge(
                key,
                (charge = createRecord({userId: '', amountCents: 0}, {status: 'pending'})) =>
                    charge.state.status === 'pending'
                        ? {...charge, state: {status: 'failed', failure: 'cancelled'}}
                        : charge,
            );
            return getState(cancelled);
        },
        async refundCharge({key, chargeKey, amountCents}) {
            await updateCharge(chargeKey, charge => {
                const refundCentsByKey = {[key]: amountCents, ...charge?.refundCentsByKey};
                const refundedCents = Object.values(refundCentsByKey).reduce((sum, cents) => sum + cents);
                if (!charge || getState(charge).status !== 'succeeded' || refundedCents > charge.amountCents) {
                    throw new Error(`refundedCents=${refundedCents} exceeds what chargeKey=${chargeKey} captured`);
                }
                return {...charge, refundCentsByKey};
            });
        },
        createCardSetup: ({key, userId}) =>
            gateway.createCharge({key, userId, amountCents: 0, description: 'Card setup', saveCard: true}),
        getSavedCard: async userId => (await store.get<Card | null>(`devCards/${userId}`)) ?? null,
        removeSavedCard: userId => gateway.setSavedCard(userId, null),
        async setSavedCard(userId, card) {
            await store.update(`devCards/${userId}`, () => card);
        },
        async completeSheet(clientSecret, outcome) {
            const completed = await updateCharge(clientSecret, charge => {
                if (!charge) {
                    throw new Error(`No charge has clientSecret=${clientSecret}`);
                }
                const succeedsAt = clock.now() + PROCESSING_DURATION_MS;
                return charge.state.status === 'pending'
                    ? {...charge, state: SHEET_STATES[outcome], succeedsAt}
                    : charge;
            });
            if (completed.saveCard && completed.state.status !== 'failed') {
                await gateway.setSavedCard(completed.userId, APPROVED_CARD);
            }
        },
    };
    return gateway;
}
