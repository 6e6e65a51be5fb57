import type {ReactElement} from 'react';
import {AmountRow, ValueRow} from '../../components/AmountRow';
import {DividedList} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {Column} from '../../components/Stack';
import {createMissingOrders, getCancellationTerms, type MealPrepOrder} from '../../entities/mealPrepOrder';
import type {Subscription} from '../../entities/subscription';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {formatShortDate} from '../../utils/formatDate';
import {formatCount, getFirstName} from '../../utils/formatText';
import {formatNotice, VISIT_NOUNS} from './labels';
import {OrderRow} from './OrderRow';

export interface SubscriptionSheetProps {
    subscription: Subscription;
    /** The upcoming orders, by date. */
    orders: MealPrepOrder[];
    onClose(): void;
}

export function CancelSheet({subscription, orders, onClose}: SubscriptionSheetProps): ReactElement | null {
    const navigation = useNavigation();
    const now = useNow();
    const cancel = useCallable('cancelSubscription');
    const {id: subscriptionId, chefName, noticeWeeks, mode} = subscription;
    const terms = getCancellationTerms(noticeWeeks, [...orders, ...createMissingOrders(subscription, now)], now);

    async function confirmCancellation(endsOn: string): Promise<void> {
        if (await cancel.run({subscriptionId, endsOn})) {
            onClose();
            navigation.showToast(`Your subscription ends ${formatShortDate(endsOn)}.`, 'positive');
        }
    }

    if (!terms) {
        return null;
    }
    return (
        <ConfirmSheet
            isOpen
            title="Cancel your subscription?"
            onClose={onClose}
            isDestructive
            confirmLabel="Confirm cancellation"
            cancelLabel="Keep my meals"
            action={cancel}
            onConfirm={() => confirmCancellation(terms.endsOn)}>
            <Notice
                tone="warning"
                icon="calendar-clock-outline"
                title={`${formatCount(terms.remainingWeeks, 'week')} remaining`}
                message={`${getFirstName(chefName)} asks for ${formatNotice(noticeWeeks)}. Skipped weeks count toward it and cost nothing.`}
            />
            <Column gap={8}>
                <ValueRow
                    label={`Last ${VISIT_NOUNS[mode]}`}
                    value={terms.lastDeliveryDate ? formatShortDate(terms.lastDeliveryDate) : 'None left'}
                />
                {terms.lastDeliveryDate !== terms.endsOn && (
                    <ValueRow label="Ends" value={formatShortDate(terms.endsOn)} />
                )}
                <AmountRow isTotal label="Left to pay" cents={terms.remainingCents} />
            </Column>
            <DividedList>
                {terms.orders.map(order => (
                    <OrderRow key={order.id} order={order} />
                ))}
            </DividedList>
        </ConfirmSheet>
    );
}
