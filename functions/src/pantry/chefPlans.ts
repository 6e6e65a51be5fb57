import {createFreePlan, FREE_SCANS_PER_MONTH, isSubscribed, type ChefPlan} from '../../../src/entities/chefPlan';
import {AppError} from '../../../src/entities/errors';
import {DAY_MS} from '../../../src/entities/time';
import {formatLongDate} from '../../../src/utils/formatDate';
import {getDocument, requireDocument} from '../core/collection';
import type {ServerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {computeHmac} from '../core/hmac';
import {addNotification} from '../core/notify';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {getChefPlans, getChefPurchases} from './collections';
import type {VerifiedPurchase} from './PurchaseVerifier';

const TRIAL_REMINDER_LEAD_MS = 3 * DAY_MS;

export async function readChefPlan(transaction: Transaction, chefId: string): Promise<ChefPlan> {
    return (await transaction.get(getChefPlans(transaction).doc(chefId))) ?? createFreePlan(chefId);
}

function applyPurchase(plan: ChefPlan, {planId, isTrial, expiresAt, willRenew}: VerifiedPurchase): ChefPlan {
    const subscribedPlan: ChefPlan = {...plan, status: isTrial ? 'trial' : 'active', planId, expiresAt, willRenew};
    if (!isTrial) {
        return {...subscribedPlan, trialReminderAt: null};
    }
    return plan.trialEndsAt === null
        ? {...subscribedPlan, trialEndsAt: expiresAt, trialReminderAt: expiresAt - TRIAL_REMINDER_LEAD_MS}
        : subscribedPlan;
}

function notifyChef(transaction: Transaction, chefId: string, title: string, body: string): void {
    addNotification(transaction, {userId: chefId, topic: 'account', title, body, route: `chef-plan/${chefId}`});
}

export const verifyChefPurchase: CallableHandler<'verifyChefPurchase'> = async (context, {purchaseToken}) => {
    const chefId = context.user.id;
    if (!context.purchaseVerifier) {
        throw new AppError('billing-unavailable', 'No purchaseVerifier is configured');
    }
    const purchase = await context.purchaseVerifier.verifyPurchase(purchaseToken);
    if (!purchase) {
        throw new AppError('purchase-not-found', `The store does not know the purchaseToken of chefId=${chefId}`);
    }
    const purchaseKey = computeHmac(context.config, `purchase:${purchase.purchaseId}`);

    return runTransaction(context, chefId, async transaction => {
        const purchaseReference = getChefPurchases(transaction).doc(purchaseKey);
        const [claim, plan] = await Promise.all([
            transaction.get(purchaseReference),
            readChefPlan(transaction, chefId),
        ]);
        if (claim && claim.chefId !== chefId) {
            throw new AppError('purchase-claimed', `purchaseKey=${purchaseKey} belongs to another chef`);
        }
        if (purchase.expiresAt <= transaction.now) {
            throw new AppError('purchase-expired', `purchaseKey=${purchaseKey} has expiresAt=${purchase.expiresAt}`);
        }
        if (purchase.isTrial && !claim && plan.trialEndsAt !== null) {
            throw new AppError('trial-already-used', `chefId=${chefId} has trialEndsAt=${plan.trialEndsAt}`);
        }
        const subscribedPlan = {...applyPurchase(plan, purchase), purchaseKey};
        transaction.set(purchaseReference, {id: purchaseKey, chefId, purchaseToken});
        transaction.set(getChefPlans(transaction).doc(chefId), subscribedPlan);
        return subscribedPlan;
    });
};

/** Replaces the state of `stalePlan` with the store's. If the store cannot be reached, throws and changes nothing. */
async function refreshChefPlan(context: ServerContext, stalePlan: ChefPlan): Promise<ChefPlan> {
    const {id: chefId, purchaseKey} = stalePlan;
    const claim = purchaseKey ? await requireDocument(getChefPurchases(context).doc(purchaseKey)) : null;
    const purchase = claim && (await context.purchaseVerifier?.verifyPurchase(claim.purchaseToken));

    return runTransaction(context, chefId, async transaction => {
        const plan = await readChefPlan(transaction, chefId);
        const reference = getChefPlans(transaction).doc(chefId);
        if (plan.purchaseKey !== purchaseKey || plan.expiresAt !== stalePlan.expiresAt || !isSubscribed(plan)) {
            return plan;
        }
        if (purchase && purchase.expiresAt > transaction.now) {
            return transaction.update(reference, applyPurchase(plan, purchase));
        }
        notifyChef(
            transaction,
            chefId,
            'Chef Pro has ended',
            `Your pantry and shopping lists stay as they are, with ${FREE_SCANS_PER_MONTH} free receipt scans a month.`,
        );
        return transaction.update(reference, {status: 'expired', willRenew: false, trialReminderAt: null});
    });
}

/** Returns the chef's plan, after renewing or expiring it if its period has ended and no job has run yet. */
export async function getCurrentChefPlan(context: ServerContext, chefId: string): Promise<ChefPlan> {
    const plan = (await getDocument(getChefPlans(context).doc(chefId))) ?? createFreePlan(chefId);
    const isDue = isSubscribed(plan) && (plan.expiresAt ?? 0) <= context.clock.now();
    return isDue ? refreshChefPlan(context, plan) : plan;
}

export function renewChefPlans(context: ServerContext): Promise<void> {
    return processDocuments(
        getChefPlans(context)
            .where('status', 'in', ['trial', 'active'])
            .where('expiresAt', '<=', context.clock.now())
            .orderBy('expiresAt'),
        plan => refreshChefPlan(context, plan),
    );
}

async function remindOfTrialEnd(context: ServerContext, duePlan: ChefPlan): Promise<void> {
    // The chef may have cancelled in the store since the trial began, which changes the message.
    await refreshChefPlan(context, duePlan);
    await runTransaction(context, duePlan.id, async transaction => {
        const {id, trialEndsAt, trialReminderAt, willRenew} = await readChefPlan(transaction, duePlan.id);
        if (trialEndsAt === null || trialReminderAt === null) {
            return;
        }
        const body = willRenew
            ? 'Your subscription starts then, unless you cancel it in your store account first.'
            : 'You won’t be charged, and you’ll go back to the free plan.';
        notifyChef(transaction, id, `Your Chef Pro trial ends ${formatLongDate(trialEndsAt)}`, body);
        await transaction.update(getChefPlans(transaction).doc(id), {trialReminderAt: null});
    });
}

export function sendTrialReminders(context: ServerContext): Promise<void> {
    return processDocuments(
        getChefPlans(context).where('trialReminderAt', '<=', context.clock.now()).orderBy('trialReminderAt'),
        plan => remindOfTrialEnd(context, plan),
    );
}
