import {APPROVED_CARD} from '../../dev/functions/fakePaymentGateway';
import {createApplication} from '../../dev/seed/applicants';
import {createMember} from '../../dev/seed/builders';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, launchApp, press, typeText} from '../support/testApp';

const server = setUpEmulatorServer();

it('offers to add a card once the saved one is removed', async () => {
    const {id} = await createMember(server);
    await server.paymentGateway.setSavedCard(id, APPROVED_CARD);
    const app = await launchApp({userId: id});
    await app.open('Profile/Payments');

    await press('Remove card');
    await press('Remove');

    expect(await findText('Add a card')).toBeOnTheScreen();
});

it('asks before discarding typed ID details', async () => {
    const userId = await createApplication(server, {step: 'identity'});
    await launchApp({userId, platform: {imagePicker: {pickImage: async () => ({status: 'denied'})}}});
    await press('Take a photo');
    await press('Enter the details by hand');
    await typeText('ID number', 'S12345678');

    await press('Use a photo instead');

    expect(await findText('Discard these details?')).toBeOnTheScreen();
});
