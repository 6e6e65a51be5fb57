import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ActionSheet} from '../../components/OptionSheet';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Column} from '../../components/Stack';
import {ThreadPreviewCard} from '../../components/ThreadPreviewCard';
import {
    canChangeTerms,
    getOtherParty,
    getParty,
    getPartyName,
    isProposalClosed,
    VISIBILITY_LABELS,
    type Proposal,
} from '../../entities/proposal';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {useTopBarAction, useTopBarTitle} from '../../hooks/useTopBar';
import {createEventQuery} from '../../services/coreQueries';
import {getTimelineSteps} from '../../utils/bookingTimeline';
import {getFirstName} from '../../utils/formatText';
import {BalanceCard} from './BalanceCard';
import {BriefCard} from './BriefCard';
import {BookingLinks} from './detail/BookingLinks';
import {BookingNotice} from './detail/BookingNotice';
import {BookingTimeline} from './detail/BookingTimeline';
import {CloseBookingSheet, getCloseLabel} from './detail/CloseBookingSheet';
import {renderMainAction} from './detail/mainAction';
import {MenuSection} from './detail/MenuSection';
import {ReceiptsSection} from './detail/ReceiptsSection';
import {RevisionCard} from './detail/RevisionCard';
import {DinnerHeader} from './DinnerHeader';
import {ProposalQueryScreen} from './ProposalQueryScreen';

function BookingDetail({proposal}: {proposal: Proposal}): ReactElement {
    const {id: proposalId, eventId, pendingRevision} = proposal;
    const navigation = useNavigation();
    const now = useNow();
    const party = getParty(proposal, useUser().id);
    const seats = useQuery(eventId ? createEventQuery(eventId) : null, {isOptional: true}).data ?? null;
    const moreSheet = useDisclosure();
    const closeSheet = useDisclosure();
    useTopBarTitle(`${VISIBILITY_LABELS[proposal.visibility]} dinner`);
    useTopBarAction({label: 'More', icon: 'more', onPress: moreSheet.open});

    const view = {proposal, party, now};
    const otherName = getPartyName(proposal, getOtherParty(party));
    const closeLabel = getCloseLabel(view);
    const needsAnswer = proposal.status === (party === 'chef' ? 'requested' : 'sent');
    const isBriefFirst = party === 'chef' && needsAnswer;
    const canRevise = party === 'chef' && proposal.status === 'accepted' && canChangeTerms(proposal, now);
    const openEditor = (): void => navigation.open('Proposals/Editor', {proposalId});
    const openThread = (): void => navigation.open('Threads/Proposal', {proposalId});

    const mainAction = renderMainAction(view, navigation);
    const closeButton = closeLabel && (
        <Button isCompact={needsAnswer} variant="destructiveText" label={closeLabel} onPress={closeSheet.open} />
    );
    const footer = mainAction && (
        <>
            {mainAction}
            {needsAnswer && closeButton}
        </>
    );

    return (
        <Screen footer={footer}>
            <Column gap={14}>
                <DinnerHeader proposal={proposal} />
                <BookingNotice {...view} />
                {pendingRevision && canChangeTerms(proposal, now) && (
                    <RevisionCard {...view} revision={pendingRevision} />
                )}
                {isBriefFirst && <BriefCard proposal={proposal} />}
                <BookingTimeline steps={getTimelineSteps({...view, seats})} />
                <ThreadPreviewCard kind="proposal" id={proposalId} otherName={otherName} />
            </Column>
            <MenuSection {...view} />
            {proposal.sentAt !== null && !isProposalClosed(proposal) && (
                <Section title="What it costs">
                    <BalanceCard proposal={proposal} party={party} />
                    {canRevise && (
                        <Button variant="secondary" icon="pencil-outline" label="Change pricing" onPress={openEditor} />
                    )}
                </Section>
            )}
            <Section title="Details">
                {!isBriefFirst && <BriefCard proposal={proposal} />}
                <BookingLinks {...view} />
            </Section>
            <ReceiptsSection {...view} />
            {!needsAnswer && closeButton}
            {closeLabel && closeSheet.isOpen && (
                <CloseBookingSheet {...view} label={closeLabel} onClose={closeSheet.close} />
            )}
            <ActionSheet
                title={proposal.title}
                isOpen={moreSheet.isOpen}
                onClose={moreSheet.close}
                actions={[
                    {label: `Message ${getFirstName(otherName)}`, icon: 'message-outline', onPress: openThread},
                    canRevise && {label: 'Change pricing', icon: 'pencil-outline', onPress: openEditor},
                    closeLabel !== null && {
                        label: closeLabel,
                        icon: 'close-circle-outline',
                        isDestructive: true,
                        onPress: closeSheet.open,
                    },
                ]}
            />
        </Screen>
    );
}

export function BookingDetailScreen({proposalId}: {proposalId: string}): ReactElement {
    return (
        <ProposalQueryScreen proposalId={proposalId}>
            {proposal => <BookingDetail proposal={proposal} />}
        </ProposalQueryScreen>
    );
}
