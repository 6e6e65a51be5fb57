import {Image} from 'expo-image';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';
import {Spinner} from '../../components/Spinner';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {BRAND_COLORS} from '../../styles/colors';
import {RADIUS} from '../../styles/tokens';

const FRAME_HEIGHT = 300;
const SWEEP_MS = 1600;

/** The chef's photo under a sweeping line, while the server reads it. */
export function ScanProgress({imageUri}: {imageUri: string}): ReactElement {
    const offset = useSharedValue(0);
    const sweepStyle = useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));
    useEffect(() => offset.set(withRepeat(withTiming(FRAME_HEIGHT, {duration: SWEEP_MS}), -1, true)), [offset]);
    return (
        <Column fill justify="center" align="center" gap={20}>
            <View aria-hidden style={styles.frame}>
                <Image source={imageUri} contentFit="contain" accessibilityLabel="" style={StyleSheet.absoluteFill} />
                <Animated.View style={[styles.line, sweepStyle]} />
            </View>
            <Column align="center" gap={6} aria-live="polite">
                <Row gap={10}>
                    <Spinner label="Reading" />
                    <Text variant="heading" role="heading" style={styles.title}>
                        Reading your receipt
                    </Text>
                </Row>
                <Text color="onSurfaceVariant" align="center">
                    Nothing changes until you’ve checked it.
                </Text>
            </Column>
        </Column>
    );
}

const styles = StyleSheet.create({
    frame: {
        width: 250,
        height: FRAME_HEIGHT,
        overflow: 'hidden',
        borderRadius: RADIUS.card,
        borderWidth: 3,
        borderColor: BRAND_COLORS.greenRaised,
        backgroundColor: BRAND_COLORS.ink,
    },
    line: {height: 3, backgroundColor: BRAND_COLORS.brass, boxShadow: `0 0 14px 4px ${BRAND_COLORS.gold}`},
    title: {flexShrink: 1},
});
