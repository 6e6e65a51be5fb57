import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getPlannerWeek, type DateRange} from '../../entities/mealPrepCalendar';
import {ORDER_HORIZON_WEEKS} from '../../entities/mealPrepOrder';
import {getClubDate, toClubTime} from '../../entities/time';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createOverdueOrdersQuery, createPlannerQuery} from '../../services/mealPrep/orderQueries';
import {SCREEN_PADDING} from '../../styles/tokens';
import {formatMonthDay} from '../../utils/formatDate';
import {formatCount} from '../../utils/formatText';
import {PlannerOrderCard} from './PlannerOrderCard';
import {createPlannerRows, type PlannerRow} from './plannerRows';

/** The last planner week whose seven days all lie inside the order horizon. */
const MAX_WEEK_OFFSET = ORDER_HORIZON_WEEKS - 1;

const WEEK_NAMES: Record<number, string> = {[-1]: 'Last week', 0: 'This week', 1: 'Next week'};

function formatWeekName(weekOffset: number): string {
    return WEEK_NAMES[weekOffset] ?? (weekOffset > 0 ? `In ${weekOffset} weeks` : `${-weekOffset} weeks ago`);
}

/** "Jan 11 – 17" or "Jan 28 – Feb 3" */
function formatWeekRange({firstDate, lastDate}: DateRange): string {
    const lastDay = toClubTime(lastDate);
    const isSameMonth = lastDay.hasSame(toClubTime(firstDate), 'month');
    return `${formatMonthDay(firstDate)} – ${isSameMonth ? lastDay.day : formatMonthDay(lastDate)}`;
}

interface WeekPagerProps {
    week: DateRange;
    weekOffset: number;
    onChange(weekOffset: number): void;
}

function WeekPager({week, weekOffset, onChange}: WeekPagerProps): ReactElement {
    return (
        <Row gap={8} style={styles.pager}>
            <IconButton
                variant="filled"
                icon="chevron-left"
                label="Previous week"
                onPress={() => onChange(weekOffset - 1)}
            />
            <Column fill align="center" aria-live="polite">
                <Text variant="overline" color="primary">
                    {formatWeekName(weekOffset)}
                </Text>
                <Text variant="heading" align="center" role="heading">
                    {formatWeekRange(week)}
                </Text>
            </Column>
            <IconButton
                variant="filled"
                icon="chevron-right"
                label="Next week"
                isDisabled={weekOffset >= MAX_WEEK_OFFSET}
                onPress={() => onChange(weekOffset + 1)}
            />
        </Row>
    );
}

function GroupHeading({title, isOverdue, orderCount}: Extract<PlannerRow, {type: 'heading'}>): ReactElement {
    return (
        <Row gap={8} style={styles.heading}>
            <Column fill>
                <Text variant="title" role="heading" color={isOverdue ? 'error' : 'onSurface'}>
                    {title}
                </Text>
            </Column>
            {orderCount !== null && <Text variant="secondary">{formatCount(orderCount, 'order')}</Text>}
        </Row>
    );
}

function Planner({today}: {today: string}): ReactElement {
    const [weekOffset, setWeekOffset] = useState(0);
    const week = getPlannerWeek(today, weekOffset);
    const orders = useQuery(createPlannerQuery(weekOffset));
    const overdueOrders = useQuery(weekOffset === 0 ? createOverdueOrdersQuery() : null);
    const rows =
        orders.data &&
        createPlannerRows(
            {orders: orders.data.filter(order => order.deliveryDate >= week.firstDate), hasMore: orders.hasMore},
            {orders: overdueOrders.data ?? [], hasMore: overdueOrders.hasMore},
            today,
        );

    function refreshOrders(): void {
        orders.refresh();
        overdueOrders.refresh();
    }

    function loadMoreOrders(): void {
        orders.loadMore();
        overdueOrders.loadMore();
    }

    const emptyAction =
        weekOffset === 0
            ? {label: 'See next week', onPress: () => setWeekOffset(1)}
            : {label: 'Back to this week', onPress: () => setWeekOffset(0)};
    return (
        <Screen
            isScrollable={false}
            header={<WeekPager week={week} weekOffset={weekOffset} onChange={setWeekOffset} />}>
            <QueryList
                key={week.firstDate}
                query={{
                    ...orders,
                    error: orders.error ?? overdueOrders.error,
                    refresh: refreshOrders,
                    loadMore: loadMoreOrders,
                }}
                items={rows}
                separator="small"
                getItemType={row => row.type}
                renderItem={row =>
                    row.type === 'heading' ? (
                        <GroupHeading {...row} />
                    ) : (
                        <PlannerOrderCard order={row.order} today={today} />
                    )
                }
                empty={
                    <EmptyState
                        illustration="calendar"
                        title="No orders in these seven days."
                        message="Skipped and paused weeks don’t show here."
                        action={emptyAction}
                    />
                }
            />
        </Screen>
    );
}

export function PlannerScreen(): ReactElement {
    const today = getClubDate(useNow());
    // The key restarts the queries at midnight.
    return <Planner key={today} today={today} />;
}

const styles = StyleSheet.create({
    pager: {paddingVertical: 8, paddingHorizontal: SCREEN_PADDING},
    heading: {paddingTop: 8},
});
