import {z} from 'zod';
import {allergiesSchema} from './allergies';
import {centsSchema, idSchema, instantSchema} from './fields';
import {MINUTE_MS} from './time';

export const HOLD_DURATION_MS = 10 * MINUTE_MS;
export const MAX_SEATS_PER_TICKET = 8;

/** `tickets/{id}`: readable by the buyer and by the chef who cooks. */
export const ticketSchema = z.object({
    id: idSchema,
    eventId: idSchema,
    chefId: idSchema,
    buyerId: idSchema,
    buyerName: z.string(),
    /** Set on a Bring a friend ticket. */
    friendName: z.string().nullable(),
    seats: z.number().int(),
    isGroup: z.boolean(),
    amountCents: centsSchema,
    /** Null for a $0 ticket. */
    paymentId: idSchema.nullable(),
    status: z.enum(['held', 'paid', 'refunded']),
    allergies: allergiesSchema,
    /** A copy of the event's `startsAt`, which orders a member's tickets. */
    startsAt: instantSchema,
    checkedInAt: instantSchema.nullable(),
    createdAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

/** `events/{eventId}/attendees/{userId}`: what other members see of a guest. */
export const attendeeSchema = z.object({
    id: idSchema,
    displayName: z.string(),
    photoId: idSchema.nullable(),
    /** The member's own seat and those of their companions. */
    seatCount: z.number().int(),
    joinedAt: instantSchema,
});
export type Attendee = z.infer<typeof attendeeSchema>;
