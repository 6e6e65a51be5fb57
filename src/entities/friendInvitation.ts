import {z} from 'zod';
import {idSchema, instantSchema, personNameSchema} from './fields';
import {DAY_MS} from './time';

export const DAILY_FRIEND_INVITATION_LIMIT = 10;
/** A member can invite the same address again after this interval. */
export const FRIEND_INVITATION_INTERVAL_MS = 30 * DAY_MS;

const EMAIL_MESSAGE = 'Enter an email address, like ann@example.com.';

export const contactEmailSchema = z.string().trim().toLowerCase().max(254, EMAIL_MESSAGE).pipe(z.email(EMAIL_MESSAGE));

export const friendSchema = z.object({name: personNameSchema, email: contactEmailSchema});
export type Friend = z.infer<typeof friendSchema>;

/** `friendInvitations/{id}`: readable by the inviter. */
export const friendInvitationSchema = z.object({
    id: idSchema,
    inviterId: idSchema,
    name: z.string(),
    email: z.string(),
    createdAt: instantSchema,
});
export type FriendInvitation = z.infer<typeof friendInvitationSchema>;

/** Returns how many more invitations the member who sent `invitations` can send at `now`. */
export function getRemainingInvitationCount(invitations: FriendInvitation[], now: number): number {
    const recentCount = invitations.filter(({createdAt}) => createdAt + DAY_MS > now).length;
    return Math.max(0, DAILY_FRIEND_INVITATION_LIMIT - recentCount);
}
