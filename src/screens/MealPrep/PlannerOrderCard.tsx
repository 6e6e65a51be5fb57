import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatSlot} from '../../entities/mealPrepCalendar';
import {canFulfillOrder, isFulfilled, type MealPrepOrder} from '../../entities/mealPrepOrder';
import {useDirections} from '../../hooks/useDirections';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createSubscriptionAddressQuery} from '../../services/mealPrep/subscriptionQueries';
import {TOUCH_TARGET} from '../../styles/tokens';
import {formatMonthDay, formatShortDate} from '../../utils/formatDate';
import {formatAddress, joinDetails} from '../../utils/formatText';
import {AllergyTag} from './AllergyTag';
import {FulfillButton} from './FulfillButton';
import {getOrderTag} from './labels';

function AddressLine({subscriptionId}: {subscriptionId: string}): ReactElement {
    const openDirections = useDirections();
    const {data, error} = useQuery(createSubscriptionAddressQuery(subscriptionId), {isOptional: true});
    const placeholder = error ? 'Address not available' : 'Loading address…';
    return (
        <Touchable
            accessibilityHint="Opens directions"
            disabled={!data}
            onPress={() => data && openDirections(data.address)}
            style={styles.address}>
            <Icon name="map-marker-outline" size={20} color="onSurfaceVariant" />
            <Column fill>
                <Text variant="secondary" color={data ? 'onSurface' : 'onSurfaceVariant'}>
                    {data ? formatAddress(data.address) : placeholder}
                </Text>
            </Column>
            {data && <Icon name="directions" color="primary" />}
        </Touchable>
    );
}

function OrderStateTag({order}: {order: MealPrepOrder}): ReactElement {
    if (order.paymentStatus === 'uncharged') {
        return <Tag tone="neutral" label={`Can skip through ${formatMonthDay(order.skipDeadline - 1)}`} />;
    }
    return order.paymentStatus === 'paid' ? <Tag label="Paid" /> : <Tag {...getOrderTag(order)} />;
}

export function PlannerOrderCard({order, today}: {order: MealPrepOrder; today: string}): ReactElement {
    const navigation = useNavigation();
    const {subscriptionId, guestName, planTitle, deliveryDate, slot, allergies} = order;
    const isOverdue = order.status === 'scheduled' && deliveryDate < today;
    const subtitle = (
        <>
            <Text variant="secondaryLabel" color="primary">
                {joinDetails(isOverdue && formatShortDate(deliveryDate), formatSlot(slot))}
            </Text>
            <Text variant="secondary">{planTitle}</Text>
        </>
    );
    return (
        <Card gap={0} style={styles.card}>
            <ListRow
                isCompact
                leading={<Avatar name={guestName} />}
                title={guestName}
                subtitle={subtitle}
                trailing={isFulfilled(order) ? <Tag {...getOrderTag(order)} /> : undefined}
                onPress={() => navigation.open('MealPrep/Subscriber', {subscriptionId})}
            />
            {!isFulfilled(order) && (
                <>
                    <AddressLine subscriptionId={subscriptionId} />
                    <Column gap={12} style={styles.footer}>
                        <Row gap={6} wrap>
                            <AllergyTag allergies={allergies} />
                            <OrderStateTag order={order} />
                        </Row>
                        {canFulfillOrder(order, today) && <FulfillButton key={order.id} order={order} />}
                    </Column>
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {paddingVertical: 8, paddingHorizontal: 14},
    address: {minHeight: TOUCH_TARGET, paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 6},
    footer: {paddingBottom: 6},
});
