import {createChef} from '../../dev/seed/builders';
import {createDraftMenu} from '../../dev/seed/dinnerBuilders';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, getVisibleScreen, launchApp, press, pressTab} from '../support/testApp';

const server = setUpEmulatorServer();

it('acceptance check 2: a chef with 1 approved certification cannot publish a menu', async () => {
    const chef = await createChef(server, {certifications: [{type: 'foodProtectionManager', expiresOn: null}]});
    await createDraftMenu(server, chef.id);
    await launchApp({userId: chef.id});
    await pressTab('Work');
    await press('Menus');
    await press(/Sunday Supper/);

    await press('Publish');

    expect(await findText('4 approved certifications required.')).toBeOnTheScreen();
    expect(getVisibleScreen().getAllByText('Still needed')).toHaveLength(3);
});
