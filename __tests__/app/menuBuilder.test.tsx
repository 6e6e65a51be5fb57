import {screen, waitFor} from '@testing-library/react-native';
import {createChef} from '../../dev/seed/builders';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, getVisibleScreen, launchApp, press, typeText} from '../support/testApp';

const server = setUpEmulatorServer();

let chefId: string;
beforeEach(async () => {
    chefId = (await createChef(server)).id;
});

/** Starts the app, or restarts it, and opens a new menu. */
async function launchBuilder() {
    const app = await launchApp({userId: chefId});
    await app.open('Work/MenuBuilder');
    await findText('Courses');
    return app;
}

it('restores an unsaved menu and its dish after a restart', async () => {
    await launchBuilder();
    await typeText('Menu title', 'Winter Greens');
    await press('Add a dish');
    await typeText('Dish name', 'Braised leeks');

    await launchBuilder();

    expect(getVisibleScreen().getByDisplayValue('Winter Greens')).toBeOnTheScreen();
    expect(await findText('Braised leeks')).toBeOnTheScreen();
});

it('starts blank after the previous menu was saved', async () => {
    await launchBuilder();
    await typeText('Menu title', 'Winter Greens');
    await press('Save draft');
    await screen.findByText('Menu saved.');

    await launchBuilder();

    expect(getVisibleScreen().queryByDisplayValue('Winter Greens')).toBeNull();
});

it('disables saving while offline', async () => {
    const app = await launchBuilder();

    await app.setDevice({isOnline: false});

    await waitFor(() => expect(getVisibleScreen().getByRole('button', {name: 'Save draft'})).toBeDisabled());
});
