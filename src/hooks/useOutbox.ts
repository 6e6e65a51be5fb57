import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {z} from 'zod';
import {hasErrorCode} from '../entities/errors';
import {
    getThreadParentPath,
    outgoingMessageSchema,
    type Message,
    type OutgoingMessage,
    type ThreadKey,
} from '../entities/thread';
import {createId, getNow} from '../services/client';
import {sendMessage} from '../services/threads';
import {useClient} from './useClient';
import {useStoredDraft} from './useStoredDraft';

/** The result of a send that was in progress when the screen closed is unknown, and retrying it is safe. */
function restoreMessages(stored: OutgoingMessage[]): OutgoingMessage[] {
    return stored.filter(({status}) => status !== 'sent').map(message => ({...message, status: 'failed'}));
}

const storedOutboxSchema = z.object({
    draft: z.string(),
    messages: z.array(outgoingMessageSchema).transform(restoreMessages),
});
const EMPTY_OUTBOX: z.infer<typeof storedOutboxSchema> = {draft: '', messages: []};

export interface Outbox {
    draft: string;
    setDraft(draft: string): void;
    /** Oldest first. A message leaves the outbox once the thread lists it. */
    messages: OutgoingMessage[];
    sendDraft(): void;
    retryMessage(message: OutgoingMessage): void;
    discardMessage(messageId: string): void;
}

/** Holds the draft and the unsent messages of a thread, and keeps both on the device. */
export function useOutbox(thread: ThreadKey, listedMessages: Message[] | undefined): Outbox {
    const client = useClient();
    const {value, change} = useStoredDraft(`outbox/${getThreadParentPath(thread)}`, storedOutboxSchema, EMPTY_OUTBOX);
    const lastSend = useRef(Promise.resolve());
    const listedIds = useMemo(() => new Set(listedMessages?.map(({id}) => id)), [listedMessages]);
    const messages = useMemo(() => value.messages.filter(({id}) => !listedIds.has(id)), [value.messages, listedIds]);

    function changeMessages(getNextMessages: (current: OutgoingMessage[]) => OutgoingMessage[]): void {
        change(current => ({...current, messages: getNextMessages(current.messages)}));
    }

    const hasListedMessages = messages.length < value.messages.length;
    const removeListedMessages = useEffectEvent(() =>
        changeMessages(current => current.filter(({id}) => !listedIds.has(id))),
    );
    useEffect(() => {
        if (hasListedMessages) {
            removeListedMessages();
        }
    }, [hasListedMessages]);

    function setStatus(messageId: string, status: OutgoingMessage['status']): void {
        changeMessages(current => current.map(message => (message.id === messageId ? {...message, status} : message)));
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
            body: value.draft.trim(),
            status: 'sending',
            createdAt: getNow(client),
        };
        change(current => ({draft: '', messages: [...current.messages, message]}));
        enqueueSend(message);
    }

    return {
        draft: value.draft,
        setDraft: draft => change(current => ({...current, draft})),
        messages,
        sendDraft,
        retryMessage: enqueueSend,
        discardMessage: messageId => changeMessages(current => current.filter(({id}) => id !== messageId)),
    };
}
