import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, useColorScheme, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TONE_COLORS, type Tone} from '../styles/colors';
import {DARK_THEME, LIGHT_THEME, ThemeContext} from '../styles/theme';
import {MOTION_MS, RADIUS} from '../styles/tokens';
import {Icon} from './Icon';
import {TONE_ICONS} from './Notice';
import {Text} from './Text';

const BASE_DURATION_MS = 2200;
const DURATION_PER_CHARACTER_MS = 45;

export function Toast({message, tone, onExpire}: {message: string; tone: Tone; onExpire(): void}): ReactElement {
    const invertedTheme = useColorScheme() === 'dark' ? LIGHT_THEME : DARK_THEME;
    const insets = useSafeAreaInsets();
    const expire = useEffectEvent(onExpire);

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
        const timeout = setTimeout(() => expire(), BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS);
        return () => clearTimeout(timeout);
    }, [message]);

    return (
        <ThemeContext value={invertedTheme}>
            <View style={[styles.container, {paddingTop: insets.top + 8}]}>
                <Animated.View
                    role="alert"
                    entering={FadeIn.duration(MOTION_MS.fast)}
                    style={[styles.toast, {backgroundColor: invertedTheme.colors.surface}]}>
                    <Icon name={TONE_ICONS[tone]} size={20} color={TONE_COLORS[tone].foreground} />
                    <Text style={styles.message}>{message}</Text>
                </Animated.View>
            </View>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({
    container: {paddingHorizontal: 16, pointerEvents: 'none'},
    toast: {
        padding: 14,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        borderRadius: RADIUS.control,
        boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    },
    message: {flex: 1},
});
