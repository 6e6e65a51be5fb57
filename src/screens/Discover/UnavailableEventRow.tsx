import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {RowsSkeleton} from '../../components/Skeleton';
import type {DinnerEvent} from '../../entities/event';
import type {QueryResult} from '../../hooks/useQuery';
import {useIsOnline} from '../../hooks/useSession';

/** Stands in for the row of a dinner that is loading, deleted, or not cached while offline. */
export function UnavailableEventRow({query}: {query: QueryResult<DinnerEvent | null>}): ReactElement {
    const isOnline = useIsOnline();
    if (query.data === null || query.error?.code === 'not-allowed') {
        return <ListRow icon="calendar-remove-outline" title="This dinner is no longer available" />;
    }
    if (!isOnline) {
        return (
            <ListRow icon="cloud-off-outline" title="Not saved on this phone" subtitle="It loads when you reconnect" />
        );
    }
    if (query.error) {
        return <ListRow icon="refresh" title="This dinner didn’t load" subtitle="Try again" onPress={query.refresh} />;
    }
    return (
        <View style={SKELETON_STYLE}>
            <RowsSkeleton rowCount={1} />
        </View>
    );
}

const SKELETON_STYLE = {paddingVertical: 22};
