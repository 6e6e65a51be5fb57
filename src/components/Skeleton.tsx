import {useEffect, type ReactElement, type ReactNode} from 'react';
import {View, type DimensionValue} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';
import {useTheme} from '../styles/theme';
import {RADIUS} from '../styles/tokens';
import {Column, Row} from './Stack';

const PULSE_MS = 900;

export function SkeletonBlock({
    width = '100%',
    height,
    radius = 6,
}: {
    width?: DimensionValue;
    height: number;
    radius?: number;
}): ReactElement {
    return <View style={{width, height, borderRadius: radius, backgroundColor: useTheme().colors.surfaceVariant}} />;
}

/** Pulses the blocks inside it, and reads as "Loading". */
export function Skeleton({children}: {children: ReactNode}): ReactElement {
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
    useEffect(() => opacity.set(withRepeat(withTiming(0.55, {duration: PULSE_MS}), -1, true)), [opacity]);
    return (
        <Animated.View role="progressbar" aria-label="Loading" style={pulseStyle}>
            <Column gap={24}>{children}</Column>
        </Animated.View>
    );
}

function TextLines(): ReactElement {
    return (
        <Column gap={8}>
            <SkeletonBlock width="70%" height={18} />
            <SkeletonBlock width="45%" height={14} />
        </Column>
    );
}

export function RowsSkeleton({rowCount = 5}: {rowCount?: number}): ReactElement {
    return (
        <Skeleton>
            {Array.from({length: rowCount}, (_, index) => (
                <Row key={index} gap={12}>
                    <SkeletonBlock width={56} height={56} radius={RADIUS.control} />
                    <Column fill>
                        <TextLines />
                    </Column>
                </Row>
            ))}
        </Skeleton>
    );
}

export function CardsSkeleton({cardCount = 2}: {cardCount?: number}): ReactElement {
    return (
        <Skeleton>
            {Array.from({length: cardCount}, (_, index) => (
                <Column key={index} gap={12}>
                    <SkeletonBlock height={220} radius={RADIUS.card} />
                    <TextLines />
                </Column>
            ))}
        </Skeleton>
    );
}
