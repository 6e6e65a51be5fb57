import {waitFor} from '@testing-library/react-native';
import {createChef, createMember} from '../../dev/seed/builders';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {getVisibleScreen, launchApp} from '../support/testApp';

const server = setUpEmulatorServer();

it('shows a member no Work tab', async () => {
    const member = await createMember(server);

    await launchApp({userId: member.id});

    await waitFor(() => getVisibleScreen().getByTestId('tab-Bookings'));
    expect(getVisibleScreen().queryByTestId('tab-Work')).toBeNull();
});

it('adds the Work tab without a restart when a member becomes a chef', async () => {
    const member = await createMember(server);
    await launchApp({userId: member.id});

    await createChef(server, {id: member.id});

    expect(await waitFor(() => getVisibleScreen().getByTestId('tab-Work'))).toBeOnTheScreen();
});
