import type {Proposal} from '../entities/proposal';
import {getTimelineSteps} from './bookingTimeline';

const NOW = Date.parse('2027-01-11T12:00:00-05:00');

const ACCEPTED: Partial<Proposal> = {
    status: 'accepted',
    hostName: 'Dana Kim',
    chefName: 'Inês Medeiros',
    startedBy: 'host',
    fundingPlan: 'split',
    startsAt: Date.parse('2027-02-13T18:30:00-05:00'),
    requestedAt: Date.parse('2027-01-08T10:00:00-05:00'),
    sentAt: NOW,
    acceptedAt: Date.parse('2027-01-11T09:12:00-05:00'),
    guestListStartedAt: null,
    pricePerSeatCents: 8500,
    guestCount: 12,
    depositCents: 25_000,
    depositPaid: false,
    depositStatus: 'unpaid',
    balanceStatus: 'upcoming',
    guestPaymentsCents: 0,
    hostPaymentsCents: 0,
};

function getSteps(changes: Partial<Proposal> = {}) {
    return getTimelineSteps({proposal: {...ACCEPTED, ...changes} as Proposal, party: 'host', seats: null, now: NOW});
}

it('waits at Deposit once the proposal is accepted', () => {
    expect(getSteps().map(({title, state, detail}) => [title, state, detail])).toEqual([
        ['Requested', 'done', 'Jan 8'],
        ['Proposal', 'done', '$85 a seat · $1,020 in all'],
        ['Accepted', 'done', 'Today, 9:12 AM'],
        ['Deposit', 'current', '$250 holds your date and counts toward the total'],
        ['Guest list', 'upcoming', 'Invite 11 guests once the deposit is paid'],
        ['Balance', 'upcoming', 'Wed, Feb 10 · you cover any unpaid seats'],
        ['Dinner', 'upcoming', 'Sat, Feb 13'],
    ]);
});

it.each([
    [{depositStatus: 'processing'}, 'processing'],
    [{depositStatus: 'failed'}, 'failed'],
    [{depositStatus: 'paid', depositPaid: true}, 'done'],
    [{depositStatus: 'refunded', status: 'cancelled'}, 'refunded'],
] as const)('gives Deposit for %j the state %s', (changes, state) => {
    expect(getSteps(changes)[3]).toMatchObject({title: 'Deposit', state});
});

it('shows the amount of a balance that is due', () => {
    const steps = getSteps({
        depositPaid: true,
        balanceStatus: 'due',
        hostPaymentsCents: 25_000,
        guestPaymentsCents: 68_000,
    });

    expect(steps[5]).toEqual({title: 'Balance', state: 'failed', detail: 'Balance due · $90'});
});

it('drops the steps that a declined proposal never reached', () => {
    expect(getSteps({status: 'declined', acceptedAt: null}).map(({title}) => title)).toEqual(['Requested', 'Proposal']);
});
