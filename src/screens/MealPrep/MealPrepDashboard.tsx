import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {QueryList} from '../../components/QueryList';
import {Section} from '../../components/Section';
import {Column} from '../../components/Stack';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useIsOnline} from '../../hooks/useSession';
import {createActivityFeedQuery, createStatusCountsQuery} from '../../services/mealPrep/dashboardQueries';
import {createOwnPlansQuery} from '../../services/mealPrep/planQueries';
import {ActivityRow} from './ActivityRow';
import {StatusGrid} from './StatusGrid';
import {useEndedAddressCleanup} from './useEndedAddressCleanup';

/** The Meal Prep segment of the Work tab: the status grid above the activity feed. */
export function MealPrepDashboard(): ReactElement {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const counts = useQuery(createStatusCountsQuery());
    const activities = useQuery(createActivityFeedQuery());
    const plans = useQuery(activities.data?.length === 0 ? createOwnPlansQuery() : null);
    const hasNoPlans = plans.data?.length === 0;
    useEndedAddressCleanup();

    function refreshDashboard(): void {
        counts.refresh();
        activities.refresh();
    }

    const plansButton = (
        <Button
            isCompact
            variant="text"
            label="Your plans"
            onPress={() => navigation.open('MealPrep/OwnPlans')}
            style={styles.plansButton}
        />
    );
    const header = (
        <Column gap={12} style={styles.header}>
            <StatusGrid counts={counts.data} />
            {counts.error && !activities.error && isOnline && (
                <Notice
                    tone="warning"
                    message="We couldn’t update these counts."
                    action={{label: 'Try again', onPress: counts.refresh}}
                />
            )}
            <Section title="Activity" trailing={plansButton} />
        </Column>
    );
    const empty = hasNoPlans ? (
        <EmptyState
            illustration="basket"
            title="Cook for the week."
            message="Open a plan, and members can subscribe to your meals."
            action={{label: 'Create a plan', onPress: () => navigation.open('MealPrep/PlanEditor', {})}}
        />
    ) : (
        <EmptyState
            illustration="bell"
            title="All quiet."
            message="Messages, skips, pauses and changes from your subscribers show up here."
        />
    );
    return (
        <QueryList
            query={{...activities, refresh: refreshDashboard}}
            items={activities.data}
            header={hasNoPlans ? null : header}
            renderItem={activity => <ActivityRow activity={activity} />}
            empty={empty}
        />
    );
}

const styles = StyleSheet.create({header: {paddingTop: 4, marginBottom: -4}, plansButton: {marginRight: -14}});
