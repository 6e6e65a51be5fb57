import {
    createApplication,
    SPECIMEN_ID_DETAILS,
    submitSpecimenCertificate,
    uploadSpecimenPhoto,
} from '../../../dev/seed/applicants';
import {createMember} from '../../../dev/seed/builders';
import {getDocument, listDocuments, requireDocument} from '../../../functions/src/core/collection';
import {getProfiles, getUsers} from '../../../functions/src/core/collections';
import {
    approveIdentity,
    recordBackgroundCheck,
    rejectIdentity,
} from '../../../functions/src/membership/backOffice/applicants';
import type {OperatorContext} from '../../../functions/src/membership/backOffice/auditLog';
import {getAgreements, getIdentitySubmissions, getVerifications} from '../../../functions/src/membership/collections';
import {AGREEMENT_VERSIONS} from '../../../src/entities/agreement';
import {getAccessLevel} from '../../../src/entities/user';
import {setUpTestServer, TEST_START, type TestServer} from '../../support/testServer';

const PROFILE = {name: 'Paula Reyes', role: 'guest', state: 'MA', zip: '02139'} as const;
const SIGNATURE = {signedName: 'Paula Reyes', versions: AGREEMENT_VERSIONS};

let server: TestServer;
let staff: OperatorContext;
setUpTestServer(testServer => {
    server = testServer;
    staff = {...server, operator: 'test'};
});

const getUser = (id: string) => requireDocument(getUsers(server).doc(id));
const getVerification = (id: string) => requireDocument(getVerifications(server).doc(id));
const runActivation = (id: string) => server.runTrigger('activateMembership', {id});
const clearBackground = (id: string) => recordBackgroundCheck(staff, id, {result: 'clear', reason: null});
const failBackground = (id: string) => recordBackgroundCheck(staff, id, {result: 'failed', reason: 'Report 12'});
const approveId = (id: string) => approveIdentity(staff, id);
const countImages = async () => (await server.firestore.collection('images').count().get()).data().count;

describe('steps', () => {
    it.each([
        ['guest', 'done'],
        ['chef', 'certificates'],
    ] as const)('moves a %s to the step %s after their ID', async (role, expectedStep) => {
        const id = await createApplication(server, {role, step: 'identity'});

        await server.call(id, 'submitIdentity', SPECIMEN_ID_DETAILS);

        expect((await getUser(id)).onboardingStep).toBe(expectedStep);
    });

    it('publishes only the first name and last initial', async () => {
        const id = await createApplication(server, {step: 'agreements'});

        expect((await requireDocument(getProfiles(server).doc(id))).displayName).toBe('Paula R.');
    });

    it('does not grant the chef role for choosing it', async () => {
        const id = await createApplication(server, {role: 'chef', step: 'agreements'});

        expect((await getUser(id)).roles).toEqual(['guest']);
    });

    it('refuses a ZIP code outside the service area', async () => {
        const id = await createApplication(server, {step: 'profile'});

        await expect(server.call(id, 'saveApplicantProfile', {...PROFILE, zip: '10001'})).rejects.toMatchObject({
            details: {reason: 'We only serve Massachusetts and Rhode Island.'},
        });
    });

    it('refuses an applicant profile from a member', async () => {
        const {id} = await createMember(server);

        await expect(server.call(id, 'saveApplicantProfile', PROFILE)).rejects.toMatchObject({
            code: 'onboarding-step-unavailable',
        });
    });

    it('refuses an ID before the agreements are signed', async () => {
        const id = await createApplication(server, {step: 'agreements'});

        await expect(server.call(id, 'submitIdentity', SPECIMEN_ID_DETAILS)).rejects.toMatchObject({
            code: 'onboarding-step-unavailable',
        });
    });

    it('refuses to finish a chef’s application without a certificate', async () => {
        const id = await createApplication(server, {role: 'chef', step: 'certificates'});

        await expect(server.call(id, 'finishChefOnboarding', {})).rejects.toMatchObject({code: 'certificate-required'});
    });

    it('lets a chef applicant without a certificate finish as a guest', async () => {
        const id = await createApplication(server, {role: 'chef', step: 'certificates'});

        await server.call(id, 'continueAsGuest', {});

        expect(await getUser(id)).toMatchObject({onboardingStep: 'done', joinedAsChef: false});
    });

    it('keeps a chef on the certificates step after an upload, so that they can add more', async () => {
        const id = await createApplication(server, {role: 'chef', step: 'certificates'});

        await submitSpecimenCertificate(server, id, 'foodPermit');

        expect((await getUser(id)).onboardingStep).toBe('certificates');
    });
});

