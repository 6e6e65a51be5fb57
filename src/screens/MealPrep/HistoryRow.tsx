import type {ReactElement} from 'react';
import {ListRow} from '../../components/ListRow';
import {useNavigation} from '../../hooks/useNavigation';

export function HistoryRow({subscriptionId}: {subscriptionId: string}): ReactElement {
    const navigation = useNavigation();
    return (
        <ListRow
            icon="receipt-text-outline"
            title="Past orders and charges"
            onPress={() => navigation.open('MealPrep/OrderHistory', {subscriptionId})}
        />
    );
}
