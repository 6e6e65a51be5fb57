import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Review} from '../../entities/review';
import {formatMonth} from '../../utils/formatDate';
import {joinDetails} from '../../utils/formatText';
import {Stars} from './Stars';

export function ReviewCard({review, onOpenMenu}: {review: Review; onOpenMenu?(): void}): ReactElement {
    return (
        <Card gap={10}>
            <Row gap={10}>
                <Avatar name={review.authorName} size={40} />
                <Column fill gap={1} align="flex-start">
                    <Text variant="label">{review.authorName}</Text>
                    <Stars rating={review.rating} />
                </Column>
                {onOpenMenu && (
                    <View style={styles.menuButton}>
                        <IconButton
                            icon="dots-horizontal"
                            color="onSurfaceVariant"
                            label={`Options for the review by ${review.authorName}`}
                            onPress={onOpenMenu}
                        />
                    </View>
                )}
            </Row>
            <Text>{review.text}</Text>
            <Text variant="secondary">{joinDetails(review.eventTitle, formatMonth(review.createdAt))}</Text>
        </Card>
    );
}

const styles = StyleSheet.create({menuButton: {marginRight: -8, marginVertical: -4}});
