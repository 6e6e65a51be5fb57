import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import {formatDeliveryTime, getFirstDeliveryDate} from '../../entities/mealPrepCalendar';
import type {MealPrepOrder} from '../../entities/mealPrepOrder';
import type {Subscription} from '../../entities/subscription';
import {useCallable} from '../../hooks/useAction';
import {useNow} from '../../hooks/useNow';
import {formatShortDate} from '../../utils/formatDate';
import {formatCount, getFirstName} from '../../utils/formatText';
import {VISIT_NOUNS} from './labels';

function formatEnding({endReason, endsOn, chefName}: Subscription): string {
    if (endReason === 'withdrawn') {
        return 'You withdrew this request';
    }
    return endReason === 'cancelled' && endsOn
        ? `Ended ${formatShortDate(endsOn)}`
        : `${getFirstName(chefName)} ended this subscription`;
}

/** Explains every status but `active` to the guest. `orders` is undefined until it has loaded. */
export function StatusNotice({
    subscription,
    orders,
}: {
    subscription: Subscription;
    orders: MealPrepOrder[] | undefined;
}): ReactElement | null {
    const now = useNow();
    const {status, mode, endsOn, chefNote, deliveryDay} = subscription;
    const chefName = getFirstName(subscription.chefName);
    const quotedNote = chefNote && `“${chefNote}”`;
    const remainingWeeks = orders?.filter(order => order.status === 'scheduled').length;
    switch (status) {
        case 'active':
            return null;
        case 'pending':
            return (
                <Notice
                    tone="warning"
                    title={`Waiting for ${chefName}`}
                    message={`If ${chefName} accepts today, your first ${VISIT_NOUNS[mode]} is ${formatShortDate(getFirstDeliveryDate(deliveryDay, now))}. You haven’t been charged.`}
                />
            );
        case 'paused':
            return (
                <Notice
                    icon="pause-circle-outline"
                    title="Your meals are paused"
                    message="Paused weeks cost nothing."
                />
            );
        case 'cancelling':
            return (
                <Notice
                    tone="warning"
                    icon="calendar-clock-outline"
                    title={
                        remainingWeeks === undefined ? undefined : `${formatCount(remainingWeeks, 'week')} remaining`
                    }
                    message={endsOn && `Your subscription ends ${formatShortDate(endsOn)}.`}
                />
            );
        case 'declined':
            return <Notice title={`${chefName} can’t take this on`} message={quotedNote || 'You weren’t charged.'} />;
        case 'ended':
            return (
                <Notice
                    title={formatEnding(subscription)}
                    message={quotedNote || 'There are no more weekly charges.'}
                />
            );
    }
}

export function ChangeRequestNotice({subscription}: {subscription: Subscription}): ReactElement | null {
    const withdraw = useCallable('requestDeliveryChange', {showsErrorToast: true});
    const {id: subscriptionId, changeRequest, chefName} = subscription;
    return (
        changeRequest && (
            <Notice
                tone="warning"
                title={`You asked for ${formatDeliveryTime(changeRequest)}`}
                message={`Waiting for ${getFirstName(chefName)} to approve.`}
                action={{label: 'Keep my current time', onPress: () => withdraw.run({subscriptionId, time: null})}}
            />
        )
    );
}
