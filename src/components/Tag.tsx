import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONE_COLORS, type Tone} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {RADIUS} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface TagProps {
    label: string;
    tone?: Tone;
    icon?: IconName;
}

/** A status label. It stretches in a column, so put it in a `Row` there. */
export function Tag({label, tone = 'positive', icon}: TagProps): ReactElement {
    const {foreground, background} = TONE_COLORS[tone];
    return (
        <View style={[styles.tag, {backgroundColor: useTheme().colors[background]}]}>
            {icon && <Icon name={icon} size={13} color={foreground} />}
            <Text variant="caption" color={foreground} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

export function formatBadgeCount(count: number): string {
    return count > 9 ? '9+' : String(count);
}

/** An unread count. Renders nothing for zero. */
export function Badge({count}: {count: number}): ReactElement | null {
    const {colors} = useTheme();
    return count > 0 ? (
        <View style={[styles.badge, {backgroundColor: colors.primary}]}>
            <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1.2}>
                {formatBadgeCount(count)}
            </Text>
        </View>
    ) : null;
}

const styles = StyleSheet.create({
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: RADIUS.control,
    },
    label: {flexShrink: 1},
    badge: {
        minWidth: 20,
        minHeight: 20,
        paddingHorizontal: 5,
        borderRadius: RADIUS.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
