import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Column} from '../../components/Stack';
import {canFulfillOrder, type MealPrepOrder} from '../../entities/mealPrepOrder';
import {getClubDate} from '../../entities/time';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNow} from '../../hooks/useNow';
import {formatShortDate} from '../../utils/formatDate';
import {CancelOrderSheet} from './ChefSheets';
import {FulfillButton} from './FulfillButton';
import {OrderRow} from './OrderRow';

/** An order with the chef's actions, for as long as it is unfulfilled. */
export function ChefOrderRow({order}: {order: MealPrepOrder}): ReactElement {
    const today = getClubDate(useNow());
    const cancelSheet = useDisclosure();
    const cancelButton = order.status === 'scheduled' && (
        <Button
            isCompact
            variant="secondary"
            label="Cancel"
            accessibilityLabel={`Cancel the order for ${formatShortDate(order.deliveryDate)}`}
            onPress={cancelSheet.open}
        />
    );
    return (
        <>
            <OrderRow order={order} trailing={cancelButton} />
            {canFulfillOrder(order, today) && (
                <Column style={styles.action}>
                    <FulfillButton order={order} />
                </Column>
            )}
            {cancelSheet.isOpen && <CancelOrderSheet order={order} onClose={cancelSheet.close} />}
        </>
    );
}

const styles = StyleSheet.create({action: {paddingBottom: 12}});
