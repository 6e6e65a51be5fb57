import {createApplication, submitSpecimenCertificate, uploadSpecimenPhoto} from '../../../dev/seed/applicants';
import {createMember} from '../../../dev/seed/builders';
import {getDocument, listDocuments, requireDocument} from '../../../functions/src/core/collection';
import {getChefs, getUsers} from '../../../functions/src/core/collections';
import {getImages} from '../../../functions/src/images/imageStore';
import type {OperatorContext} from '../../../functions/src/membership/backOffice/auditLog';
import {approveCertification, rejectCertification} from '../../../functions/src/membership/backOffice/certifications';
import {getCertifications} from '../../../functions/src/membership/collections';
import {getAccessLevel} from '../../../src/entities/user';
import {setUpTestServer, type TestServer} from '../../support/testServer';

const USER_ID = 'leo';

let server: TestServer;
let staff: OperatorContext;
setUpTestServer(async testServer => {
    server = testServer;
    staff = {...server, operator: 'test'};
    await createMember(server, {id: USER_ID, name: 'Leo Castellano'});
});

const getUser = () => requireDocument(getUsers(server).doc(USER_ID));
const getKitchenPage = (id = USER_ID) => requireDocument(getChefs(server).doc(id));
const submitPermit = (expiresOn: string | null = '2027-06-30') =>
    submitSpecimenCertificate(server, USER_ID, 'foodPermit', expiresOn);
const approvePermit = async (expiresOn?: string | null) => approveCertification(staff, await submitPermit(expiresOn));

async function countWarningsAt(time: string) {
    server.setTime(time);
    await server.runJob('warnOfExpiringCertifications');
    return (await server.listNotifications(USER_ID)).filter(({title}) => title === 'Time to renew: Food Permit').length;
}

it('leaves a member their features while their certificate is reviewed', async () => {
    await submitPermit();

    expect(getAccessLevel(await getUser())).toBe('member');
});

it('makes a member a chef on the first approval', async () => {
    await approvePermit();

    expect(getAccessLevel(await getUser())).toBe('chef');
});

it('creates the kitchen page on the first approval', async () => {
    await approvePermit();

    expect(await getKitchenPage()).toMatchObject({
        name: 'Leo Castellano',
        isListed: true,
        certifications: [{type: 'foodPermit', expiresOn: '2027-06-30'}],
    });
});

it('does not list the kitchen of an applicant whose membership is pending', async () => {
    const id = await createApplication(server, {role: 'chef', step: 'certificates'});

    await approveCertification(staff, await submitSpecimenCertificate(server, id, 'foodPermit'));

    expect((await getKitchenPage(id)).isListed).toBe(false);
});

it('adds a later approval to the kitchen page and keeps its bio', async () => {
    await approvePermit();
    await getChefs(server).doc(USER_ID).update({bio: 'Pizza'});

    await approveCertification(staff, await submitSpecimenCertificate(server, USER_ID, 'allergenAwareness'));

    expect(await getKitchenPage()).toMatchObject({
        bio: 'Pizza',
        certifications: [{type: 'foodPermit'}, {type: 'allergenAwareness'}],
    });
});

it('keeps the approved certificate in force when its renewal is rejected', async () => {
    await approvePermit();

    await rejectCertification(staff, await submitPermit('2028-06-30'), 'Cut off');

    expect((await getUser()).certifications).toEqual([{type: 'foodPermit', expiresOn: '2027-06-30'}]);
});

it('replaces the approved certificate with its approved renewal', async () => {
    await approvePermit();

    await approvePermit('2028-06-30');

    expect((await getUser()).certifications).toEqual([{type: 'foodPermit', expiresOn: '2028-06-30'}]);
});

it('stores the date that staff corrected', async () => {
    await approveCertification(staff, await submitPermit(null), '2027-12-31');

    expect((await getUser()).certifications).toEqual([{type: 'foodPermit', expiresOn: '2027-12-31'}]);
});

it('deletes the image of a rejected certificate', async () => {
    const id = await submitPermit();

    await rejectCertification(staff, id, 'Cut off');

    expect(await getDocument(getImages(server).doc(id))).toBeNull();
});

it('refuses to approve an upload that the chef has since replaced', async () => {
    const viewedId = await submitPermit();
    await submitPermit();

    await expect(approveCertification(staff, viewedId)).rejects.toMatchObject({code: 'not-found'});
});

it('queues one certificate when several of a type are uploaded at once', async () => {
    await Promise.all([submitPermit(), submitPermit(), submitPermit()]);

    expect(await listDocuments(getCertifications(server))).toHaveLength(1);
});

it('does not reopen an approved certificate when its request is repeated', async () => {
    const imageId = await submitPermit();
    await approveCertification(staff, imageId);

    await server.call(USER_ID, 'submitCertification', {imageId, type: 'foodPermit', expiresOn: '2030-01-01'});

    expect(await listDocuments(getCertifications(server))).toMatchObject([
        {status: 'approved', expiresOn: '2027-06-30'},
    ]);
});

it('refuses an expired certificate', async () => {
    await expect(submitPermit('2027-01-10')).rejects.toMatchObject({code: 'certificate-expired'});
});

it('refuses to approve a certificate that expired in the queue', async () => {
    const id = await submitPermit('2027-01-11');
    server.setTime('2027-01-12T09:00:00-05:00');

    await expect(approveCertification(staff, id)).rejects.toMatchObject({code: 'certificate-expired'});
});

it('refuses an image that was uploaded as a public one', async () => {
    const imageId = await uploadSpecimenPhoto(server, USER_ID, 'avatar');

    await expect(
        server.call(USER_ID, 'submitCertification', {imageId, type: 'foodPermit', expiresOn: null}),
    ).rejects.toMatchObject({code: 'not-allowed'});
});

it('warns once, 30 days before a certificate expires', async () => {
    await approvePermit('2027-06-30');

    const warningCounts = [
        await countWarningsAt('2027-05-30T09:00:00-04:00'),
        await countWarningsAt('2027-05-31T09:00:00-04:00'),
        await countWarningsAt('2027-06-01T09:00:00-04:00'),
    ];

    expect(warningCounts).toEqual([0, 1, 1]);
});

it('does not warn of a certificate that was renewed', async () => {
    await approvePermit('2027-06-30');
    await approvePermit('2028-06-30');

    expect(await countWarningsAt('2027-05-31T09:00:00-04:00')).toBe(0);
});
