import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatAverageRating, type Chef} from '../../entities/chef';
import {useBlockedIds} from '../../hooks/useBlockedIds';
import {useQuery} from '../../hooks/useQuery';
import {createChefReviewsQuery} from '../../services/communityQueries';
import {createChefQuery} from '../../services/coreQueries';
import {formatCount, getFirstName} from '../../utils/formatText';
import {PublishedReview} from '../Community/PublishedReview';
import {Stars} from '../Community/Stars';

function RatingSummary({chef}: {chef: Chef}): ReactElement | null {
    const rating = formatAverageRating(chef);
    return rating ? (
        <Column align="center" gap={4} style={styles.summary}>
            <Text variant="display">{rating}</Text>
            <Stars rating={Math.round(Number(rating))} size={22} />
            <Text variant="secondary" align="center">
                {`${formatCount(chef.reviewCount, 'review')} from guests at ${getFirstName(chef.name)}’s table`}
            </Text>
        </Column>
    ) : null;
}

export function ChefReviewsScreen({chefId}: {chefId: string}): ReactElement {
    const blockedIds = useBlockedIds();
    const chef = useQuery(createChefQuery(chefId)).data;
    const query = useQuery(createChefReviewsQuery(chefId));
    return (
        <Screen isScrollable={false}>
            <QueryList
                query={query}
                items={query.data?.filter(review => !blockedIds.has(review.authorId))}
                renderItem={review => <PublishedReview review={review} />}
                separator="small"
                header={chef && <RatingSummary chef={chef} />}
                empty={<EmptyState title="No reviews yet." message="Guests can write one after a dinner." />}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({summary: {paddingTop: 8, paddingBottom: 20}});
