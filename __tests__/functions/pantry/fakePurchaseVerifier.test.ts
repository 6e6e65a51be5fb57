import {createFakePurchaseToken} from '../../../dev/fakes/fakePurchaseToken';
import {createFakePurchaseVerifier} from '../../../dev/functions/fakePurchaseVerifier';
import {createMemoryState} from '../../../dev/functions/fakeState';
import {testPurchaseVerifierContract} from './purchaseVerifierContract';

testPurchaseVerifierContract(() => {
    let now = Date.parse('2027-01-11T12:00:00-05:00');
    return {
        verifier: createFakePurchaseVerifier(createMemoryState(), {now: () => now}),
        startTrial: async ({willRenew}) =>
            createFakePurchaseToken({purchaseId: 'first', planId: 'chef-pro-monthly-trial', willRenew}),
        getNow: () => now,
        advanceTime: durationMs => void (now += durationMs),
    };
});
