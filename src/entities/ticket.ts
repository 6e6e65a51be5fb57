import {z} from 'zod';
import {allergiesSchema} from './allergies';
import {getAvailableSeatCount, getEventCutoff, getEventEnd, isEventOnSale, type DinnerEvent} from './event';
import {centsSchema, idSchema, instantSchema} from './fields';
import {HOUR_MS, MINUTE_MS} from './time';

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

/** `waitlists/{eventId}/members/{userId}`: readable by that member only. */
export const waitlistMemberSchema = z.object({id: idSchema, joinedAt: instantSchema});
export type WaitlistMember = z.infer<typeof waitlistMemberSchema>;

export const MAX_SAVED_EVENT_COUNT = 100;

/** `savedEvents/{userId}`: the dinners that a member saved, in the order saved. Written by that member. */
export const savedEventsSchema = z.object({eventIds: z.array(idSchema)});
export type SavedEvents = z.infer<typeof savedEventsSchema>;

/** Returns whether any member can buy seats now. A private dinner is by invitation only. */
export function isOpenForTickets(event: DinnerEvent, now: number): boolean {
    return event.visibility === 'public' && isEventOnSale(event, now);
}

/** Returns whether the buyer can refund `ticket`: before the cutoff, or after it if the chef added an allergen. */
export function isTicketRefundable(ticket: Ticket, event: DinnerEvent, now: number): boolean {
    const isAllergenNew = event.allergenAddedAt !== null && event.allergenAddedAt >= ticket.createdAt;
    const deadline = isAllergenNew && !event.proposalId ? event.startsAt : getEventCutoff(event.startsAt);
    return ticket.status === 'paid' && event.status === 'published' && now < deadline;
}

/** A ticket counts as upcoming for this long after its dinner starts, so that it stays listed during the dinner. */
export const UPCOMING_TICKET_GRACE_MS = 12 * HOUR_MS;

export function calculateTotalCents(event: DinnerEvent, seatCount: number): number {
    return seatCount * event.pricePerSeatCents;
}

/** Returns the seats that the owner of the hold `holdId` can buy: those available, and those that they hold. */
export function getPurchasableSeatCount(event: DinnerEvent, holdId: string | null, now: number): number {
    const hold = holdId ? event.holds[holdId] : undefined;
    return getAvailableSeatCount(event, now) + (hold && hold.expiresAt > now ? hold.seatCount : 0);
}

export function hasEventEnded(event: DinnerEvent, now: number): boolean {
    return event.status === 'completed' || (event.status === 'published' && now >= getEventEnd(event));
}
