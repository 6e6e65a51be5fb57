import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState} from '../../components/EmptyState';
import {QueryScreen, QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {Column} from '../../components/Stack';
import {getOtherParty, type ThreadKey, type ThreadParent} from '../../entities/thread';
import {useBlockedIds} from '../../hooks/useBlockedIds';
import {useMarkThreadRead} from '../../hooks/useMarkThreadRead';
import {useNavigation} from '../../hooks/useNavigation';
import {useOutbox} from '../../hooks/useOutbox';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {useTopBarTitle} from '../../hooks/useTopBar';
import {createMessagesQuery, createThreadParentQuery} from '../../services/threadQueries';
import {createStylesHook} from '../../styles/theme';
import {RADIUS, SCREEN_PADDING} from '../../styles/tokens';
import {getFirstName} from '../../utils/formatText';
import {BlockedNotice, MemberActions} from '../Community/MemberActions';
import {Composer} from './Composer';
import {MessageList} from './MessageList';
import {ThreadSubject} from './ThreadSubject';

const COMPOSER_PADDING = 10;

interface ThreadProps {
    thread: ThreadKey;
    /** Opens the booking or subscription that the thread belongs to. */
    onOpenParent(isChef: boolean): void;
}

function MessagesSkeleton(): ReactElement {
    return (
        <Skeleton>
            <SkeletonBlock width="70%" height={64} radius={RADIUS.card} />
            <Column align="flex-end">
                <SkeletonBlock width="55%" height={44} radius={RADIUS.card} />
            </Column>
            <SkeletonBlock width="60%" height={44} radius={RADIUS.card} />
        </Skeleton>
    );
}

function Conversation({thread, parent, onOpenParent}: ThreadProps & {parent: ThreadParent}): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, COMPOSER_PADDING);
    const userId = useUser().id;
    const other = getOtherParty(parent, userId);
    const firstName = getFirstName(other.name);
    const isBlocked = useBlockedIds().has(other.id);
    const query = useQuery(createMessagesQuery(thread));
    const outbox = useOutbox(thread, query.data);
    const openParent = (): void => onOpenParent(userId === parent.chefId);
    useTopBarTitle(other.name);
    useMarkThreadRead(thread);

    return (
        <Screen isScrollable={false} offlineDetail="messages can’t be sent">
            <KeyboardAvoidingView
                behavior="padding"
                automaticOffset
                keyboardVerticalOffset={COMPOSER_PADDING - paddingBottom}
                style={styles.fill}>
                <ThreadSubject parent={parent} onOpenParent={openParent} />
                {query.data?.length || outbox.messages.length > 0 ? (
                    <MessageList thread={thread} otherName={firstName} query={query} outbox={outbox} />
                ) : (
                    <ScrollView contentContainerStyle={styles.placeholder}>
                        <QueryView query={query} skeleton={<MessagesSkeleton />}>
                            {() => (
                                <EmptyState
                                    illustration="message"
                                    title="No messages yet."
                                    message={`Say hello to ${firstName}, or ask about the details.`}
                                />
                            )}
                        </QueryView>
                    </ScrollView>
                )}
                <View style={[styles.composer, {paddingBottom}]}>
                    {isBlocked ? (
                        <BlockedNotice userId={other.id} name={other.name} />
                    ) : (
                        <Composer recipientName={firstName} outbox={outbox} />
                    )}
                </View>
            </KeyboardAvoidingView>
            <MemberActions
                userId={other.id}
                name={other.name}
                isBlocked={isBlocked}
                actions={[
                    {
                        label: thread.kind === 'proposal' ? 'View booking' : 'View subscription',
                        icon: 'calendar-outline',
                        onPress: openParent,
                    },
                    {
                        label: 'View profile',
                        icon: 'account-outline',
                        onPress: () => navigation.open('Community/Member', {userId: other.id}),
                    },
                ]}
            />
        </Screen>
    );
}

export function Thread(props: ThreadProps): ReactElement {
    return (
        <QueryScreen query={useQuery(createThreadParentQuery(props.thread))} skeleton={<MessagesSkeleton />}>
            {parent => <Conversation {...props} parent={parent} />}
        </QueryScreen>
    );
}

const useStyles = createStylesHook(colors => ({
    fill: {flex: 1},
    placeholder: {flexGrow: 1, paddingVertical: 12, paddingHorizontal: SCREEN_PADDING},
    composer: {
        paddingTop: COMPOSER_PADDING,
        paddingHorizontal: 16,
        borderTopWidth: 1,
        borderTopColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
}));
