import {useEffect, useMemo, useRef, useState} from 'react';
import {z} from 'zod';
import {hasErrorCode} from '../entities/errors';
import {
    getThreadParentPath,
    outgoingMessageSchema,
    type Message,
    type OutgoingMessage,
    type ThreadKey,
} from '../entities/thread';
import {createId, getNow, getUserStorage} from '../services/client';
import {sendMessage} from '../services/threads';
import {useClient} from './useClient';
import {useUser} from './useSession';

const storedOutboxSchema = z.object({draft: z.string(), messages: z.array(outgoingMessageSchema)});

export interface Outbox {
    draft: string;
    setDraft(draft: string): void;
    /** Oldest first. A message leaves the outbox once the thread lists it. */
    messages: OutgoingMessage[];
    sendDraft(): void;
    retryMessage(message: OutgoingMessage): void;
    discardMessage(messageId: string): void;
}

/** The result of a send that was in progress when the screen closed is unknown, and retrying it is safe. */
function restoreMessages(stored: OutgoingMessage[]): OutgoingMessage[] {
    return stored.filter(({status}) => status !== 'sent').map(message => ({...message, status: 'failed'}));
}

/** Holds the draft and the unsent messages of a thread, and keeps both on the device. */
export function useOutbox(thread: ThreadKey, listedMessages: Message[] | undefined): Outbox {
    const client = useClient();
    const userId = useUser().id;
    const storage = useMemo(() => getUserStorage(client, userId), [client, userId]);
    const storageKey = `outbox/${getThreadParentPath(thread)}`;
    const [isRestored, setIsRestored] = useState(false);
    const [draft, setDraft] = useState('');
    const [messages, setMessages] = useState<OutgoingMessage[]>([]);
    const lastSend = useRef(Promise.resolve());

    const isListed = (messageId: string): boolean => Boolean(listedMessages?.some(({id}) => id === messageId));
    if (messages.some(({id}) => isListed(id))) {
        setMessages(messages.filter(({id}) => !isListed(id)));
    }

    useEffect(() => {
        void storage.read(storageKey, storedOutboxSchema).then(stored => {
            if (stored) {
                setDraft(current => current || stored.value.draft);
                setMessages(current => [...restoreMessages(stored.value.messages), ...current]);
            }
            setIsRestored(true);
        });
    }, [storage, storageKey]);
    useEffect(() => {
        if (isRestored) {
            storage.write(storageKey, {draft, messages}).catch(client.platform.crashReporter.captureError);
        }
    }, [client, storage, storageKey, isRestored, draft, messages]);

    function setStatus(messageId: string, status: OutgoingMessage['status']): void {
        setMessages(current => current.map(message => (message.id === messageId ? {...message, status} : message)));
    }

    /** Sends run one at a time, so the server's timestamps keep the order in which the messages were written. */
    function enqueueSend(message: OutgoingMessage): void {
        setStatus(message.id, 'sending');
        lastSend.current = lastSend.current
            .then(() => sendMessage(client, thread, message))
            .then(
                () => setStatus(message.id, 'sent'),
                error => setStatus(message.id, hasErrorCode(error, 'not-allowed') ? 'refused' : 'failed'),
            );
    }

    function sendDraft(): void {
        const message: OutgoingMessage = {
            id: createId(client),
            body: draft.trim(),
            status: 'sending',
            createdAt: getNow(client),
        };
        setDraft('');
        setMessages(current => [...current, message]);
        enqueueSend(message);
    }

    return {
        draft,
        setDraft,
        messages,
        sendDraft,
        retryMessage: enqueueSend,
        discardMessage: messageId => setMessages(current => current.filter(({id}) => id !== messageId)),
    };
}
