import type {ReactElement} from 'react';
import {View} from 'react-native';
import {CoverThumbnail} from '../../components/CoverImage';
import {IconTile, ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {getThreadTitle, type ThreadParent} from '../../entities/thread';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createEventQuery} from '../../services/coreQueries';
import {createStylesHook} from '../../styles/theme';
import {RADIUS, SCREEN_PADDING} from '../../styles/tokens';
import {formatDateTime} from '../../utils/formatDate';

/** The card above a thread. It links to the event once the proposal is accepted, and to the booking before that. */
export function ThreadSubject({parent, onOpenParent}: {parent: ThreadParent; onOpenParent(): void}): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const isProposal = 'eventId' in parent;
    const eventId = isProposal ? parent.eventId : null;
    const event = useQuery(eventId ? createEventQuery(eventId) : null, {isOptional: true}).data;
    return (
        <View style={styles.card}>
            {event ? (
                <ListRow
                    isCompact
                    title={event.title}
                    subtitle={event.status === 'cancelled' ? 'Cancelled' : formatDateTime(event.startsAt)}
                    leading={<CoverThumbnail cover={event.cover} size={48} />}
                    trailing={
                        <Text variant="secondaryLabel" color="primary">
                            View
                        </Text>
                    }
                    onPress={() => navigation.open('Discover/Event', {eventId: event.id})}
                />
            ) : (
                <ListRow
                    isCompact
                    title={getThreadTitle(parent)}
                    subtitle={isProposal ? 'Private dinner' : 'Meal prep'}
                    leading={<IconTile icon={isProposal ? 'silverware-fork-knife' : 'food-takeout-box-outline'} />}
                    onPress={onOpenParent}
                />
            )}
        </View>
    );
}

const useStyles = createStylesHook(colors => ({
    card: {
        marginVertical: 4,
        marginHorizontal: SCREEN_PADDING,
        paddingVertical: 4,
        paddingLeft: 10,
        paddingRight: 14,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
}));
