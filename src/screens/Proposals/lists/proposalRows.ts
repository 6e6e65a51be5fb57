import type {Invitation} from '../../../entities/invitation';
import {getBookingEnd, isProposalClosed, type Proposal} from '../../../entities/proposal';

export type BookingRow =
    | {id: string; kind: 'title'; title: string}
    | {id: string; kind: 'proposal'; proposal: Proposal}
    | {id: string; kind: 'invitation'; invitation: Invitation};

export function getRowKind(row: BookingRow): string {
    return row.kind;
}

function addTitle(title: string | null, rows: BookingRow[]): BookingRow[] {
    return title && rows.length > 0 ? [{id: title, kind: 'title', title}, ...rows] : rows;
}

export function createInvitationRows(invitations: Invitation[]): BookingRow[] {
    const listed = invitations.filter(({status}) => status === 'sent' || status === 'joined' || status === 'paid');
    return addTitle(
        'You’re invited',
        listed.map(invitation => ({id: invitation.id, kind: 'invitation', invitation})),
    );
}

/** Takes proposals with the latest dinner first. Lists the upcoming ones soonest first, and then the rest. */
export function createProposalRows(
    proposals: Proposal[],
    now: number,
    titles: {upcoming: string | null; past: string | null},
): BookingRow[] {
    const isUpcoming = (proposal: Proposal): boolean =>
        proposal.balanceStatus === 'due' || (!isProposalClosed(proposal) && now < getBookingEnd(proposal));
    const toRow = (proposal: Proposal): BookingRow => ({id: proposal.id, kind: 'proposal', proposal});
    return [
        ...addTitle(titles.upcoming, proposals.filter(isUpcoming).reverse().map(toRow)),
        ...addTitle(titles.past, proposals.filter(proposal => !isUpcoming(proposal)).map(toRow)),
    ];
}
