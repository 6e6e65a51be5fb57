import {collection, documentId, orderBy, query, where} from 'firebase/firestore';
import {z} from 'zod';
import {eventSchema, type DinnerEvent} from '../entities/event';
import {ingredientSchema, MAX_PANTRY_SIZE, type Ingredient} from '../entities/ingredient';
import {pantryChangeSchema, type PantryChange} from '../entities/pantryChange';
import {receiptScanSchema, type ReceiptScan} from '../entities/receiptScan';
import {DAY_MS} from '../entities/time';
import {splitQueryValues} from '../utils/splitQueryValues';
import {defineDocumentQuery} from './query/documentQuery';
import {defineListQuery} from './query/listQuery';
import type {QuerySource} from './query/querySource';

/** The whole pantry in one page, because search and the duplicate check run on the device. */
export function createPantryQuery(): QuerySource<Ingredient[]> {
    return defineListQuery({
        key: 'pantry',
        schema: ingredientSchema,
        pageSize: MAX_PANTRY_SIZE,
        build: ({firestore, userId}) => collection(firestore, `pantries/${userId}/ingredients`),
    });
}

/** Only the ingredients of `ids`, so that a shopping list reads what it shows, whatever the size of the pantry. */
export function createIngredientsQuery(ids: string[]): QuerySource<Ingredient[]> {
    const key = `pantry?ids=${[...ids].sort().join()}`;
    const batchQueries = splitQueryValues(ids).map(batch =>
        defineListQuery({
            key,
            schema: ingredientSchema,
            pageSize: batch.length,
            build: ({firestore, userId}) =>
                query(collection(firestore, `pantries/${userId}/ingredients`), where(documentId(), 'in', batch)),
        }),
    );
    return {
        key,
        schema: z.array(ingredientSchema),
        isCached: true,
        subscribe(scope, {onData, onError}) {
            const results = new Map<number, Ingredient[]>();
            const emitIfComplete = (): unknown =>
                results.size === batchQueries.length && onData([...results.values()].flat(), false);
            const subscriptions = batchQueries.map((batchQuery, index) =>
                batchQuery.subscribe(scope, {
                    onData(ingredients) {
                        results.set(index, ingredients);
                        emitIfComplete();
                    },
                    onError,
                }),
            );
            emitIfComplete();
            return {
                loadMore: () => undefined,
                unsubscribe: () => subscriptions.forEach(subscription => subscription.unsubscribe()),
            };
        },
    };
}

export function createPantryChangesQuery(): QuerySource<PantryChange[]> {
    return defineListQuery({
        key: 'pantry-changes',
        schema: pantryChangeSchema,
        build: ({firestore, userId}) =>
            query(collection(firestore, `pantries/${userId}/changes`), orderBy('createdAt', 'desc')),
    });
}

/** The latest scan that the chef has neither confirmed nor discarded. */
export function createPendingScanQuery(): QuerySource<ReceiptScan[]> {
    return defineListQuery({
        key: 'pantry-pending-scan',
        schema: receiptScanSchema,
        pageSize: 1,
        build: ({firestore, userId}) =>
            query(collection(firestore, `pantries/${userId}/scans`), orderBy('createdAt', 'desc')),
    });
}

export function createScanQuery(chefId: string, scanId: string): QuerySource<ReceiptScan | null> {
    return defineDocumentQuery(`pantries/${chefId}/scans/${scanId}`, receiptScanSchema, {isCached: false});
}

/** The chef's dinners that are still to be cooked. */
export function createShoppingEventsQuery(): QuerySource<DinnerEvent[]> {
    return defineListQuery({
        key: 'pantry-events',
        schema: eventSchema,
        build: ({firestore, userId, now}) =>
            query(
                collection(firestore, 'events'),
                where('chefId', '==', userId),
                where('status', 'in', ['draft', 'published']),
                where('startsAt', '>=', now - DAY_MS),
                orderBy('startsAt'),
            ),
    });
}
