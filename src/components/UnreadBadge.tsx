import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ThreadKey} from '../entities/thread';
import {useQuery} from '../hooks/useQuery';
import {useUser} from '../hooks/useSession';
import {createThreadStateQuery} from '../services/threadQueries';
import {formatCount} from '../utils/formatText';
import {Badge} from './Tag';

/** Renders nothing for zero. */
export function UnreadBadge({count}: {count: number}): ReactElement | null {
    return count > 0 ? (
        <View accessible role="img" aria-label={formatCount(count, 'unread message')}>
            <Badge count={count} />
        </View>
    ) : null;
}

/** The member's unread count in a thread, for a row of a list. */
export function ThreadUnreadBadge(thread: ThreadKey): ReactElement {
    const {data: state} = useQuery(createThreadStateQuery(thread, useUser().id), {isOptional: true});
    return <UnreadBadge count={state?.unreadCount ?? 0} />;
}
