import {assertCertified, assertParty} from '../core/access';
import {requireDocument} from '../core/collection';
import {getChefs} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {runTransaction} from '../core/runTransaction';
import {assertOwnImage} from '../images/imageStore';
import {getMealPrepPlans} from './collections';

/** Creates or replaces a plan. A chef whose certification has expired can still close one. */
export const saveMealPrepPlan: CallableHandler<'saveMealPrepPlan'> = async (context, {planId, content}) => {
    const {user} = context;
    if (content.cover.imageId) {
        await assertOwnImage(context, {id: content.cover.imageId, ownerId: user.id, purpose: 'cover'});
    }
    const kitchen = await requireDocument(getChefs(context).doc(user.id));
    return runTransaction(context, user.id, async transaction => {
        const reference = getMealPrepPlans(transaction).doc(planId);
        const existing = await transaction.get(reference);
        assertParty(user, existing?.chefId ?? user.id);
        if (content.isOpen || !existing) {
            assertCertified(user, 4, transaction.now);
        }
        transaction.set(reference, {
            ...content,
            id: planId,
            chefId: user.id,
            chefName: user.name,
            city: kitchen.town,
            state: kitchen.state,
            createdAt: existing?.createdAt ?? transaction.now,
        });
        return {};
    });
};
