import {formatLastSkipTime, formatSlot, getFirstDeliveryDate, slotSchema} from './mealPrepCalendar';
import {planContentSchema} from './mealPrepPlan';

it.each([
    ['wed', '2027-01-10T23:59:59-05:00', '2027-01-13'],
    ['wed', '2027-01-11T00:00:00-05:00', '2027-01-20'],
    ['mon', '2027-01-17T12:00:00-05:00', '2027-01-25'],
    ['mon', '2027-03-12T22:59:59-05:00', '2027-03-15'],
    ['mon', '2027-03-12T23:00:00-05:00', '2027-03-22'],
    ['sat', '2026-12-29T12:00:00-05:00', '2027-01-02'],
] as const)('gives a %s subscription at %s its first delivery on %s', (day, now, expected) => {
    expect(getFirstDeliveryDate(day, Date.parse(now))).toBe(expected);
});

it.each([
    ['17:00-19:00', '5 – 7 PM'],
    ['11:00-13:30', '11 AM – 1:30 PM'],
])('formats the slot %s as %s', (slot, expected) => {
    expect(formatSlot(slot)).toBe(expected);
});

it.each(['19:00-17:00', '17:00-17:00', '02:00-06:00', '23:00-24:00', '5 PM', ''])('refuses the slot %j', slot => {
    expect(slotSchema.safeParse(slot).success).toBe(false);
});

it('states a midnight deadline as the last minute of the day before', () => {
    expect(formatLastSkipTime(Date.parse('2027-01-18T00:00:00-05:00'))).toBe('Sun, Jan 17 at 11:59 PM');
});

it('sorts a plan’s days and removes repeats', () => {
    expect(planContentSchema.shape.deliveryDays.parse(['sun', 'mon', 'sun'])).toEqual(['mon', 'sun']);
});

it.each([0, 9, 1.5])('refuses noticeWeeks=%d', noticeWeeks => {
    expect(planContentSchema.shape.noticeWeeks.safeParse(noticeWeeks).success).toBe(false);
});
