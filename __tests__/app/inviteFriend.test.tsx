import {waitFor} from '@testing-library/react-native';
import type {FakeDeviceState} from '../../dev/fakes/fakeDevice';
import {createMember} from '../../dev/seed/builders';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, getVisibleScreen, launchApp, press, typeText} from '../support/testApp';

const server = setUpEmulatorServer();

async function openContacts(device: Partial<FakeDeviceState> = {}) {
    const member = await createMember(server);
    const app = await launchApp({userId: member.id, device});
    await app.open('Community/InviteFriend');
    await press('Choose from contacts');
    return app;
}

it('emails the chosen one of a contact’s two addresses', async () => {
    await openContacts();
    await press(/Carmen Ruiz/);
    await press(/c\.ruiz@work\.example/);

    await press('Send invitation');

    await waitFor(async () => expect(await server.listInbox()).toMatchObject([{to: 'c.ruiz@work.example'}]));
});

it('asks for the email of a contact who has none', async () => {
    await openContacts();
    await press(/Eli Navarro/);
    await typeText('Email', 'Eli@Example.com');

    await press('Use this email');

    await waitFor(() => expect(getVisibleScreen().getByLabelText('Email')).toHaveDisplayValue('eli@example.com'));
});

it('lists the contacts after the member allows access in Settings', async () => {
    const app = await openContacts({deniedPermissions: ['contacts']});
    await press('Open Settings');

    await app.setDevice({deniedPermissions: []});
    await app.returnToForeground();

    expect(await findText('Ann Lindqvist')).toBeOnTheScreen();
});
