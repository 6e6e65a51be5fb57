import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatDeliveryTime, type DeliveryTime} from '../../entities/mealPrepCalendar';
import {getFirstMovedDate, type MealPrepOrder} from '../../entities/mealPrepOrder';
import type {Subscription} from '../../entities/subscription';
import {useCallable} from '../../hooks/useAction';
import {useNow} from '../../hooks/useNow';
import {useIsOnline} from '../../hooks/useSession';
import {formatShortDate} from '../../utils/formatDate';

interface ChangeRequestCardProps {
    subscription: Subscription;
    time: DeliveryTime;
    orders: MealPrepOrder[];
}

export function ChangeRequestCard({subscription, time, orders}: ChangeRequestCardProps): ReactElement {
    const isOnline = useIsOnline();
    const approve = useCallable('answerDeliveryChange');
    const decline = useCallable('answerDeliveryChange');
    const firstDate = getFirstMovedDate(orders, time, subscription.endsOn, useNow());
    const request = {subscriptionId: subscription.id, time};
    const effect = firstDate ? `It would start ${formatShortDate(firstDate)}.` : 'No remaining order can move.';
    return (
        <Card>
            <Column gap={2}>
                <Text variant="overline" color="warning">
                    Asked for a new time
                </Text>
                <Text variant="heading">{formatDeliveryTime(time)}</Text>
                <Text variant="secondary">{`Instead of ${formatDeliveryTime(subscription)}. ${effect}`}</Text>
            </Column>
            <Notice tone="error" message={approve.errorMessage ?? decline.errorMessage} />
            <Row gap={8} align="stretch">
                <Button
                    isCompact
                    variant="secondary"
                    label="Decline"
                    isLoading={decline.isPending}
                    isDisabled={!isOnline || approve.isPending}
                    onPress={() => decline.run({...request, isApproved: false})}
                    style={styles.button}
                />
                <Button
                    isCompact
                    label="Approve"
                    isLoading={approve.isPending}
                    isDisabled={!isOnline || decline.isPending}
                    onPress={() => approve.run({...request, isApproved: true})}
                    style={styles.button}
                />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({button: {flex: 1}});
