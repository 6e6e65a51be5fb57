import {NO_ALLERGIES} from '../../../src/entities/allergies';
import {AppError} from '../../../src/entities/errors';
import type {Payment} from '../../../src/entities/payment';
import {getHostTicketId, getProposalEventId, type Proposal} from '../../../src/entities/proposal';
import {formatDeadline} from '../../../src/utils/formatDate';
import {formatCents} from '../../../src/utils/formatMoney';
import {getFirstName} from '../../../src/utils/formatText';
import {announceDinner} from '../community/announceDinner';
import {hasActiveMembership} from '../core/access';
import {getEvents, getUsers, getVenues} from '../core/collections';
import type {CallableHandler, ChargeHandler} from '../core/feature';
import {addNotification} from '../core/notify';
import type {Transaction} from '../core/Transaction';
import {addCharge, openPaymentSession} from '../payments/charges';
import {addRefund} from '../payments/refunds';
import {getEventMessageDetails} from '../tickets/eventMessageDetails';
import {getChargeFields} from './ledger';
import {
    assertChefActive,
    assertNotStarted,
    assertStatus,
    notifyParty,
    requireProposal,
    runProposalTransaction,
    saveProposal,
} from './proposalStore';
import {changeReservedSeats, issueBookingTicket} from './seats';
import {assertTermsVersion, needsLateTerms} from './terms';

function assertDepositPayable({id, depositPaid, depositStatus}: Proposal): void {
    if (depositPaid || depositStatus === 'processing') {
        const code = depositPaid ? 'deposit-already-paid' : 'booking-payment-processing';
        throw new AppError(code, `proposalId=${id} has depositStatus=${depositStatus}`);
    }
}

export const startDepositPayment: CallableHandler<'startDepositPayment'> = async (context, input) => {
    const {proposalId, termsVersion} = input;
    const selection = {proposalId, parties: ['host' as const]};
    const deposit = await runProposalTransaction(context, selection, async (transaction, proposal) => {
        assertStatus(proposal, 'accepted');
        assertDepositPayable(proposal);
        assertNotStarted(proposal, transaction.now);
        assertTermsVersion(proposal, termsVersion, transaction.now);
        await assertChefActive(transaction, proposal);
        const charge = await addCharge(transaction, `deposit-${proposalId}-${termsVersion}`, {
            ...getChargeFields(proposal),
            purpose: 'deposit',
            subjectId: proposalId,
            payerId: proposal.hostId,
            amountCents: proposal.depositCents,
            method: proposal.hasLateTerms ? 'sheet' : 'sheetAndSaveCard',
        });
        saveProposal(transaction, {...proposal, depositPaymentId: charge.id, depositStatus: 'unpaid'});
        return charge;
    });
    return openPaymentSession(context, deposit);
};

async function confirmBooking(transaction: Transaction, proposal: Proposal, charge: Payment): Promise<void> {
    const {now} = transaction;
    const {id, hostId, hostName, chefId, title, visibility} = proposal;
    const eventId = getProposalEventId(id);
    const host = await transaction.get(getUsers(transaction).doc(hostId));
    await changeReservedSeats(transaction, proposal, -1);
    await issueBookingTicket(transaction, proposal, {
        id: getHostTicketId(id),
        holder: {id: hostId, name: hostName},
        allergies: host?.allergies ?? NO_ALLERGIES,
    });
    const event = await transaction.update(getEvents(transaction).doc(eventId), {status: 'published', visibility});
    await transaction.update(getVenues(transaction).doc(eventId), {readerIds: [hostId, chefId]});
    saveProposal(transaction, {
        ...proposal,
        depositPaid: true,
        depositStatus: 'paid',
        depositPaymentId: charge.id,
        depositPaidAt: now,
        hostPaymentsCents: charge.amountCents,
        // On late terms the deposit is the whole total, which leaves nothing to settle.
        ...(proposal.hasLateTerms && {settledAt: now, balanceStatus: 'settled'}),
    });

    const amount = formatCents(charge.amountCents);
    addNotification(transaction, {
        ...getEventMessageDetails(transaction, event),
        userId: hostId,
        topic: 'bookings',
        title: `${title} is confirmed`,
        body: `We received your ${amount} deposit. Now invite your guests.`,
        route: `proposal/${id}`,
        actionLabel: 'Invite your guests',
    });
    notifyParty(transaction, proposal, 'chef', {
        title: `${getFirstName(hostName)} paid the ${amount} deposit`,
        body: `${title} is confirmed for ${formatDeadline(proposal.startsAt)}. The address is on the booking.`,
    });
    if (visibility === 'public') {
        await announceDinner(transaction, event);
    }
}

/** Returns why a captured deposit cannot confirm the booking, in the host's words, or null if it can. */
async function findRefundReason(transaction: Transaction, proposal: Proposal, charge: Payment): Promise<string | null> {
    const {now} = transaction;
    if (proposal.status !== 'accepted' || now >= proposal.startsAt) {
        return 'the booking was cancelled';
    }
    if (proposal.depositPaid) {
        return 'the deposit was already paid';
    }
    if (!(await hasActiveMembership(transaction, proposal.chefId))) {
        return 'the chef stopped taking bookings';
    }
    return needsLateTerms(proposal, now) || charge.amountCents !== proposal.depositCents ? 'the terms changed' : null;
}

async function refundDeposit(
    transaction: Transaction,
    proposal: Proposal,
    charge: Payment,
    reason: string,
): Promise<void> {
    await addRefund(transaction, charge.id);
    if (proposal.depositPaymentId === charge.id) {
        saveProposal(transaction, {...proposal, depositStatus: 'refunded'});
    }
    notifyParty(transaction, proposal, 'host', {
        title: `We refunded ${formatCents(charge.amountCents)}`,
        body: `Your deposit for ${proposal.title} cleared after ${reason}.`,
    });
}

function recordUncapturedDeposit(transaction: Transaction, proposal: Proposal, charge: Payment): void {
    if (charge.status === 'processing') {
        saveProposal(transaction, {...proposal, depositStatus: 'processing'});
        return;
    }
    saveProposal(transaction, {...proposal, depositStatus: charge.failure === 'cancelled' ? 'unpaid' : 'failed'});
    // The host saw an immediate refusal in the app, but not one that the bank took its time over.
    if (proposal.depositStatus === 'processing' && proposal.status === 'accepted') {
        notifyParty(transaction, proposal, 'host', {
            title: 'Your deposit didn’t go through',
            body: `The bank declined it, so ${proposal.title} isn’t confirmed yet. Try another card.`,
        });
    }
}

export const handleDepositCharge: ChargeHandler = async (transaction, charge) => {
    const proposal = await requireProposal(transaction, charge.subjectId);
    if (charge.status === 'succeeded') {
        const refundReason = await findRefundReason(transaction, proposal, charge);
        await (refundReason
            ? refundDeposit(transaction, proposal, charge, refundReason)
            : confirmBooking(transaction, proposal, charge));
    } else if (proposal.depositPaymentId === charge.id) {
        recordUncapturedDeposit(transaction, proposal, charge);
    }
};
