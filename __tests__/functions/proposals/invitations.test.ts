import {
    createInvitations,
    listInvitations,
    readProposal,
    seatGuests,
    startShare,
} from '../../../dev/seed/bookingBuilders';
import {createMember} from '../../../dev/seed/builders';
import {listDocuments, requireDocument} from '../../../functions/src/core/collection';
import {getOutgoingEmails, getTickets} from '../../../functions/src/core/collections';
import type {Proposal} from '../../../src/entities/proposal';
import {HOUR_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import type {TestServer} from '../../support/testServer';
import {
    confirmBooking,
    createGuests,
    listNotificationTitles,
    moveToCutoff,
    readEvent,
    runJobAtCutoff,
    setUpBookingServer,
} from './bookingFixture';

let server: TestServer;
let booking: Proposal;
let guest: User;
setUpBookingServer(async ready => {
    server = ready;
    [booking, guest] = await Promise.all([
        confirmBooking(server),
        createMember(server, {name: 'Jun Li', allergies: {allergens: ['sesame'], note: ''}}),
    ]);
});

const inviteEmails = (...emails: string[]) =>
    server.call('host', 'inviteGuests', {proposalId: booking.id, guests: emails.map(email => ({name: '', email}))});
const redeemCode = (userId: string, code: string) => server.call(userId, 'redeemInvitationCode', {code});
const readTicket = (id: string) => requireDocument(getTickets(server).doc(id));
const setCompanionCount = (companionCount: number) =>
    server.call('host', 'setCompanionCount', {proposalId: booking.id, companionCount});

/** Invites someone who is not a member and returns the code in their email. */
async function inviteNonMember() {
    await inviteEmails('ann@example.com');
    const [email] = await listDocuments(getOutgoingEmails(server));
    return email!.details.find(({label}) => label === 'Invitation code')!.value;
}

async function seatGuest() {
    const [invitation] = await seatGuests(server, booking, [guest]);
    return {invitationId: invitation!.id};
}

describe('inviting', () => {
    it('skips the host’s own email and a duplicate in another letter case', async () => {
        expect(await inviteEmails('host@example.com', 'ann@example.com', 'Ann@Example.com')).toEqual({invitedCount: 1});
    });

    it('invites nobody twice when it is retried', async () => {
        await Promise.all([inviteEmails('ann@example.com'), inviteEmails('ann@example.com')]);

        expect(await readEvent(server, booking)).toMatchObject({seatsReserved: 1});
    });

    it('counts the host’s companions against the seats', async () => {
        await setCompanionCount(10);

        await expect(inviteEmails('ann@example.com', 'bo@example.com')).rejects.toMatchObject({
            code: 'booking-seats-unavailable',
            details: {availableSeatCount: 1},
        });
    });

    it('frees seats when the host brings fewer companions', async () => {
        await setCompanionCount(3);
        await setCompanionCount(1);

        expect(await readEvent(server, booking)).toMatchObject({seatsSold: 2});
    });

    it('notifies a member in the app', async () => {
        await inviteEmails(guest.email!);

        expect(await listNotificationTitles(server, guest.id)).toEqual(['Dana invited you to Dana’s 40th']);
    });

    it('gives an empty seat away for $0 after the cutoff', async () => {
        await runJobAtCutoff(server, booking);

        const {invitationId} = await seatGuest();

        expect(await readTicket(invitationId)).toMatchObject({status: 'paid', amountCents: 0});
    });

    it('expires a late invitation when the dinner starts', async () => {
        await runJobAtCutoff(server, booking);
        await inviteEmails('ann@example.com');

        await runJobAtCutoff(server, booking, 72 * HOUR_MS);

        expect(await listInvitations(server, booking.id)).toMatchObject([{status: 'expired'}]);
    });
});

describe('a code', () => {
    it('is not stored on the invitation', async () => {
        const code = await inviteNonMember();

        expect(JSON.stringify(await listInvitations(server, booking.id))).not.toContain(code.slice(0, 5));
    });

    it('works for a phone-only account, and shows the host who claimed it', async () => {
        const claimant = await createMember(server, {name: 'Ann Lindqvist', email: null, phone: '+16175550123'});

        await redeemCode(claimant.id, (await inviteNonMember()).toLowerCase());

        expect(await listInvitations(server, booking.id)).toMatchObject([{guestName: 'Ann Lindqvist'}]);
    });

    it('works for one member only', async () => {
        const [other] = await createGuests(server, 1);
        const code = await inviteNonMember();
        await redeemCode(guest.id, code);

        await expect(redeemCode(other!.id, code)).rejects.toMatchObject({code: 'invitation-claimed'});
    });

    it('opens the same invitation again for its claimant', async () => {
        const code = await inviteNonMember();

        expect(await redeemCode(guest.id, code)).toEqual(await redeemCode(guest.id, code));
    });

    it('still works after a resend', async () => {
        const code = await inviteNonMember();
        const [invitation] = await listInvitations(server, booking.id);

        await server.call('host', 'resendInvitation', {invitationId: invitation!.id});

        expect(await redeemCode(guest.id, code)).toEqual({invitationId: invitation!.id});
    });

    it('is refused after ten wrong attempts', async () => {
        const code = await inviteNonMember();
        await Promise.allSettled(Array.from({length: 10}, () => redeemCode(guest.id, '0000000000')));

        await expect(redeemCode(guest.id, code)).rejects.toMatchObject({code: 'rate-limited'});
    });

    it('waits for an applicant to become a member', async () => {
        const applicant = await createMember(server, {membership: 'pending'});

        await expect(redeemCode(applicant.id, await inviteNonMember())).rejects.toMatchObject({
            code: 'membership-required',
        });
    });

    it.each(['host', 'chef'])('gives the %s no second place', async userId => {
        await expect(redeemCode(userId, await inviteNonMember())).rejects.toMatchObject({code: 'invitation-duplicate'});
    });
});

describe('answering', () => {
    it('issues a ticket with the guest’s allergies once the share is paid', async () => {
        const {invitationId} = await seatGuest();

        expect(await readTicket(invitationId)).toMatchObject({amountCents: 8500, allergies: {allergens: ['sesame']}});
    });

    it('updates the host’s running balance', async () => {
        await seatGuest();

        expect(await readProposal(server, booking.id)).toMatchObject({guestPaymentsCents: 8500});
    });

    it('is refused at a price that the guest did not see', async () => {
        const [invitation] = await createInvitations(server, booking, [guest]);

        const result = server.call(guest.id, 'acceptInvitation', {
            invitationId: invitation!.id,
            allergies: guest.allergies,
            expectedShareCents: 7500,
        });

        await expect(result).rejects.toMatchObject({code: 'booking-terms-changed'});
    });

    it('is refused from the cutoff, before the job has run', async () => {
        const [invitation] = await createInvitations(server, booking, [guest]);
        moveToCutoff(server, booking);

        await expect(startShare(server, invitation!, guest)).rejects.toMatchObject({code: 'invitation-closed'});
    });

    it('frees the seat when the guest declines', async () => {
        const [invitation] = await createInvitations(server, booking, [guest]);

        await server.call(guest.id, 'declineInvitation', {invitationId: invitation!.id});

        expect(await readEvent(server, booking)).toMatchObject({seatsReserved: 0});
    });

    it('counts a refunded ticket as a decline', async () => {
        const {invitationId} = await seatGuest();

        await server.call(guest.id, 'refundTicket', {ticketId: invitationId});

        expect(await listInvitations(server, booking.id)).toMatchObject([{status: 'declined'}]);
        expect(await readProposal(server, booking.id)).toMatchObject({guestPaymentsCents: 0});
    });
});

describe('removing', () => {
    it('refunds a paying guest before the cutoff', async () => {
        await server.call('host', 'removeInvitation', await seatGuest());

        expect(server.getGatewayNetCents(guest.id)).toBe(0);
    });

    it('is refused for a paying guest from the cutoff', async () => {
        const reference = await seatGuest();
        moveToCutoff(server, booking);

        await expect(server.call('host', 'removeInvitation', reference)).rejects.toMatchObject({
            code: 'invitation-seat-locked',
        });
    });

    it('takes a $0 ticket back after the cutoff', async () => {
        await runJobAtCutoff(server, booking);
        const reference = await seatGuest();

        await server.call('host', 'removeInvitation', reference);

        expect(await readTicket(reference.invitationId)).toMatchObject({status: 'refunded'});
    });
});