describe('agreements', () => {
    it('stores each version with the signature as it was typed', async () => {
        const id = await createApplication(server, {name: 'Renée O’Connor', step: 'agreements'});

        await server.call(id, 'signAgreements', {...SIGNATURE, signedName: "renee o'connor"});

        const signature = {version: 1, signedName: "renee o'connor", signedAt: TEST_START};
        expect(await listDocuments(getAgreements(server))).toMatchObject([
            {kind: 'backgroundCheckConsent', ...signature},
            {kind: 'membershipTerms', ...signature},
            {kind: 'safetyAndConduct', ...signature},
        ]);
    });

    it.each([
        ['another name', {signedName: 'Dana Kim'}, 'signature-mismatch'],
        ['another version', {versions: {...AGREEMENT_VERSIONS, membershipTerms: 99}}, 'agreement-outdated'],
    ])('refuses %s', async (_, changes, code) => {
        const id = await createApplication(server, {step: 'agreements'});

        await expect(server.call(id, 'signAgreements', {...SIGNATURE, ...changes})).rejects.toMatchObject({code});
    });

    it.each([
        ['Pia Rossi', 'agreements'],
        ['Paula Réyes', 'identity'],
    ])('resumes a signed applicant who renames themselves %s at %s', async (name, expectedStep) => {
        const id = await createApplication(server, {step: 'identity'});

        await server.call(id, 'saveApplicantProfile', {...PROFILE, name});

        expect((await getUser(id)).onboardingStep).toBe(expectedStep);
    });
});

describe('ID', () => {
    it('refuses an applicant under 18', async () => {
        const id = await createApplication(server, {step: 'identity'});

        await expect(
            server.call(id, 'submitIdentity', {...SPECIMEN_ID_DETAILS, birthDate: '2009-01-12'}),
        ).rejects.toMatchObject({code: 'applicant-underage'});
    });

    it('refuses another member’s image', async () => {
        const id = await createApplication(server, {step: 'identity'});
        const imageId = await uploadSpecimenPhoto(server, (await createMember(server)).id, 'identity');

        await expect(server.call(id, 'submitIdentity', {kind: 'photo', imageId})).rejects.toMatchObject({
            code: 'not-allowed',
        });
    });

    it('keeps the submitted ID when a second one arrives during review', async () => {
        const id = await createApplication(server);

        await server.call(id, 'submitIdentity', SPECIMEN_ID_DETAILS);

        expect((await requireDocument(getIdentitySubmissions(server).doc(id))).evidence.kind).toBe('photo');
    });

    it.each([
        ['an approval', approveId],
        ['a rejection', (id: string) => rejectIdentity(staff, id, 'Blurry')],
        ['a failed background check', failBackground],
    ])('deletes the ID and any abandoned photo of it after %s', async (_, review) => {
        const id = await createApplication(server);
        await uploadSpecimenPhoto(server, id, 'identity');

        await review(id);

        expect([await countImages(), await getDocument(getIdentitySubmissions(server).doc(id))]).toEqual([0, null]);
    });

    it('tells the applicant why their ID was rejected', async () => {
        const id = await createApplication(server);

        await rejectIdentity(staff, id, 'Glare hides the date.');

        expect(await server.listNotifications(id)).toMatchObject([
            {body: 'Glare hides the date.', route: `membership/${id}`},
        ]);
    });

    it('queues a retaken ID again', async () => {
        const id = await createApplication(server);
        await rejectIdentity(staff, id, 'Blurry');

        await server.call(id, 'submitIdentity', SPECIMEN_ID_DETAILS);

        expect(await getVerification(id)).toMatchObject({
            idStatus: 'submitted',
            idRejectionReason: null,
            isQueued: true,
        });
    });
});

describe('activation', () => {
    it.each([
        ['the ID, then the background check', [approveId, clearBackground], 'active'],
        ['the background check, then the ID', [clearBackground, approveId], 'active'],
        ['only the ID', [approveId], 'pending'],
        ['only the background check', [clearBackground], 'pending'],
        ['the ID and a failed check', [approveId, failBackground], 'rejected'],
        ['a failed check that is then reversed', [approveId, failBackground, clearBackground], 'active'],
    ])('sets the membership after %s', async (_, reviews, expectedMembership) => {
        const id = await createApplication(server);

        for (const review of reviews) {
            await review(id);
            await runActivation(id);
        }

        expect((await getUser(id)).membership).toBe(expectedMembership);
    });

    it('welcomes the member once, however often the trigger runs', async () => {
        const id = await createApplication(server);
        await approveId(id);
        await clearBackground(id);

        await Promise.all([runActivation(id), runActivation(id)]);
        await runActivation(id);

        expect(await server.listNotifications(id)).toMatchObject([{title: 'Welcome to Tableleaf'}]);
    });

    it('does not lift a suspension', async () => {
        const id = await createApplication(server);
        await approveId(id);
        await clearBackground(id);
        await getUsers(server).doc(id).update({membership: 'suspended'});

        await runActivation(id);

        expect((await getUser(id)).membership).toBe('suspended');
    });

    it('keeps a chef on the pending view until a certification is approved', async () => {
        const id = await createApplication(server, {role: 'chef'});
        await approveId(id);
        await clearBackground(id);

        await runActivation(id);

        expect(getAccessLevel(await getUser(id))).toBe('pending');
    });

    it('refuses a background result without consent', async () => {
        const id = await createApplication(server, {step: 'agreements'});

        await expect(clearBackground(id)).rejects.toThrow('has not signed the background check consent');
    });
});
