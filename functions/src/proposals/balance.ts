import {AppError} from '../../../src/entities/errors';
import type {Payment} from '../../../src/entities/payment';
import {getOutstandingCents, type Proposal} from '../../../src/entities/proposal';
import {formatCents} from '../../../src/utils/formatMoney';
import {getFirstName} from '../../../src/utils/formatText';
import type {CallableHandler, ChargeHandler} from '../core/feature';
import type {Transaction} from '../core/Transaction';
import {addCharge, openPaymentSession} from '../payments/charges';
import {getChargeFields, readLedger, refundCharges} from './ledger';
import {assertChefActive, notifyParty, requireProposal, runProposalTransaction, saveProposal} from './proposalStore';

/** A booking owes at most one balance at settlement and one on cancellation, so its status names the obligation. */
function addBalanceCharge(transaction: Transaction, proposal: Proposal, method: Payment['method']): Promise<Payment> {
    return addCharge(transaction, `balance-${proposal.id}-${proposal.status}`, {
        ...getChargeFields(proposal),
        purpose: 'balance',
        subjectId: proposal.id,
        payerId: proposal.hostId,
        amountCents: getOutstandingCents(proposal),
        method,
    });
}

/** Updates the totals of `proposal` from the ledger, and refunds whatever the host has paid beyond what they owe. */
async function refundOverpayment(
    transaction: Transaction,
    proposal: Proposal,
    capturedChargeId: string | null = null,
): Promise<{balanced: Proposal; refundCents: number}> {
    const {hostCharges, ...totals} = await readLedger(transaction, proposal, capturedChargeId);
    const refundCents = Math.max(0, -getOutstandingCents({...proposal, ...totals}));
    await refundCharges(transaction, hostCharges, refundCents);
    return {balanced: {...proposal, ...totals, hostPaymentsCents: totals.hostPaymentsCents - refundCents}, refundCents};
}

/** Refunds the host, or charges their saved card, so that the chef is left with exactly what the booking is worth. */
export async function settleHostBalance(
    transaction: Transaction,
    proposal: Proposal,
): Promise<{refundCents: number; chargeCents: number}> {
    const {balanced, refundCents} = await refundOverpayment(transaction, proposal);
    const chargeCents = getOutstandingCents(balanced);
    if (chargeCents > 0) {
        await addBalanceCharge(transaction, balanced, 'savedCard');
    }
    saveProposal(transaction, {...balanced, balanceStatus: chargeCents > 0 ? 'processing' : 'settled'});
    return {refundCents, chargeCents};
}

export const startBalancePayment: CallableHandler<'startBalancePayment'> = async (context, {proposalId}) => {
    const charge = await runProposalTransaction(
        context,
        {proposalId, parties: ['host']},
        async (transaction, proposal) => {
            if (proposal.balanceStatus !== 'due') {
                const code = proposal.balanceStatus === 'processing' ? 'booking-payment-processing' : 'balance-not-due';
                throw new AppError(code, `proposalId=${proposalId} has balanceStatus=${proposal.balanceStatus}`);
            }
            if (proposal.status === 'accepted' && transaction.now < proposal.startsAt) {
                await assertChefActive(transaction, proposal);
            }
            return addBalanceCharge(transaction, proposal, 'sheet');
        },
    );
    return openPaymentSession(context, charge);
};

function notifyBalanceDue(transaction: Transaction, proposal: Proposal, charge: Payment): void {
    const amount = formatCents(charge.amountCents);
    const assurance = proposal.status === 'accepted' ? ' The dinner is still confirmed.' : '';
    notifyParty(transaction, proposal, 'host', {
        title: `Balance due: ${amount}`,
        body: `We couldn’t charge your saved card for ${proposal.title}.${assurance} Please pay now.`,
    });
    notifyParty(transaction, proposal, 'chef', {
        title: `${getFirstName(proposal.hostName)}’s balance is due`,
        body: `The ${amount} charge for ${proposal.title} didn’t go through, so we’ve asked them to pay.${assurance}`,
    });
}

function notifyBalancePaid(transaction: Transaction, proposal: Proposal, charge: Payment): void {
    const amount = formatCents(charge.amountCents);
    notifyParty(transaction, proposal, 'host', {
        title: `Balance paid: ${amount}`,
        body: `There’s nothing more to pay for ${proposal.title}.`,
    });
    notifyParty(transaction, proposal, 'chef', {
        title: `${getFirstName(proposal.hostName)} paid the ${amount} balance`,
        body: `Nothing more is owed for ${proposal.title}.`,
    });
}

export const handleBalanceCharge: ChargeHandler = async (transaction, charge) => {
    const proposal = await requireProposal(transaction, charge.subjectId);
    const {balanced, refundCents} = await refundOverpayment(transaction, proposal, charge.id);
    if (proposal.balanceStatus !== 'settled' && getOutstandingCents(balanced) > 0) {
        saveProposal(transaction, {...balanced, balanceStatus: charge.status === 'processing' ? 'processing' : 'due'});
        if (charge.status === 'failed' && proposal.balanceStatus === 'processing') {
            notifyBalanceDue(transaction, proposal, charge);
        }
        return;
    }
    saveProposal(transaction, {...balanced, balanceStatus: 'settled'});
    if (refundCents > 0) {
        notifyParty(transaction, proposal, 'host', {
            title: `We refunded ${formatCents(refundCents)}`,
            body: `Your balance for ${proposal.title} cleared after the booking was cancelled.`,
        });
    } else if (charge.status === 'succeeded') {
        notifyBalancePaid(transaction, proposal, charge);
    }
};
