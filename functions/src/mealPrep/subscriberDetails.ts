import {isDeepStrictEqual} from 'node:util';
import {ALLERGEN_LABELS, formatAllergies, type Allergies} from '../../../src/entities/allergies';
import {OPEN_STATUSES, type Subscription} from '../../../src/entities/subscription';
import {formatArea, getFirstName} from '../../../src/utils/formatText';
import type {CallableHandler} from '../core/feature';
import type {Transaction} from '../core/Transaction';
import {addActivity} from './activity';
import {assertStatus, changeAsGuest, updateSubscription} from './changeSubscription';
import {getSubscriptionAddresses} from './collections';
import {notifyChef} from './notify';
import {updateOpenOrders} from './orderStore';

interface ProfileUpdate {
    field: 'address' | 'allergies';
    action: string;
    detail: string;
}

function describeAllergyChange(previous: Allergies, current: Allergies): ProfileUpdate {
    const added = current.allergens.filter(allergen => !previous.allergens.includes(allergen));
    const isOnlyAddition =
        previous.note === current.note && previous.allergens.every(allergen => current.allergens.includes(allergen));
    if (added.length > 0 && isOnlyAddition) {
        const action = added.length === 1 ? 'added an allergy' : 'added allergies';
        return {field: 'allergies', action, detail: added.map(allergen => ALLERGEN_LABELS[allergen]).join(', ')};
    }
    return {field: 'allergies', action: 'updated their allergies', detail: formatAllergies(current) || 'None listed'};
}

function reportUpdate(transaction: Transaction, subscription: Subscription, update: ProfileUpdate): void {
    const {field, action, detail} = update;
    const subjectId = `${subscription.id}-${field}`;
    addActivity(transaction, subscription, {kind: 'profileUpdate', subjectId, action, detail});
    notifyChef(transaction, subscription, {title: `${getFirstName(subscription.guestName)} ${action}`, body: detail});
}

export const updateSubscriberDetails: CallableHandler<'updateSubscriberDetails'> = (
    context,
    {subscriptionId, address, allergies},
) =>
    changeAsGuest(context, subscriptionId, async (transaction, subscription) => {
        assertStatus(subscription, ...OPEN_STATUSES);
        const addressReference = getSubscriptionAddresses(transaction).doc(subscriptionId);
        if (!isDeepStrictEqual((await transaction.require(addressReference)).address, address)) {
            await transaction.update(addressReference, {address});
            await updateSubscription(transaction, subscriptionId, {city: address.city, state: address.state});
            const detail = formatArea(address);
            reportUpdate(transaction, subscription, {field: 'address', action: 'has a new address', detail});
        }
        if (!isDeepStrictEqual(subscription.allergies, allergies)) {
            await updateOpenOrders(transaction, subscription, {allergies});
            await updateSubscription(transaction, subscriptionId, {allergies});
            reportUpdate(transaction, subscription, describeAllergyChange(subscription.allergies, allergies));
        }
    });
