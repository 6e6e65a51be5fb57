import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {GoneState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {ThreadPreviewCard} from '../../components/ThreadPreviewCard';
import {isRunning, type Subscription} from '../../entities/subscription';
import {getClubDate} from '../../entities/time';
import {useCallable} from '../../hooks/useAction';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createSubscriberOverdueQuery, createUnpaidOrdersQuery} from '../../services/mealPrep/orderQueries';
import {createSubscriptionQuery} from '../../services/mealPrep/subscriptionQueries';
import {formatShortDate} from '../../utils/formatDate';
import {formatList, getFirstName} from '../../utils/formatText';
import {ChangeRequestCard} from './ChangeRequestCard';
import {ChefOrderRow} from './ChefOrderRow';
import {DeclineSheet, EndSubscriptionSheet} from './ChefSheets';
import {ComingWeeks} from './ComingWeeks';
import {HistoryRow} from './HistoryRow';
import {getStatusTag} from './labels';
import {SubscriberFacts} from './SubscriberFacts';
import {useUpcomingOrders} from './useUpcomingOrders';

function SubscriberHeader({subscription}: {subscription: Subscription}): ReactElement {
    const {guestName, guestPhotoId, planTitle, status, endsOn, isPaused} = subscription;
    return (
        <Row gap={14}>
            <Avatar name={guestName} photoId={guestPhotoId} size={68} />
            <Column fill gap={4}>
                <Text variant="heading" role="heading">
                    {guestName}
                </Text>
                <Text variant="secondary">{planTitle}</Text>
                <Row gap={6} wrap>
                    <Tag {...getStatusTag(subscription)} />
                    {status === 'cancelling' && endsOn && (
                        <Tag tone="neutral" label={`Ends ${formatShortDate(endsOn)}`} />
                    )}
                    {status === 'cancelling' && isPaused && <Tag tone="neutral" label="Paused" />}
                </Row>
            </Column>
        </Row>
    );
}

function PendingActions({subscription}: {subscription: Subscription}): ReactElement {
    const navigation = useNavigation();
    const accept = useCallable('acceptSubscription');
    const declineSheet = useDisclosure();
    const name = getFirstName(subscription.guestName);

    async function acceptRequest(): Promise<void> {
        if (await accept.run({subscriptionId: subscription.id})) {
            navigation.showToast(`${name} is now a subscriber.`, 'positive');
        }
    }

    return (
        <>
            <SubmitButton label="Accept subscriber" action={accept} onPress={acceptRequest} />
            <Button isCompact variant="destructiveText" label="Decline" onPress={declineSheet.open} />
            <DeclineSheet subscription={subscription} sheet={declineSheet} />
        </>
    );
}

function UnpaidNotice({subscription}: {subscription: Subscription}): ReactElement | null {
    const orders = useQuery(createUnpaidOrdersQuery(subscription.id)).data ?? [];
    const dates = formatList(orders.map(order => formatShortDate(order.deliveryDate)));
    const message = `We’ve asked ${getFirstName(subscription.guestName)} to pay with another card.`;
    return dates ? <Notice tone="error" title={`Unpaid: ${dates}`} message={message} /> : null;
}

function OverdueOrders({subscriptionId}: {subscriptionId: string}): ReactElement | null {
    const orders = useQuery(createSubscriberOverdueQuery(subscriptionId, getClubDate(useNow()))).data ?? [];
    return orders.length > 0 ? (
        <Section title="Overdue">
            <DividedList>
                {orders.map(order => (
                    <ChefOrderRow key={order.id} order={order} />
                ))}
            </DividedList>
        </Section>
    ) : null;
}

function SubscriberDetail({subscription}: {subscription: Subscription}): ReactElement {
    const {id, status, guestName, guestPhotoId, changeRequest, chefNote, nextWeekStart} = subscription;
    const orders = useUpcomingOrders(id);
    const endSheet = useDisclosure();
    return (
        <Screen footer={status === 'pending' && <PendingActions subscription={subscription} />}>
            <Column gap={16}>
                <SubscriberHeader subscription={subscription} />
                <UnpaidNotice subscription={subscription} />
                <Notice title="Your note" message={chefNote} />
                {changeRequest && orders.data && (
                    <ChangeRequestCard subscription={subscription} time={changeRequest} orders={orders.data} />
                )}
                <SubscriberFacts subscription={subscription} />
                <ThreadPreviewCard kind="subscription" id={id} otherName={guestName} otherPhotoId={guestPhotoId} />
            </Column>
            <OverdueOrders subscriptionId={id} />
            {isRunning(subscription) && (
                <ComingWeeks orders={orders} renderOrder={order => <ChefOrderRow order={order} />} />
            )}
            {nextWeekStart !== null && (
                <DividedList isCard>
                    <HistoryRow subscriptionId={id} />
                    {isRunning(subscription) && (
                        <ListRow
                            icon="account-remove-outline"
                            tone="error"
                            title="End subscription"
                            onPress={endSheet.open}
                        />
                    )}
                </DividedList>
            )}
            <EndSubscriptionSheet subscription={subscription} sheet={endSheet} />
        </Screen>
    );
}

export function SubscriberScreen({subscriptionId}: {subscriptionId: string}): ReactElement {
    return (
        <QueryScreen
            query={useQuery(createSubscriptionQuery(subscriptionId))}
            gone={<GoneState title="This subscription is no longer available." />}>
            {subscription => <SubscriberDetail subscription={subscription} />}
        </QueryScreen>
    );
}
