import type {ReactElement} from 'react';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatSlot} from '../../entities/mealPrepCalendar';
import type {MealPrepOrder} from '../../entities/mealPrepOrder';
import {createStylesHook} from '../../styles/theme';
import {RADIUS} from '../../styles/tokens';
import {formatLongDate, formatShortDate} from '../../utils/formatDate';
import {formatCents} from '../../utils/formatMoney';
import {formatOrderPayment, MODE_ICONS, VISIT_NOUNS} from './labels';

export function NextOrderCard({order}: {order: MealPrepOrder}): ReactElement {
    const payment =
        order.paymentStatus === 'uncharged'
            ? `${formatCents(order.amountCents)} will be charged ${formatShortDate(order.skipDeadline)}`
            : formatOrderPayment(order);
    return (
        <Column gap={4} style={useStyles().card}>
            <Row gap={6}>
                <Icon name={MODE_ICONS[order.mode]} size={16} color="primary" />
                <Text variant="overline" color="primary">{`Next ${VISIT_NOUNS[order.mode]}`}</Text>
            </Row>
            <Text variant="heading">{formatLongDate(order.deliveryDate)}</Text>
            <Text variant="label">{formatSlot(order.slot)}</Text>
            <Text variant="secondary" color="onSurface">
                {payment}
            </Text>
        </Column>
    );
}

const useStyles = createStylesHook(colors => ({
    card: {padding: 18, borderRadius: RADIUS.card, backgroundColor: colors.primaryContainer},
}));
