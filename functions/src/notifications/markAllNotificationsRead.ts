import {getNotifications} from '../core/collections';
import type {CallerContext} from '../core/context';
import {runTransaction} from '../core/runTransaction';

const PAGE_SIZE = 200;

export async function markAllNotificationsRead(context: CallerContext): Promise<Record<string, never>> {
    const notifications = getNotifications(context);
    const unreadQuery = notifications
        .where('userId', '==', context.user.id)
        .where('isRead', '==', false)
        .limit(PAGE_SIZE);
    let markedCount: number;
    do {
        markedCount = await runTransaction(context, context.user.id, async transaction => {
            const page = await transaction.list(unreadQuery);
            page.forEach(notification =>
                transaction.set(notifications.doc(notification.id), {...notification, isRead: true}),
            );
            return page.length;
        });
    } while (markedCount === PAGE_SIZE);
    return {};
}
