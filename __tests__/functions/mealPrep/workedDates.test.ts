import {execFileSync} from 'node:child_process';
import type {FunctionName} from './printWorkedDates';

type WorkedCase = [name: FunctionName, args: unknown[], expected: unknown];

function createCancellationCase(
    [nextDeliveryDate, noticeWeeks, skippedDates]: [string, number, string[]],
    [endsOn, remainingWeeks]: [string, number],
): WorkedCase {
    return ['calculateCancellation', [{nextDeliveryDate, noticeWeeks, skippedDates}], {endsOn, remainingWeeks}];
}

const CASES: WorkedCase[] = [
    ['getSkipDeadline', ['2027-01-20'], Date.parse('2027-01-18T00:00:00-05:00')],
    ['getSkipDeadline', ['2027-03-15'], Date.parse('2027-03-12T23:00:00-05:00')],
    ['getSkipDeadline', ['2027-11-08'], Date.parse('2027-11-06T01:00:00-04:00')],
    createCancellationCase(['2027-01-13', 2, []], ['2027-01-20', 2]),
    createCancellationCase(['2027-01-13', 2, ['2027-01-13']], ['2027-01-20', 1]),
    createCancellationCase(['2027-01-13', 2, ['2027-01-27']], ['2027-01-20', 2]),
    createCancellationCase(['2027-01-20', 2, []], ['2027-01-27', 2]),
    createCancellationCase(['2027-03-17', 3, ['2027-03-24']], ['2027-03-31', 2]),
    ['getPlannerWeek', ['2027-11-01', 0], {firstDate: '2027-11-01', lastDate: '2027-11-07'}],
    ['getPlannerWeek', ['2027-11-01', 1], {firstDate: '2027-11-08', lastDate: '2027-11-14'}],
    [
        'getSlotInstants',
        ['2027-03-09', '17:00-19:00'],
        {startsAt: Date.parse('2027-03-09T22:00Z'), endsAt: Date.parse('2027-03-10T00:00Z')},
    ],
    [
        'getSlotInstants',
        ['2027-03-16', '17:00-19:00'],
        {startsAt: Date.parse('2027-03-16T21:00Z'), endsAt: Date.parse('2027-03-16T23:00Z')},
    ],
    ['getWeekStart', ['2027-03-14'], '2027-03-08'],
    ['formatLongDate', ['2027-03-08'], 'Monday, March 8'],
];

describe.each([
    ['UTC', 0],
    ['America/New_York', -300],
    ['America/Los_Angeles', -480],
    ['Asia/Tokyo', 540],
])('with the process in %s', (timeZone, expectedOffsetMinutes) => {
    let results: unknown[];

    beforeAll(() => {
        const calls = [...CASES, ['getUtcOffsetMinutes', [Date.parse('2027-01-11')]]];
        const output = execFileSync(
            process.execPath,
            ['--import', 'tsx', require.resolve('./printWorkedDates.ts'), JSON.stringify(calls)],
            {env: {...process.env, TZ: timeZone}, encoding: 'utf8'},
        );
        results = JSON.parse(output);
    });

    it('runs in that time zone', () => {
        expect(results.at(-1)).toBe(expectedOffsetMinutes);
    });

    it.each(CASES.map((workedCase, index) => [...workedCase, index] as const))(
        '%s(%j) gives %j',
        (_name, _args, expected, index) => {
            expect(results[index]).toEqual(expected);
        },
    );
});
