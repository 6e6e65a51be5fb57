import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {Section} from '../../components/Section';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createKitchenPlansQuery} from '../../services/mealPrep/planQueries';
import {PlanRow} from './PlanCard';

/** The meal prep section of a kitchen page. Renders nothing if the chef has no open plan. */
export function KitchenPlans({chefId}: {chefId: string}): ReactElement | null {
    const navigation = useNavigation();
    const plans = useQuery(createKitchenPlansQuery(chefId), {isOptional: true});
    if (!plans.data?.length) {
        return null;
    }
    return (
        <Section title="Meal prep">
            <DividedList>
                {plans.data.map(plan => (
                    <PlanRow
                        key={plan.id}
                        plan={plan}
                        onPress={() => navigation.open('MealPrep/Plan', {planId: plan.id})}
                    />
                ))}
            </DividedList>
            {plans.hasMore && <Button variant="secondary" label="Show more plans" onPress={plans.loadMore} />}
        </Section>
    );
}
