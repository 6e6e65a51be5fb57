import type {ReactElement} from 'react';
import {formatAverageRating, type Chef} from '../entities/chef';
import {formatCount} from '../utils/formatText';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Tag} from './Tag';
import {Text} from './Text';

/** The average rating and the review count, or "New" for a chef with no approved review. */
export function ChefRating({chef}: {chef: Chef}): ReactElement {
    const rating = formatAverageRating(chef);
    if (!rating) {
        return <Tag label="New" />;
    }
    return (
        <Row
            gap={3}
            accessible
            role="img"
            aria-label={`Rated ${rating} from ${formatCount(chef.reviewCount, 'review')}`}>
            <Icon name="star" size={16} color="warning" />
            <Text variant="secondaryLabel">{rating}</Text>
            <Text variant="secondary">{`(${chef.reviewCount})`}</Text>
        </Row>
    );
}
