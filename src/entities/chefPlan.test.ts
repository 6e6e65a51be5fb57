import {createFreePlan, getScanResetAt, selectOffers, type BillingPlan} from './chefPlan';

const PLANS: BillingPlan[] = [
    {id: 'monthly', priceCents: 999, period: 'month', trialDayCount: 0},
    {id: 'monthly-trial', priceCents: 999, period: 'month', trialDayCount: 14},
];

it.each([
    [null, 'monthly-trial'],
    [1, 'monthly'],
])('offers a chef with trialEndsAt=%s the plan %s', (trialEndsAt, expectedId) => {
    const offers = selectOffers(PLANS, {...createFreePlan('chef'), trialEndsAt});

    expect(offers.map(offer => offer.id)).toEqual([expectedId]);
});

it('resets the scan count at Eastern midnight', () => {
    expect(getScanResetAt(Date.parse('2027-02-01T04:30:00Z'))).toBe(Date.parse('2027-02-01T05:00:00Z'));
});
