import type {TagProps} from '../../components/Tag';
import {getInvitationStatus, type Invitation} from '../../entities/invitation';
import {getBookingEnd, type Party, type Proposal} from '../../entities/proposal';

/** A warning or an error tone means that the booking is waiting on `party`. */
export function getBookingTag(proposal: Proposal, party: Party, now: number): TagProps {
    const isHost = party === 'host';
    if (proposal.balanceStatus === 'due') {
        return {label: 'Balance due', tone: 'error'};
    }
    switch (proposal.status) {
        case 'requested':
            return isHost ? {label: 'Requested', tone: 'neutral'} : {label: 'New request', tone: 'warning'};
        case 'sent':
            return isHost
                ? {label: 'Proposal ready', tone: 'warning'}
                : {label: 'Waiting for an answer', tone: 'neutral'};
        case 'declined':
            return {label: 'Declined', tone: 'neutral'};
        case 'cancelled':
            return {label: 'Cancelled', tone: 'neutral'};
    }
    if (!proposal.depositPaid) {
        return {label: 'Deposit', tone: isHost ? 'warning' : 'neutral', icon: 'circle-outline'};
    }
    if (proposal.pendingRevision) {
        return {label: 'New terms', tone: isHost ? 'warning' : 'neutral'};
    }
    return now >= getBookingEnd(proposal) ? {label: 'Completed', tone: 'neutral'} : {label: 'Confirmed', icon: 'check'};
}

const INVITATION_TAGS: Record<Invitation['status'], TagProps> = {
    sent: {label: 'Invited', tone: 'warning'},
    joined: {label: 'Joined'},
    paid: {label: 'Paid', icon: 'check'},
    declined: {label: 'Declined', tone: 'neutral'},
    expired: {label: 'Expired', tone: 'neutral'},
    removed: {label: 'Withdrawn', tone: 'neutral'},
    cancelled: {label: 'Cancelled', tone: 'neutral'},
};

export function getInvitationTag(invitation: Invitation, now: number): TagProps {
    const status = getInvitationStatus(invitation, now);
    return status === 'joined' && !invitation.isHostPaid
        ? {label: 'Joined · unpaid', tone: 'warning'}
        : INVITATION_TAGS[status];
}
