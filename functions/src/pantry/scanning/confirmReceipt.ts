import type {CallableOutput} from '../../../../src/entities/callables';
import {AppError} from '../../../../src/entities/errors';
import {MAX_PANTRY_SIZE} from '../../../../src/entities/ingredient';
import type {CostChange} from '../../../../src/entities/pantryChange';
import {calculateCostUpdates, priceLines, type CostUpdate} from '../../../../src/entities/receiptReview';
import type {CallableHandler} from '../../core/feature';
import {runTransaction} from '../../core/runTransaction';
import type {Transaction} from '../../core/Transaction';
import {
    getIngredients,
    getPantryChanges,
    getReceiptMatches,
    getReceiptScans,
    listById,
    listPantry,
} from '../collections';
import {getMatchId} from './proposeLines';

function countChanges(changes: CostChange[]): CallableOutput<'confirmReceipt'> {
    const addedCount = changes.filter(change => change.isNew).length;
    return {addedCount, updatedCount: changes.length - addedCount};
}

function applyUpdate(transaction: Transaction, chefId: string, update: CostUpdate): CostChange {
    const {ingredientId, lines, ...change} = update;
    const {name, unit, unitCostCents} = change;
    const ingredients = getIngredients(transaction, chefId);
    const id = ingredientId ?? ingredients.doc().id;
    transaction.set(ingredients.doc(id), {id, name, unit, unitCostCents, updatedAt: transaction.now});
    for (const line of lines.filter(({printedText}) => printedText)) {
        const matchId = getMatchId(line.printedText);
        const packageSize = line.packageCount ? {qty: line.qty / line.packageCount, unit: line.unit} : null;
        transaction.set(getReceiptMatches(transaction, chefId).doc(matchId), {
            id: matchId,
            ingredientId: id,
            packageSize,
        });
    }
    return change;
}

/**
 * Applies the included lines, remembers their matches and logs the changes, in one commit. A receipt that the chef
 * typed in has a `scanId` but no stored scan.
 */
export const confirmReceipt: CallableHandler<'confirmReceipt'> = (context, {scanId, lines}) => {
    const chefId = context.user.id;
    return runTransaction(context, chefId, async transaction => {
        const changeReference = getPantryChanges(transaction, chefId).doc(scanId);
        const earlierChange = await transaction.get(changeReference);
        if (earlierChange) {
            return countChanges(earlierChange.kind === 'receipt' ? earlierChange.costChanges : []);
        }

        // Only the matched ingredients join the transaction, since its commit touches every document that it read.
        const pantry = await listPantry(context, chefId);
        const matchedIds = priceLines(lines, pantry).flatMap(({ingredient}) => ingredient?.id ?? []);
        const matched = await listById(getIngredients(transaction, chefId), matchedIds, query =>
            transaction.list(query),
        );
        const updates = calculateCostUpdates(priceLines(lines, matched));
        const counts = countChanges(updates);
        if (pantry.length + counts.addedCount > MAX_PANTRY_SIZE) {
            throw new AppError('pantry-full', `addedCount=${counts.addedCount} exceeds ${MAX_PANTRY_SIZE} ingredients`);
        }

        const costChanges = updates.map(update => applyUpdate(transaction, chefId, update));
        if (costChanges.length > 0) {
            transaction.set(changeReference, {id: scanId, kind: 'receipt', createdAt: transaction.now, costChanges});
        }
        transaction.delete(getReceiptScans(transaction, chefId).doc(scanId));
        return counts;
    });
};
