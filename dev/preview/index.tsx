import {browserSessionPersistence} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import {signOutMember} from '../../src/services/session';
import {startApp} from '../../src/startApp';
import type {Session} from '../../src/stores/sessionStore';
import {createEmulatorBackend, signInWithoutCode} from '../emulatorBackend';
import {LOOPBACK_HOST} from '../environment';
import {DrawnAreaMap} from '../fakes/DrawnAreaMap';
import {createFakeBillingService} from '../fakes/fakeBillingService';
import {createFakeDevice} from '../fakes/fakeDevice';
import {createFakeDeviceServices} from '../fakes/fakeDeviceServices';
import {createFakePaymentSheet} from '../fakes/fakePaymentSheet';
import {TextDateTimePicker} from '../fakes/TextDateTimePicker';
import {createFileImagePicker} from './fileImagePicker';
import {loadFonts} from './loadFonts';
import {Phone} from './Phone';
import './previewHandle';
import {createPreviewNavigator, getVisibleScreen} from './previewNavigator';

async function startPreview(): Promise<void> {
    await loadFonts();
    const portOffset = Number(new URLSearchParams(window.location.search).get('portOffset'));
    const backend = createEmulatorBackend(browserSessionPersistence, LOOPBACK_HOST, portOffset);
    const device = createFakeDevice();
    const navigator = createPreviewNavigator();
    const {client, router} = startApp({
        ...createFakeDeviceServices(device),
        backend,
        navigator,
        imagePicker: createFileImagePicker(device),
        paymentSheet: createFakePaymentSheet(navigator, backend),
        billing: createFakeBillingService(navigator, backend),
        AreaMap: DrawnAreaMap,
        DateTimePicker: TextDateTimePicker,
    });
    createRoot(document.getElementById('root') as HTMLElement).render(<Phone navigator={navigator} />);

    async function waitForSession(status: Session['status']): Promise<void> {
        do {
            await new Promise(resolve => setTimeout(resolve, 20));
        } while (client.session.getState().status !== status);
    }

    window.tableleaf = {
        client,
        router,
        device,
        getVisibleRoute: () => getVisibleScreen(navigator.store.getState())?.name,
        async switchUser(userId) {
            await signOutMember(client);
            await waitForSession('signedOut');
            if (userId) {
                await signInWithoutCode(backend, userId);
                await waitForSession('signedIn');
            }
        },
    };
}

void startPreview();
