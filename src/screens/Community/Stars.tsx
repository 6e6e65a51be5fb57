import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {Touchable} from '../../components/Touchable';
import {MAX_RATING} from '../../entities/review';
import {formatCount} from '../../utils/formatText';

const RATINGS = Array.from({length: MAX_RATING}, (_, index) => index + 1);

function Star({isFilled, size}: {isFilled: boolean; size: number}): ReactElement {
    return <Icon name={isFilled ? 'star' : 'star-outline'} size={size} color={isFilled ? 'warning' : 'outline'} />;
}

export function Stars({rating, size = 16}: {rating: number; size?: number}): ReactElement {
    return (
        <Row accessible role="img" aria-label={`${rating} of ${MAX_RATING} stars`}>
            {RATINGS.map(value => (
                <Star key={value} isFilled={value <= rating} size={size} />
            ))}
        </Row>
    );
}

export function StarPicker({rating, onChange}: {rating: number; onChange(rating: number): void}): ReactElement {
    return (
        <Row role="radiogroup" aria-label="Rating" justify="center">
            {RATINGS.map(value => (
                <Touchable
                    key={value}
                    role="radio"
                    aria-label={formatCount(value, 'star')}
                    aria-checked={value === rating}
                    onPress={() => onChange(value)}
                    style={styles.target}>
                    <Star isFilled={value <= rating} size={42} />
                </Touchable>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({target: {padding: 3}});
