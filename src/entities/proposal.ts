import {z} from 'zod';
import {stateSchema} from './address';
import {coverSchema} from './cover';
import {DEFAULT_DURATION_MINUTES, getEventCutoff, getEventEnd, MAX_CAPACITY, MIN_CAPACITY} from './event';
import {centsSchema, createOptionalTextSchema, createRequiredTextSchema, idSchema, instantSchema} from './fields';
import {MAX_COURSE_COUNT, menuContentSchema} from './menu';
import {priceCentsSchema} from './money';
import {DAY_MS} from './time';

const MAX_BOOKING_LEAD_MS = 365 * DAY_MS;

export const fundingPlanSchema = z.enum(['hostPays', 'split']);
export type FundingPlan = z.infer<typeof fundingPlanSchema>;

export const FUNDING_PLAN_LABELS: Record<FundingPlan, string> = {hostPays: 'Host pays', split: 'Guests split'};

export const visibilitySchema = z.enum(['private', 'public']);
export type Visibility = z.infer<typeof visibilitySchema>;

export const VISIBILITY_LABELS: Record<Visibility, string> = {private: 'Private', public: 'Public'};

export const partySchema = z.enum(['host', 'chef']);
export type Party = z.infer<typeof partySchema>;

export const dinnerTitleSchema = createRequiredTextSchema(80, 'Give the dinner a name.');
export const proposalNoteSchema = createOptionalTextSchema(500);

/** Includes the host. */
export const guestCountSchema = z.number().int().min(MIN_CAPACITY).max(MAX_CAPACITY);

export const briefSchema = z.object({
    occasion: createRequiredTextSchema(60, 'Tell the chef the occasion.'),
    cuisine: createRequiredTextSchema(60, 'Name a cuisine, or write “Chef’s choice”.'),
    courses: z.number().int().min(1).max(MAX_COURSE_COUNT),
    dietary: createOptionalTextSchema(500),
    /** For one seat. */
    budgetCents: priceCentsSchema,
});
export type Brief = z.infer<typeof briefSchema>;

export const termsSchema = z.object({
    pricePerSeatCents: priceCentsSchema,
    guestCount: guestCountSchema,
    depositCents: priceCentsSchema,
});
export type Terms = z.infer<typeof termsSchema>;

/** `proposals/{id}`: readable by its host and its chef, and written only by the server. It has no street address. */
export const proposalSchema = z.object({
    id: idSchema,
    hostId: idSchema,
    hostName: z.string(),
    chefId: idSchema,
    chefName: z.string(),
    startedBy: partySchema,
    status: z.enum(['requested', 'sent', 'accepted', 'declined', 'cancelled']),
    /** Set on acceptance. */
    eventId: idSchema.nullable(),
    title: z.string(),
    note: z.string(),
    cover: coverSchema,
    brief: briefSchema.nullable(),
    menuId: idSchema.nullable(),
    /** Mirrors the event's menu once the event exists. */
    menu: menuContentSchema.nullable(),
    startsAt: instantSchema,
    city: z.string(),
    state: stateSchema,
    fundingPlan: fundingPlanSchema,
    visibility: visibilitySchema,

    guestCount: z.number().int(),
    /** While `requested`, the list price of the chosen menu, or 0. */
    pricePerSeatCents: centsSchema,
    depositCents: centsSchema,
    /** Counts every offer, including a pending revision. The host's answers and payments name the one they saw. */
    termsVersion: z.number().int(),
    /** Terms that raise the price or the total. Those above stay in force until the host accepts these. */
    pendingRevision: termsSchema.nullable(),
    /** True if the cutoff passed without a deposit: the dinner is private, host-pays and paid in full up front. */
    hasLateTerms: z.boolean(),
    companionCount: z.number().int(),

    /** Set only when the gateway reports the capture, and cleared by a full refund. */
    depositPaid: z.boolean(),
    depositStatus: z.enum(['unpaid', 'processing', 'failed', 'paid', 'refunded']),
    /** The latest attempt to pay the deposit. */
    depositPaymentId: idSchema.nullable(),
    /** Captured from guests, net of refunds. */
    guestPaymentsCents: centsSchema,
    /** Captured from the host as deposit and balance, net of refunds. */
    hostPaymentsCents: centsSchema,
    balanceStatus: z.enum(['upcoming', 'processing', 'due', 'settled']),
    /** What a cancellation leaves with the chef. */
    retainedCents: centsSchema,

    requestedAt: instantSchema,
    sentAt: instantSchema.nullable(),
    acceptedAt: instantSchema.nullable(),
    depositPaidAt: instantSchema.nullable(),
    guestListStartedAt: instantSchema.nullable(),
    remindedAt: instantSchema.nullable(),
    settledAt: instantSchema.nullable(),
    guestListClosedAt: instantSchema.nullable(),
    closedAt: instantSchema.nullable(),
    /** Null on a closed proposal if it was still unconfirmed at `startsAt`. */
    closedBy: partySchema.nullable(),
    closeReason: z.string(),
    /** When the scheduled job next has work to do on this proposal. */
    nextActionAt: instantSchema.nullable(),
});
export type Proposal = z.infer<typeof proposalSchema>;

