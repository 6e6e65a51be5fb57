import type {CallableInput} from '../../../src/entities/callables';
import {AppError} from '../../../src/entities/errors';
import {formatDeliveryTime, type DeliveryTime} from '../../../src/entities/mealPrepCalendar';
import {isTimeOffered, type MealPrepPlan} from '../../../src/entities/mealPrepPlan';
import {OPEN_STATUSES, type Subscription} from '../../../src/entities/subscription';
import {DAY_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {formatArea, getFirstName, joinDetails} from '../../../src/utils/formatText';
import {assertNoBlockBetween} from '../community/connections';
import {assertParty} from '../core/access';
import {getChefs} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {enforceRateLimit} from '../core/rateLimit';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {requirePaymentGateway} from '../payments/requirePaymentGateway';
import {getMealPrepPlans, getSubscriptionAddresses, getSubscriptions} from './collections';
import {notifyChef} from './notify';

const MAX_DAILY_REQUEST_COUNT = 10;

type SubscribeInput = CallableInput<'subscribeToMealPrep'>;

export function assertTimeOffered(plan: MealPrepPlan, time: DeliveryTime): void {
    if (!isTimeOffered(plan, time)) {
        throw new AppError(
            'meal-time-unavailable',
            `planId=${plan.id} does not offer deliveryDay=${time.deliveryDay} with slot=${time.slot}`,
        );
    }
}

async function requireAvailablePlan(
    transaction: Transaction,
    guestId: string,
    input: SubscribeInput,
): Promise<MealPrepPlan> {
    const plan = await transaction.require(getMealPrepPlans(transaction).doc(input.planId));
    const kitchen = await transaction.get(getChefs(transaction).doc(plan.chefId));
    const {weeklyPriceCents, noticeWeeks, mode} = input.terms;
    if (plan.chefId === guestId) {
        throw new AppError('meal-plan-own', `planId=${plan.id} belongs to the caller`);
    }
    if (!plan.isOpen || !kitchen?.isListed) {
        throw new AppError('meal-plan-closed', `planId=${plan.id} is closed or its chef is not listed`);
    }
    if (plan.weeklyPriceCents !== weeklyPriceCents || plan.noticeWeeks !== noticeWeeks || plan.mode !== mode) {
        throw new AppError('meal-plan-terms-changed', `The terms of planId=${plan.id} differ from those agreed`);
    }
    assertTimeOffered(plan, input);
    return plan;
}

async function assertCanRequest(transaction: Transaction, guestId: string, planId: string): Promise<void> {
    // Every request writes the rate-limit document, so two concurrent ones conflict and the retry finds the first.
    const rateLimit = {key: `subscribe-${guestId}`, maxCount: MAX_DAILY_REQUEST_COUNT, windowMs: DAY_MS};
    await enforceRateLimit(transaction, rateLimit);
    const [openSubscription] = await transaction.list(
        getSubscriptions(transaction)
            .where('guestId', '==', guestId)
            .where('planId', '==', planId)
            .where('status', 'in', OPEN_STATUSES)
            .limit(1),
    );
    if (openSubscription) {
        throw new AppError('subscription-exists', `subscriptionId=${openSubscription.id} is open for planId=${planId}`);
    }
}

function createSubscription(guest: User, plan: MealPrepPlan, input: SubscribeInput, now: number): Subscription {
    return {
        ...input.terms,
        id: input.subscriptionId,
        planId: plan.id,
        planTitle: plan.title,
        cover: plan.cover,
        chefId: plan.chefId,
        chefName: plan.chefName,
        guestId: guest.id,
        guestName: guest.name,
        guestPhotoId: guest.photoId,
        deliveryDay: input.deliveryDay,
        slot: input.slot,
        city: input.address.city,
        state: input.address.state,
        allergies: input.allergies,
        status: 'pending',
        isPaused: false,
        changeRequest: null,
        nextWeekStart: null,
        endsOn: null,
        endReason: null,
        chefNote: '',
        createdAt: now,
        updatedAt: now,
    };
}

export const subscribeToMealPrep: CallableHandler<'subscribeToMealPrep'> = async (context, input) => {
    const {user} = context;
    if (!(await requirePaymentGateway(context).getSavedCard(user.id))) {
        throw new AppError('subscription-card-required', `userId=${user.id} has no saved card`);
    }
    return runTransaction(context, user.id, async transaction => {
        const id = input.subscriptionId;
        const existing = await transaction.get(getSubscriptions(transaction).doc(id));
        if (existing) {
            assertParty(user, existing.guestId);
            return {};
        }
        const plan = await requireAvailablePlan(transaction, user.id, input);
        await assertNoBlockBetween(transaction, user.id, plan.chefId);
        await assertCanRequest(transaction, user.id, plan.id);
        const subscription = createSubscription(user, plan, input, transaction.now);
        transaction.set(getSubscriptions(transaction).doc(id), subscription);
        transaction.set(getSubscriptionAddresses(transaction).doc(id), {id, address: input.address});
        notifyChef(transaction, subscription, {
            title: `${getFirstName(user.name)} asked to join ${plan.title}`,
            body: joinDetails(formatDeliveryTime(subscription), formatArea(subscription)),
            actionLabel: 'Review the request',
        });
        return {};
    });
};
