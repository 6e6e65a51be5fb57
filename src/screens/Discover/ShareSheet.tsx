import {useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import {Logo} from '../../components/artwork/Logo';
import {CoverImage} from '../../components/CoverImage';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/ListRow';
import {Sheet, type SheetProps} from '../../components/Sheet';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {DinnerEvent} from '../../entities/event';
import {createWebLink} from '../../entities/link';
import {useAction} from '../../hooks/useAction';
import {usePlatform} from '../../hooks/useClient';
import {useNavigation} from '../../hooks/useNavigation';
import {waitForSheetDismissal} from '../../navigation/sheetRegistry';
import type {ShareRequest} from '../../platform/ShareService';
import {createStylesHook} from '../../styles/theme';
import {RADIUS} from '../../styles/tokens';

/** A private dinner cannot be shared, and one that is not published has no page. */
export function isEventShareable(event: DinnerEvent): boolean {
    return event.visibility === 'public' && event.status === 'published';
}

function ShareOption({label, icon, onPress}: {label: string; icon: IconName; onPress(): unknown}): ReactElement {
    return (
        <Touchable aria-label={label} onPress={onPress} style={useStyles().option}>
            <IconTile icon={icon} tone="positive" />
            <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
                {label}
            </Text>
        </Touchable>
    );
}

export function ShareSheet({
    event,
    isOpen,
    onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'> & {event: DinnerEvent}): ReactElement {
    const styles = useStyles();
    const {share, backend, crashReporter} = usePlatform();
    const {showToast} = useNavigation();
    const tile = useRef<View>(null);
    const link = createWebLink(backend.httpBaseUrl, `event/${event.id}`);

    const {run: shareEvent} = useAction(async (_client, channel: ShareRequest['channel']) => {
        // The link still previews without the tile, so a failed capture does not stop the share.
        const imageUri = tile.current && (await share.captureView(tile.current).catch(crashReporter.captureError));
        onClose();
        await waitForSheetDismissal();
        const message = `Join me at ${event.title} on Tableleaf: ${link}`;
        await share
            .share({channel, title: event.title, message, imageUri: imageUri || undefined})
            .catch(() => showToast('We couldn’t open that app. Copy the link instead.', 'error'));
    });

    function copyLink(): void {
        share.copyText(link);
        onClose();
        showToast('Link copied.', 'positive');
    }

    const options = (
        <Row align="flex-start">
            <ShareOption label="Messages" icon="message-outline" onPress={() => shareEvent('messages')} />
            <ShareOption label="Mail" icon="email-outline" onPress={() => shareEvent('mail')} />
            <ShareOption label="Copy link" icon="link-variant" onPress={copyLink} />
            <ShareOption label="More" icon="dots-horizontal" onPress={() => shareEvent('any')} />
        </Row>
    );
    return (
        <Sheet title="Share this dinner" isOpen={isOpen} onClose={onClose} footer={options}>
            <View style={styles.frame}>
                <View ref={tile} collapsable={false} style={styles.tile}>
                    <CoverImage cover={event.cover} style={styles.cover} />
                    <Row gap={12} style={styles.caption}>
                        <Column fill gap={2}>
                            <Text variant="dish">{event.title}</Text>
                            <Text variant="secondary">Tableleaf</Text>
                        </Column>
                        <Logo size={36} />
                    </Row>
                </View>
            </View>
        </Sheet>
    );
}

const useStyles = createStylesHook(colors => ({
    frame: {overflow: 'hidden', borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.outlineVariant},
    tile: {backgroundColor: colors.background},
    cover: {width: '100%', aspectRatio: 1.75},
    caption: {padding: 14},
    option: {flex: 1, alignItems: 'center', gap: 6, paddingVertical: 4},
}));
