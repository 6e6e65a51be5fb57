import {Timestamp} from 'firebase-admin/firestore';
import {getMessages} from '../../functions/src/threads/collections';
import {deliverMessage} from '../../functions/src/threads/deliverMessage';
import type {ThreadKey} from '../../src/entities/thread';
import {MINUTE_MS} from '../../src/entities/time';
import {createRandomId} from './builders';
import type {People} from './people';
import type {SeedContext} from './seedContext';

type SampleMessage = [senderId: string, minutesAgo: number, body: string];

const SAMPLE_THREADS: {thread: ThreadKey; messages: SampleMessage[]}[] = [
    {
        thread: {kind: 'proposal', id: 'danas40th'},
        messages: [
            ['dana', 1560, 'Hi Inês! We had your caldo verde last month and haven’t stopped talking about it.'],
            ['ines', 1500, 'That makes my day. How many burners do you have?'],
            ['dana', 1490, 'Four, and a small oven.'],
            ['dana', 1489, 'There’s a grill on the porch too.'],
            ['ines', 1470, 'Perfect. The sardines can go outside.'],
            ['dana', 50, 'One more thing: I’m allergic to tree nuts. Could we change the dessert?'],
            ['ines', 25, 'I can do the cake without almonds.'],
        ],
    },
    {
        thread: {kind: 'proposal', id: 'marcusrequest'},
        messages: [['marcus', 95, 'We’re flexible on the date if that weekend is busy for you.']],
    },
    {
        thread: {kind: 'subscription', id: 'danaMeals'},
        messages: [
            ['dana', 180, 'More of the lentil soup, please!'],
            ['ines', 140, 'A double batch is coming next week.'],
        ],
    },
];

/** Stores a message as a phone does, and returns its id. The trigger skips one that is already `isDelivered`. */
export async function createMessage(
    context: SeedContext,
    thread: ThreadKey,
    {
        senderId,
        body,
        sentAt = context.clock.now(),
        isDelivered = false,
    }: {senderId: string; body: string; sentAt?: number; isDelivered?: boolean},
): Promise<string> {
    const id = createRandomId();
    await getMessages(context, thread)
        .doc(id)
        .set({id, senderId, body, sentAt: Timestamp.fromMillis(sentAt), isRemoved: false, isDelivered});
    return id;
}

/** Leaves the last message of each thread unread. The proposals and subscriptions must already be seeded. */
export async function seedThreads(context: SeedContext, _people: People): Promise<void> {
    const now = context.clock.now();
    await Promise.all(
        SAMPLE_THREADS.flatMap(({thread, messages}) =>
            messages.map(async ([senderId, minutesAgo, body], index) => {
                const isDelivered = index < messages.length - 1;
                const sentAt = now - minutesAgo * MINUTE_MS;
                await deliverMessage(
                    context,
                    thread,
                    await createMessage(context, thread, {senderId, body, sentAt, isDelivered}),
                );
            }),
        ),
    );
}
