import type {ReactElement, ReactNode} from 'react';
import {GoneState} from '../../components/EmptyState';
import {QueryScreen} from '../../components/QueryView';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {Column, Row} from '../../components/Stack';
import type {Proposal} from '../../entities/proposal';
import {useQuery} from '../../hooks/useQuery';
import {createProposalQuery} from '../../services/proposals';
import {RADIUS} from '../../styles/tokens';

function BookingSkeleton(): ReactElement {
    return (
        <Skeleton>
            <Row gap={12}>
                <SkeletonBlock width={72} height={72} radius={RADIUS.control} />
                <Column fill gap={8}>
                    <SkeletonBlock width="60%" height={22} />
                    <SkeletonBlock width="85%" height={14} />
                </Column>
            </Row>
            <SkeletonBlock height={400} radius={RADIUS.card} />
            <SkeletonBlock height={80} radius={RADIUS.card} />
        </Skeleton>
    );
}

/** Listens to one proposal, and shows the loading, error and gone states of a screen about it. */
export function ProposalQueryScreen({
    proposalId,
    children,
}: {
    proposalId: string;
    children(proposal: Proposal): ReactNode;
}): ReactElement {
    return (
        <QueryScreen
            query={useQuery(createProposalQuery(proposalId))}
            skeleton={<BookingSkeleton />}
            gone={<GoneState title="We can’t find this booking." message="The link may be out of date." />}>
            {children}
        </QueryScreen>
    );
}
