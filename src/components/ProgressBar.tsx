import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../styles/theme';
import {RADIUS} from '../styles/tokens';

/** Decorative: the text beside it states the value. `fraction` is clamped to 0 to 1. */
export function ProgressBar({fraction}: {fraction: number}): ReactElement {
    const styles = useStyles();
    return (
        <View aria-hidden style={styles.track}>
            <View style={[styles.fill, {width: `${Math.min(1, Math.max(0, fraction)) * 100}%`}]} />
        </View>
    );
}

const useStyles = createStylesHook(colors => ({
    track: {height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.outlineVariant},
    fill: {height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary},
}));
