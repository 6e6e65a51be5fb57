import type {Clock} from '../../functions/src/core/context';
import type {PurchaseVerifier} from '../../functions/src/pantry/PurchaseVerifier';
import type {FakeState} from './fakeState';

export function createFakePurchaseVerifier(_store: FakeState, _clock: Clock): PurchaseVerifier {
    return {verifyPurchase: async () => null};
}
