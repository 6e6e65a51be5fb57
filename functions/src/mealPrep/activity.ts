import type {MealPrepActivity} from '../../../src/entities/mealPrepActivity';
import type {Subscription} from '../../../src/entities/subscription';
import {getFirstName} from '../../../src/utils/formatText';
import type {Transaction} from '../core/Transaction';
import {getMealPrepActivities, getSubscriptions} from './collections';

const MAX_DETAIL_LENGTH = 140;

interface ActivityContent extends Pick<MealPrepActivity, 'kind' | 'detail'> {
    /** Completes a sentence that starts with the guest's first name. */
    action: string;
    /** A new activity replaces the earlier one of its kind and subject, so repeating an action cannot flood the feed. */
    subjectId?: string;
}

export function addActivity(
    transaction: Transaction,
    {id: refId, chefId, guestName, guestPhotoId}: Subscription,
    {kind, action, detail, subjectId = refId}: ActivityContent,
): void {
    const id = `${kind}-${subjectId}`;
    transaction.set(getMealPrepActivities(transaction).doc(id), {
        id,
        chefId,
        kind,
        refId,
        guestName,
        guestPhotoId,
        title: `${getFirstName(guestName)} ${action}`,
        detail,
        at: transaction.now,
    });
}

/** Adds a subscriber's message to the chef's activity feed. */
export async function addMessageActivity(
    transaction: Transaction,
    subscriptionId: string,
    body: string,
): Promise<void> {
    const subscription = await transaction.require(getSubscriptions(transaction).doc(subscriptionId));
    const characters = [...body.trim().replace(/\s+/g, ' ')];
    const excerpt =
        characters.slice(0, MAX_DETAIL_LENGTH).join('') + (characters.length > MAX_DETAIL_LENGTH ? '…' : '');
    addActivity(transaction, subscription, {kind: 'message', action: 'sent a message', detail: `“${excerpt}”`});
}
