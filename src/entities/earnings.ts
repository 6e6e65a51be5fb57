import {z} from 'zod';
import {coverSchema} from './cover';
import {centsSchema, instantSchema} from './fields';
import {toClubTime} from './time';

export const EARNINGS_CHART_MONTH_COUNT = 6;

/** `YYYY-MM` in Eastern time. */
export const earningsMonthSchema = z.string().regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/);

export function getEarningsMonth(instant: number): string {
    return toClubTime(instant).toFormat('yyyy-MM');
}

export function addMonths(month: string, monthCount: number): string {
    return toClubTime(month).plus({months: monthCount}).toFormat('yyyy-MM');
}

/** The chart pages back from `currentMonth` six months at a time. Returns the last month of the page with `month`. */
export function getChartLastMonth(month: string, currentMonth: string): string {
    const monthsAgo = Math.round(toClubTime(currentMonth).diff(toClubTime(month), 'months').months);
    return addMonths(month, monthsAgo % EARNINGS_CHART_MONTH_COUNT);
}

/** Negative in a month that refunds more than it charges. */
const netCentsSchema = z.number().int();

const amountsSchema = z.object({grossCents: centsSchema, refundedCents: centsSchema, netCents: netCentsSchema});
export type EarningsAmounts = z.infer<typeof amountsSchema>;

/** One month's charges and refunds for a dinner, or for all meal prep orders. */
const earningsGroupSchema = amountsSchema.extend({
    id: z.string(),
    title: z.string(),
    paymentCount: z.number().int(),
    /** Null for meal prep. `totalNetCents` includes the dinner's payments in other months. */
    dinner: z.object({startsAt: instantSchema, cover: coverSchema, totalNetCents: centsSchema}).nullable(),
});
export type EarningsGroup = z.infer<typeof earningsGroupSchema>;

/** A charge or a refund counts in the month in which it completed, so a month that was paid out never changes. */
export const earningsStatementSchema = amountsSchema.extend({groups: z.array(earningsGroupSchema)});
export type EarningsStatement = z.infer<typeof earningsStatementSchema>;

export const monthlyEarningsSchema = z.object({month: earningsMonthSchema, netCents: netCentsSchema});
export type MonthlyEarnings = z.infer<typeof monthlyEarningsSchema>;
