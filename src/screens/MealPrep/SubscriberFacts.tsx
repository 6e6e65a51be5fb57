import type {ReactElement} from 'react';
import {DividedList} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {formatAllergies} from '../../entities/allergies';
import {formatDeliveryTime, getFirstDeliveryDate} from '../../entities/mealPrepCalendar';
import {isOpenSubscription, isRunning, type Subscription} from '../../entities/subscription';
import {useDirections} from '../../hooks/useDirections';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createSubscriptionAddressQuery} from '../../services/mealPrep/subscriptionQueries';
import {formatShortDate} from '../../utils/formatDate';
import {formatPrice} from '../../utils/formatMoney';
import {formatArea} from '../../utils/formatText';
import {formatNotice} from './labels';

function AddressRow({subscription}: {subscription: Subscription}): ReactElement {
    const openDirections = useDirections();
    const source = isRunning(subscription) ? createSubscriptionAddressQuery(subscription.id) : null;
    const address = useQuery(source, {isOptional: true}).data?.address;
    if (!address) {
        const subtitle = subscription.status === 'pending' ? 'You’ll see the street once you accept.' : '';
        return <ListRow icon="map-marker-outline" title={formatArea(subscription)} subtitle={subtitle} />;
    }
    return (
        <ListRow
            icon="map-marker-outline"
            title={address.line1}
            subtitle={`${formatArea(address)} ${address.zip}`}
            trailing={<Icon name="directions" color="primary" />}
            onPress={() => openDirections(address)}
        />
    );
}

/** What the chef needs to know to decide on, and to cook for, a subscriber. */
export function SubscriberFacts({subscription}: {subscription: Subscription}): ReactElement {
    const {status, mode, deliveryDay, weeklyPriceCents, noticeWeeks} = subscription;
    const firstDate = getFirstDeliveryDate(deliveryDay, useNow());
    const allergies = formatAllergies(subscription.allergies);
    const modeLabel = mode === 'home' ? 'You cook at their home' : 'You deliver';
    return (
        <DividedList isCard>
            {isOpenSubscription(subscription) && (
                <ListRow
                    icon="food-off-outline"
                    tone={allergies ? 'error' : 'neutral'}
                    title={allergies || 'No allergies listed'}
                    subtitle={allergies && 'Allergies'}
                />
            )}
            <ListRow
                icon="calendar-outline"
                title={formatDeliveryTime(subscription)}
                subtitle={status === 'pending' ? `${modeLabel}, starting ${formatShortDate(firstDate)}` : modeLabel}
            />
            <AddressRow subscription={subscription} />
            <ListRow
                icon="credit-card-outline"
                title={`${formatPrice(weeklyPriceCents)} a week`}
                subtitle={`${formatNotice(noticeWeeks)} to cancel`}
            />
        </DividedList>
    );
}
