import {collection, doc, getDoc, orderBy, query, where} from 'firebase/firestore';
import {eventSchema} from '../../entities/event';
import {isTopicMuted} from '../../entities/notification';
import {ticketSchema, type Ticket} from '../../entities/ticket';
import {parseDocument} from '../../factories/parseDocument';
import type {Unsubscribe} from '../../platform/Navigator';
import {getNow, type Client} from '../client';
import {defineListQuery} from '../query/listQuery';
import {observeQuery} from '../query/observeQuery';
import {createReminders} from './createReminders';

/** Two reminders a ticket stay below the 50 that Android, and the 64 that iOS, lets an app schedule. */
const MAX_TICKET_COUNT = 20;

const upcomingTicketsQuery = defineListQuery({
    key: 'tickets/reminded',
    schema: ticketSchema,
    pageSize: MAX_TICKET_COUNT,
    isCached: false,
    build: ({firestore, userId, now}) =>
        query(
            collection(firestore, 'tickets'),
            where('buyerId', '==', userId),
            where('status', '==', 'paid'),
            where('startsAt', '>', now),
            orderBy('startsAt'),
        ),
});

/** Keeps the device's scheduled reminders equal to the paid tickets of `userId`. */
export function watchReminders(client: Client, userId: string): Unsubscribe {
    const {backend, push, crashReporter} = client.platform;
    const eventTitles = new Map<string, string>();
    let tickets: Ticket[] | undefined;
    let isActive = true;
    let lastUpdate = Promise.resolve();

    async function loadEventTitle({eventId}: Ticket): Promise<void> {
        if (!eventTitles.has(eventId)) {
            const snapshot = await getDoc(doc(backend.firestore, 'events', eventId));
            eventTitles.set(eventId, parseDocument(eventSchema, snapshot).title);
        }
    }

    async function scheduleReminders(): Promise<void> {
        if (!tickets) {
            return;
        }
        const isMuted = isTopicMuted('reminders', client.session.getState().user?.mutedPushTopics ?? []);
        const remindedTickets = isMuted ? [] : tickets;
        // A reminder has a generic title if its dinner cannot be read.
        await Promise.allSettled(remindedTickets.map(loadEventTitle));
        const reminders = createReminders(remindedTickets, eventTitles, getNow(client));
        if (isActive && reminders.length > 0) {
            await push.register();
        }
        if (isActive) {
            await push.scheduleReminders(reminders);
        }
    }

    function enqueueUpdate(): void {
        lastUpdate = lastUpdate.then(scheduleReminders).catch(crashReporter.captureError);
    }

    const ticketsHandle = observeQuery(client, userId, upcomingTicketsQuery, ({data}) => {
        if (data !== tickets) {
            tickets = data;
            enqueueUpdate();
        }
    });
    const unsubscribeFromSession = client.session.subscribe(({user}, previous) => {
        if (user?.mutedPushTopics.includes('reminders') !== previous.user?.mutedPushTopics.includes('reminders')) {
            enqueueUpdate();
        }
    });

    return () => {
        isActive = false;
        ticketsHandle.unsubscribe();
        unsubscribeFromSession();
    };
}
