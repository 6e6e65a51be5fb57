import type {ReactElement} from 'react';
import type {Message, ThreadKey} from '../entities/thread';
import {useNavigation} from '../hooks/useNavigation';
import {useQuery} from '../hooks/useQuery';
import {useUser} from '../hooks/useSession';
import {createThreadStateQuery} from '../services/threadQueries';
import {Avatar} from './Avatar';
import {Card} from './Card';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {UnreadBadge} from './UnreadBadge';

interface ThreadPreviewCardProps extends ThreadKey {
    otherName: string;
    otherPhotoId?: string | null;
}

function formatPreview(message: Message | null | undefined, userId: string): string {
    if (!message) {
        return 'Send a message';
    }
    if (message.isRemoved) {
        return 'Message removed';
    }
    return message.senderId === userId ? `You: ${message.body}` : `“${message.body}”`;
}

/** The last message and the unread count of a thread. Pressing it opens the thread. */
export function ThreadPreviewCard({kind, id, otherName, otherPhotoId}: ThreadPreviewCardProps): ReactElement {
    const navigation = useNavigation();
    const userId = useUser().id;
    const state = useQuery(createThreadStateQuery({kind, id}, userId), {isOptional: true}).data;
    const unreadCount = state?.unreadCount ?? 0;

    function openThread(): void {
        if (kind === 'proposal') {
            navigation.open('Threads/Proposal', {proposalId: id});
        } else {
            navigation.open('Threads/Subscription', {subscriptionId: id});
        }
    }
    return (
        <Card onPress={openThread}>
            <Row gap={12}>
                <Avatar name={otherName} photoId={otherPhotoId} />
                <Column fill gap={1}>
                    <Text variant="label">{otherName}</Text>
                    <Text variant="secondary" numberOfLines={2}>
                        {formatPreview(state?.lastMessage, userId)}
                    </Text>
                </Column>
                {unreadCount > 0 ? (
                    <UnreadBadge count={unreadCount} />
                ) : (
                    <Icon name="message-outline" color="onSurfaceVariant" />
                )}
            </Row>
        </Card>
    );
}
