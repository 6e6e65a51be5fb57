import {act, fireEvent, render, screen, waitFor, within} from '@testing-library/react-native';
import {BackHandler, Text} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';
import type {Destination, Navigator} from '../Navigator';
import {createNativeNavigator} from './nativeNavigator';

let navigator: Navigator;
const screenIds = new Map<string, string>();

function createDestination(label: string, presentation: 'push' | 'modal' = 'push'): Destination {
    return {name: 'Labelled', params: {label}, options: {title: null, presentation, hasLightStatusBar: false}};
}

const getScreenId = (label: string) => screenIds.get(label)!;
const open = (label: string, presentation?: 'modal') =>
    act(() => navigator.open(createDestination(label, presentation)));
const close = (label: string) => act(() => navigator.close(getScreenId(label)));
const getVisibleScreen = () => within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
const getVisibleLabel = () => getVisibleScreen().getByTestId('label').props.children;
const pressAndroidBack = () => jest.mocked(BackHandler.addEventListener).mock.lastCall![1]({} as never);

beforeEach(async () => {
    jest.restoreAllMocks();
    jest.spyOn(BackHandler, 'addEventListener');
    mockNativeComponents();
    navigator = createNativeNavigator();
    navigator.registerScreen('Labelled', () => ({screenId, params}) => {
        const {label} = params as {label: string};
        screenIds.set(label, screenId);
        return <Text testID="label">{label}</Text>;
    });
    await navigator.setTabRoot(
        ['First', 'Second'].map(label => ({label, icon: 1, destination: createDestination(label)})),
        0,
    );
    render(<ApplicationMock entryPoint={() => undefined} />);
});

it('opens a screen in the tab that the member selected', async () => {
    fireEvent.press(getVisibleScreen().getByTestId('tab-Second'));

    await open('Detail');

    expect(getVisibleLabel()).toBe('Detail');
});

it('keeps the top screen when a covered one closes', async () => {
    await open('Covered');
    await open('Top');

    await close('Covered');

    expect(getVisibleLabel()).toBe('Top');
});

it('skips a closed screen when the member goes back', async () => {
    await open('Covered');
    await open('Top');
    await close('Covered');

    await act(() => Navigation.pop(getScreenId('Top')));

    await waitFor(() => expect(getVisibleLabel()).toBe('First'));
});

it('ignores a request to close a screen that the member has already left', async () => {
    await open('Earlier');
    await act(() => Navigation.pop(getScreenId('Earlier')));
    await open('Later');

    await close('Earlier');

    expect(getVisibleLabel()).toBe('Later');
});

it('ignores a request to close a root screen', async () => {
    await close('First');

    expect(getVisibleLabel()).toBe('First');
});

it.each(['push', 'modal'] as const)('replaces a modal with a %s screen', async presentation => {
    await open('Checkout', 'modal');

    await act(() => navigator.replace(getScreenId('Checkout'), createDestination('Ticket', presentation)));

    expect(getVisibleLabel()).toBe('Ticket');
});

it('opens a screen in the tab after the member has dismissed a modal', async () => {
    await open('Checkout', 'modal');
    await act(() => Navigation.dismissModal(getScreenId('Checkout')));

    await open('Detail');

    expect(getVisibleLabel()).toBe('Detail');
});

it('dismisses modals before it sets a new root', async () => {
    const dismissAllModals = jest.spyOn(Navigation, 'dismissAllModals');
    await open('Checkout', 'modal');

    await act(() => navigator.setRoot(createDestination('Welcome')));

    expect(dismissAllModals).toHaveBeenCalledTimes(1);
});

it('closes modals and pushed screens when it selects a tab', async () => {
    await open('Detail');
    await open('Checkout', 'modal');

    await act(() => navigator.selectTab(0));

    expect(getVisibleLabel()).toBe('First');
});

it('gives Android back to a root screen that intercepts it', () => {
    const listener = jest.fn();
    navigator.onScreenEvent(getScreenId('First'), listener);
    navigator.updateScreen(getScreenId('First'), {isBackIntercepted: true});

    expect(pressAndroidBack()).toBe(true);
    expect(listener).toHaveBeenCalledWith('back');
});

it('leaves Android back to the system when only a covered screen intercepts it', async () => {
    navigator.updateScreen(getScreenId('First'), {isBackIntercepted: true});
    await open('Detail');

    expect(pressAndroidBack()).toBe(false);
});

it('rejects an unanswered command at the next launch', async () => {
    jest.spyOn(Navigation, 'push').mockReturnValue(new Promise(() => undefined));
    const command = navigator.open(createDestination('Detail'));

    navigator.onLaunch(() => undefined);

    await expect(command).rejects.toThrow('aborted by a new launch');
});
