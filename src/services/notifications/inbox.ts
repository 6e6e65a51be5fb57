import {collection, doc, orderBy, query, where} from 'firebase/firestore';
import {notificationSchema, type Notification} from '../../entities/notification';
import type {Client} from '../client';
import {commitWrites} from '../commitWrites';
import {defineListQuery} from '../query/listQuery';
import type {QuerySource} from '../query/querySource';

/** One more than the largest count that a badge spells out. */
const UNREAD_PAGE_SIZE = 10;

export function createInboxQuery(): QuerySource<Notification[]> {
    return defineListQuery({
        key: 'notifications',
        schema: notificationSchema,
        build: ({firestore, userId}) =>
            query(collection(firestore, 'notifications'), where('userId', '==', userId), orderBy('createdAt', 'desc')),
    });
}

/** The newest unread notifications. */
export function createUnreadNotificationsQuery(): QuerySource<Notification[]> {
    return defineListQuery({
        key: 'notifications/unread',
        schema: notificationSchema,
        pageSize: UNREAD_PAGE_SIZE,
        build: ({firestore, userId}) =>
            query(
                collection(firestore, 'notifications'),
                where('userId', '==', userId),
                where('isRead', '==', false),
                orderBy('createdAt', 'desc'),
            ),
    });
}

/** Never rejects: on failure the notification stays unread, which the inbox shows. */
export function markNotificationRead(client: Client, notificationId: string): Promise<void> {
    return commitWrites(client, (batch, firestore) =>
        batch.update(doc(firestore, 'notifications', notificationId), {isRead: true}),
    ).catch(() => undefined);
}
