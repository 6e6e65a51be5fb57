import type {PurchaseVerifier} from '../../../functions/src/pantry/PurchaseVerifier';
import {DAY_MS} from '../../../src/entities/time';

/** A verifier, and control of the store sandbox behind it. */
export interface PurchaseVerifierHarness {
    verifier: PurchaseVerifier;
    /** Buys a plan with a 14-day trial and returns its token. `willRenew: false` cancels it during the trial. */
    startTrial(options: {willRenew: boolean}): Promise<string>;
    getNow(): number;
    advanceTime(durationMs: number): void;
}

/** Declares the tests that a store's `PurchaseVerifier` must pass. */
export function testPurchaseVerifierContract(createHarness: () => PurchaseVerifierHarness) {
    let harness: PurchaseVerifierHarness;
    beforeEach(() => {
        harness = createHarness();
    });

    async function verifyBeforeAndAfterTrial(willRenew: boolean) {
        const token = await harness.startTrial({willRenew});
        const before = await harness.verifier.verifyPurchase(token);
        harness.advanceTime(14 * DAY_MS);
        return {before: before!, after: (await harness.verifier.verifyPurchase(token))!};
    }

    it('returns null for a token that the store did not issue', async () => {
        expect(await harness.verifier.verifyPurchase('invented')).toBeNull();
    });

    it('reports a trial that ends after 14 days', async () => {
        const expiresAt = harness.getNow() + 14 * DAY_MS;

        expect((await verifyBeforeAndAfterTrial(true)).before).toMatchObject({isTrial: true, expiresAt});
    });

    it('reports a paid period after the trial', async () => {
        const {after} = await verifyBeforeAndAfterTrial(true);

        expect(after.isTrial).toBe(false);
        expect(after.expiresAt).toBeGreaterThan(harness.getNow());
    });

    it('keeps the purchaseId across a renewal', async () => {
        const {before, after} = await verifyBeforeAndAfterTrial(true);

        expect(after.purchaseId).toBe(before.purchaseId);
    });

    it('does not extend a cancelled subscription', async () => {
        const {before, after} = await verifyBeforeAndAfterTrial(false);

        expect(after).toMatchObject({willRenew: false, expiresAt: before.expiresAt});
    });
}
