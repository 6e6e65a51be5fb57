import {activateMembership} from '../../../functions/src/membership/activateMembership';
import {
    approveIdentity,
    recordBackgroundCheck,
    rejectIdentity,
} from '../../../functions/src/membership/backOffice/applicants';
import type {OperatorContext} from '../../../functions/src/membership/backOffice/auditLog';
import {suspendMember} from '../../../functions/src/membership/backOffice/members';
import type {PhonePage} from '../../browser/PhonePage';
import {APPROVED_CARD} from '../../functions/fakePaymentGateway';
import {createApplication, renderSpecimenPhoto} from '../../seed/applicants';
import type {SeedContext} from '../../seed/seedContext';
import {blockFirestoreRequests} from '../networkFaults';
import type {Scene} from '../scene';

type Prepare = NonNullable<Scene['prepare']>;

function toOperatorContext(server: SeedContext): OperatorContext {
    return {...server, operator: 'screenshots'};
}

/** A scene of a new applicant who has stopped at `application.step`. */
function defineApplicantScene(
    name: string,
    route: Scene['route'],
    application: Parameters<typeof createApplication>[1],
    prepare: (phone: PhonePage, server: SeedContext, userId: string) => Promise<unknown>,
): Scene {
    const prepareApplicant: Prepare = async (phone, server) => {
        const userId = await createApplication(server, {name: 'Renée O’Connor', ...application});
        await phone.switchUser(userId);
        await prepare(phone, server, userId);
    };
    return {name, route, userId: null, prepare: prepareApplicant};
}

/** A scene that taps `controlNames` in turn, starting on the Profile tab. */
function defineProfileScene(name: string, route: Scene['route'], userId: string, ...controlNames: RegExp[]): Scene {
    const prepare: Prepare = async phone => {
        await phone.tapTab('Profile');
        for (const controlName of controlNames) {
            await phone.tap(controlName);
        }
    };
    return {name, route, userId, prepare};
}

