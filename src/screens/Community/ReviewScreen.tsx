import type {ReactElement} from 'react';
import {EmptyState, GoneState} from '../../components/EmptyState';
import {QueryScreen} from '../../components/QueryView';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import type {DinnerEvent} from '../../entities/event';
import {isEventReviewable, type Review} from '../../entities/review';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {useBackInterceptor} from '../../hooks/useTopBar';
import {createAttendanceQuery, createOwnReviewQuery} from '../../services/communityQueries';
import {createEventQuery} from '../../services/coreQueries';
import {ReviewCard} from './ReviewCard';
import {ReviewForm} from './ReviewForm';

const STATUS_CONTENT = {
    pending: {
        illustration: 'success',
        title: 'Thank you.',
        message: 'Your review will be published once our team has read it.',
    },
    approved: {
        illustration: 'success',
        title: 'Your review is live.',
        message: 'Thank you for sharing it with the club.',
    },
    rejected: {
        illustration: 'gone',
        title: 'We couldn’t publish this.',
        message: 'It didn’t meet the club’s guidelines.',
    },
} as const;

function SubmittedReview({review}: {review: Review}): ReactElement {
    const navigation = useNavigation();
    const content = STATUS_CONTENT[review.status];
    // Releases the interception that the form set for its unsaved input.
    useBackInterceptor(null);
    const openKitchen = (): void => navigation.replace('Chefs/Kitchen', {chefId: review.chefId});
    return (
        <Screen footer={<Button label="Done" onPress={navigation.close} />}>
            <EmptyState
                {...content}
                message={review.rejectionReason ?? content.message}
                secondaryAction={{label: 'See the kitchen page', onPress: openKitchen}}
            />
            <ReviewCard review={review} />
        </Screen>
    );
}

function NewReview({event}: {event: DinnerEvent}): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const attendance = useQuery(createAttendanceQuery(event.id, useUser().id));
    const closeAction = {label: 'Go back', onPress: navigation.close};
    if (event.status === 'cancelled') {
        return (
            <Screen>
                <GoneState title="This dinner was cancelled." message="There’s nothing to review." />
            </Screen>
        );
    }
    if (!isEventReviewable(event, now)) {
        return (
            <Screen>
                <EmptyState
                    illustration="waiting"
                    title="Dinner first."
                    message="You can review this dinner once it’s over."
                    action={closeAction}
                />
            </Screen>
        );
    }
    const notAttended = (
        <EmptyState
            illustration="locked"
            title="For guests only."
            message="Only those who were at this dinner can review it."
            action={closeAction}
        />
    );
    return (
        <QueryScreen query={attendance} gone={notAttended}>
            {() => <ReviewForm event={event} />}
        </QueryScreen>
    );
}

export function ReviewScreen({eventId}: {eventId: string}): ReactElement {
    const eventQuery = useQuery(createEventQuery(eventId));
    const reviewQuery = useQuery(createOwnReviewQuery(eventId));
    return (
        <QueryScreen query={reviewQuery}>
            {([review]) =>
                review ? (
                    <SubmittedReview review={review} />
                ) : (
                    <QueryScreen query={eventQuery}>{event => <NewReview event={event} />}</QueryScreen>
                )
            }
        </QueryScreen>
    );
}
