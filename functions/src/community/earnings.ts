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

function queryMonthCharges(context: CallerContext, month: string): Query<Payment> {
    return getPayments(context)
        .where('chefId', '==', context.user.id)
        .where('kind', '==', 'charge')
        .where('status', '==', 'succeeded')
        .where('completedAt', '>=', toClubTime(month).toMillis())
        .where('completedAt', '<', toClubTime(addMonths(month, 1)).toMillis());
}

function queryDinnerCharges(context: CallerContext, eventId: string): Query<Payment> {
    return getPayments(context)
        .where('groupId', '==', eventId)
        .where('kind', '==', 'charge')
        .where('status', '==', 'succeeded');
}

/** Sums in the index, which Firestore bills as one read per 1,000 charges. */
async function aggregateNetCents(charges: Query<Payment>): Promise<number> {
    const sums = {grossCents: AggregateField.sum('amountCents'), refundedCents: AggregateField.sum('refundedCents')};
    const {grossCents, refundedCents} = (await charges.aggregate(sums).get()).data();
    return grossCents - refundedCents;
}

function sumAmounts(charges: Payment[]): EarningsAmounts {
    const grossCents = charges.reduce((sum, charge) => sum + charge.amountCents, 0);
    const refundedCents = charges.reduce((sum, charge) => sum + charge.refundedCents, 0);
    return {grossCents, refundedCents, netCents: grossCents - refundedCents};
}

/** A dinner is one group. All meal prep orders together are another. */
function getGroupKey(charge: Payment): string {
    return charge.purpose === 'mealOrder' ? 'mealPrep' : charge.groupId;
}

async function createGroup(context: CallerContext, charges: [Payment, ...Payment[]]): Promise<EarningsGroup> {
    const [{purpose, groupId, description}] = charges;
    const event = purpose === 'mealOrder' ? null : await getDocument(getEvents(context).doc(groupId));
    return {
        ...sumAmounts(charges),
        id: getGroupKey(charges[0]),
        title: purpose === 'mealOrder' ? 'Meal prep' : (event?.title ?? description),
        paymentCount: charges.length,
        dinner: event && {
            startsAt: event.startsAt,
            cover: event.cover,
            totalNetCents: await aggregateNetCents(queryDinnerCharges(context, groupId)),
        },
    };
}

/** Reads the charges of `month` only, so its cost does not depend on the chef's history. */
export const getEarningsStatement: CallableHandler<'getEarningsStatement'> = async (context, {month}) => {
    const chargesByKey = new Map<string, [Payment, ...Payment[]]>();
    await processDocuments(queryMonthCharges(context, month).orderBy('completedAt'), async charge => {
        const key = getGroupKey(charge);
        chargesByKey.set(key, [charge, ...(chargesByKey.get(key) ?? [])]);
    });
    const chargeGroups = [...chargesByKey.values()];
    const groups = await Promise.all(chargeGroups.map(charges => createGroup(context, charges)));
    return {
        ...sumAmounts(chargeGroups.flat()),
        groups: groups.sort((first, second) => second.netCents - first.netCents),
    };
};

/** Returns the net earnings of the six months up to `lastMonth`, oldest first. */
export const listMonthlyEarnings: CallableHandler<'listMonthlyEarnings'> = (context, {lastMonth}) =>
    Promise.all(
        Array.from({length: EARNINGS_CHART_MONTH_COUNT}, async (_, index) => {
            const month = addMonths(lastMonth, index + 1 - EARNINGS_CHART_MONTH_COUNT);
            return {month, netCents: await aggregateNetCents(queryMonthCharges(context, month))};
        }),
    );
