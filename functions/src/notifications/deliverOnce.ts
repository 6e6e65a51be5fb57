import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import {instantSchema} from '../../../src/entities/fields';
import {DAY_MS, MINUTE_MS} from '../../../src/entities/time';
import {defineCollection} from '../core/collection';
import type {ServerContext} from '../core/context';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';

/** Longer than a trigger's timeout, so an expired lease means that its worker has stopped. */
const LEASE_DURATION_MS = 2 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 12;
const MAX_MESSAGE_AGE_MS = DAY_MS;

const deliverySchema = z.object({
    id: z.string(),
    isSent: z.boolean(),
    attemptCount: z.number().int(),
    leaseExpiresAt: instantSchema,
    messageCreatedAt: instantSchema,
});
type Delivery = z.infer<typeof deliverySchema>;

/** `deliveries/{messageId}-{channel}`: the progress of one message on one channel. */
export const getDeliveries = defineCollection('deliveries', deliverySchema);

interface Message {
    id: string;
    createdAt: number;
}

/** Returns the leased delivery, or null if nothing is left to send. Throws while another worker holds the lease. */
function acquireLease(context: ServerContext, id: string, message: Message): Promise<Delivery | null> {
    return runTransaction(context, id, async transaction => {
        const reference = getDeliveries(transaction).doc(id);
        const {isSent = false, attemptCount = 0, leaseExpiresAt = 0} = (await transaction.get(reference)) ?? {};
        if (isSent) {
            return null;
        }
        if (leaseExpiresAt > transaction.now) {
            throw new Error(`deliveryId=${id} is leased until leaseExpiresAt=${leaseExpiresAt}`);
        }
        if (attemptCount >= MAX_ATTEMPT_COUNT) {
            logger.error(`deliveryId=${id} abandoned after attemptCount=${attemptCount}`);
            return null;
        }
        const delivery = {
            id,
            isSent,
            attemptCount: attemptCount + 1,
            leaseExpiresAt: transaction.now + LEASE_DURATION_MS,
            messageCreatedAt: message.createdAt,
        };
        transaction.set(reference, delivery);
        return delivery;
    });
}

/**
 * Runs `send` unless `message` has already been sent on `channel`. Rejects when the trigger must be retried.
 * A worker that stops between `send` and the record of it causes a duplicate, never a loss.
 */
export async function deliverOnce(
    context: ServerContext,
    message: Message,
    channel: 'email' | 'sms',
    send: () => Promise<void>,
): Promise<void> {
    if (context.clock.now() - message.createdAt > MAX_MESSAGE_AGE_MS) {
        return;
    }
    const delivery = await acquireLease(context, `${message.id}-${channel}`, message);
    if (!delivery) {
        return;
    }
    let isSent = false;
    try {
        await send();
        isSent = true;
    } finally {
        await getDeliveries(context)
            .doc(delivery.id)
            .set({...delivery, isSent, leaseExpiresAt: 0});
    }
}

/** A message older than `MAX_MESSAGE_AGE_MS` is never sent, so its records no longer prevent a duplicate. */
export function purgeDeliveries(context: ServerContext): Promise<void> {
    const deliveries = getDeliveries(context);
    return processDocuments(
        deliveries.where('messageCreatedAt', '<', context.clock.now() - MAX_MESSAGE_AGE_MS),
        ({id}) => deliveries.doc(id).delete(),
    );
}
