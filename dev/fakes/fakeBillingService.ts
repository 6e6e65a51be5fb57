import AsyncStorage from '@react-native-async-storage/async-storage';
import type {BillingService, StorePurchase} from '../../src/platform/BillingService';
import type {Navigator} from '../../src/platform/Navigator';
import type {Backend} from '../../src/services/backend';
import {createFakePurchaseToken, FAKE_PLANS} from './fakePurchaseToken';
import {FakeStoreSheet} from './FakeStoreSheet';
import {createOverlayPresenter} from './presentOverlay';

/** Each test login has its own store account, whose latest purchase is kept on the device. */
export function createFakeBillingService(navigator: Navigator, backend: Backend): BillingService {
    const presentSheet = createOverlayPresenter(navigator, 'Dev/StoreSheet', FakeStoreSheet);
    const getStorageKey = (): string => `fakeStore:${backend.auth.currentUser?.uid}`;

    async function readPurchase(): Promise<StorePurchase | null> {
        const purchaseToken = await AsyncStorage.getItem(getStorageKey());
        return purchaseToken ? {purchaseToken} : null;
    }

    return {
        getPlans: async () => FAKE_PLANS,
        async purchase(planId) {
            const plan = FAKE_PLANS.find(({id}) => id === planId);
            const outcome = plan ? await presentSheet(plan) : 'failed';
            if (outcome === 'failed' || outcome === 'cancelled') {
                return {status: outcome};
            }
            const purchaseId = Math.random().toString(36).slice(2);
            const purchaseToken = createFakePurchaseToken({purchaseId, planId, willRenew: outcome === 'renews'});
            await AsyncStorage.setItem(getStorageKey(), purchaseToken);
            return {status: 'purchased', purchaseToken};
        },
        restore: readPurchase,
        entitlement: readPurchase,
    };
}
