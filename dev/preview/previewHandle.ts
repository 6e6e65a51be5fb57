import type {Router} from '../../src/navigation/router';
import type {Client} from '../../src/services/client';
import type {FakeDevice} from '../fakes/fakeDevice';

/** What the phone page exposes to the preview panel, the screenshot script and browser tests. */
export interface PreviewHandle {
    client: Client;
    router: Router;
    device: FakeDevice;
    /** Signs out, then signs in as `userId` unless it is null. Resolves once the new root is shown. */
    switchUser(userId: string | null): Promise<void>;
    getVisibleRoute(): string | undefined;
}

declare global {
    interface Window {
        tableleaf: PreviewHandle;
    }
}
