import type {z} from 'zod';
import {messageContentSchema, type Notification} from '../../../src/entities/notification';
import {getNotifications, getOutgoingEmails} from './collections';
import type {Transaction} from './Transaction';

type ContentInput = z.input<typeof messageContentSchema>;

/** Adds a notification to the commit of the state change that it reports. A trigger delivers it. */
export function addNotification(
    transaction: Transaction,
    {userId, topic, venueEventId, ...content}: ContentInput & Pick<Notification, 'userId' | 'topic' | 'venueEventId'>,
): void {
    const reference = getNotifications(transaction).doc();
    transaction.set(reference, {
        ...messageContentSchema.parse(content),
        id: reference.id,
        userId,
        topic,
        ...(venueEventId && {venueEventId}),
        createdAt: transaction.now,
        isRead: false,
    });
}

/** Adds an email from the member `senderId` to an address that may have no account. A trigger delivers it. */
export function addOutgoingEmail(
    transaction: Transaction,
    {to, senderId, ...content}: ContentInput & {to: string; senderId: string},
): void {
    const reference = getOutgoingEmails(transaction).doc();
    transaction.set(reference, {
        ...messageContentSchema.parse(content),
        id: reference.id,
        to,
        senderId,
        createdAt: transaction.now,
    });
}