export const membershipScenes: Scene[] = [
    defineApplicantScene('join-profile', 'Onboarding/Flow', {step: 'profile'}, async phone => {
        await phone.fill('Full name', 'Renée O’Connor');
        await phone.tap('Massachusetts');
        await phone.fill('ZIP code', '02906');
        await phone.tap('Continue');
        await phone.waitForText(/That ZIP code is in Rhode Island/);
    }),
    defineApplicantScene('join-agreements', 'Onboarding/Flow', {step: 'agreements'}, async phone => {
        await phone.tap(/read and agree/);
        await phone.fill('Signature', "Renee O'Connor");
    }),
    defineApplicantScene('join-agreement-text', 'Onboarding/Agreement', {step: 'agreements'}, phone =>
        phone.tap(/Membership Terms/),
    ),
    defineApplicantScene('join-id', 'Onboarding/Flow', {step: 'identity'}, phone =>
        phone.waitForText('Verify your ID'),
    ),
    defineApplicantScene('join-id-preview', 'Onboarding/Flow', {step: 'identity'}, async phone => {
        await phone.pickImage('Take a photo', await renderSpecimenPhoto());
        await phone.waitForText('Can you read it?');
    }),
    defineApplicantScene('join-id-camera-denied', 'Onboarding/Flow', {step: 'identity'}, async phone => {
        await phone.setDevice({deniedPermissions: ['camera']});
        await phone.tap('Take a photo');
    }),
    defineApplicantScene('join-id-details-offline', 'Onboarding/Flow', {step: 'identity'}, async phone => {
        await phone.setDevice({deniedPermissions: ['camera']});
        await phone.tap('Take a photo');
        await phone.tap('Enter the details by hand');
        await phone.setDevice({isOnline: false});
    }),
    defineApplicantScene('join-certificates', 'Onboarding/Flow', {step: 'certificates', role: 'chef'}, async phone => {
        await phone.tap(/Food Protection Manager/);
        await phone.pickImage('Take a photo', await renderSpecimenPhoto());
        await phone.tap('It doesn’t expire');
        await phone.tap('Send for review');
        await phone.waitForText('In review');
    }),
    {name: 'status-pending', route: 'Onboarding/Status', userId: 'paula'},
    defineApplicantScene('status-id-rejected', 'Onboarding/Status', {}, async (phone, server, userId) => {
        await rejectIdentity(
            toOperatorContext(server),
            userId,
            'Glare hides your date of birth. Try again away from the window.',
        );
        await phone.waitForText('What went wrong');
    }),
    defineApplicantScene('retake-id', 'Onboarding/RetakeId', {}, async (phone, server, userId) => {
        await rejectIdentity(toOperatorContext(server), userId, 'The photo is blurry.');
        await phone.tap('Retake your ID');
    }),
    defineApplicantScene(
        'status-awaiting-certificate',
        'Onboarding/Status',
        {role: 'chef'},
        async (phone, server, userId) => {
            await approveIdentity(toOperatorContext(server), userId);
            await recordBackgroundCheck(toOperatorContext(server), userId, {result: 'clear', reason: null});
            await activateMembership(server, userId);
            await phone.waitForText('One certificate to go.');
        },
    ),
    defineApplicantScene('status-rejected', 'Onboarding/Status', {}, async (phone, server, userId) => {
        await recordBackgroundCheck(toOperatorContext(server), userId, {result: 'failed', reason: 'Sample'});
        await phone.waitForText('Not approved');
    }),
    {
        name: 'status-suspended',
        route: 'Onboarding/Status',
        userId: 'victor',
        async prepare(phone, server) {
            await suspendMember(toOperatorContext(server), 'victor', 'Sample');
            await phone.waitForText('Suspended');
        },
    },
    {
        name: 'membership-active',
        route: 'Onboarding/Membership',
        userId: 'nora',
        prepare: phone => phone.open('Onboarding/Membership'),
    },
    defineProfileScene('profile', 'Profile/Home', 'dana'),
    defineProfileScene('profile-chef', 'Profile/Home', 'ines'),
    defineProfileScene('profile-pending', 'Profile/Home', 'paula'),
    defineProfileScene('profile-sign-out', 'Profile/Home', 'alexandria', /^Sign out/),
    defineProfileScene('edit-profile', 'Profile/Edit', 'dana', /Edit profile/),
    defineProfileScene('home-address', 'Profile/HomeAddress', 'dana', /Home address/),
    defineProfileScene('allergies', 'Profile/Allergies', 'dana', /Allergies/),
    defineProfileScene('certificates', 'Profile/Certificates', 'leo', /Certificates/),
    defineProfileScene('become-a-chef', 'Profile/Certificates', 'nora', /Become a chef/),
    defineProfileScene('upload-certificate', 'Profile/UploadCertificate', 'leo', /Certificates/, /Food Permit/),
    {
        name: 'payments',
        route: 'Profile/Payments',
        userId: 'dana',
        async prepare(phone, server) {
            await server.paymentGateway.setSavedCard('dana', APPROVED_CARD);
            await phone.open('Profile/Payments');
            await phone.waitForText(/4242/);
        },
    },
    defineProfileScene('payment-receipt', 'Profile/Payments', 'dana', /Payments/, /Paid/),
    defineProfileScene('payments-empty', 'Profile/Payments', 'nora', /Payments/),
    defineProfileScene('signed-agreements', 'Profile/Agreements', 'dana', /Signed agreements/),
    defineProfileScene('about', 'Profile/About', 'dana', /About Tableleaf/),
    defineProfileScene('delete-account-blocked', 'Profile/DeleteAccount', 'dana', /Delete account/),
    defineProfileScene('delete-account', 'Profile/DeleteAccount', 'nora', /Delete account/),
    {
        name: 'payments-card-in-use',
        route: 'Profile/Payments',
        userId: 'dana',
        async prepare(phone) {
            await phone.open('Profile/Payments');
            await phone.tap('Remove card');
            await phone.tap('Remove');
            await phone.getActiveArea().getByRole('alert').waitFor();
        },
    },
    {
        name: 'payments-card-removed',
        route: 'Profile/Payments',
        userId: 'nora',
        async prepare(phone, server) {
            await server.paymentGateway.setSavedCard('nora', APPROVED_CARD);
            await phone.open('Profile/Payments');
            await phone.tap('Remove card');
            await phone.tap('Remove');
            await phone.waitForText('Add a card');
        },
    },
    {
        name: 'payments-loading',
        route: 'Profile/Payments',
        userId: 'sam',
        isLoading: true,
        async prepare(phone) {
            await blockFirestoreRequests(phone);
            await phone.open('Profile/Payments');
        },
    },
    {
        name: 'delete-account-error',
        route: 'Profile/DeleteAccount',
        userId: 'sam',
        async prepare(phone) {
            await phone.page.route('**/listCommitments', request => request.abort());
            await phone.open('Profile/DeleteAccount');
            await phone.waitForText('Try again');
        },
    },
];