/** The id of the proposal's event, venue and recipe. No client-generated id contains "-", so it cannot collide. */
export function getProposalEventId(proposalId: string): string {
    return `booking-${proposalId}`;
}

export function getParty(proposal: Proposal, userId: string): Party {
    return proposal.hostId === userId ? 'host' : 'chef';
}

export function getOtherParty(party: Party): Party {
    return party === 'host' ? 'chef' : 'host';
}

export function getPartyName(proposal: Proposal, party: Party): string {
    return party === 'host' ? proposal.hostName : proposal.chefName;
}

export function isProposalClosed({status}: Proposal): boolean {
    return status === 'declined' || status === 'cancelled';
}

export function isBookingConfirmed(proposal: Proposal): boolean {
    return proposal.status === 'accepted' && proposal.depositPaid;
}

export function getRequiredCertificationCount(visibility: Visibility): 1 | 4 {
    return visibility === 'public' ? 4 : 1;
}

export function isBookableTime(startsAt: number, now: number): boolean {
    return startsAt > now && startsAt <= now + MAX_BOOKING_LEAD_MS;
}

/** A deposit that is paid or processing keeps its amount. */
export function isDepositLocked({depositPaid, depositStatus}: Proposal): boolean {
    return depositPaid || depositStatus === 'processing';
}

export function isPastCutoff({startsAt}: {startsAt: number}, now: number): boolean {
    return now >= getEventCutoff(startsAt);
}

export function getBookingEnd({startsAt}: Proposal): number {
    return getEventEnd({startsAt, durationMinutes: DEFAULT_DURATION_MINUTES});
}

/** The host can cancel until the dinner starts, and the chef until it ends. */
export function canCancelBooking(proposal: Proposal, party: Party, now: number): boolean {
    return proposal.status === 'accepted' && now < (party === 'host' ? proposal.startsAt : getBookingEnd(proposal));
}

/** The chef can replace an offer until the dinner starts, and revise an accepted one until the cutoff. */
export function canChangeTerms(proposal: Proposal, now: number): boolean {
    if (proposal.status === 'accepted') {
        return !isPastCutoff(proposal, now);
    }
    return !isProposalClosed(proposal) && now < proposal.startsAt;
}

/** A first menu can be attached until the dinner starts. One that the host has been offered locks at the cutoff. */
export function canReplaceMenu(proposal: Proposal, now: number): boolean {
    return proposal.menu === null || proposal.status === 'requested' || !isPastCutoff(proposal, now);
}

export function getTotalCents({pricePerSeatCents, guestCount}: Omit<Terms, 'depositCents'>): number {
    return pricePerSeatCents * guestCount;
}

/** Returns what is refunded of `paidCents` once the same seats cost `priceCents`. A rise is never charged. */
export function getPriceDropCents(paidCents: number, priceCents: number): number {
    return Math.max(0, paidCents - priceCents);
}

export function needsReacceptance(current: Terms, revised: Omit<Terms, 'depositCents'>): boolean {
    return revised.pricePerSeatCents > current.pricePerSeatCents || getTotalCents(revised) > getTotalCents(current);
}

/** Returns what the host is charged at settlement. A negative amount is refunded. */
export function calculateHostBalanceCents(terms: Terms & {guestPaymentsCents: number}): number {
    return getTotalCents(terms) - terms.depositCents - terms.guestPaymentsCents;
}

/** Returns what the host still owes, or is owed if negative, on a settled or cancelled booking. */
export function getOutstandingCents(proposal: Proposal): number {
    const chefCents = proposal.status === 'cancelled' ? proposal.retainedCents : getTotalCents(proposal);
    return chefCents - proposal.guestPaymentsCents - proposal.hostPaymentsCents;
}

/** Returns what the back office refunded after settlement. It comes out of the chef's earnings, and nobody owes it. */
export function getStaffRefundCents(proposal: Proposal): number {
    return proposal.status === 'accepted' && proposal.balanceStatus === 'settled' ? getOutstandingCents(proposal) : 0;
}

export interface BookingCancellation {
    guestRefundCents: number;
    hostRefundCents: number;
    /** Above zero if settlement had returned part of the deposit that the chef now keeps. */
    hostChargeCents: number;
    retainedCents: number;
}

/** Everything is refunded, except that the chef keeps the deposit if the host cancels after the cutoff. */
export function calculateBookingCancellation(proposal: Proposal, party: Party, now: number): BookingCancellation {
    const isDepositKept = party === 'host' && proposal.depositPaid && isPastCutoff(proposal, now);
    const retainedCents = isDepositKept ? proposal.depositCents : 0;
    return {
        guestRefundCents: proposal.guestPaymentsCents,
        hostRefundCents: Math.max(0, proposal.hostPaymentsCents - retainedCents),
        hostChargeCents: Math.max(0, retainedCents - proposal.hostPaymentsCents),
        retainedCents,
    };
}

export function getHostTicketId(proposalId: string): string {
    return `host-${proposalId}`;
}
