import {calculateBookingCancellation, calculateHostBalanceCents, type Proposal} from './proposal';

it.each([
    ['the host pays', 8500, 0, 77_000],
    ['8 of 11 paid', 8500, 68_000, 9000],
    ['all 11 paid', 8500, 93_500, -16_500],
    ['the price rose to $95', 9500, 71_000, 18_000],
    ['the price fell to $75', 7500, 60_000, 5000],
])(
    'calculates the balance for 12 guests and a $250 deposit when %s',
    (_, pricePerSeatCents, guestPaymentsCents, expectedCents) => {
        expect(
            calculateHostBalanceCents({pricePerSeatCents, guestCount: 12, depositCents: 25_000, guestPaymentsCents}),
        ).toBe(expectedCents);
    },
);

describe('the cancellation preview', () => {
    const startsAt = Date.parse('2027-02-13T18:30:00-05:00');
    const cutoff = Date.parse('2027-02-10T18:30:00-05:00');

    it.each([
        ['host', cutoff - 1, 68_000, 25_000, {hostRefundCents: 25_000, hostChargeCents: 0, retainedCents: 0}],
        ['host', cutoff, 68_000, 25_000, {hostRefundCents: 0, hostChargeCents: 0, retainedCents: 25_000}],
        ['host', cutoff, 68_000, 34_000, {hostRefundCents: 9000, hostChargeCents: 0, retainedCents: 25_000}],
        ['host', cutoff, 93_500, 8500, {hostRefundCents: 0, hostChargeCents: 16_500, retainedCents: 25_000}],
        ['chef', cutoff, 68_000, 34_000, {hostRefundCents: 34_000, hostChargeCents: 0, retainedCents: 0}],
    ] as const)(
        'for the %s at %d, with %d cents from guests and %d from the host',
        (party, now, guestPaymentsCents, hostPaymentsCents, expected) => {
            const proposal = {startsAt, depositPaid: true, depositCents: 25_000, guestPaymentsCents, hostPaymentsCents};

            expect(calculateBookingCancellation(proposal as Proposal, party, now)).toEqual({
                ...expected,
                guestRefundCents: guestPaymentsCents,
            });
        },
    );
});
