import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {EventRow} from '../../components/EventRow';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {CERTIFICATION_LABELS, CERTIFICATION_TYPES} from '../../entities/certification';
import {formatAverageRating, listValidCertifications, type Chef} from '../../entities/chef';
import {useBlockedIds} from '../../hooks/useBlockedIds';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createKitchenDinnersQuery} from '../../services/chefQueries';
import {createChefReviewsQuery} from '../../services/communityQueries';
import {formatDateWithYear} from '../../utils/formatDate';
import {formatPrice} from '../../utils/formatMoney';
import {formatArea, formatCount, joinDetails} from '../../utils/formatText';
import {PublishedReview} from '../Community/PublishedReview';

const REVIEW_PREVIEW_COUNT = 3;

export function KitchenDinners({chef}: {chef: Chef}): ReactElement | null {
    const navigation = useNavigation();
    const {data: events, hasMore, loadMore} = useQuery(createKitchenDinnersQuery(chef.id), {isOptional: true});
    if (!events?.length) {
        return null;
    }
    return (
        <Section title="Upcoming dinners">
            <DividedList>
                {events.map(event => (
                    <EventRow
                        key={event.id}
                        event={event}
                        subtitle={joinDetails(formatArea(event), `${formatPrice(event.pricePerSeatCents)} a seat`)}
                        onPress={() => navigation.open('Discover/Event', {eventId: event.id})}
                    />
                ))}
            </DividedList>
            {hasMore && <Button variant="secondary" label="Show later dinners" onPress={loadMore} />}
        </Section>
    );
}

export function KitchenCertificates({chef}: {chef: Chef}): ReactElement {
    const certifications = listValidCertifications(chef, useNow());
    return (
        <Section
            title="Certificates"
            description={`${certifications.length} of ${CERTIFICATION_TYPES.length} verified by Tableleaf`}>
            {certifications.length > 0 && (
                <DividedList isCard>
                    {certifications.map(({type, expiresOn}) => (
                        <ListRow
                            key={type}
                            icon="check-decagram"
                            tone="positive"
                            title={CERTIFICATION_LABELS[type]}
                            subtitle={expiresOn ? `Valid through ${formatDateWithYear(expiresOn)}` : 'Does not expire'}
                        />
                    ))}
                </DividedList>
            )}
        </Section>
    );
}

export function KitchenReviews({chef}: {chef: Chef}): ReactElement {
    const navigation = useNavigation();
    const blockedIds = useBlockedIds();
    const reviews = useQuery(createChefReviewsQuery(chef.id, REVIEW_PREVIEW_COUNT), {isOptional: true}).data ?? [];
    const rating = formatAverageRating(chef);
    const reviewCount = formatCount(chef.reviewCount, 'review');
    return (
        <Section
            title="Reviews"
            description={
                rating ? `${rating} stars from ${reviewCount}` : 'No reviews yet. Guests can write one after a dinner.'
            }>
            {reviews
                .filter(review => !blockedIds.has(review.authorId))
                .map(review => (
                    <PublishedReview key={review.id} review={review} />
                ))}
            {chef.reviewCount > REVIEW_PREVIEW_COUNT && (
                <Button
                    variant="secondary"
                    label={`See all ${reviewCount}`}
                    onPress={() => navigation.open('Chefs/Reviews', {chefId: chef.id})}
                />
            )}
        </Section>
    );
}
