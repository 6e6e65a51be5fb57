import {z} from 'zod';
import {stateSchema} from './address';
import {coverSchema} from './cover';
import {centsSchema, idSchema, instantSchema} from './fields';
import {isPastCutoff} from './proposal';

/** Crockford's base 32, which omits the letters that look like digits. */
export const INVITATION_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITATION_CODE_LENGTH = 10;

const INVITATION_CODE_PATTERN = new RegExp(`^[${INVITATION_CODE_ALPHABET}]{${INVITATION_CODE_LENGTH}}$`);

/** `invitations/{id}`: readable by the host and the recipient. The guest's ticket has the same id. */
export const invitationSchema = z.object({
    id: idSchema,
    proposalId: idSchema,
    eventId: idSchema,
    hostId: idSchema,
    hostName: z.string(),
    chefName: z.string(),
    title: z.string(),
    cover: coverSchema,
    startsAt: instantSchema,
    city: z.string(),
    state: stateSchema,
    /** The name and email that the host entered. `name` can be empty. */
    name: z.string(),
    email: z.string(),
    /** `email` until a member claims the invitation, and `guestId` from then on. */
    recipient: z.string(),
    guestId: idSchema.nullable(),
    guestName: z.string().nullable(),
    /** The HMAC of the single-use code. Null once the guest's account is deleted. */
    codeHash: z.string().nullable(),
    /** `joined` has a $0 ticket if `isHostPaid`, and otherwise has accepted but not paid. */
    status: z.enum(['sent', 'joined', 'paid', 'declined', 'expired', 'removed', 'cancelled']),
    isHostPaid: z.boolean(),
    /** The guest's share, net of refunds for a lower price. */
    paidCents: centsSchema,
    isPaymentProcessing: z.boolean(),
    expiresAt: instantSchema,
    createdAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export function hasTicket({status, isHostPaid}: Invitation): boolean {
    return status === 'paid' || (status === 'joined' && isHostPaid);
}

/** An open invitation reserves a seat and has no ticket yet. */
export function isInvitationOpen({status, isHostPaid}: Invitation): boolean {
    return status === 'sent' || (status === 'joined' && !isHostPaid);
}

export function occupiesSeat(invitation: Invitation): boolean {
    return isInvitationOpen(invitation) || hasTicket(invitation);
}

/** Returns the status as of `now`, which does not wait for the job that stores an expiry. */
export function getInvitationStatus(invitation: Invitation, now: number): Invitation['status'] {
    return isInvitationOpen(invitation) && now >= invitation.expiresAt ? 'expired' : invitation.status;
}

/** A paid seat can be given up, with a refund, until the cutoff; any other until the dinner starts. */
export function canReleaseSeat(invitation: Invitation, now: number): boolean {
    return invitation.status === 'paid' ? !isPastCutoff(invitation, now) : now < invitation.startsAt;
}

export function getInviteeLabel({guestName, name, email}: Invitation): string {
    return guestName ?? (name || email);
}

/** Normalizes a typed code, whatever its case, spacing and look-alike letters. Returns null if it is not a code. */
export function parseInvitationCode(input: string): string | null {
    const code = input.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
    return INVITATION_CODE_PATTERN.test(code) ? code : null;
}

/** "7KQ2M9XH4T" gives "7KQ2M-9XH4T". */
export function formatInvitationCode(code: string): string {
    return `${code.slice(0, INVITATION_CODE_LENGTH / 2)}-${code.slice(INVITATION_CODE_LENGTH / 2)}`;
}

export const invitationCodeSchema = z
    .string()
    .max(40)
    .transform(parseInvitationCode)
    .pipe(z.string('Enter the 10 letters and digits from your invitation email.'));
