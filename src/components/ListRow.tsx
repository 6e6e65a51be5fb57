import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONE_COLORS, type Tone} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Column} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function IconTile({icon, tone = 'neutral'}: {icon: IconName; tone?: Tone}): ReactElement {
    const {foreground, background} = TONE_COLORS[tone];
    return (
        <View style={[styles.tile, {backgroundColor: useTheme().colors[background]}]}>
            <Icon name={icon} color={tone === 'neutral' ? 'onSurface' : foreground} />
        </View>
    );
}

export interface ListRowProps {
    title: string;
    /** A string is set as secondary text. */
    subtitle?: ReactNode;
    /** Shown in a tile; use `leading` for an avatar or a cover instead. */
    icon?: IconName;
    tone?: Tone;
    leading?: ReactNode;
    /** Replaces the chevron of a pressable row. */
    trailing?: ReactNode;
    onPress?(): unknown;
    isCompact?: boolean;
}

export function ListRow({
    title,
    subtitle,
    icon,
    tone,
    leading,
    trailing,
    onPress,
    isCompact,
}: ListRowProps): ReactElement {
    const style = [styles.row, isCompact && styles.compact];
    const content = (
        <>
            {icon ? <IconTile icon={icon} tone={tone} /> : leading}
            <Column fill gap={1}>
                <Text variant="label" color={tone === 'error' ? 'error' : 'onSurface'}>
                    {title}
                </Text>
                {typeof subtitle === 'string'
                    ? subtitle !== '' && <Text variant="secondary">{subtitle}</Text>
                    : subtitle}
            </Column>
            {trailing ?? (onPress && <Icon name="chevron-right" color="onSurfaceVariant" />)}
        </>
    );
    return onPress ? (
        <Touchable onPress={onPress} style={style}>
            {content}
        </Touchable>
    ) : (
        <View style={style}>{content}</View>
    );
}

const styles = StyleSheet.create({
    tile: {width: 44, height: 44, borderRadius: 12, alignItems: 'center', justifyContent: 'center'},
    row: {minHeight: 56, paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12},
    compact: {minHeight: 44, paddingVertical: 6},
});
