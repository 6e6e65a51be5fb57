import {AppError} from '../../../src/entities/errors';
import type {Subscription, SubscriptionStatus} from '../../../src/entities/subscription';
import {assertParty} from '../core/access';
import type {CallerContext} from '../core/context';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {getSubscriptions} from './collections';

export function updateSubscription(
    transaction: Transaction,
    subscriptionId: string,
    changes: Partial<Subscription> = {},
): Promise<Subscription> {
    return transaction.update(getSubscriptions(transaction).doc(subscriptionId), {
        ...changes,
        updatedAt: transaction.now,
    });
}

export function assertStatus({id, status}: Subscription, ...allowedStatuses: SubscriptionStatus[]): void {
    if (!allowedStatuses.includes(status)) {
        throw new AppError(
            'subscription-status-conflict',
            `subscriptionId=${id} has status=${status}, expected one of ${allowedStatuses.join(', ')}`,
            {status},
        );
    }
}

type Change<Result> = (transaction: Transaction, subscription: Subscription) => Promise<Result>;

/** Runs `change` in a transaction, if the caller is the subscription's `party`. */
export function runAsParty<Result>(
    context: CallerContext,
    {party, subscriptionId}: {party: 'guestId' | 'chefId'; subscriptionId: string},
    change: Change<Result>,
): Promise<Result> {
    return runTransaction(context, subscriptionId, async transaction => {
        const subscription = await transaction.require(getSubscriptions(transaction).doc(subscriptionId));
        assertParty(context.user, subscription[party]);
        return change(transaction, subscription);
    });
}

export async function changeAsGuest(
    context: CallerContext,
    subscriptionId: string,
    change: Change<void>,
): Promise<Record<string, never>> {
    await runAsParty(context, {party: 'guestId', subscriptionId}, change);
    return {};
}

export async function changeAsChef(
    context: CallerContext,
    subscriptionId: string,
    change: Change<void>,
): Promise<Record<string, never>> {
    await runAsParty(context, {party: 'chefId', subscriptionId}, change);
    return {};
}
