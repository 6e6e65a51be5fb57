import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {Icon, type IconName} from '../../../components/Icon';
import type {ColorName} from '../../../styles/colors';
import {createStylesHook, useTheme} from '../../../styles/theme';
import {MOTION_MS} from '../../../styles/tokens';
import type {StepState} from '../../../utils/bookingTimeline';

const MARKER_SIZE = 26;
const HALO_WIDTH = 4;

const MARKERS: Record<StepState, {ring: ColorName; halo?: ColorName; icon?: IconName}> = {
    done: {ring: 'primary'},
    current: {ring: 'primary', halo: 'primaryContainer'},
    upcoming: {ring: 'outlineVariant'},
    processing: {ring: 'warning', halo: 'warningContainer', icon: 'timer-sand'},
    failed: {ring: 'error', halo: 'errorContainer', icon: 'exclamation-thick'},
    refunded: {ring: 'onSurfaceVariant', icon: 'arrow-u-left-top'},
};

/** A step's circle and the line to the next step. The check fills and the line grows when the step completes. */
export function StepMarker({state, isLast}: {state: StepState; isLast: boolean}): ReactElement {
    const styles = useStyles();
    const {colors} = useTheme();
    const {ring, halo, icon} = MARKERS[state];
    const targetProgress = state === 'done' ? 1 : 0;
    const progress = useSharedValue(targetProgress);
    useEffect(
        () => progress.set(withTiming(targetProgress, {duration: MOTION_MS.standard})),
        [progress, targetProgress],
    );
    const checkStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{scale: 0.3 + 0.7 * progress.get()}],
    }));
    const lineStyle = useAnimatedStyle(() => ({transform: [{scaleY: progress.get()}]}));

    return (
        <View aria-hidden style={styles.column}>
            {halo && <View style={[styles.halo, {backgroundColor: colors[halo]}]} />}
            <View style={[styles.circle, styles.ring, {borderColor: colors[ring]}]}>
                {icon && <Icon name={icon} size={14} color={ring} />}
            </View>
            <Animated.View style={[styles.circle, styles.check, checkStyle]}>
                <Icon name="check" size={16} color="onPrimary" />
            </Animated.View>
            {!isLast && (
                <View style={styles.line}>
                    <Animated.View style={[styles.lineFill, lineStyle]} />
                </View>
            )}
        </View>
    );
}

const useStyles = createStylesHook(colors => ({
    column: {width: MARKER_SIZE, alignItems: 'center'},
    circle: {
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        borderRadius: MARKER_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    ring: {borderWidth: 2, backgroundColor: colors.surface},
    check: {position: 'absolute', top: 0, backgroundColor: colors.primary},
    halo: {
        position: 'absolute',
        top: -HALO_WIDTH,
        left: -HALO_WIDTH,
        width: MARKER_SIZE + 2 * HALO_WIDTH,
        height: MARKER_SIZE + 2 * HALO_WIDTH,
        borderRadius: MARKER_SIZE,
    },
    line: {flex: 1, width: 2, backgroundColor: colors.outlineVariant},
    lineFill: {flex: 1, backgroundColor: colors.primary, transformOrigin: 'top'},
}));
