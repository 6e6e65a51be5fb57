import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {EventRow} from '../../../components/EventRow';
import {Text} from '../../../components/Text';
import {ThreadUnreadBadge} from '../../../components/UnreadBadge';
import {getOtherParty, getPartyName, type Party} from '../../../entities/proposal';
import {useNavigation} from '../../../hooks/useNavigation';
import {formatCount, joinDetails} from '../../../utils/formatText';
import {getBookingTag, getInvitationTag} from '../statusTags';
import type {BookingRow} from './proposalRows';

export function BookingRowView({row, party, now}: {row: BookingRow; party: Party; now: number}): ReactElement {
    const navigation = useNavigation();
    switch (row.kind) {
        case 'title':
            return (
                <Text variant="heading" role="heading" style={styles.title}>
                    {row.title}
                </Text>
            );
        case 'invitation':
            return (
                <EventRow
                    event={row.invitation}
                    subtitle={`Hosted by ${row.invitation.hostName}`}
                    tag={getInvitationTag(row.invitation, now)}
                    onPress={() => navigation.open('Proposals/Invitation', {invitationId: row.id})}
                />
            );
        case 'proposal':
            return (
                <EventRow
                    event={row.proposal}
                    subtitle={joinDetails(
                        getPartyName(row.proposal, getOtherParty(party)),
                        formatCount(row.proposal.guestCount, 'guest'),
                        row.proposal.visibility === 'public' && 'Public',
                    )}
                    tag={getBookingTag(row.proposal, party, now)}
                    badge={<ThreadUnreadBadge kind="proposal" id={row.id} />}
                    onPress={() => navigation.open('Proposals/Detail', {proposalId: row.id})}
                />
            );
    }
}

const styles = StyleSheet.create({title: {paddingTop: 12, paddingBottom: 2}});
