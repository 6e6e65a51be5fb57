import {AppError} from '../../../src/entities/errors';
import {BILLABLE_ORDER_STATUSES, isBillable, type MealPrepOrder} from '../../../src/entities/mealPrepOrder';
import type {Payment} from '../../../src/entities/payment';
import type {Subscription} from '../../../src/entities/subscription';
import {formatMonthDay, formatShortDate} from '../../../src/utils/formatDate';
import {formatCents} from '../../../src/utils/formatMoney';
import {getFirstName, joinDetails} from '../../../src/utils/formatText';
import {hasActiveMembership} from '../core/access';
import type {ServerContext} from '../core/context';
import type {CallableHandler, ChargeHandler} from '../core/feature';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {addCharge, openPaymentSession} from '../payments/charges';
import {runAsParty} from './changeSubscription';
import {getMealPrepOrders, getSubscriptions} from './collections';
import {notifyChef, notifyGuest} from './notify';
import {cancelOrder, requireOrder, updateOrder} from './orderStore';

/** The weekly charge and Pay now share one obligation, so an order is never paid twice. */
function addOrderCharge(transaction: Transaction, order: MealPrepOrder, method: Payment['method']): Promise<Payment> {
    return addCharge(transaction, `mealOrder-${order.id}`, {
        purpose: 'mealOrder',
        subjectId: order.id,
        groupId: order.subscriptionId,
        payerId: order.guestId,
        chefId: order.chefId,
        description: joinDetails(order.planTitle, formatMonthDay(order.deliveryDate)),
        amountCents: order.amountCents,
        method,
    });
}

async function arePartiesActive(transaction: Transaction, {guestId, chefId}: MealPrepOrder): Promise<boolean> {
    return (await hasActiveMembership(transaction, guestId)) && hasActiveMembership(transaction, chefId);
}

async function chargeOrder(transaction: Transaction, orderId: string): Promise<void> {
    // Since the job's query, the order may have been skipped, moved, deleted or charged by another worker.
    const order = await transaction.get(getMealPrepOrders(transaction).doc(orderId));
    if (!order || !isBillable(order) || order.paymentStatus !== 'uncharged' || transaction.now < order.skipDeadline) {
        return;
    }
    // A suspended guest cannot skip, and a suspended chef cannot see the order.
    if (order.status === 'scheduled' && !(await arePartiesActive(transaction, order))) {
        await cancelOrder(transaction, order);
        const subscription = await transaction.require(getSubscriptions(transaction).doc(order.subscriptionId));
        const title = `The ${formatShortDate(order.deliveryDate)} order is cancelled`;
        const body = `${order.planTitle} can’t go ahead that week. Nothing was charged.`;
        notifyGuest(transaction, subscription, {title, body});
        notifyChef(transaction, subscription, {title, body});
        return;
    }
    await addOrderCharge(transaction, order, 'savedCard');
    await updateOrder(transaction, order, {paymentStatus: 'processing'});
}

export function chargeMealOrders(context: ServerContext): Promise<void> {
    const dueOrders = getMealPrepOrders(context)
        .where('paymentStatus', '==', 'uncharged')
        .where('status', 'in', BILLABLE_ORDER_STATUSES)
        .where('skipDeadline', '<=', context.clock.now());
    return processDocuments(dueOrders, order =>
        runTransaction(context, order.subscriptionId, transaction => chargeOrder(transaction, order.id)),
    );
}

export const startMealOrderPayment: CallableHandler<'startMealOrderPayment'> = async (
    context,
    {subscriptionId, orderId},
) => {
    const charge = await runAsParty(context, {party: 'guestId', subscriptionId}, async transaction => {
        const order = await requireOrder(transaction, subscriptionId, orderId);
        if (order.paymentStatus !== 'unpaid') {
            throw new AppError('meal-order-not-unpaid', `orderId=${orderId} has paymentStatus=${order.paymentStatus}`);
        }
        if (order.status === 'scheduled' && !(await hasActiveMembership(transaction, order.chefId))) {
            throw new AppError('meal-chef-unavailable', `chefId=${order.chefId} of orderId=${orderId} is not active`);
        }
        return addOrderCharge(transaction, order, 'sheetAndSaveCard');
    });
    return openPaymentSession(context, charge);
};

function reportFailure(transaction: Transaction, subscription: Subscription, order: MealPrepOrder): void {
    const amountDue = `${formatCents(order.amountCents)} for ${formatShortDate(order.deliveryDate)}`;
    notifyGuest(transaction, subscription, {
        title: 'Your meal prep payment didn’t go through',
        body: `${amountDue} is unpaid. You can pay it now with another card.`,
        actionLabel: 'Pay now',
    });
    notifyChef(transaction, subscription, {
        title: `${getFirstName(order.guestName)}’s payment didn’t go through`,
        body: `${amountDue} is unpaid. We’ve asked them to pay it.`,
    });
}

function reportPayment(
    transaction: Transaction,
    subscription: Subscription,
    order: MealPrepOrder,
    charge: Payment,
): void {
    const amountPaid = `${formatCents(order.amountCents)} for ${formatShortDate(order.deliveryDate)}`;
    notifyGuest(transaction, subscription, {
        title: `Your receipt for ${order.planTitle}`,
        body: `You paid ${amountPaid}.`,
    });
    if (charge.method !== 'savedCard') {
        const title = `${getFirstName(order.guestName)} paid their order`;
        notifyChef(transaction, subscription, {title, body: `${amountPaid} is settled.`});
    }
}

export const handleMealOrderCharge: ChargeHandler = async (transaction, charge) => {
    const subscription = await transaction.require(getSubscriptions(transaction).doc(charge.groupId));
    const order = await requireOrder(transaction, charge.groupId, charge.subjectId);
    const isCancelled = order.status === 'cancelled';
    if (charge.status === 'processing') {
        await updateOrder(transaction, order, {paymentStatus: 'processing'});
    } else if (charge.status === 'succeeded') {
        await updateOrder(transaction, order, {paymentStatus: 'paid', paymentId: charge.id});
        if (isCancelled) {
            await cancelOrder(transaction, {...order, paymentId: charge.id});
        } else {
            reportPayment(transaction, subscription, order, charge);
        }
    } else if (order.paymentStatus === 'processing') {
        // A Pay now that fails in the sheet leaves the order `unpaid`, and the guest has already seen why.
        await updateOrder(transaction, order, {paymentStatus: isCancelled ? 'uncharged' : 'unpaid'});
        if (!isCancelled) {
            reportFailure(transaction, subscription, order);
        }
    }
};
