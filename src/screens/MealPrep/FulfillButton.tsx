import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import type {MealPrepOrder} from '../../entities/mealPrepOrder';
import {useCallable} from '../../hooks/useAction';
import {useIsOnline} from '../../hooks/useSession';

/** Marks an order Delivered or Complete, according to its plan's mode. */
export function FulfillButton({order}: {order: MealPrepOrder}): ReactElement {
    const isOnline = useIsOnline();
    const fulfill = useCallable('fulfillMealOrder', {showsErrorToast: true});
    const label = order.mode === 'delivery' ? 'Mark Delivered' : 'Mark Complete';
    return (
        <Button
            isCompact
            icon="check"
            label={label}
            accessibilityLabel={`${label} for ${order.guestName}`}
            isLoading={fulfill.isPending}
            isDisabled={!isOnline}
            onPress={() => fulfill.run({subscriptionId: order.subscriptionId, orderId: order.id})}
        />
    );
}
