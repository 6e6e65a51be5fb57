import {useState, type ReactElement} from 'react';
import {AmountRow} from '../../components/AmountRow';
import {Card, DividedList, Divider} from '../../components/Card';
import {CoverThumbnail} from '../../components/CoverImage';
import {EmptyState} from '../../components/EmptyState';
import {GreenCard} from '../../components/GreenCard';
import {IconButton} from '../../components/IconButton';
import {IconTile, ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {RowsSkeleton, SkeletonBlock} from '../../components/Skeleton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {
    addMonths,
    getChartLastMonth,
    getEarningsMonth,
    type EarningsGroup,
    type EarningsStatement,
} from '../../entities/earnings';
import {useCallableQuery} from '../../hooks/useCallableQuery';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useUser} from '../../hooks/useSession';
import {formatMonth, formatMonthDay} from '../../utils/formatDate';
import {formatPrice} from '../../utils/formatMoney';
import {formatCount, joinDetails} from '../../utils/formatText';
import {CHART_HEIGHT, EarningsChart} from './EarningsChart';

function GroupRow({group}: {group: EarningsGroup}): ReactElement {
    const {title, dinner, paymentCount, refundedCents, netCents} = group;
    const subtitle = joinDetails(
        dinner && formatMonthDay(dinner.startsAt),
        paymentCount > 0 && formatCount(paymentCount, 'payment'),
        refundedCents > 0 && `${formatPrice(refundedCents)} refunded`,
        dinner && dinner.totalNetCents !== netCents && `${formatPrice(dinner.totalNetCents)} over all months`,
    );
    return (
        <ListRow
            title={title}
            subtitle={subtitle}
            leading={
                dinner ? (
                    <CoverThumbnail cover={dinner.cover} size={44} />
                ) : (
                    <IconTile icon="food-takeout-box-outline" />
                )
            }
            trailing={<Text variant="label">{formatPrice(netCents)}</Text>}
        />
    );
}

function Statement({statement}: {statement: EarningsStatement}): ReactElement {
    const navigation = useNavigation();
    if (statement.groups.length === 0) {
        return (
            <EmptyState
                illustration="receipt"
                title="No earnings this month."
                message="Tickets, private dinners and meal prep add up here."
                action={{label: 'Plan a dinner', onPress: () => navigation.open('Work/NewDinner', {})}}
            />
        );
    }
    return (
        <>
            <Card gap={10}>
                <AmountRow label="Payments" cents={statement.grossCents} />
                <AmountRow label="Refunds" cents={statement.netCents - statement.grossCents} />
                <Divider />
                <AmountRow isTotal label="Net earnings" cents={statement.netCents} />
            </Card>
            <Section title="By dinner" description="Refunds count in the month they were sent.">
                <DividedList>
                    {statement.groups.map(group => (
                        <GroupRow key={group.id} group={group} />
                    ))}
                </DividedList>
            </Section>
        </>
    );
}

export function EarningsScreen(): ReactElement {
    const firstMonth = getEarningsMonth(useUser().createdAt);
    const currentMonth = getEarningsMonth(useNow());
    const [month, setMonth] = useState(currentMonth);
    const months = useCallableQuery('listMonthlyEarnings', {lastMonth: getChartLastMonth(month, currentMonth)}).data;
    const statementQuery = useCallableQuery('getEarningsStatement', {month});
    const netCents = statementQuery.data?.netCents ?? months?.find(entry => entry.month === month)?.netCents;
    return (
        <Screen>
            <GreenCard>
                <Row>
                    <IconButton
                        icon="chevron-left"
                        label="Previous month"
                        isDisabled={month <= firstMonth}
                        onPress={() => setMonth(addMonths(month, -1))}
                    />
                    <Column fill align="center" gap={2}>
                        <Text variant="overline" role="heading" align="center">
                            {formatMonth(month)}
                        </Text>
                        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
                            {netCents === undefined ? '—' : formatPrice(netCents)}
                        </Text>
                    </Column>
                    <IconButton
                        icon="chevron-right"
                        label="Next month"
                        isDisabled={month >= currentMonth}
                        onPress={() => setMonth(addMonths(month, 1))}
                    />
                </Row>
                {!months && <SkeletonBlock height={CHART_HEIGHT} />}
                {months?.some(entry => entry.netCents !== 0) && (
                    <EarningsChart months={months} selectedMonth={month} onSelect={setMonth} />
                )}
            </GreenCard>
            <QueryView query={statementQuery} skeleton={<RowsSkeleton rowCount={3} />}>
                {statement => <Statement statement={statement} />}
            </QueryView>
        </Screen>
    );
}
