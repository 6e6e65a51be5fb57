import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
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
    // A small phone has no room for the card, the keyboard and the messages together.
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    const isProposal = 'eventId' in parent;
    const eventId = isProposal ? parent.eventId : null;
    const event = useQuery(eventId ? createEventQuery(eventId) : null, {isOptional: true}).data;
    return (
        <View style={[styles.bar, isKeyboardVisible && styles.hidden]}>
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
        </View>
    );
}

const useStyles = createStylesHook(colors => ({
    bar: {
        paddingTop: 6,
        paddingBottom: 10,
        paddingHorizontal: SCREEN_PADDING,
        borderBottomWidth: 1,
        borderBottomColor: colors.outlineVariant,
    },
    hidden: {display: 'none'},
    card: {
        paddingVertical: 4,
        paddingLeft: 10,
        paddingRight: 14,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
}));
