import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {CoverThumbnail} from '../../components/CoverImage';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryList} from '../../components/QueryList';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {formatDeliveryTime} from '../../entities/mealPrepCalendar';
import {isOpenSubscription, type Subscription} from '../../entities/subscription';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createGuestSubscriptionsQuery} from '../../services/mealPrep/subscriptionQueries';
import {formatMonthDay} from '../../utils/formatDate';
import {joinDetails} from '../../utils/formatText';
import {getStatusTag} from './labels';
import {WeeklyPrice} from './PlanCard';

function SubscriptionRow({subscription}: {subscription: Subscription}): ReactElement {
    const navigation = useNavigation();
    const {id, cover, planTitle, chefName, weeklyPriceCents, status, endsOn} = subscription;
    const isOpen = isOpenSubscription(subscription);
    const subtitle = (
        <Column gap={6}>
            <Text variant="secondary">{joinDetails(chefName, isOpen && formatDeliveryTime(subscription))}</Text>
            <Row gap={8} wrap>
                <Tag {...getStatusTag(subscription)} />
                {status === 'cancelling' && endsOn ? (
                    <Text variant="secondary">{`Ends ${formatMonthDay(endsOn)}`}</Text>
                ) : (
                    isOpen && <WeeklyPrice cents={weeklyPriceCents} />
                )}
            </Row>
        </Column>
    );
    return (
        <ListRow
            leading={<CoverThumbnail cover={cover} size={72} />}
            title={planTitle}
            subtitle={subtitle}
            onPress={() => navigation.open('MealPrep/Subscription', {subscriptionId: id})}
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
            renderItem={subscription => <SubscriptionRow subscription={subscription} />}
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

const styles = StyleSheet.create({footer: {marginTop: 12}});
