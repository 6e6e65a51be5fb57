import type {CollectionReference} from 'firebase-admin/firestore';
import {z} from 'zod';
import {chefSchema} from '../../../src/entities/chef';
import {eventSchema, venueSchema} from '../../../src/entities/event';
import {menuSchema} from '../../../src/entities/menu';
import {notificationSchema, outgoingEmailSchema} from '../../../src/entities/notification';
import {paymentSchema} from '../../../src/entities/payment';
import {profileSchema} from '../../../src/entities/profile';
import {attendeeSchema, ticketSchema, type Attendee} from '../../../src/entities/ticket';
import {userSchema} from '../../../src/entities/user';
import {defineCollection, type Entity, type FirestoreSource} from './collection';

export const getUsers = defineCollection('users', userSchema);
export const getProfiles = defineCollection('profiles', profileSchema);
export const getChefs = defineCollection('chefs', chefSchema);
export const getMenus = defineCollection('menus', menuSchema);
export const getEvents = defineCollection('events', eventSchema);
export const getVenues = defineCollection('venues', venueSchema);
export const getTickets = defineCollection('tickets', ticketSchema);
export const getPayments = defineCollection('payments', paymentSchema);
export const getNotifications = defineCollection('notifications', notificationSchema);
export const getOutgoingEmails = defineCollection('outgoingEmails', outgoingEmailSchema);

export function getAttendees(source: FirestoreSource, eventId: string): CollectionReference<Attendee> {
    return defineCollection(`events/${eventId}/attendees`, attendeeSchema)(source);
}

/** `events/{eventId}/participants/{userId}`: lets a host or an invited guest read a dinner that is not listed. */
export function getParticipants(source: FirestoreSource, eventId: string): CollectionReference<Entity> {
    return defineCollection(`events/${eventId}/participants`, z.object({id: z.string()}))(source);
}
