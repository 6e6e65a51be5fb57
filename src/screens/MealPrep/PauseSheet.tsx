import type {ReactElement} from 'react';
import {AmountRow, ValueRow} from '../../components/AmountRow';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {Column} from '../../components/Stack';
import {isOrderUnlocked, listPauseOrders} from '../../entities/mealPrepOrder';
import {useCallable} from '../../hooks/useAction';
import {useNow} from '../../hooks/useNow';
import {formatShortDate} from '../../utils/formatDate';
import {formatList} from '../../utils/formatText';
import type {SubscriptionSheetProps} from './CancelSheet';
import {VISIT_NOUNS} from './labels';

export function PauseSheet({subscription, orders, onClose}: SubscriptionSheetProps): ReactElement {
    const now = useNow();
    const pause = useCallable('setSubscriptionPaused');
    const [firstOrder] = listPauseOrders(orders, true, now);
    const lockedDates = orders
        .filter(order => order.status === 'scheduled' && !isOrderUnlocked(order, now))
        .map(order => formatShortDate(order.deliveryDate));
    return (
        <ConfirmSheet
            isOpen
            title="Pause your meals?"
            message={`We skip every week${firstOrder ? ` from ${formatShortDate(firstOrder.deliveryDate)}` : ''} until you resume. Paused weeks cost nothing.`}
            onClose={onClose}
            confirmLabel="Pause meals"
            action={pause}
            onConfirm={async () => (await pause.run({subscriptionId: subscription.id, isPaused: true})) && onClose()}>
            {lockedDates.length > 0 && (
                <Notice message={`Still coming, because it’s past the skip deadline: ${formatList(lockedDates)}.`} />
            )}
        </ConfirmSheet>
    );
}

export function ResumeSheet({subscription, orders, onClose}: SubscriptionSheetProps): ReactElement {
    const resume = useCallable('setSubscriptionPaused');
    const [firstOrder] = listPauseOrders(orders, false, useNow());
    return (
        <ConfirmSheet
            isOpen
            title="Resume your meals?"
            message="Weeks you skipped yourself stay skipped."
            onClose={onClose}
            confirmLabel="Resume meals"
            action={resume}
            onConfirm={async () => (await resume.run({subscriptionId: subscription.id, isPaused: false})) && onClose()}>
            {firstOrder && (
                <Column gap={8}>
                    <ValueRow
                        label={`Next ${VISIT_NOUNS[subscription.mode]}`}
                        value={formatShortDate(firstOrder.deliveryDate)}
                    />
                    <ValueRow label="Next charge" value={formatShortDate(firstOrder.skipDeadline)} />
                    <AmountRow isTotal label="Each week" cents={firstOrder.amountCents} />
                </Column>
            )}
        </ConfirmSheet>
    );
}
