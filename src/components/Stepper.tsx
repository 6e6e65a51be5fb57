import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from './IconButton';
import {Column, Row} from './Stack';
import {Text} from './Text';

interface StepperProps {
    label: string;
    description?: string;
    value: number;
    min: number;
    max: number;
    onChange(value: number): void;
}

/** Its buttons are labelled "Decrease <label>" and "Increase <label>". */
export function Stepper({label, description, value, min, max, onChange}: StepperProps): ReactElement {
    return (
        <Row gap={4}>
            <Column fill gap={1}>
                <Text variant="title">{label}</Text>
                {description ? <Text variant="secondary">{description}</Text> : null}
            </Column>
            <IconButton
                variant="filled"
                icon="minus"
                label={`Decrease ${label}`}
                isDisabled={value <= min}
                onPress={() => onChange(value - 1)}
            />
            <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
                {value}
            </Text>
            <IconButton
                variant="filled"
                icon="plus"
                label={`Increase ${label}`}
                isDisabled={value >= max}
                onPress={() => onChange(value + 1)}
            />
        </Row>
    );
}

const styles = StyleSheet.create({value: {minWidth: 36}});
