import type {ReactElement} from 'react';
import {TextInput} from 'react-native';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {Touchable} from '../../components/Touchable';
import {MAX_MESSAGE_LENGTH} from '../../entities/thread';
import type {Outbox} from '../../hooks/useOutbox';
import {useIsOnline} from '../../hooks/useSession';
import {createStylesHook, useTheme} from '../../styles/theme';
import {FONTS, TOUCH_TARGET} from '../../styles/tokens';

export function Composer({recipientName, outbox}: {recipientName: string; outbox: Outbox}): ReactElement {
    const styles = useStyles();
    const {colors, isDark} = useTheme();
    const isOnline = useIsOnline();
    const canSend = isOnline && outbox.draft.trim() !== '';
    return (
        <Row gap={8} align="flex-end">
            <TextInput
                aria-label="Message"
                placeholder={isOnline ? `Message ${recipientName}` : 'Reconnect to send'}
                placeholderTextColor={colors.onSurfaceVariant}
                selectionColor={colors.primary}
                keyboardAppearance={isDark ? 'dark' : 'light'}
                maxFontSizeMultiplier={2}
                multiline
                numberOfLines={outbox.draft ? undefined : 1}
                maxLength={MAX_MESSAGE_LENGTH}
                value={outbox.draft}
                onChangeText={outbox.setDraft}
                style={styles.input}
            />
            <Touchable
                aria-label="Send"
                disabled={!canSend}
                onPress={outbox.sendDraft}
                style={[styles.send, canSend && styles.enabled]}>
                <Icon name="arrow-up" color={canSend ? 'onPrimary' : 'onSurfaceVariant'} />
            </Touchable>
        </Row>
    );
}

const useStyles = createStylesHook(colors => ({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET,
        maxHeight: 132,
        paddingTop: 11,
        paddingBottom: 11,
        paddingHorizontal: 16,
        borderRadius: TOUCH_TARGET / 2,
        borderWidth: 1,
        borderColor: colors.outline,
        fontFamily: FONTS.regular,
        fontSize: 16,
        color: colors.onSurface,
    },
    send: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: TOUCH_TARGET / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.surfaceVariant,
    },
    enabled: {backgroundColor: colors.primary},
}));
