import {z} from 'zod';
import {idSchema, instantSchema} from './fields';
import {linkPathSchema} from './link';

export const NOTIFICATION_TOPICS = [
    'tickets',
    'reminders',
    'chefUpdates',
    'bookings',
    'messages',
    'mealPrep',
    'newDinners',
    'account',
] as const;
export const notificationTopicSchema = z.enum(NOTIFICATION_TOPICS);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

export const calendarEntrySchema = z.object({
    uid: z.string(),
    title: z.string(),
    startsAt: instantSchema,
    endsAt: instantSchema,
    location: z.string(),
    notes: z.string(),
});
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

/** The content that the inbox, an email and an SMS are all rendered from. */
export const messageContentSchema = z.object({
    title: z.string(),
    body: z.string(),
    route: linkPathSchema.nullable(),
    actionLabel: z.string().default('Open in Tableleaf'),
    details: z.array(z.object({label: z.string(), value: z.string()})).default([]),
    calendarEntry: calendarEntrySchema.nullable().default(null),
});
export type MessageContent = z.infer<typeof messageContentSchema>;

/** `notifications/{id}`: holds no venue address, because it outlives the ticket. */
export const notificationSchema = messageContentSchema.extend({
    id: idSchema,
    userId: idSchema,
    topic: notificationTopicSchema,
    /** The dinner whose street address is added to the email and the SMS when they are sent. */
    venueEventId: idSchema.optional(),
    createdAt: instantSchema,
    isRead: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** `outgoingEmails/{id}`: an email to an address that may have no account, such as an invitation. */
export const outgoingEmailSchema = messageContentSchema.extend({
    id: idSchema,
    to: z.string(),
    senderId: idSchema,
    createdAt: instantSchema,
});
export type OutgoingEmail = z.infer<typeof outgoingEmailSchema>;

/** The topics that a member can turn off. Notices about the account always arrive. */
export type MutableTopic = Exclude<NotificationTopic, 'account'>;

export const SMS_TOPICS: readonly NotificationTopic[] = ['tickets', 'reminders', 'chefUpdates'];

export function isTopicMuted(topic: NotificationTopic, mutedTopics: NotificationTopic[]): boolean {
    return topic !== 'account' && mutedTopics.includes(topic);
}
