import {requireDocument} from '../core/collection';
import {getTickets} from '../core/collections';
import type {ServerContext} from '../core/context';
import type {Feature} from '../core/feature';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {openPaymentSession} from '../payments/charges';
import {addTicketCharge} from './addTicketCharge';
import {changeTicketAllergies} from './changeTicketAllergies';
import {getWaitlistMembers} from './collections';
import {getVenue} from './getVenue';
import {handleTicketCharge} from './handleTicketCharge';
import {releaseHold, setHold} from './holds';
import {openLink} from './openLink';
import {sendTicketReminders} from './reminders';
import {applyRefund, previewRefund} from './ticketRefunds';
import {addToWaitlist, notifyWaitlists} from './waitlist';

/** Runs `operation` in the queue of the ticket's event. */
async function runTicketTransaction<Result>(
    context: ServerContext,
    ticketId: string,
    operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    const {eventId} = await requireDocument(getTickets(context).doc(ticketId));
    return runTransaction(context, eventId, operation);
}

export const ticketsFeature: Feature = {
    callables: {
        holdSeats: (context, input) =>
            runTransaction(context, input.eventId, transaction => setHold(transaction, context.user.id, input)),
        async releaseSeats(context, {eventId}) {
            await runTransaction(context, eventId, transaction => releaseHold(transaction, eventId, context.user.id));
            return {};
        },
        async startTicketPayment(context, input) {
            const charge = await runTransaction(context, input.eventId, transaction =>
                addTicketCharge(transaction, context.user, input),
            );
            return openPaymentSession(context, charge);
        },
        previewTicketRefund: (context, {ticketId}) =>
            runTicketTransaction(context, ticketId, transaction => previewRefund(transaction, context.user, ticketId)),
        refundTicket: (context, {ticketId}) =>
            runTicketTransaction(context, ticketId, transaction => applyRefund(transaction, context.user, ticketId)),
        async updateTicketAllergies(context, input) {
            await runTicketTransaction(context, input.ticketId, transaction =>
                changeTicketAllergies(transaction, context.user, input),
            );
            return {};
        },
        getVenue,
        async joinWaitlist(context, {eventId}) {
            await runTransaction(context, eventId, transaction => addToWaitlist(transaction, eventId, context.user.id));
            return {};
        },
        async leaveWaitlist(context, {eventId}) {
            await runTransaction(context, eventId, async transaction =>
                transaction.delete(getWaitlistMembers(transaction, eventId).doc(context.user.id)),
            );
            return {};
        },
    },
    jobs: {
        sendTicketReminders: {schedule: 'every 5 minutes', run: sendTicketReminders},
        notifyWaitlists: {schedule: 'every 1 minutes', run: notifyWaitlists},
    },
    httpHandlers: {open: openLink},
    chargeHandlers: {ticket: handleTicketCharge},
};
