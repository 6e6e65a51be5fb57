import type {ReactElement} from 'react';
import {DividedList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {formatAllergies} from '../../entities/allergies';
import {formatDeliveryTime} from '../../entities/mealPrepCalendar';
import {isRunning, type Subscription} from '../../entities/subscription';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createSubscriptionAddressQuery} from '../../services/mealPrep/subscriptionQueries';
import {formatAddress, formatArea} from '../../utils/formatText';
import {PaymentMethodRow} from './PaymentMethodRow';
import type {SavedCard} from '../../hooks/useSavedCard';

interface SubscriptionSettingsProps {
    subscription: Subscription;
    savedCard: SavedCard;
    onChangeTime(): void;
}

/** What the guest can change on a pending or running subscription. */
export function SubscriptionSettings({subscription, savedCard, onChangeTime}: SubscriptionSettingsProps): ReactElement {
    const navigation = useNavigation();
    const address = useQuery(createSubscriptionAddressQuery(subscription.id), {isOptional: true}).data?.address;
    const editDetails = (): void => navigation.open('MealPrep/SubscriberDetails', {subscriptionId: subscription.id});
    return (
        <Section title="Your details">
            <DividedList isCard>
                <ListRow
                    icon="calendar-outline"
                    title="Day and time"
                    subtitle={formatDeliveryTime(subscription)}
                    onPress={isRunning(subscription) ? onChangeTime : undefined}
                />
                <ListRow
                    icon="map-marker-outline"
                    title="Address"
                    subtitle={address ? formatAddress(address) : formatArea(subscription)}
                    onPress={editDetails}
                />
                <ListRow
                    icon="food-off-outline"
                    title="Allergies"
                    subtitle={formatAllergies(subscription.allergies) || 'None listed'}
                    onPress={editDetails}
                />
                <PaymentMethodRow {...savedCard} />
            </DividedList>
        </Section>
    );
}
