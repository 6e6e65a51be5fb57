import type {ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createOrderHistoryQuery} from '../../services/mealPrep/orderQueries';
import {OrderRow} from './OrderRow';

export function OrderHistoryScreen({subscriptionId}: {subscriptionId: string}): ReactElement {
    const navigation = useNavigation();
    const orders = useQuery(createOrderHistoryQuery(subscriptionId));
    return (
        <Screen isScrollable={false}>
            <QueryList
                query={orders}
                items={orders.data}
                renderItem={order => <OrderRow order={order} />}
                empty={
                    <EmptyState
                        illustration="receipt"
                        title="No charges yet."
                        message="Each week shows up here once its skip deadline has passed."
                        action={{label: 'Go back', onPress: navigation.close}}
                    />
                }
            />
        </Screen>
    );
}
