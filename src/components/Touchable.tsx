import type {ReactElement, ReactNode} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {MOTION_MS} from '../styles/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
    onPress?(): unknown;
}

/** The base of every control: a button by default, with press feedback on the UI thread. */
export function Touchable({style, role = 'button', onPress, ...props}: TouchableProps): ReactElement {
    const pressProgress = useSharedValue(0);
    const pressStyle = useAnimatedStyle(() => ({
        opacity: 1 - pressProgress.get() * 0.3,
        transform: [{scale: 1 - pressProgress.get() * 0.015}],
    }));
    return (
        <AnimatedPressable
            {...props}
            role={role}
            onPress={() => void onPress?.()}
            onPressIn={() => pressProgress.set(withTiming(1, {duration: MOTION_MS.fast}))}
            onPressOut={() => pressProgress.set(withTiming(0, {duration: MOTION_MS.fast}))}
            style={[style, pressStyle]}
        />
    );
}
