import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CoverImage, CoverThumbnail} from '../../components/CoverImage';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryList} from '../../components/QueryList';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {ThreadUnreadBadge} from '../../components/UnreadBadge';
import {formatDeliveryTime} from '../../entities/mealPrepCalendar';
import {isOpenSubscription, type Subscription} from '../../entities/subscription';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createGuestSubscriptionsQuery} from '../../services/mealPrep/subscriptionQueries';
import {formatMonthDay} from '../../utils/formatDate';
import {joinDetails} from '../../utils/formatText';
import {getStatusTag} from './labels';
import {WeeklyPrice} from './PlanCard';

interface ItemProps {
    subscription: Subscription;
    onPress(): void;
}

function CurrentSubscriptionCard({subscription, onPress}: ItemProps): ReactElement {
    const {cover, planTitle, chefName, weeklyPriceCents, endsOn} = subscription;
    return (
        <Card gap={0} onPress={onPress} style={styles.card}>
            <CoverImage cover={cover} style={styles.cover} />
            <Column gap={3} style={styles.cardBody}>
                <Text variant="overline" color="primary">
                    {formatDeliveryTime(subscription)}
                </Text>
                <Row gap={8}>
                    <Column fill>
                        <Text variant="heading">{planTitle}</Text>
                    </Column>
                    <ThreadUnreadBadge kind="subscription" id={subscription.id} />
                </Row>
                <Text variant="secondary">{joinDetails(chefName, endsOn && `Ends ${formatMonthDay(endsOn)}`)}</Text>
                <Row gap={8} wrap justify="space-between" style={styles.statusRow}>
                    <Tag {...getStatusTag(subscription)} />
                    <WeeklyPrice cents={weeklyPriceCents} />
                </Row>
            </Column>
        </Card>
    );
}

function PastSubscriptionRow({subscription, onPress}: ItemProps): ReactElement {
    return (
        <ListRow
            isCompact
            leading={<CoverThumbnail cover={subscription.cover} size={56} />}
            title={subscription.planTitle}
            subtitle={joinDetails(subscription.chefName, getStatusTag(subscription).label)}
            onPress={onPress}
        />
    );
}

/** The member's subscriptions, current ones first. */
export function SubscriptionList(): ReactElement {
    const navigation = useNavigation();
    const subscriptions = useQuery(createGuestSubscriptionsQuery());
    const items = subscriptions.data && [
        ...subscriptions.data.filter(isOpenSubscription),
        ...subscriptions.data.filter(subscription => !isOpenSubscription(subscription)),
    ];
    const browseAction = {label: 'Browse meal prep', onPress: () => navigation.open('MealPrep/Plans')};
    return (
        <QueryList
            query={subscriptions}
            items={items}
            separator="small"
            renderItem={subscription => {
                const Item = isOpenSubscription(subscription) ? CurrentSubscriptionCard : PastSubscriptionRow;
                const params = {subscriptionId: subscription.id};
                return (
                    <Item
                        subscription={subscription}
                        onPress={() => navigation.open('MealPrep/Subscription', params)}
                    />
                );
            }}
            footer={items?.length ? <Button {...browseAction} variant="secondary" style={styles.footer} /> : null}
            empty={
                <EmptyState
                    illustration="basket"
                    title="No meal prep yet."
                    message="Have a club chef cook your week, delivered or in your own kitchen."
                    action={browseAction}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    card: {padding: 0, overflow: 'hidden'},
    cover: {aspectRatio: 2},
    cardBody: {padding: 16},
    statusRow: {marginTop: 7},
    footer: {marginTop: 16},
});
