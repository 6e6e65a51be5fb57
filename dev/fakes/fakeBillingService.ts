import type {BillingService} from '../../src/platform/BillingService';
import type {Navigator} from '../../src/platform/Navigator';
import type {Backend} from '../../src/services/backend';

export function createFakeBillingService(_navigator: Navigator, _backend: Backend): BillingService | null {
    return null;
}
