import type {CollectionReference} from 'firebase-admin/firestore';
import {z} from 'zod';
import {idSchema, instantSchema} from '../../../src/entities/fields';
import {waitlistMemberSchema, type WaitlistMember} from '../../../src/entities/ticket';
import {defineCollection, type FirestoreSource} from '../core/collection';

/** `waitlists/{eventId}`: never readable by a client. */
export const getWaitlists = defineCollection(
    'waitlists',
    z.object({
        id: idSchema,
        /** True from the moment the dinner sells out until those waiting are told of free seats. */
        isAwaitingSeats: z.boolean(),
        /** The earliest instant of the next notification. */
        notifiableAt: instantSchema,
    }),
);

export function getWaitlistMembers(source: FirestoreSource, eventId: string): CollectionReference<WaitlistMember> {
    return defineCollection(`waitlists/${eventId}/members`, waitlistMemberSchema)(source);
}

/** `ticketReminders/{eventId}-{userId}`: an attendee's next reminder. Never readable by a client. */
export const getTicketReminders = defineCollection(
    'ticketReminders',
    z.object({id: z.string(), eventId: idSchema, userId: idSchema, dueAt: instantSchema}),
);
