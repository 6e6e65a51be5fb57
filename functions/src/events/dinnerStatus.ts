import {AppError} from '../../../src/entities/errors';
import {getEventEnd} from '../../../src/entities/event';
import {announceDinner} from '../community/announceDinner';
import {assertCertified} from '../core/access';
import {getEvents, getVenues} from '../core/collections';
import type {ServerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import {getRecipes} from '../pantry/recipes';
import {assertEditable, assertNotHosted, requireOwnEvent} from './guards';

export const publishDinner: CallableHandler<'publishDinner'> = (context, {eventId}) =>
    runTransaction(context, eventId, async transaction => {
        const event = await requireOwnEvent(transaction, context, eventId);
        assertNotHosted(event);
        assertEditable(event, transaction.now);
        if (event.status === 'published') {
            return {};
        }
        assertCertified(context.user, 4, transaction.now);
        if (event.startsAt <= transaction.now) {
            throw new AppError('dinner-in-past', `eventId=${eventId} has startsAt=${event.startsAt} in the past`);
        }
        const published = await transaction.update(getEvents(transaction).doc(eventId), {
            status: 'published',
            chefName: context.user.name,
        });
        await announceDinner(transaction, published);
        return {};
    });

export const deleteDinnerDraft: CallableHandler<'deleteDinnerDraft'> = (context, {eventId}) =>
    runTransaction(context, eventId, async transaction => {
        const reference = getEvents(transaction).doc(eventId);
        if (!(await transaction.get(reference))) {
            return {};
        }
        const event = await requireOwnEvent(transaction, context, eventId);
        assertNotHosted(event);
        if (event.status !== 'draft') {
            throw new AppError('dinner-not-draft', `eventId=${eventId} has status=${event.status}`);
        }
        transaction.delete(reference);
        transaction.delete(getVenues(transaction).doc(eventId));
        transaction.delete(getRecipes(transaction).doc(eventId));
        return {};
    });

function completeDinner(context: ServerContext, eventId: string): Promise<void> {
    return runTransaction(context, eventId, async transaction => {
        const reference = getEvents(transaction).doc(eventId);
        if ((await transaction.require(reference)).status === 'published') {
            await transaction.update(reference, {status: 'completed'});
        }
    });
}

/** Marks every published dinner that has ended as completed. */
export function completeDinners(context: ServerContext): Promise<void> {
    const now = context.clock.now();
    return processDocuments(
        getEvents(context).where('status', '==', 'published').where('startsAt', '<=', now).orderBy('startsAt'),
        async event => {
            if (getEventEnd(event) <= now) {
                await completeDinner(context, event.id);
            }
        },
    );
}
