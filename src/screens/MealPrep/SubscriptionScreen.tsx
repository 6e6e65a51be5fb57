import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {CoverBanner} from '../../components/CoverBanner';
import {GoneState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {CardsSkeleton} from '../../components/Skeleton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {ThreadPreviewCard} from '../../components/ThreadPreviewCard';
import {PLAN_MODE_LABELS} from '../../entities/mealPrepPlan';
import {isOpenSubscription, isRunning, type Subscription} from '../../entities/subscription';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useSavedCard} from '../../hooks/useSavedCard';
import {createUnpaidOrdersQuery} from '../../services/mealPrep/orderQueries';
import {createSubscriptionQuery} from '../../services/mealPrep/subscriptionQueries';
import {formatShortDate} from '../../utils/formatDate';
import {CancelSheet} from './CancelSheet';
import {ChangeTimeSheet} from './ChangeTimeSheet';
import {ComingWeeks} from './ComingWeeks';
import {GuestOrderRow} from './GuestOrderRow';
import {HistoryRow} from './HistoryRow';
import {formatNotice, getStatusTag} from './labels';
import {NextOrderCard} from './NextOrderCard';
import {PauseSheet, ResumeSheet} from './PauseSheet';
import {PayNowButton} from './PayNowButton';
import {WeeklyPrice} from './PlanCard';
import {ChangeRequestNotice, StatusNotice} from './SubscriptionNotices';
import {SubscriptionSettings} from './SubscriptionSettings';
import {useUpcomingOrders} from './useUpcomingOrders';
import {WithdrawSheet} from './WithdrawSheet';

const SHEETS = {
    cancel: CancelSheet,
    changeTime: ChangeTimeSheet,
    pause: PauseSheet,
    resume: ResumeSheet,
    withdraw: WithdrawSheet,
};
type SheetName = keyof typeof SHEETS;

function SubscriptionHeader({subscription}: {subscription: Subscription}): ReactElement {
    const {cover, planTitle, chefName, weeklyPriceCents, mode} = subscription;
    return (
        <Column gap={12}>
            <CoverBanner cover={cover} tag={getStatusTag(subscription)} />
            <Column gap={2}>
                <Text variant="overline" color="primary">
                    {mode === 'home' ? PLAN_MODE_LABELS.home : 'Weekly delivery'}
                </Text>
                <Text variant="heading" role="heading">
                    {planTitle}
                </Text>
                <Row wrap justify="space-between" style={styles.details}>
                    <Text variant="secondary">{chefName}</Text>
                    <WeeklyPrice cents={weeklyPriceCents} />
                </Row>
            </Column>
        </Column>
    );
}

function ManageRows({
    subscription,
    onOpenSheet,
}: {
    subscription: Subscription;
    onOpenSheet(name: SheetName): void;
}): ReactElement | null {
    const {id, status, isPaused, noticeWeeks, nextWeekStart} = subscription;
    if (status === 'pending') {
        return <Button variant="destructiveText" label="Withdraw request" onPress={() => onOpenSheet('withdraw')} />;
    }
    if (nextWeekStart === null) {
        return null;
    }
    return (
        <DividedList isCard>
            <HistoryRow subscriptionId={id} />
            {isRunning(subscription) && (
                <ListRow
                    icon={isPaused ? 'play' : 'pause'}
                    title={isPaused ? 'Resume' : 'Pause'}
                    subtitle={isPaused ? 'Start your weekly meals again' : 'Skip every week until you’re back'}
                    onPress={() => onOpenSheet(isPaused ? 'resume' : 'pause')}
                />
            )}
            {(status === 'active' || status === 'paused') && (
                <ListRow
                    icon="calendar-remove-outline"
                    tone="error"
                    title="Cancel subscription"
                    subtitle={`Takes ${formatNotice(noticeWeeks)}`}
                    onPress={() => onOpenSheet('cancel')}
                />
            )}
        </DividedList>
    );
}

function SubscriptionDetail({subscription}: {subscription: Subscription}): ReactElement {
    const navigation = useNavigation();
    const orders = useUpcomingOrders(subscription.id);
    const [unpaidOrder] = useQuery(createUnpaidOrdersQuery(subscription.id)).data ?? [];
    const savedCard = useSavedCard(`Weekly charges for ${subscription.planTitle}`);
    const [sheetName, setSheetName] = useState<SheetName | null>(null);
    const OpenSheet = sheetName && SHEETS[sheetName];
    const nextOrder = orders.data?.find(order => order.status === 'scheduled');
    const isOpen = isOpenSubscription(subscription);

    function renderFooter(): ReactElement | null {
        if (unpaidOrder) {
            return <PayNowButton order={unpaidOrder} onPaid={savedCard.loadCard} />;
        }
        if (subscription.isPaused) {
            return <SubmitButton label="Resume meals" onPress={() => setSheetName('resume')} />;
        }
        return isOpen ? null : <Button label="Browse meal prep" onPress={() => navigation.open('MealPrep/Plans')} />;
    }

    return (
        <Screen footer={renderFooter()}>
            <Column gap={16}>
                {unpaidOrder && (
                    <Notice
                        tone="error"
                        title={`The charge for ${formatShortDate(unpaidOrder.deliveryDate)} didn’t go through`}
                        message="Pay it now with another card. We’ll save that card for the coming weeks."
                    />
                )}
                <SubscriptionHeader subscription={subscription} />
                <StatusNotice subscription={subscription} orders={orders.data} />
                <ChangeRequestNotice subscription={subscription} />
                {nextOrder && <NextOrderCard order={nextOrder} />}
            </Column>
            {isRunning(subscription) && (
                <ComingWeeks
                    orders={orders}
                    renderOrder={order => <GuestOrderRow order={order} isPaused={subscription.isPaused} />}
                />
            )}
            <ThreadPreviewCard kind="subscription" id={subscription.id} otherName={subscription.chefName} />
            {isOpen && (
                <SubscriptionSettings
                    subscription={subscription}
                    savedCard={savedCard}
                    onChangeTime={() => setSheetName('changeTime')}
                />
            )}
            <ManageRows subscription={subscription} onOpenSheet={setSheetName} />
            {OpenSheet && orders.data && (
                <OpenSheet subscription={subscription} orders={orders.data} onClose={() => setSheetName(null)} />
            )}
        </Screen>
    );
}

export function SubscriptionScreen({subscriptionId}: {subscriptionId: string}): ReactElement {
    return (
        <QueryScreen
            query={useQuery(createSubscriptionQuery(subscriptionId))}
            skeleton={<CardsSkeleton cardCount={1} />}
            gone={<GoneState title="This subscription is no longer available." />}>
            {subscription => <SubscriptionDetail subscription={subscription} />}
        </QueryScreen>
    );
}

const styles = StyleSheet.create({details: {columnGap: 12}});
