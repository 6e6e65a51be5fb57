import {
    calculateCancellation,
    getPlannerWeek,
    getSkipDeadline,
    getSlotInstants,
    getWeekStart,
} from '../../../src/entities/mealPrepCalendar';
import {formatLongDate} from '../../../src/utils/formatDate';

const FUNCTIONS = {
    calculateCancellation,
    formatLongDate,
    getPlannerWeek,
    getSkipDeadline,
    getSlotInstants,
    getWeekStart,
    getUtcOffsetMinutes: (instant: number) => -new Date(instant).getTimezoneOffset() || 0,
};

export type FunctionName = keyof typeof FUNCTIONS;

// Run by workedDates.test.ts in a child process, because a Jest worker cannot change its time zone.
const calls: [FunctionName, unknown[]][] = JSON.parse(process.argv[2]!);
console.log(JSON.stringify(calls.map(([name, args]) => Reflect.apply(FUNCTIONS[name], null, args))));
