import {uploadSpecimenPhoto} from '../../../dev/seed/applicants';
import {createRequest, readProposal} from '../../../dev/seed/bookingBuilders';
import {createChef, createEvent, createMember, createPaidTicket} from '../../../dev/seed/builders';
import {getDocument, requireDocument} from '../../../functions/src/core/collection';
import {getAttendees, getChefs, getEvents, getProfiles} from '../../../functions/src/core/collections';
import {getImages} from '../../../functions/src/images/imageStore';
import type {DinnerEvent} from '../../../src/entities/event';
import type {ProfileChanges} from '../../../src/entities/membership';
import {DAY_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {setUpTestServer, type TestServer} from '../../support/testServer';

let server: TestServer;
let member: User;
let chef: User;
let event: DinnerEvent;
setUpTestServer(async testServer => {
    server = testServer;
    [member, chef] = await Promise.all([createMember(server), createChef(server)]);
    event = await createEvent(server, chef);
});

const updateProfile = (user: User, changes: Partial<ProfileChanges>) =>
    server.call(user.id, 'updateProfile', {name: user.name, photoId: null, town: '', bio: '', ...changes});
const getEvent = () => requireDocument(getEvents(server).doc(event.id));

it('updates what other members see', async () => {
    await updateProfile(member, {name: 'Zoë  van der Berg', town: 'Salem', bio: 'Always hungry.'});

    expect(await requireDocument(getProfiles(server).doc(member.id))).toMatchObject({
        displayName: 'Zoë B.',
        town: 'Salem',
        bio: 'Always hungry.',
    });
});

it('updates the name and photo on an upcoming dinner’s attendee list', async () => {
    await createPaidTicket(server, event, member);
    const photoId = await uploadSpecimenPhoto(server, member.id, 'avatar');

    await updateProfile(member, {name: 'Zoe Park', photoId});

    expect(await requireDocument(getAttendees(server, event.id).doc(member.id))).toMatchObject({
        displayName: 'Zoe P.',
        photoId,
    });
});

it('changes one initial on the event, however many tickets the member holds', async () => {
    await createPaidTicket(server, event, member);
    await createPaidTicket(server, event, member, {friendName: 'Bo'});
    await createPaidTicket(server, event, await createMember(server, {name: 'Diego Morales'}));

    await updateProfile(member, {name: 'Zoe Park'});

    expect((await getEvent()).attendeeInitials).toEqual(['Z', 'D']);
});

it('renames a chef on their kitchen page', async () => {
    await updateProfile(chef, {name: 'Inês Costa'});

    expect((await requireDocument(getChefs(server).doc(chef.id))).name).toBe('Inês Costa');
});

it.each([
    ['an upcoming', 'Inês Costa', 0],
    ['a past', 'Inês Medeiros', 20],
])('after a chef’s rename, %s dinner names %s', async (_, expectedName, elapsedDayCount) => {
    server.advanceTime(elapsedDayCount * DAY_MS);

    await updateProfile(chef, {name: 'Inês Costa'});

    expect((await getEvent()).chefName).toBe(expectedName);
});

it('renames the host of an open request', async () => {
    const {id} = await createRequest(server, {hostId: member.id, chefId: chef.id});

    await updateProfile(member, {name: 'Zoe Park'});

    expect((await readProposal(server, id)).hostName).toBe('Zoe Park');
});

it('deletes a photo that was removed', async () => {
    const photoId = await uploadSpecimenPhoto(server, member.id, 'avatar');
    await updateProfile(member, {photoId});

    await updateProfile(member, {photoId: null});

    expect(await getDocument(getImages(server).doc(photoId))).toBeNull();
});

it('refuses another member’s photo', async () => {
    const photoId = await uploadSpecimenPhoto(server, chef.id, 'avatar');

    await expect(updateProfile(member, {photoId})).rejects.toMatchObject({code: 'not-allowed'});
});
