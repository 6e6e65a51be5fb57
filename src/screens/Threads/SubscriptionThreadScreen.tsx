import type {ReactElement} from 'react';
import {useNavigation} from '../../hooks/useNavigation';
import {Thread} from './Thread';

export function SubscriptionThreadScreen({subscriptionId}: {subscriptionId: string}): ReactElement {
    const navigation = useNavigation();
    return (
        <Thread
            thread={{kind: 'subscription', id: subscriptionId}}
            onOpenParent={isChef =>
                navigation.open(isChef ? 'MealPrep/Subscriber' : 'MealPrep/Subscription', {subscriptionId})
            }
        />
    );
}
