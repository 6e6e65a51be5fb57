import {act, screen, waitFor} from '@testing-library/react-native';
import {approveApplicant} from '../../dev/functions/applicants';
import {createApplication, renderSpecimenPhoto} from '../../dev/seed/applicants';
import {createConfirmedBooking, createInvitations} from '../../dev/seed/bookingBuilders';
import {createChef, createEvent, createMember} from '../../dev/seed/builders';
import {rejectIdentity} from '../../functions/src/membership/backOffice/applicants';
import {suspendMember} from '../../functions/src/membership/backOffice/members';
import type {ImagePickerService} from '../../src/platform/ImagePickerService';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, getVisibleScreen, launchApp, press, pressTab, typeText} from '../support/testApp';

const server = setUpEmulatorServer();
const staff = {...server, operator: 'test'};

function createImagePicker(bytes: Buffer): ImagePickerService {
    return {
        pickImage: async () => ({
            status: 'picked',
            image: {uri: 'file:///photo.jpg', base64: bytes.toString('base64')},
        }),
    };
}

it('acceptance check 1: a new phone number completes onboarding, sees "Pending" and cannot buy', async () => {
    const event = await createEvent(server, await createChef(server));
    const app = await launchApp({
        userId: null,
        platform: {imagePicker: createImagePicker(await renderSpecimenPhoto())},
    });

    await typeText('Phone number', '6175550142');
    await press('Text me a code');
    const code = await waitFor(async () => (await server.listInbox())[0]!.text.match(/\d{6}/)![0]);
    await typeText('6-digit code', code);
    await typeText('Full name', 'Renée O’Connor');
    await press('Massachusetts');
    await typeText('ZIP code', '02139');
    await press('Continue');
    await press('I’ve read and agree to all three');
    await typeText('Signature', "renee o'connor");
    await press('Sign and continue');
    await press('Take a photo');
    await press('Use this photo');

    expect(await findText('Pending')).toBeOnTheScreen();
    await app.open('Discover/Event', {eventId: event.id});
    expect(await screen.findByRole('button', {name: 'Buy seats'})).toBeDisabled();
});

it('resumes at the ID step and takes typed details when the camera is denied', async () => {
    const userId = await createApplication(server, {step: 'identity'});
    await launchApp({userId, platform: {imagePicker: {pickImage: async () => ({status: 'denied'})}}});

    await press('Take a photo');
    await press('Enter the details by hand');
    await typeText('ID number', 'S12345678');
    await typeText('Date of birth', '4/23/1988');
    await press('Send for review');

    expect(await findText('Pending')).toBeOnTheScreen();
});

it('explains that a file is not a photo', async () => {
    const userId = await createApplication(server, {step: 'identity'});
    await launchApp({userId, platform: {imagePicker: createImagePicker(Buffer.from('%PDF-1.7'))}});

    await press('Choose a photo');
    await press('Use this photo');

    expect(await findText('We couldn’t read that file as a photo. Use a JPEG or PNG.')).toBeOnTheScreen();
});

it('lets an applicant retake an ID that was rejected while they watched', async () => {
    const userId = await createApplication(server, {idKind: 'details'});
    await launchApp({userId, platform: {imagePicker: createImagePicker(await renderSpecimenPhoto())}});

    await rejectIdentity(staff, userId, 'Glare hides the date.');
    await findText('Glare hides the date.');
    await press('Retake your ID');
    await press('Take a photo');
    await press('Use this photo');

    expect(await findText('In review')).toBeOnTheScreen();
});

it('returns an invited applicant to their invitation when they are approved', async () => {
    const [host, chef] = await Promise.all([createMember(server), createChef(server)]);
    const proposal = await createConfirmedBooking(server, {hostId: host.id, chefId: chef.id, title: 'Harvest Supper'});
    const [invitation] = await createInvitations(server, proposal, [{name: 'Paula', email: 'paula@example.com'}]);
    const app = await launchApp({userId: await createApplication(server, {id: 'paula', idKind: 'details'})});
    await act(async () => app.router.openLink(`invitation/${invitation!.id}`));
    await findText('Pending');

    await approveApplicant(server, 'paula');

    expect(await findText('Harvest Supper')).toBeOnTheScreen();
});

it('shows a member only their status as soon as they are suspended', async () => {
    const {id} = await createMember(server);
    await launchApp({userId: id});

    await suspendMember(staff, id, 'Spam');

    await findText('hello@tableleaf.example');
    expect(getVisibleScreen().queryByTestId('tab-Discover')).toBeNull();
});

it('shows a saved name in Profile', async () => {
    await launchApp({userId: (await createMember(server)).id});

    await pressTab('Profile');
    await press('Edit profile');
    await typeText('Full name', 'Dana Park');
    await press('Save profile');

    expect(await findText('Dana Park')).toBeOnTheScreen();
});

it('deletes the sign-in account and returns to Welcome', async () => {
    const {id} = await createMember(server);
    await launchApp({userId: id});

    await pressTab('Profile');
    await press('Delete account');
    await press('Delete my account');
    await press('Delete permanently');

    await findText('Text me a code');
    await expect(server.auth.getUser(id)).rejects.toMatchObject({code: 'auth/user-not-found'});
});
