import {screen, waitFor} from '@testing-library/react-native';
import {createAcceptedBooking, createConfirmedBooking, listInvitations} from '../../dev/seed/bookingBuilders';
import {createChef, createMember} from '../../dev/seed/builders';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, getVisibleScreen, launchApp, press} from '../support/testApp';

const server = setUpEmulatorServer();

const PARTIES = {hostId: 'host', chefId: 'chef'};

const findDepositStep = (checked: boolean) =>
    waitFor(() => getVisibleScreen().getByRole('checkbox', {name: /^Deposit/, checked}));

async function findEmailText(to: string) {
    return waitFor(async () => {
        const message = (await server.listInbox()).find(candidate => candidate.to === to);
        expect(message).toBeDefined();
        return message!.text;
    });
}

beforeEach(() => Promise.all([createMember(server, {id: 'host'}), createChef(server, {id: 'chef'})]));

it('acceptance check 5: Deposit is unchecked until the payment succeeds', async () => {
    const {id: proposalId} = await createAcceptedBooking(server, PARTIES);
    const app = await launchApp({userId: 'host'});
    await app.open('Proposals/Detail', {proposalId});
    expect(await findDepositStep(false)).toBeOnTheScreen();

    await press('Pay $250 deposit');
    await press('Agree and pay $250.00');
    await press('Confirm $250.00');

    expect(await findDepositStep(true)).toBeOnTheScreen();
});

it('acceptance check 6: picking 2 contacts fills in their emails and sends 2 invitations', async () => {
    const {id: proposalId} = await createConfirmedBooking(server, PARTIES);
    const app = await launchApp({userId: 'host'});
    await app.open('Proposals/Detail', {proposalId});
    await press('Finalize guest list');

    await press('Choose from contacts');
    await press(/Ann Lindqvist/);
    await press(/Bo Tran/);
    await press('Add 2 contacts');
    expect(await findText('ann@example.com')).toBeOnTheScreen();
    expect(await findText('bo@example.com')).toBeOnTheScreen();
    await press('Send 2 invitations');

    await screen.findByText('2 invitations sent.');
    expect(await findEmailText('ann@example.com')).toContain('Invitation code');
    expect(await findEmailText('bo@example.com')).toContain('Invitation code');
});

it('opens an emailed invitation once its applicant becomes a member, and takes their share', async () => {
    const {id: proposalId} = await createConfirmedBooking(server, PARTIES);
    await server.call('host', 'inviteGuests', {proposalId, guests: [{name: '', email: 'ann@example.com'}]});
    const [url] = /http\S+invitation\/\w+/.exec(await findEmailText('ann@example.com'))!;
    const phoneOnlyAccount = {id: 'ann', email: null, phone: '+16175550123'};
    await createMember(server, {...phoneOnlyAccount, membership: 'pending'});
    await launchApp({userId: 'ann', device: {incomingLink: {url}}});

    await createMember(server, phoneOnlyAccount);
    await press('Accept and pay $85.00');
    await press('Confirm $85.00');

    await waitFor(async () =>
        expect(await listInvitations(server, proposalId)).toMatchObject([{guestId: 'ann', status: 'paid'}]),
    );
});
