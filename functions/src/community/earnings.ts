import {AggregateField, type Query} from 'firebase-admin/firestore';
import {
    addMonths,
    EARNINGS_CHART_MONTH_COUNT,
    type EarningsAmounts,
    type EarningsGroup,
} from '../../../src/entities/earnings';
import type {Payment} from '../../../src/entities/payment';
import {toClubTime} from '../../../src/entities/time';
import {getDocument} from '../core/collection';
import {getEvents, getPayments} from '../core/collections';
import type {CallerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {processDocuments} from '../core/processDocuments';

/** The caller's charges and refunds that completed in `month`. The back office's payouts count the same ones. */
function queryMonthPayments(context: CallerContext, month: string): Query<Payment> {
    return getPayments(context)
        .where('chefId', '==', context.user.id)
        .where('status', '==', 'succeeded')
        .where('completedAt', '>=', toClubTime(month).toMillis())
        .where('completedAt', '<', toClubTime(addMonths(month, 1)).toMillis());
}

function queryDinnerPayments(context: CallerContext, eventId: string): Query<Payment> {
    return getPayments(context).where('groupId', '==', eventId).where('status', '==', 'succeeded');
}

/** Sums in the index, which Firestore bills as one read per 1,000 payments. */
async function aggregateCents(payments: Query<Payment>, kind: Payment['kind']): Promise<number> {
    const sums = {cents: AggregateField.sum('amountCents')};
    return (await payments.where('kind', '==', kind).aggregate(sums).get()).data().cents;
}

async function aggregateNetCents(payments: Query<Payment>): Promise<number> {
    const [grossCents, refundedCents] = await Promise.all([
        aggregateCents(payments, 'charge'),
        aggregateCents(payments, 'refund'),
    ]);
    return grossCents - refundedCents;
}

function sumAmounts(payments: Payment[]): EarningsAmounts {
    const sumCents = (kind: Payment['kind']): number =>
        payments.filter(payment => payment.kind === kind).reduce((sum, payment) => sum + payment.amountCents, 0);
    const grossCents = sumCents('charge');
    const refundedCents = sumCents('refund');
    return {grossCents, refundedCents, netCents: grossCents - refundedCents};
}

/** A dinner is one group. All meal prep orders together are another. */
function getGroupKey(payment: Payment): string {
    return payment.purpose === 'mealOrder' ? 'mealPrep' : payment.groupId;
}

async function createGroup(context: CallerContext, payments: [Payment, ...Payment[]]): Promise<EarningsGroup> {
    const [{purpose, groupId, description}] = payments;
    const event = purpose === 'mealOrder' ? null : await getDocument(getEvents(context).doc(groupId));
    return {
        ...sumAmounts(payments),
        id: getGroupKey(payments[0]),
        title: purpose === 'mealOrder' ? 'Meal prep' : (event?.title ?? description),
        paymentCount: payments.filter(({kind}) => kind === 'charge').length,
        dinner: event && {
            startsAt: event.startsAt,
            cover: event.cover,
            totalNetCents: await aggregateNetCents(queryDinnerPayments(context, groupId)),
        },
    };
}

/** Reads the payments of `month` only, so its cost does not depend on the chef's history. */
export const getEarningsStatement: CallableHandler<'getEarningsStatement'> = async (context, {month}) => {
    const paymentsByKey = new Map<string, [Payment, ...Payment[]]>();
    await processDocuments(queryMonthPayments(context, month).orderBy('completedAt'), async payment => {
        const key = getGroupKey(payment);
        paymentsByKey.set(key, [payment, ...(paymentsByKey.get(key) ?? [])]);
    });
    const paymentGroups = [...paymentsByKey.values()];
    const groups = await Promise.all(paymentGroups.map(payments => createGroup(context, payments)));
    return {
        ...sumAmounts(paymentGroups.flat()),
        groups: groups.sort((first, second) => second.netCents - first.netCents),
    };
};

/** Returns the net earnings of the six months up to `lastMonth`, oldest first. */
export const listMonthlyEarnings: CallableHandler<'listMonthlyEarnings'> = (context, {lastMonth}) =>
    Promise.all(
        Array.from({length: EARNINGS_CHART_MONTH_COUNT}, async (_, index) => {
            const month = addMonths(lastMonth, index + 1 - EARNINGS_CHART_MONTH_COUNT);
            return {month, netCents: await aggregateNetCents(queryMonthPayments(context, month))};
        }),
    );
