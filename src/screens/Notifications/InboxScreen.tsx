import {useCallback, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Notification} from '../../entities/notification';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useIsOnline} from '../../hooks/useSession';
import {useTopBarAction} from '../../hooks/useTopBar';
import {createInboxQuery, createUnreadNotificationsQuery} from '../../services/notifications/inbox';
import {TOUCH_TARGET} from '../../styles/tokens';
import {NotificationRow} from './NotificationRow';

function UnreadSummary(): ReactElement {
    const isOnline = useIsOnline();
    const {data: unread = [], hasMore} = useQuery(createUnreadNotificationsQuery());
    const markAllRead = useCallable('markAllNotificationsRead', {showsErrorToast: true});
    const hasUnread = unread.length > 0;
    return (
        <Row wrap gap={8} justify="space-between" style={styles.summary}>
            <Text variant="heading" role="heading">
                {hasUnread ? `${unread.length}${hasMore ? '+' : ''} unread` : 'All caught up'}
            </Text>
            {hasUnread && (
                <Button
                    label="Mark all read"
                    icon="check-all"
                    variant="secondary"
                    isCompact
                    isLoading={markAllRead.isPending}
                    isDisabled={!isOnline}
                    onPress={() => markAllRead.run({})}
                />
            )}
        </Row>
    );
}

export function InboxScreen(): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const inbox = useQuery(createInboxQuery());
    const renderRow = useCallback(
        (notification: Notification) => <NotificationRow notification={notification} now={now} />,
        [now],
    );
    useTopBarAction({label: 'Settings', onPress: () => navigation.open('Notifications/Settings')});

    return (
        <Screen isScrollable={false}>
            <QueryList
                query={inbox}
                items={inbox.data}
                renderItem={renderRow}
                header={inbox.data?.length ? <UnreadSummary /> : null}
                empty={
                    <EmptyState
                        illustration="bell"
                        title="Nothing here yet."
                        message="Tickets, reminders and notes from your chefs will arrive here."
                        action={{label: 'Find a dinner', onPress: () => navigation.selectTab('discover')}}
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({summary: {minHeight: TOUCH_TARGET, marginBottom: 4}});
