import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {EmptyState, type EmptyStateProps} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {ThreadUnreadBadge} from '../../components/UnreadBadge';
import {formatAllergies} from '../../entities/allergies';
import {formatDeliveryTime} from '../../entities/mealPrepCalendar';
import {
    isOpenSubscription,
    SUBSCRIBER_GROUP_STATUSES,
    type SubscriberGroup,
    type Subscription,
} from '../../entities/subscription';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useTopBarTitle} from '../../hooks/useTopBar';
import {createSubscribersQuery} from '../../services/mealPrep/subscriptionQueries';
import {joinDetails} from '../../utils/formatText';
import {AllergyTag} from './AllergyTag';
import {getStatusTag} from './labels';

const GROUP_CONTENT: Record<SubscriberGroup, {title: string; empty: EmptyStateProps}> = {
    pending: {
        title: 'Pending',
        empty: {illustration: 'success', title: 'You’re all caught up.', message: 'New requests wait here for you.'},
    },
    running: {
        title: 'Subscribers',
        empty: {illustration: 'basket', title: 'No subscribers yet.', message: 'Members you accept show up here.'},
    },
    declined: {title: 'Declined', empty: {title: 'You haven’t declined anyone.'}},
    ended: {title: 'Past subscribers', empty: {title: 'Nobody has left.'}},
};

function SubscriberRow({subscription}: {subscription: Subscription}): ReactElement {
    const navigation = useNavigation();
    const {id, guestName, guestPhotoId, planTitle, city, status, changeRequest, allergies} = subscription;
    const hasStatusTag = ['paused', 'cancelling', 'ended'].includes(status);
    const hasAllergyTag = isOpenSubscription(subscription) && formatAllergies(allergies) !== '';
    const subtitle = (
        <Column>
            <Text variant="secondaryLabel" color="primary">
                {formatDeliveryTime(subscription)}
            </Text>
            <Text variant="secondary">{joinDetails(planTitle, city)}</Text>
            {(hasStatusTag || hasAllergyTag || changeRequest) && (
                <Row gap={6} wrap style={styles.tags}>
                    {hasStatusTag && <Tag {...getStatusTag(subscription)} />}
                    {changeRequest && <Tag tone="warning" label="Asked for a new time" />}
                    {hasAllergyTag && <AllergyTag allergies={allergies} />}
                </Row>
            )}
        </Column>
    );
    return (
        <ListRow
            leading={<Avatar name={guestName} photoId={guestPhotoId} size={48} />}
            title={guestName}
            subtitle={subtitle}
            trailing={
                <Row gap={4}>
                    <ThreadUnreadBadge kind="subscription" id={id} />
                    <Icon name="chevron-right" color="onSurfaceVariant" />
                </Row>
            }
            onPress={() => navigation.open('MealPrep/Subscriber', {subscriptionId: id})}
        />
    );
}

export function SubscribersScreen({group}: {group: SubscriberGroup}): ReactElement {
    const navigation = useNavigation();
    const subscriptions = useQuery(createSubscribersQuery(SUBSCRIBER_GROUP_STATUSES[group]));
    const {title, empty} = GROUP_CONTENT[group];
    useTopBarTitle(title);

    const footer = group === 'running' && (
        <Button
            variant="text"
            label={GROUP_CONTENT.ended.title}
            onPress={() => navigation.open('MealPrep/Subscribers', {group: 'ended'})}
        />
    );
    return (
        <Screen isScrollable={false}>
            <QueryList
                query={subscriptions}
                items={subscriptions.data}
                renderItem={subscription => <SubscriberRow subscription={subscription} />}
                footer={footer || null}
                empty={<EmptyState {...empty} action={{label: 'Go back', onPress: navigation.close}} />}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({tags: {marginTop: 6}});
