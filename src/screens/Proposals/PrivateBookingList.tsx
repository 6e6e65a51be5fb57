import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DividedList} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryList} from '../../components/QueryList';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {createHostedProposalsQuery, createReceivedInvitationsQuery} from '../../services/proposals';
import {BookingRowView} from './lists/BookingRowView';
import {createInvitationRows, createProposalRows, getRowKind} from './lists/proposalRows';

/** The dinners that the member hosts or is invited to. */
export function PrivateBookingList(): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const hosted = useQuery(createHostedProposalsQuery());
    const received = useQuery(createReceivedInvitationsQuery(useUser()), {isOptional: true});
    const rows = hosted.data && [
        ...createInvitationRows(received.data ?? []),
        ...createProposalRows(hosted.data, now, {upcoming: 'You’re hosting', past: 'Past and closed'}),
    ];
    const findChef = {label: 'Find a Chef', onPress: () => navigation.selectTab('chefs')};
    const enterCode = {label: 'Enter an invitation code', onPress: () => navigation.open('Proposals/EnterCode')};
    const footer = (
        <View style={styles.footer}>
            <DividedList isCard>
                <ListRow
                    icon="chef-hat"
                    title="Plan a dinner"
                    subtitle="A chef cooks at your place"
                    onPress={findChef.onPress}
                />
                <ListRow
                    icon="email-open-outline"
                    title={enterCode.label}
                    subtitle="From an invitation email"
                    onPress={enterCode.onPress}
                />
            </DividedList>
        </View>
    );
    return (
        <QueryList
            query={hosted}
            items={rows}
            renderItem={row => <BookingRowView row={row} party="host" now={now} />}
            getItemType={getRowKind}
            separator="none"
            footer={rows?.length ? footer : null}
            empty={
                <EmptyState
                    illustration="chef"
                    title="No private dinners yet."
                    message="Have a chef cook at your place, for your own guest list."
                    action={findChef}
                    secondaryAction={enterCode}
                />
            }
        />
    );
}

const styles = StyleSheet.create({footer: {paddingTop: 16}});
