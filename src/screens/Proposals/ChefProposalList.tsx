import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {SingleSelectChips, toOptions} from '../../components/Chip';
import {EmptyState, type EmptyStateProps} from '../../components/EmptyState';
import {QueryList} from '../../components/QueryList';
import type {Proposal} from '../../entities/proposal';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createChefProposalsQuery} from '../../services/proposals';
import {SCREEN_PADDING} from '../../styles/tokens';
import {BookingRowView} from './lists/BookingRowView';
import {createProposalRows, getRowKind} from './lists/proposalRows';

const FILTER_LABELS = {pending: 'Pending', sent: 'Sent', accepted: 'Accepted', closed: 'Closed'};
type Filter = keyof typeof FILTER_LABELS;

const FILTERS: Record<Filter, {statuses: Proposal['status'][]; empty: EmptyStateProps}> = {
    pending: {
        statuses: ['requested'],
        empty: {
            illustration: 'bell',
            title: 'No requests waiting.',
            message: 'When a host asks for you, it shows up here.',
        },
    },
    sent: {
        statuses: ['sent'],
        empty: {
            illustration: 'message',
            title: 'No proposals out.',
            message: 'Those you send wait here for the host’s answer.',
        },
    },
    accepted: {
        statuses: ['accepted'],
        empty: {
            illustration: 'calendar',
            title: 'Nothing accepted yet.',
            message: 'Accepted proposals show here with their deposit.',
        },
    },
    closed: {
        statuses: ['declined', 'cancelled'],
        empty: {
            illustration: 'plate',
            title: 'Nothing closed.',
            message: 'Declined and cancelled proposals are kept here.',
        },
    },
};

export function ChefProposalList(): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const [filter, setFilter] = useState<Filter>('pending');
    const {statuses, empty} = FILTERS[filter];
    const query = useQuery(createChefProposalsQuery(statuses));
    const rows =
        query.data && createProposalRows(query.data, now, {upcoming: null, past: filter === 'closed' ? null : 'Past'});
    const startProposal = {label: 'Propose to a previous host', onPress: () => navigation.open('Proposals/New')};
    const footer = (
        <View style={styles.footer}>
            <Button {...startProposal} variant="secondary" icon="plus" />
        </View>
    );
    return (
        <QueryList
            query={query}
            items={rows}
            renderItem={row => <BookingRowView row={row} party="chef" now={now} />}
            getItemType={getRowKind}
            separator="none"
            header={
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    style={styles.filters}
                    contentContainerStyle={styles.filterContent}>
                    <SingleSelectChips<Filter> options={toOptions(FILTER_LABELS)} value={filter} onChange={setFilter} />
                </ScrollView>
            }
            footer={rows?.length ? footer : null}
            empty={<EmptyState {...empty} action={startProposal} />}
        />
    );
}

const styles = StyleSheet.create({
    filters: {marginHorizontal: -SCREEN_PADDING},
    filterContent: {paddingHorizontal: SCREEN_PADDING},
    footer: {paddingTop: 12},
});
