import {isTopicMuted, SMS_TOPICS, type Notification} from '../../../src/entities/notification';
import type {User} from '../../../src/entities/user';
import {getDocument} from '../core/collection';
import {getNotifications, getOutgoingEmails, getUsers} from '../core/collections';
import type {ServerContext} from '../core/context';
import {addVenueAddress, findRevealedVenue, type RevealedVenue} from '../tickets/eventMessageDetails';
import {deliverOnce} from './deliverOnce';
import {renderEmail} from './renderEmail';
import {renderSms} from './renderSms';

const ACCOUNT_REASON = 'This is a notice about your Tableleaf account.';
const MEMBER_REASON = 'Choose which emails you get in the app, under Profile, then Notifications.';
const NON_MEMBER_REASON = 'A member of Tableleaf, a dining club, gave us your address. You aren’t on a mailing list.';

interface AddressedNotification {
    notification: Notification;
    user: User;
    venue: RevealedVenue | null;
}

async function deliverByEmail(
    context: ServerContext,
    {notification, user, venue}: AddressedNotification,
): Promise<void> {
    if (user.email && !isTopicMuted(notification.topic, user.mutedEmailTopics)) {
        const reason = notification.topic === 'account' ? ACCOUNT_REASON : MEMBER_REASON;
        const content = venue ? addVenueAddress(notification, venue) : notification;
        const email = renderEmail(context.config, {to: user.email, content, reason});
        await deliverOnce(context, notification, 'email', () => context.emailSender.sendEmail(email));
    }
}

async function deliverBySms(context: ServerContext, {notification, user, venue}: AddressedNotification): Promise<void> {
    if (user.phone && user.smsOptIn && SMS_TOPICS.includes(notification.topic)) {
        const sms = {to: user.phone, text: renderSms(context.config, notification, venue?.address)};
        await deliverOnce(context, notification, 'sms', () => context.smsSender.sendSms(sms));
    }
}

/** Attempts every channel before it rejects, so an outage of one does not delay the other. */
export async function deliverNotification(context: ServerContext, {id}: {id: string}): Promise<void> {
    const notification = await getDocument(getNotifications(context).doc(id));
    const user = notification && (await getDocument(getUsers(context).doc(notification.userId)));
    if (!user) {
        return;
    }
    const venue = notification.venueEventId ? await findRevealedVenue(context, notification.venueEventId, user) : null;
    const results = await Promise.allSettled([
        deliverByEmail(context, {notification, user, venue}),
        deliverBySms(context, {notification, user, venue}),
    ]);
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
        throw failure.reason;
    }
}

/** Deletes the message afterwards, since it holds a non-member's email address and can hold an invitation code. */
export async function deliverOutgoingEmail(context: ServerContext, {id}: {id: string}): Promise<void> {
    const reference = getOutgoingEmails(context).doc(id);
    const message = await getDocument(reference);
    if (message) {
        const email = renderEmail(context.config, {to: message.to, content: message, reason: NON_MEMBER_REASON});
        await deliverOnce(context, message, 'email', () => context.emailSender.sendEmail(email));
        await reference.delete();
    }
}
