import {getChefs} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {runTransaction} from '../core/runTransaction';
import {assertOwnImage} from '../images/imageStore';

export const updateKitchenPage: CallableHandler<'updateKitchenPage'> = async (context, details) => {
    const chefId = context.user.id;
    if (details.cover.imageId) {
        await assertOwnImage(context, {id: details.cover.imageId, ownerId: chefId, purpose: 'cover'});
    }
    await runTransaction(context, chefId, transaction =>
        transaction.update(getChefs(transaction).doc(chefId), {...details, cuisines: [...new Set(details.cuisines)]}),
    );
    return {};
};
