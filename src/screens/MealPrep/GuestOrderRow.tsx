import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {formatLastSkipTime} from '../../entities/mealPrepCalendar';
import {isOrderUnlocked, type MealPrepOrder} from '../../entities/mealPrepOrder';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useIsOnline} from '../../hooks/useSession';
import {formatShortDate} from '../../utils/formatDate';
import {OrderRow} from './OrderRow';

/** A coming week with Skip week or Undo, for as long as it can change. */
export function GuestOrderRow({order, isPaused}: {order: MealPrepOrder; isPaused: boolean}): ReactElement {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const now = useNow();
    const setSkipped = useCallable('setMealOrderSkipped', {showsErrorToast: true});
    const isSkipped = order.status === 'skipped';
    const date = formatShortDate(order.deliveryDate);

    async function toggleSkip(): Promise<void> {
        if (await setSkipped.run({subscriptionId: order.subscriptionId, orderId: order.id, isSkipped: !isSkipped})) {
            navigation.showToast(
                isSkipped ? `${date} is back on.` : `${date} is skipped. You won’t be charged.`,
                'positive',
            );
        }
    }

    if (isPaused || !isOrderUnlocked(order, now)) {
        return <OrderRow order={order} />;
    }
    return (
        <OrderRow
            order={order}
            subtitle={`${isSkipped ? 'Skipped. Undo' : 'Skip'} by ${formatLastSkipTime(order.skipDeadline)}`}
            trailing={
                <Button
                    isCompact
                    variant={isSkipped ? 'text' : 'secondary'}
                    label={isSkipped ? 'Undo' : 'Skip'}
                    accessibilityLabel={isSkipped ? `Undo skip of ${date}` : `Skip week of ${date}`}
                    isLoading={setSkipped.isPending}
                    isDisabled={!isOnline}
                    onPress={toggleSkip}
                />
            }
        />
    );
}
