import {getInvitations, getProposals} from '../../functions/src/proposals/collections';
import {listDocuments, requireDocument} from '../../functions/src/core/collection';
import type {CallableRequest} from '../../src/entities/callables';
import type {Invitation} from '../../src/entities/invitation';
import type {PaymentSession} from '../../src/entities/payment';
import type {Proposal, Terms} from '../../src/entities/proposal';
import {DAY_MS} from '../../src/entities/time';
import type {User} from '../../src/entities/user';
import {createRandomId, SAMPLE_ADDRESS} from './builders';
import type {SeedContext} from './seedContext';

export const SAMPLE_TERMS: Terms = {pricePerSeatCents: 8500, guestCount: 12, depositCents: 25_000};

export interface BookingOptions extends Partial<CallableRequest<'requestProposal'>> {
    hostId: string;
    chefId: string;
    offer?: Partial<CallableRequest<'sendProposal'>>;
}

export function readProposal(context: SeedContext, proposalId: string): Promise<Proposal> {
    return requireDocument(getProposals(context).doc(proposalId));
}

/** Requests a split dinner for 12, ten days from now. */
export async function createRequest(context: SeedContext, {hostId, ...overrides}: BookingOptions): Promise<Proposal> {
    const {proposalId = createRandomId()} = overrides;
    await context.call(hostId, 'requestProposal', {
        title: 'Dana’s 40th',
        note: '',
        startsAt: context.clock.now() + 10 * DAY_MS,
        guestCount: SAMPLE_TERMS.guestCount,
        address: SAMPLE_ADDRESS,
        fundingPlan: 'split',
        menuId: null,
        brief: null,
        ...overrides,
        proposalId,
    });
    return readProposal(context, proposalId);
}

export async function sendOffer(
    context: SeedContext,
    {id, chefId}: Proposal,
    offer: BookingOptions['offer'] = {},
): Promise<Proposal> {
    await context.call(chefId, 'sendProposal', {
        proposalId: id,
        terms: SAMPLE_TERMS,
        visibility: 'private',
        menuId: null,
        ...offer,
    });
    return readProposal(context, id);
}

export async function acceptOffer(context: SeedContext, {id, hostId, termsVersion}: Proposal): Promise<Proposal> {
    await context.call(hostId, 'acceptProposal', {proposalId: id, termsVersion});
    return readProposal(context, id);
}

export function startDeposit(context: SeedContext, {id, hostId, termsVersion}: Proposal): Promise<PaymentSession> {
    return context.call(hostId, 'startDepositPayment', {proposalId: id, termsVersion});
}

export async function payDeposit(context: SeedContext, proposal: Proposal): Promise<Proposal> {
    await context.pay(proposal.hostId, await startDeposit(context, proposal));
    return readProposal(context, proposal.id);
}

export async function createSentProposal(context: SeedContext, options: BookingOptions): Promise<Proposal> {
    return sendOffer(context, await createRequest(context, options), options.offer);
}

export async function createAcceptedBooking(context: SeedContext, options: BookingOptions): Promise<Proposal> {
    return acceptOffer(context, await createSentProposal(context, options));
}

export async function createConfirmedBooking(context: SeedContext, options: BookingOptions): Promise<Proposal> {
    return payDeposit(context, await createAcceptedBooking(context, options));
}

export function listInvitations(context: SeedContext, proposalId: string): Promise<Invitation[]> {
    return listDocuments(getInvitations(context).where('proposalId', '==', proposalId));
}

/** Invites `guests` by email and returns their invitations, in the same order. */
export async function createInvitations(
    context: SeedContext,
    {id, hostId}: Proposal,
    guests: Pick<User, 'name' | 'email'>[],
): Promise<Invitation[]> {
    await context.call(hostId, 'inviteGuests', {
        proposalId: id,
        guests: guests.map(({name, email}) => ({name, email: email as string})),
    });
    const invitations = (await listInvitations(context, id)).filter(({status}) => status !== 'removed');
    return guests.map(guest => invitations.find(({email}) => email === guest.email) as Invitation);
}

/** Accepts `invitation` as `guest` at the current price. Returns null if the host pays. */
export async function startShare(
    context: SeedContext,
    invitation: Invitation,
    guest: User,
): Promise<PaymentSession | null> {
    const {pricePerSeatCents} = await readProposal(context, invitation.proposalId);
    const {session} = await context.call(guest.id, 'acceptInvitation', {
        invitationId: invitation.id,
        allergies: guest.allergies,
        expectedShareCents: pricePerSeatCents,
    });
    return session;
}

/** Invites `guests`, each of whom accepts and pays any share. */
export async function seatGuests(context: SeedContext, proposal: Proposal, guests: User[]): Promise<Invitation[]> {
    const invitations = await createInvitations(context, proposal, guests);
    for (const [index, guest] of guests.entries()) {
        const session = await startShare(context, invitations[index] as Invitation, guest);
        if (session) {
            await context.pay(guest.id, session);
        }
    }
    return invitations;
}
