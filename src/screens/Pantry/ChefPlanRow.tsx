import type {ReactElement} from 'react';
import {ListRow} from '../../components/ListRow';
import {isSubscribed} from '../../entities/chefPlan';
import {useChefPlan} from '../../hooks/useChefPlan';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {joinDetails} from '../../utils/formatText';
import {describeChefPlan, describeRemainingScans} from './describeChefPlan';

/** The chef subscription's row in Profile. */
export function ChefPlanRow(): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const {data: plan} = useChefPlan();
    return (
        <ListRow
            icon="creation-outline"
            tone={plan && isSubscribed(plan) ? 'positive' : 'neutral'}
            title="Chef Pro"
            subtitle={
                plan && joinDetails(describeChefPlan(plan), !isSubscribed(plan) && describeRemainingScans(plan, now))
            }
            onPress={() => navigation.open('Pantry/ChefPlan', {})}
        />
    );
}
