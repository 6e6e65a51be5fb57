import type {Party, Proposal} from '../../../entities/proposal';

/** The props of each part of Booking Detail: the booking, who is looking at it, and when. */
export interface BookingView {
    proposal: Proposal;
    party: Party;
    now: number;
}
