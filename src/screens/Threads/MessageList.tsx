import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ActionSheet} from '../../components/OptionSheet';
import {Spinner} from '../../components/Spinner';
import type {ReportSubject} from '../../entities/report';
import type {Message, ThreadKey} from '../../entities/thread';
import {usePlatform} from '../../hooks/useClient';
import {useNow} from '../../hooks/useNow';
import type {Outbox} from '../../hooks/useOutbox';
import type {QueryResult} from '../../hooks/useQuery';
import {useIsOnline, useUser} from '../../hooks/useSession';
import {SCREEN_PADDING} from '../../styles/tokens';
import {ReportSheet} from '../Community/ReportSheet';
import {MessageBubble} from './MessageBubble';
import {createThreadRows, type ThreadRow} from './threadRows';

/** A new message scrolls into view only if the reader is this close to the newest one. */
const SCROLL_ANCHOR = {minIndexForVisible: 0, autoscrollToTopThreshold: 120};

interface MessageListProps {
    thread: ThreadKey;
    otherName: string;
    query: QueryResult<Message[]>;
    outbox: Outbox;
}

function PagingStatus({query}: Pick<MessageListProps, 'query'>): ReactElement | null {
    if (!useIsOnline() || !(query.hasMore || query.error)) {
        return null;
    }
    return (
        <View style={styles.status}>
            {query.error ? (
                <Button variant="text" label="Reload messages" onPress={query.refresh} />
            ) : (
                <Spinner label="Loading earlier messages" />
            )}
        </View>
    );
}

export function MessageList({thread, otherName, query, outbox}: MessageListProps): ReactElement {
    const {share} = usePlatform();
    const userId = useUser().id;
    const now = useNow();
    const list = useRef<FlatList<ThreadRow>>(null);
    const [selectedRow, setSelectedRow] = useState<ThreadRow | null>(null);
    const [reportSubject, setReportSubject] = useState<ReportSubject | null>(null);
    const rows = useMemo(
        () => createThreadRows(query.data ?? [], outbox.messages, userId),
        [query.data, outbox.messages, userId],
    );

    const newestOutgoingId = rows[0]?.outgoing?.id;
    useEffect(() => {
        if (newestOutgoingId) {
            list.current?.scrollToOffset({offset: 0});
        }
    }, [newestOutgoingId]);

    function renderRow({item: row}: {item: ThreadRow}): ReactElement {
        const isOwn = row.message.senderId === userId;
        return (
            <MessageBubble
                row={row}
                isOwn={isOwn}
                senderName={isOwn ? 'You' : otherName}
                now={now}
                onPress={() => setSelectedRow(row)}
                onRetry={() => row.outgoing && outbox.retryMessage(row.outgoing)}
            />
        );
    }

    function renderActions({message, outgoing}: ThreadRow): ReactElement {
        const isUnsent = outgoing?.status === 'failed' || outgoing?.status === 'refused';
        return (
            <ActionSheet
                isOpen
                title="Message"
                onClose={() => setSelectedRow(null)}
                actions={[
                    {label: 'Copy text', icon: 'content-copy', onPress: () => share.copyText(message.body)},
                    message.senderId !== userId && {
                        label: 'Report message',
                        icon: 'flag-outline',
                        onPress: () => setReportSubject({kind: 'message', thread, messageId: message.id}),
                    },
                    isUnsent && {
                        label: 'Delete unsent message',
                        icon: 'trash-can-outline',
                        isDestructive: true,
                        onPress: () => outbox.discardMessage(message.id),
                    },
                ]}
            />
        );
    }

    return (
        <>
            <FlatList
                ref={list}
                inverted
                data={rows}
                keyExtractor={row => row.message.id}
                renderItem={renderRow}
                initialNumToRender={20}
                ListFooterComponent={<PagingStatus query={query} />}
                onEndReached={query.loadMore}
                onEndReachedThreshold={0.5}
                maintainVisibleContentPosition={SCROLL_ANCHOR}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
                contentContainerStyle={styles.content}
            />
            {selectedRow && renderActions(selectedRow)}
            <ReportSheet subject={reportSubject} onClose={() => setReportSubject(null)} />
        </>
    );
}

const styles = StyleSheet.create({
    content: {paddingVertical: 8, paddingHorizontal: SCREEN_PADDING},
    status: {paddingVertical: 12},
});
