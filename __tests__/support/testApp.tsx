import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, cleanup, fireEvent, render, screen, waitFor, within} from '@testing-library/react-native';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signOut} from 'firebase/auth';
import {setLogLevel, terminate, waitForPendingWrites} from 'firebase/firestore';
import {AppState} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';
import {createEmulatorBackend, signInWithoutCode} from '../../dev/emulatorBackend';
import {LOOPBACK_HOST} from '../../dev/environment';
import {DrawnAreaMap} from '../../dev/fakes/DrawnAreaMap';
import {createFakeBillingService} from '../../dev/fakes/fakeBillingService';
import {createFakeDevice, type FakeDeviceState} from '../../dev/fakes/fakeDevice';
import {createFakeDeviceServices} from '../../dev/fakes/fakeDeviceServices';
import {createFakePaymentSheet} from '../../dev/fakes/fakePaymentSheet';
import {TextDateTimePicker} from '../../dev/fakes/TextDateTimePicker';
import {getPortOffset} from '../../dev/stack/runScript';
import type {RouteArguments, RouteName} from '../../src/navigation/routes';
import {createNativeNavigator} from '../../src/platform/native/nativeNavigator';
import type {Platform} from '../../src/platform/Platform';
import {startApp, type RunningApp} from '../../src/startApp';

interface LaunchOptions {
    /** Null launches signed out. */
    userId: string | null;
    device?: Partial<FakeDeviceState>;
    platform?: Partial<Platform>;
}

const CONTROL_ROLE = /^(button|tab|radio|checkbox|link)$/;

let stopCurrentApp: (() => Promise<void>) | undefined;

setLogLevel('silent');

afterEach(async () => {
    await stopCurrentApp?.();
    await AsyncStorage.clear();
});

/** The mock keeps its layout between renders, so the previous launch's screens are replaced first. */
function resetNavigationMock() {
    mockNativeComponents();
    Navigation.registerComponent('Blank', () => () => null);
    void Navigation.dismissAllModals();
    void Navigation.dismissAllOverlays();
    void Navigation.setRoot({root: {component: {name: 'Blank'}}});
}

/** Queries of the visible screen only; covered screens stay mounted. */
export function getVisibleScreen() {
    return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

/** Polls `query` until it has a match. A `getBy` query would print the whole tree on every miss, which is slow. */
function waitForMatches<Match>(description: string, query: () => Match[]) {
    return waitFor(() => {
        const matches = query();
        if (matches.length === 0) {
            throw new Error(`Found no ${description}`);
        }
        return matches;
    });
}

/** Waits for `text` on the visible screen. Use `screen.findByText` for a toast or the payment sheet. */
export async function findText(text: string | RegExp) {
    return (await waitForMatches(`text=${text}`, () => getVisibleScreen().queryAllByText(text)))[0]!;
}

/** Waits for an enabled control and presses it. Of several matches it takes the last, which is the topmost. */
export async function press(name: string | RegExp) {
    const controls = await waitForMatches(`enabled control with name=${name}`, () =>
        screen.queryAllByRole(CONTROL_ROLE, {name, disabled: false}),
    );
    fireEvent.press(controls.at(-1)!);
}

export async function pressTab(label: string) {
    const [tab] = await waitForMatches(`tab with label=${label}`, () =>
        getVisibleScreen().queryAllByTestId(`tab-${label}`),
    );
    fireEvent.press(tab!);
}

export async function typeText(label: string, text: string) {
    const fields = await waitForMatches(`field with label=${label}`, () =>
        getVisibleScreen().queryAllByLabelText(label),
    );
    fireEvent.changeText(fields.at(-1)!, text);
}

/** Renders the phone's screens through react-native-navigation's mock. Launching again acts as a restart. */
export async function launchApp({userId, device: deviceState, platform: overrides}: LaunchOptions) {
    await stopCurrentApp?.();
    resetNavigationMock();
    const backend = createEmulatorBackend(inMemoryPersistence, LOOPBACK_HOST, getPortOffset());
    const device = createFakeDevice();
    device.setState(deviceState ?? {});
    await (userId ? signInWithoutCode(backend, userId) : signOut(backend.auth));

    let app!: RunningApp;
    function startTestApp() {
        const navigator = createNativeNavigator();
        app = startApp({
            ...createFakeDeviceServices(device),
            backend,
            navigator,
            imagePicker: {pickImage: async () => ({status: 'cancelled'})},
            paymentSheet: createFakePaymentSheet(navigator, backend),
            billing: createFakeBillingService(navigator, backend),
            AreaMap: DrawnAreaMap,
            DateTimePicker: TextDateTimePicker,
            ...overrides,
        });
    }
    render(<ApplicationMock entryPoint={startTestApp} />);
    stopCurrentApp = async () => {
        stopCurrentApp = undefined;
        app.stop();
        cleanup();
        if (device.getState().isOnline) {
            await waitForPendingWrites(backend.firestore);
        }
        await terminate(backend.firestore);
        await deleteApp(backend.auth.app);
    };
    await waitFor(() => expect(app.client.session.getState().status).toBe(userId ? 'signedIn' : 'signedOut'));

    return {
        ...app,
        device,
        open: <Name extends RouteName>(...route: RouteArguments<Name>) => act(async () => app.router.open(...route)),
        setDevice: (state: Partial<FakeDeviceState>) => act(async () => device.setState(state)),
        returnToForeground: () =>
            act(async () =>
                jest
                    .mocked(AppState.addEventListener)
                    .mock.calls.findLast(([type]) => type === 'change')![1]('active'),
            ),
    };
}
