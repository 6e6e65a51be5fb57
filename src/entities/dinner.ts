import {z} from 'zod';
import {addressSchema} from './address';
import {coverSchema} from './cover';
import {getEventCutoff, getEventEnd, getHeldSeatCount, MAX_CAPACITY, MIN_CAPACITY, type DinnerEvent} from './event';
import {createOptionalTextSchema, createRequiredTextSchema, idSchema, instantSchema} from './fields';
import {priceCentsSchema} from './money';
import {DAY_MS, getClubInstant, HOUR_MS} from './time';

/** Menus and dinners share the `recipes` collection, so their ids have different prefixes. */
export const DINNER_ID_PREFIX = 'dinner-';

export const MIN_DURATION_MINUTES = 60;
export const MAX_DURATION_MINUTES = 360;
export const MAX_LEAD_TIME_MS = 366 * DAY_MS;
export const CHECK_IN_LEAD_TIME_MS = 6 * HOUR_MS;
export const DAILY_UPDATE_LIMIT = 5;

/** What a chef enters for a public dinner. `date` and `timeOfDay` are in Eastern time. */
export const dinnerDetailsSchema = z.object({
    title: createRequiredTextSchema(80, 'Give the dinner a title.'),
    description: createOptionalTextSchema(1000),
    cover: coverSchema,
    date: z.iso.date('Choose a date.'),
    timeOfDay: z.iso.time({precision: -1, error: 'Choose a time.'}),
    durationMinutes: z.number().int().min(MIN_DURATION_MINUTES).max(MAX_DURATION_MINUTES),
    address: addressSchema,
    capacity: z.number().int().min(MIN_CAPACITY).max(MAX_CAPACITY),
    pricePerSeatCents: priceCentsSchema,
});
export type DinnerDetails = z.infer<typeof dinnerDetailsSchema>;

export type StartResult =
    | {startsAt: number; errorCode: null}
    | {startsAt: null; errorCode: 'dinner-time-nonexistent' | 'dinner-in-past' | 'dinner-too-distant'};

/** Converts an Eastern date and time to the instant at which a dinner may start. */
export function resolveDinnerStart({date, timeOfDay}: {date: string; timeOfDay: string}, now: number): StartResult {
    const startsAt = getClubInstant(date, timeOfDay);
    if (startsAt === null) {
        return {startsAt: null, errorCode: 'dinner-time-nonexistent'};
    }
    if (startsAt <= now) {
        return {startsAt: null, errorCode: 'dinner-in-past'};
    }
    if (startsAt > now + MAX_LEAD_TIME_MS) {
        return {startsAt: null, errorCode: 'dinner-too-distant'};
    }
    return {startsAt, errorCode: null};
}

export const updateBodySchema = createRequiredTextSchema(600, 'Write your update.');
export const cancellationReasonSchema = createOptionalTextSchema(300);

/** `events/{eventId}/updates/{id}`: the chef's record of a message sent to every ticket holder. */
export const dinnerUpdateSchema = z.object({
    id: idSchema,
    body: z.string(),
    recipientCount: z.number().int(),
    sentAt: instantSchema,
});
export type DinnerUpdate = z.infer<typeof dinnerUpdateSchema>;

/** Returns whether `event` is a chef's unpublished dinner, as opposed to a host's that waits for its deposit. */
export function isChefDraft(event: DinnerEvent): boolean {
    return event.status === 'draft' && event.proposalId === null;
}

/** A chef's draft stays editable after its date passes, so that it can be moved. */
export function isDinnerEditable(event: DinnerEvent, now: number): boolean {
    const isActive = event.status === 'draft' || event.status === 'published';
    return isChefDraft(event) || (isActive && now < event.startsAt);
}

/** A menu is swapped until the cutoff. A first menu is attached until the dinner starts. */
export function canSwapMenu(event: DinnerEvent, now: number): boolean {
    const isLocked = event.menu !== null && !isChefDraft(event) && now >= getEventCutoff(event.startsAt);
    return isDinnerEditable(event, now) && !isLocked;
}

/** Returns the seats that are sold, reserved or held, below which the capacity cannot fall. */
export function getTakenSeatCount(event: DinnerEvent, now: number): number {
    return event.seatsSold + event.seatsReserved + getHeldSeatCount(event, now);
}

/** Returns whether guests still expect the dinner or are at it; the chef can then write to them, or cancel. */
export function isDinnerLive(event: DinnerEvent, now: number): boolean {
    return event.status === 'published' && now < getEventEnd(event);
}

export function isCheckInOpen(event: DinnerEvent, now: number): boolean {
    const takesPlace = event.status === 'published' || event.status === 'completed';
    return takesPlace && now >= event.startsAt - CHECK_IN_LEAD_TIME_MS && now < getEventEnd(event) + DAY_MS;
}

/** A host owes the agreed price for every seat, sold or not. A chef's own dinner earns its ticket sales. */
export function getDinnerRevenueCents(event: DinnerEvent): number {
    return event.proposalId ? getSoldOutCents(event) : event.ticketSalesCents;
}

export function getSoldOutCents(terms: Pick<DinnerEvent, 'capacity' | 'pricePerSeatCents'>): number {
    return terms.capacity * terms.pricePerSeatCents;
}
