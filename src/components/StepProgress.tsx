import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../styles/theme';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** The header of one step of a long form. */
export function StepProgress({
    stepIndex,
    stepCount,
    title,
    description,
}: {
    stepIndex: number;
    stepCount: number;
    title: string;
    description?: string;
}): ReactElement {
    const styles = useStyles();
    return (
        <Column gap={6}>
            <Row gap={6} aria-hidden style={styles.bars}>
                {Array.from({length: stepCount}, (_, index) => (
                    <View key={index} style={[styles.bar, index <= stepIndex && styles.reached]} />
                ))}
            </Row>
            <Text variant="overline" color="primary">{`Step ${stepIndex + 1} of ${stepCount}`}</Text>
            <Text variant="display" role="heading">
                {title}
            </Text>
            {description ? <Text color="onSurfaceVariant">{description}</Text> : null}
        </Column>
    );
}

const useStyles = createStylesHook(colors => ({
    bars: {marginBottom: 12},
    bar: {flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.outlineVariant},
    reached: {backgroundColor: colors.primary},
}));
