import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {formatSlot} from '../../entities/mealPrepCalendar';
import {isBillable, type MealPrepOrder} from '../../entities/mealPrepOrder';
import {toClubTime} from '../../entities/time';
import {createStylesHook} from '../../styles/theme';
import {formatMonthDay} from '../../utils/formatDate';
import {formatOrderPayment, getOrderTag} from './labels';

function DateTile({date, isActive}: {date: string; isActive: boolean}): ReactElement {
    const styles = useStyles();
    const color = isActive ? 'primary' : 'onSurfaceVariant';
    return (
        <View
            accessible
            role="img"
            aria-label={formatMonthDay(date)}
            style={[styles.tile, !isActive && styles.inactive]}>
            <Text variant="overline" color={color} maxFontSizeMultiplier={1.2}>
                {toClubTime(date).toFormat('MMM')}
            </Text>
            <Text variant="dish" color={color} maxFontSizeMultiplier={1.2} style={styles.day}>
                {toClubTime(date).day}
            </Text>
        </View>
    );
}

interface OrderRowProps {
    order: MealPrepOrder;
    /** Defaults to the order's payment. */
    subtitle?: string;
    /** Replaces the order's status tag. */
    trailing?: ReactNode;
}

export function OrderRow({order, subtitle = formatOrderPayment(order), trailing}: OrderRowProps): ReactElement {
    const styles = useStyles();
    const weekday = toClubTime(order.deliveryDate).toFormat('EEE');
    const details = trailing ? (
        subtitle
    ) : (
        <Row wrap justify="space-between" style={styles.details}>
            <Text variant="secondary">{subtitle}</Text>
            <Tag {...getOrderTag(order)} />
        </Row>
    );
    return (
        <ListRow
            leading={<DateTile date={order.deliveryDate} isActive={isBillable(order)} />}
            title={`${weekday}, ${formatSlot(order.slot)}`}
            subtitle={details}
            trailing={trailing}
        />
    );
}

const useStyles = createStylesHook(colors => ({
    tile: {
        minWidth: 48,
        minHeight: 52,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 12,
        borderWidth: 1,
        borderColor: colors.primaryContainer,
        backgroundColor: colors.primaryContainer,
    },
    inactive: {borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: 'transparent'},
    day: {marginTop: -2},
    details: {columnGap: 8, rowGap: 4},
}));
