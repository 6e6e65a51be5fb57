import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SingleSelectChips, toOptions} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {CardsSkeleton} from '../../components/Skeleton';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {planModeSchema, type PlanMode} from '../../entities/mealPrepPlan';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createOpenPlansQuery} from '../../services/mealPrep/planQueries';
import {PlanCard} from './PlanCard';

type ModeFilter = PlanMode | 'all';

const FILTER_OPTIONS = toOptions<ModeFilter>({all: 'All', delivery: 'Delivered', home: 'At home'});

export function PlansScreen(): ReactElement {
    const navigation = useNavigation();
    const [filter, setFilter] = useState<ModeFilter>('all');
    const plans = useQuery(createOpenPlansQuery(filter === 'all' ? planModeSchema.options : [filter]));

    const header = (
        <Column gap={6} style={styles.header}>
            <Text variant="display" role="heading">
                Your week, cooked.
            </Text>
            <Text color="onSurfaceVariant">Weekly meals from a club chef. Skip any week you’re away.</Text>
            <SingleSelectChips<ModeFilter> options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        </Column>
    );
    const empty =
        filter === 'all' ? (
            <EmptyState
                illustration="basket"
                title="No meal prep plans yet."
                message="Plans show up here as soon as a chef opens one."
                action={{label: 'Browse dinners', onPress: () => navigation.selectTab('discover')}}
            />
        ) : (
            <EmptyState
                illustration="search"
                title="No plans of that kind yet."
                action={{label: 'Show all plans', onPress: () => setFilter('all')}}
            />
        );
    return (
        <Screen isScrollable={false}>
            <QueryList
                query={plans}
                items={plans.data}
                separator="large"
                header={header}
                empty={empty}
                skeleton={<CardsSkeleton />}
                renderItem={plan => (
                    <PlanCard plan={plan} onPress={() => navigation.open('MealPrep/Plan', {planId: plan.id})} />
                )}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({header: {paddingTop: 4, paddingBottom: 12}});
