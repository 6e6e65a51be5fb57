import type {Message, OutgoingMessage} from '../../entities/thread';
import {getClubDate, MINUTE_MS} from '../../entities/time';

/** Consecutive messages of one sender, each within this interval of the previous one, share one time label. */
const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface ThreadRow {
    message: Message;
    /** Set while the thread does not list the message yet. */
    outgoing: OutgoingMessage | null;
    isFirstOfDay: boolean;
    isLastOfGroup: boolean;
}

function isSameDay(first: Message, second: Message): boolean {
    return getClubDate(first.sentAt) === getClubDate(second.sentAt);
}

function isSameGroup(older: Message, newer: Message): boolean {
    return (
        older.senderId === newer.senderId && newer.sentAt - older.sentAt < GROUP_INTERVAL_MS && isSameDay(older, newer)
    );
}

/** Merges `messages` (newest first) and the `outbox` of `userId` (oldest first) into rows, newest first. */
export function createThreadRows(messages: Message[], outbox: OutgoingMessage[], userId: string): ThreadRow[] {
    const outgoingEntries = [...outbox].reverse().map(outgoing => ({
        message: {id: outgoing.id, senderId: userId, body: outgoing.body, sentAt: outgoing.createdAt, isRemoved: false},
        outgoing,
    }));
    const entries = [...outgoingEntries, ...messages.map(message => ({message, outgoing: null}))];
    return entries.map((entry, index) => {
        const newer = entries[index - 1]?.message;
        const older = entries[index + 1]?.message;
        return {
            ...entry,
            isFirstOfDay: !older || !isSameDay(older, entry.message),
            isLastOfGroup: !newer || !isSameGroup(entry.message, newer),
        };
    });
}
