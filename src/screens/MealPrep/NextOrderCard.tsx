import type {ReactElement} from 'react';
import {GreenCard} from '../../components/GreenCard';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatSlot} from '../../entities/mealPrepCalendar';
import type {MealPrepOrder} from '../../entities/mealPrepOrder';
import {formatLongDate, formatShortDate} from '../../utils/formatDate';
import {formatCents} from '../../utils/formatMoney';
import {formatOrderPayment, MODE_ICONS, VISIT_NOUNS} from './labels';

export function NextOrderCard({order}: {order: MealPrepOrder}): ReactElement {
    const payment =
        order.paymentStatus === 'uncharged'
            ? `${formatCents(order.amountCents)} will be charged ${formatShortDate(order.skipDeadline)}`
            : formatOrderPayment(order);
    return (
        <GreenCard gap={4}>
            <Row gap={6}>
                <Icon name={MODE_ICONS[order.mode]} size={16} color="warning" />
                <Text variant="overline" color="warning">{`Next ${VISIT_NOUNS[order.mode]}`}</Text>
            </Row>
            <Text variant="heading">{formatLongDate(order.deliveryDate)}</Text>
            <Text variant="label">{formatSlot(order.slot)}</Text>
            <Text variant="secondary">{payment}</Text>
        </GreenCard>
    );
}
