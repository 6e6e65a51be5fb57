import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, waitFor} from '@testing-library/react-native';
import {beforeAuthStateChanged} from 'firebase/auth';
import {createChef, createEvent, createMember} from '../../dev/seed/builders';
import {signOutMember} from '../../src/services/session';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, getVisibleScreen, launchApp, press, typeText} from '../support/testApp';

const server = setUpEmulatorServer();

afterEach(() => jest.restoreAllMocks());

async function requestCode() {
    await typeText('Phone number', '6175550123');
    await press('Text me a code');
    await findText('Check your texts.');
    const [sms] = await server.listInbox();
    return /\d{6}/.exec(sms!.text)![0];
}

it('signs in with a pasted code, submitted once', async () => {
    await createMember(server, {phone: '+16175550123'});
    await launchApp({userId: null});
    const code = await requestCode();
    const fetchSpy = jest.spyOn(global, 'fetch');

    await typeText('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    await findText('Discover');
    expect(fetchSpy.mock.calls.filter(([url]) => String(url).endsWith('/verifyCode'))).toHaveLength(1);
});

it('shows the remaining attempts after a wrong code', async () => {
    await launchApp({userId: null});
    const code = await requestCode();

    await typeText('6-digit code', code === '000000' ? '111111' : '000000');

    expect(await findText('That code isn’t right. 4 attempts left.')).toBeOnTheScreen();
});

it('keeps the number and recovers when the function was unreachable', async () => {
    await launchApp({userId: null});
    await typeText('Phone number', '6175550123');
    jest.spyOn(global, 'fetch').mockRejectedValueOnce(new TypeError('Network request failed'));
    await press('Text me a code');
    await findText('We couldn’t reach Tableleaf. Check your connection and try again.');
    expect(getVisibleScreen().getByDisplayValue('(617) 555-0123')).toBeOnTheScreen();

    await press('Try again');

    expect(await findText('Check your texts.')).toBeOnTheScreen();
});

it('signs in on a retry when Firebase Auth failed after the code was accepted', async () => {
    await createMember(server, {phone: '+16175550123'});
    const {client} = await launchApp({userId: null});
    const code = await requestCode();
    beforeAuthStateChanged(
        client.platform.backend.auth,
        jest.fn().mockRejectedValueOnce(new Error('Injected failure')),
    );
    await typeText('6-digit code', code);
    await findText('We couldn’t reach Tableleaf. Check your connection and try again.');

    await press('Try again');

    expect(await findText('Discover')).toBeOnTheScreen();
});

it('leaves nothing of the member on the device after sign-out', async () => {
    await createEvent(server, await createChef(server));
    const member = await createMember(server);
    const {client} = await launchApp({userId: member.id});
    await findText('Sunday Supper');

    await act(() => signOutMember(client));

    await findText('There’s room at the table.');
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});
