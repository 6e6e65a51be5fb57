import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {Tag, type TagProps} from '../../components/Tag';
import {Text} from '../../components/Text';
import type {MealPrepActivity} from '../../entities/mealPrepActivity';
import {useNavigation} from '../../hooks/useNavigation';

const KIND_TAGS: Record<MealPrepActivity['kind'], TagProps> = {
    message: {label: 'Message', tone: 'positive'},
    changeRequest: {label: 'Change', tone: 'positive'},
    pause: {label: 'Pause', tone: 'neutral'},
    skip: {label: 'Skip', tone: 'warning'},
    profileUpdate: {label: 'Profile', tone: 'error'},
    cancellation: {label: 'Ending', tone: 'neutral'},
};

export function ActivityRow({activity}: {activity: MealPrepActivity}): ReactElement {
    const navigation = useNavigation();
    const {kind, refId: subscriptionId, guestName, guestPhotoId, title, detail} = activity;
    return (
        <ListRow
            leading={<Avatar name={guestName} photoId={guestPhotoId} />}
            title={title}
            subtitle={
                <Text variant="secondary" numberOfLines={2}>
                    {detail}
                </Text>
            }
            trailing={<Tag {...KIND_TAGS[kind]} />}
            onPress={() =>
                navigation.open(kind === 'message' ? 'Threads/Subscription' : 'MealPrep/Subscriber', {subscriptionId})
            }
        />
    );
}
