import type {ReactElement} from 'react';
import {useNavigation} from '../hooks/useNavigation';
import {useQuery} from '../hooks/useQuery';
import {createUnreadNotificationsQuery} from '../services/notifications/inbox';
import {IconButton} from './IconButton';
import {formatBadgeCount} from './Tag';

export function InboxButton(): ReactElement {
    const navigation = useNavigation();
    const {data: unread = []} = useQuery(createUnreadNotificationsQuery(), {isOptional: true});
    return (
        <IconButton
            icon="bell-outline"
            label={unread.length > 0 ? `Inbox, ${formatBadgeCount(unread.length)} unread` : 'Inbox'}
            badgeCount={unread.length}
            onPress={() => navigation.open('Notifications/Inbox')}
        />
    );
}
