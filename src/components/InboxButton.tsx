import type {ReactElement} from 'react';
import {useNavigation} from '../hooks/useNavigation';
import {useQuery} from '../hooks/useQuery';
import {createUnreadNotificationsQuery} from '../services/notifications/inbox';
import {IconButton} from './IconButton';

function getButtonLabel(unreadCount: number, hasMore: boolean): string {
    return unreadCount === 0 ? 'Inbox' : `Inbox, ${unreadCount}${hasMore ? ' or more' : ''} unread`;
}

export function InboxButton(): ReactElement {
    const navigation = useNavigation();
    const {data: unread = [], hasMore} = useQuery(createUnreadNotificationsQuery(), {isOptional: true});
    return (
        <IconButton
            icon="bell-outline"
            label={getButtonLabel(unread.length, hasMore)}
            badgeCount={unread.length}
            onPress={() => navigation.open('Notifications/Inbox')}
        />
    );
}
