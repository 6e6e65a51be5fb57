import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {IconTile} from '../../components/ListRow';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Notification} from '../../entities/notification';
import {useClient} from '../../hooks/useClient';
import {useNavigation} from '../../hooks/useNavigation';
import {markNotificationRead} from '../../services/notifications/inbox';
import {createStylesHook} from '../../styles/theme';
import {formatRecentTime} from '../../utils/formatDate';
import {joinDetails} from '../../utils/formatText';
import {TOPICS} from './topics';

export const NotificationRow = memo(function NotificationRowContent({
    notification,
    now,
}: {
    notification: Notification;
    now: number;
}): ReactElement {
    const styles = useStyles();
    const client = useClient();
    const navigation = useNavigation();
    const {id, topic, title, body, route, isRead, createdAt} = notification;

    function openNotification(): void {
        if (!isRead) {
            void markNotificationRead(client, id);
        }
        if (route) {
            navigation.openLink(route);
        }
    }

    return (
        <Touchable disabled={isRead && !route} onPress={openNotification} style={styles.row}>
            <IconTile icon={TOPICS[topic].icon} tone={isRead ? 'neutral' : 'positive'} />
            <Column fill gap={2}>
                <Row gap={8} align="flex-start">
                    <Text variant={isRead ? 'body' : 'label'} style={styles.title}>
                        {title}
                    </Text>
                    {!isRead && <View style={styles.unreadDot} />}
                </Row>
                <Text variant="secondary">{body}</Text>
                <Text variant="caption" color={isRead ? 'onSurfaceVariant' : 'primary'} style={styles.time}>
                    {joinDetails(!isRead && 'New', TOPICS[topic].title, formatRecentTime(createdAt, now))}
                </Text>
            </Column>
        </Touchable>
    );
});

const useStyles = createStylesHook(colors => ({
    row: {paddingVertical: 14, flexDirection: 'row', alignItems: 'flex-start', gap: 12},
    title: {flex: 1},
    unreadDot: {width: 10, height: 10, marginTop: 6, borderRadius: 5, backgroundColor: colors.primary},
    time: {marginTop: 4},
}));
