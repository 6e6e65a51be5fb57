import {AppError} from '../../../../src/entities/errors';
import {getNetCents, type Payment} from '../../../../src/entities/payment';
import type {Proposal} from '../../../../src/entities/proposal';
import {toClubTime} from '../../../../src/entities/time';
import {formatCents} from '../../../../src/utils/formatMoney';
import {listDocuments, requireDocument} from '../../core/collection';
import {getEvents, getPayments, getTickets, getUsers} from '../../core/collections';
import type {ServerContext} from '../../core/context';
import {addNotification} from '../../core/notify';
import {processDocuments} from '../../core/processDocuments';
import type {Transaction} from '../../core/Transaction';
import {getMealPrepOrders} from '../../mealPrep/collections';
import {addRefund} from '../../payments/refunds';
import {readLedger} from '../../proposals/ledger';
import {requireProposal, saveProposal} from '../../proposals/proposalStore';
import {discountTicket} from '../../tickets/issueTicket';
import {listTicketAndFriendTickets, refundTickets} from '../../tickets/ticketRefunds';
import {runAudited, type OperatorContext} from './auditLog';

/** Returns declined charges, newest first. A payment sheet that the member closed is not a failure. */
export function listFailedCharges(context: ServerContext, maxCount: number): Promise<Payment[]> {
    return listDocuments(
        getPayments(context)
            .where('failure', 'in', ['declined', 'noSavedCard'])
            .orderBy('createdAt', 'desc')
            .limit(maxCount),
    );
}

/** Returns the refunds that the gateway has not accepted yet, oldest first. */
export function listUnsentRefunds(context: ServerContext, maxCount: number): Promise<Payment[]> {
    return listDocuments(
        getPayments(context)
            .where('kind', '==', 'refund')
            .where('status', '==', 'pending')
            .orderBy('createdAt')
            .limit(maxCount),
    );
}

export function listMemberPayments(context: ServerContext, userId: string, maxCount: number): Promise<Payment[]> {
    return listDocuments(
        getPayments(context).where('payerId', '==', userId).orderBy('createdAt', 'desc').limit(maxCount),
    );
}

/**
 * The host is charged whatever an unsettled booking lacks, so they would pay for the refund. That is intended only for
 * a seat that is freed before settlement.
 */
function assertNotChargedToHost({id, balanceStatus}: Proposal, charge: Payment, freesSeats: boolean): void {
    if (balanceStatus !== 'settled' && !(freesSeats && balanceStatus === 'upcoming')) {
        throw new AppError(
            'back-office-conflict',
            `paymentId=${charge.id} belongs to proposalId=${id}, which is not settled; cancel the booking or refund after settlement`,
        );
    }
}

async function refundMealOrderCharge(
    transaction: Transaction,
    charge: Payment,
    amountCents: number,
): Promise<RefundResult> {
    if (amountCents === getNetCents(charge)) {
        await transaction.update(getMealPrepOrders(transaction).doc(charge.subjectId), {paymentStatus: 'refunded'});
    }
    return {refundedCents: await addRefund(transaction, charge.id, amountCents), freedSeatCount: 0};
}

async function refundDinnerCharge(
    transaction: Transaction,
    charge: Payment,
    amountCents: number,
): Promise<RefundResult> {
    const event = await transaction.require(getEvents(transaction).doc(charge.groupId));
    const proposal = event.proposalId ? await requireProposal(transaction, event.proposalId) : null;
    const [ticket] = await transaction.list(
        getTickets(transaction).where('paymentId', '==', charge.id).where('status', '==', 'paid').limit(1),
    );
    const freesSeats = ticket !== undefined && amountCents === getNetCents(charge);
    if (proposal) {
        assertNotChargedToHost(proposal, charge, freesSeats);
    }
    if (freesSeats) {
        const tickets = await listTicketAndFriendTickets(transaction, ticket);
        return {
            refundedCents: await refundTickets(transaction, event, tickets),
            freedSeatCount: tickets.reduce((sum, {seats}) => sum + seats, 0),
        };
    }
    const refundedCents = await (ticket
        ? discountTicket(transaction, ticket, amountCents)
        : addRefund(transaction, charge.id, amountCents));
    if (proposal) {
        const {guestPaymentsCents, hostPaymentsCents} = await readLedger(transaction, proposal);
        saveProposal(transaction, {...proposal, guestPaymentsCents, hostPaymentsCents});
    }
    return {refundedCents, freedSeatCount: 0};
}

export interface RefundResult {
    refundedCents: number;
    freedSeatCount: number;
}

/**
 * Stores a pending refund of `amountCents`, by default all that is left of the charge. Refunding all of a ticket's
 * payment also revokes the ticket, and those of the member's friends. Only the audit log holds `reason`.
 */
export async function refundPayment(
    context: OperatorContext,
    paymentId: string,
    {amountCents, reason}: {amountCents?: number; reason: string},
): Promise<RefundResult> {
    const reference = getPayments(context).doc(paymentId);
    const {payerId: userId} = await requireDocument(reference);
    return runAudited(context, {action: 'payment.refund', subjectId: paymentId, userId, reason}, async transaction => {
        const charge = await transaction.require(reference);
        const refundableCents = charge.kind === 'charge' ? getNetCents(charge) : 0;
        const refundedCents = amountCents ?? refundableCents;
        if (refundedCents <= 0 || refundedCents > refundableCents) {
            throw new AppError(
                'back-office-conflict',
                `Cannot refund amountCents=${refundedCents}: paymentId=${paymentId} has refundableCents=${refundableCents}`,
            );
        }
        const refundCharge = charge.purpose === 'mealOrder' ? refundMealOrderCharge : refundDinnerCharge;
        const result = await refundCharge(transaction, charge, refundedCents);
        if (await transaction.get(getUsers(transaction).doc(userId))) {
            addNotification(transaction, {
                userId,
                topic: 'account',
                title: `We refunded ${formatCents(result.refundedCents)}`,
                body: `Your refund for ${charge.description} is on its way to your card.${result.freedSeatCount > 0 ? ' Your ticket is cancelled.' : ''}`,
                route: `payments/${userId}`,
            });
        }
        return result;
    });
}

export interface Payout {
    chefId: string;
    chargeCount: number;
    grossCents: number;
    refundedCents: number;
    netCents: number;
}

/**
 * Totals each chef's charges and refunds by the Eastern month (`YYYY-MM`) in which they completed. A later refund
 * reduces a later month, so the figures of a past month never change.
 */
export async function calculatePayouts(context: ServerContext, month: string): Promise<Payout[]> {
    const start = toClubTime(`${month}-01`);
    const query = getPayments(context)
        .where('status', '==', 'succeeded')
        .where('completedAt', '>=', start.toMillis())
        .where('completedAt', '<', start.plus({months: 1}).toMillis());
    const payouts = new Map<string, Payout>();
    await processDocuments(query, async ({chefId, kind, amountCents}) => {
        const payout = payouts.get(chefId) ?? {chefId, chargeCount: 0, grossCents: 0, refundedCents: 0, netCents: 0};
        if (kind === 'charge') {
            payout.chargeCount += 1;
            payout.grossCents += amountCents;
        } else {
            payout.refundedCents += amountCents;
        }
        payouts.set(chefId, {...payout, netCents: payout.grossCents - payout.refundedCents});
    });
    return [...payouts.values()].sort((first, second) => second.netCents - first.netCents);
}
