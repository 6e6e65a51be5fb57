import {getNetCents, type Payment} from '../../../src/entities/payment';
import {getProposalEventId, type Proposal} from '../../../src/entities/proposal';
import {getPayments} from '../core/collections';
import type {Transaction} from '../core/Transaction';
import {addRefund} from '../payments/refunds';

export interface Ledger extends Pick<Proposal, 'guestPaymentsCents' | 'hostPaymentsCents'> {
    /** Balance charges first, so that the deposit is the last to be refunded. */
    hostCharges: Payment[];
}

function sumNetCents(charges: Payment[]): number {
    return charges.reduce((sum, charge) => sum + getNetCents(charge), 0);
}

/**
 * Totals what the gateway has captured for the booking. `capturedChargeId` names a charge that succeeded in this
 * transaction, which the query cannot see yet.
 */
export async function readLedger(
    transaction: Transaction,
    proposal: Proposal,
    capturedChargeId: string | null = null,
): Promise<Ledger> {
    const charges = await transaction.list(
        getPayments(transaction)
            .where('groupId', '==', getProposalEventId(proposal.id))
            .where('kind', '==', 'charge')
            .where('status', '==', 'succeeded'),
    );
    if (capturedChargeId && !charges.some(charge => charge.id === capturedChargeId)) {
        charges.push(await transaction.require(getPayments(transaction).doc(capturedChargeId)));
    }
    const selectCharges = (...purposes: Payment['purpose'][]): Payment[] =>
        purposes.flatMap(purpose => charges.filter(charge => charge.purpose === purpose));
    const hostCharges = selectCharges('balance', 'deposit');
    return {
        hostCharges,
        hostPaymentsCents: sumNetCents(hostCharges),
        guestPaymentsCents: sumNetCents(selectCharges('share', 'ticket')),
    };
}

/** Returns `proposal` with its running total of guest payments brought up to date. */
export async function refreshGuestPayments(
    transaction: Transaction,
    proposal: Proposal,
    capturedChargeId: string | null = null,
): Promise<Proposal> {
    const {guestPaymentsCents} = await readLedger(transaction, proposal, capturedChargeId);
    return {...proposal, guestPaymentsCents};
}

/** Refunds `amountCents` from `charges`, in their order. */
export async function refundCharges(transaction: Transaction, charges: Payment[], amountCents: number): Promise<void> {
    let remainingCents = amountCents;
    for (const charge of charges) {
        remainingCents -= await addRefund(transaction, charge.id, remainingCents);
    }
}

/** The fields that every charge for `proposal` shares. */
export function getChargeFields(proposal: Proposal): Pick<Payment, 'groupId' | 'chefId' | 'description'> {
    return {groupId: getProposalEventId(proposal.id), chefId: proposal.chefId, description: proposal.title};
}
