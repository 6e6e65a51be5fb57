import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TONE_COLORS, type Tone} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {RADIUS, TOUCH_TARGET} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const TONE_ICONS: Record<Tone, IconName> = {
    neutral: 'information-outline',
    positive: 'check-circle',
    warning: 'clock-outline',
    error: 'alert-circle',
};

interface NoticeProps {
    /** Null renders nothing, so an action's `errorMessage` can be passed as it is. */
    message: string | null | undefined;
    title?: string;
    tone?: Tone;
    icon?: IconName;
    action?: {label: string; onPress(): unknown};
}

export function Notice({message, title, tone = 'neutral', icon, action}: NoticeProps): ReactElement | null {
    const {colors} = useTheme();
    const {foreground, background} = TONE_COLORS[tone];
    if (!message) {
        return null;
    }
    return (
        <Row
            gap={12}
            align="flex-start"
            role={tone === 'error' ? 'alert' : undefined}
            aria-live="polite"
            style={[styles.notice, {backgroundColor: colors[background]}]}>
            <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={foreground} />
            <Column fill gap={2}>
                {title ? (
                    <Text variant="secondaryLabel" color={foreground}>
                        {title}
                    </Text>
                ) : null}
                <Text variant="secondary" color={foreground}>
                    {message}
                </Text>
                {action && (
                    <Touchable onPress={action.onPress} style={styles.action}>
                        <Text variant="secondaryLabel" color={foreground} style={styles.actionLabel}>
                            {action.label}
                        </Text>
                    </Touchable>
                )}
            </Column>
        </Row>
    );
}

const styles = StyleSheet.create({
    notice: {padding: 14, borderRadius: RADIUS.control},
    action: {minHeight: TOUCH_TARGET, marginTop: -8, marginBottom: -12, justifyContent: 'center'},
    actionLabel: {textDecorationLine: 'underline'},
});
