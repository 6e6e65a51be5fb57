import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../styles/theme';
import {RADIUS, TOUCH_TARGET} from '../styles/tokens';
import type {Option} from './Chip';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
    options: readonly Option<Value>[];
    value: Value;
    onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>): ReactElement {
    const styles = useStyles();
    return (
        <View role="tablist" style={styles.track}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.target}>
                        <View style={[styles.segment, isSelected && styles.selected]}>
                            <Text
                                variant="secondaryLabel"
                                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                                align="center"
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                maxFontSizeMultiplier={1.3}>
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createStylesHook(colors => ({
    track: {flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.surfaceVariant},
    target: {flexGrow: 1, flexShrink: 1, minWidth: '28%', minHeight: TOUCH_TARGET, padding: 3},
    segment: {
        flexGrow: 1,
        justifyContent: 'center',
        borderRadius: RADIUS.control - 3,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    selected: {
        backgroundColor: colors.surface,
        borderColor: colors.outlineVariant,
        boxShadow: '0 1px 2px rgba(0, 0, 0, 0.12)',
    },
}));
