import type {ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import type {MealPrepOrder} from '../../entities/mealPrepOrder';
import {useAction} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {payOrder} from '../../services/mealPrep/payOrder';
import {formatCents} from '../../utils/formatMoney';

export function PayNowButton({order, onPaid}: {order: MealPrepOrder; onPaid(): unknown}): ReactElement {
    const navigation = useNavigation();
    const pay = useAction(payOrder);

    async function startPayment(): Promise<void> {
        const charge = (await pay.run(order))?.value;
        if (charge) {
            onPaid();
            navigation.showToast(
                charge.status === 'succeeded' ? 'Paid. Thank you!' : 'Your bank is processing the payment.',
                'positive',
            );
        }
    }

    return (
        <SubmitButton
            icon="lock-outline"
            label={`Pay ${formatCents(order.amountCents)} now`}
            action={pay}
            onPress={startPayment}
        />
    );
}
