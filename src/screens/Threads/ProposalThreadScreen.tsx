import type {ReactElement} from 'react';
import {useNavigation} from '../../hooks/useNavigation';
import {Thread} from './Thread';

export function ProposalThreadScreen({proposalId}: {proposalId: string}): ReactElement {
    const navigation = useNavigation();
    return (
        <Thread
            thread={{kind: 'proposal', id: proposalId}}
            onOpenParent={() => navigation.open('Proposals/Detail', {proposalId})}
        />
    );
}
