import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {Card} from '../../components/Card';
import {CoverThumbnail} from '../../components/CoverImage';
import {DiscardGuard} from '../../components/DiscardGuard';
import {FormTextField} from '../../components/form/TextField';
import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {DinnerEvent} from '../../entities/event';
import {reviewContentSchema} from '../../entities/review';
import {useCallable} from '../../hooks/useAction';
import {useUser} from '../../hooks/useSession';
import {formatShortDate} from '../../utils/formatDate';
import {formatDisplayName, getFirstName, joinDetails} from '../../utils/formatText';
import {StarPicker} from './Stars';

const RATING_LABELS = ['Tap a star', 'Disappointing', 'Fair', 'Good', 'Great', 'Unforgettable'];

export function ReviewForm({event}: {event: DinnerEvent}): ReactElement {
    const authorName = formatDisplayName(useUser().name);
    const submitReview = useCallable('submitReview');
    const {control, handleSubmit, formState} = useForm({
        resolver: zodResolver(reviewContentSchema),
        defaultValues: {rating: 0, text: ''},
    });
    const rating = useController({control, name: 'rating'});
    const ratingError = rating.fieldState.error?.message;
    const sendReview = handleSubmit(content => submitReview.run({...content, eventId: event.id}));
    return (
        <Screen footer={<SubmitButton label="Send review" action={submitReview} onPress={sendReview} />}>
            <Row gap={14}>
                <CoverThumbnail cover={event.cover} size={76} />
                <Column fill gap={2}>
                    <Text variant="dish">{event.title}</Text>
                    <Text variant="secondary">{joinDetails(event.chefName, formatShortDate(event.startsAt))}</Text>
                </Column>
            </Row>
            <Card gap={6}>
                <Text variant="heading" role="heading" align="center">
                    How was dinner?
                </Text>
                <StarPicker rating={rating.field.value} onChange={rating.field.onChange} />
                <Text
                    variant="secondaryLabel"
                    color={ratingError ? 'error' : 'onSurfaceVariant'}
                    align="center"
                    aria-live="polite">
                    {ratingError ?? RATING_LABELS[rating.field.value]}
                </Text>
            </Card>
            <FormTextField
                control={control}
                name="text"
                label="Your review"
                placeholder="The dish you’re still thinking about, the room, the company…"
                hint={`Once our team approves it, it appears on ${getFirstName(event.chefName)}’s kitchen page from “${authorName}”`}
                multiline
            />
            <DiscardGuard isDirty={formState.isDirty} />
        </Screen>
    );
}
