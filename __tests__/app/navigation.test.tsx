import {act, screen} from '@testing-library/react-native';
import {createMember} from '../../dev/seed/builders';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, launchApp, press} from '../support/testApp';

const server = setUpEmulatorServer();

beforeEach(() => createMember(server, {id: 'dana'}));

it('opens one screen for a double tap', async () => {
    const app = await launchApp({userId: 'dana'});
    const open = jest.spyOn(app.client.platform.navigator, 'open');

    await act(async () => {
        app.router.open('Discover/Saved');
        app.router.open('Discover/Saved');
    });

    await findText('Nothing saved yet.');
    expect(open).toHaveBeenCalledTimes(1);
});

it('closes an open sheet before it opens a link', async () => {
    const app = await launchApp({userId: 'dana'});
    await press('Any date');
    await findText('Pick a day');

    await act(async () => app.router.openLink('payments/all'));

    await findText('Payments');
    expect(screen.queryByText('Pick a day', {includeHiddenElements: true})).toBeNull();
});
