import {OPEN_STATUSES} from '../../../src/entities/subscription';
import type {User} from '../../../src/entities/user';
import type {ServerContext} from '../core/context';
import {processDocuments} from '../core/processDocuments';
import {runTransaction} from '../core/runTransaction';
import {updateSubscription} from './changeSubscription';
import {getMealPrepPlans, getSubscriptions} from './collections';
import {updateOpenOrders} from './orderStore';

/** Updates the copies of a name and photo on plans and on open subscriptions. Ended subscriptions keep theirs. */
export async function copyProfileToMealPrep(context: ServerContext, {id: userId, name, photoId}: User): Promise<void> {
    const asGuest = getSubscriptions(context).where('guestId', '==', userId).where('status', 'in', OPEN_STATUSES);
    const asChef = getSubscriptions(context).where('chefId', '==', userId).where('status', 'in', OPEN_STATUSES);
    await Promise.all([
        processDocuments(asGuest, ({id}) =>
            runTransaction(context, id, async transaction => {
                const subscription = await updateSubscription(transaction, id, {
                    guestName: name,
                    guestPhotoId: photoId,
                });
                await updateOpenOrders(transaction, subscription, {guestName: name});
            }),
        ),
        processDocuments(asChef, async ({id, chefName}) => {
            if (chefName !== name) {
                await getSubscriptions(context).doc(id).update({chefName: name});
            }
        }),
        processDocuments(getMealPrepPlans(context).where('chefId', '==', userId), ({id}) =>
            getMealPrepPlans(context).doc(id).update({chefName: name}),
        ),
    ]);
}
