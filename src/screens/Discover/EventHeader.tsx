import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {DinnerEvent} from '../../entities/event';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {useSavedEvents} from '../../hooks/useSavedEvents';
import {useStatusBarOverPicture} from '../../hooks/useTopBar';
import {createStylesHook} from '../../styles/theme';
import {MOTION_MS} from '../../styles/tokens';
import {SaveButton} from './SaveButton';
import {isEventShareable, ShareSheet} from './ShareSheet';

export const HEADER_BAR_HEIGHT = 56;

/** The header of the states in which there is no dinner to show. */
export function BackHeader(): ReactElement {
    const {close} = useNavigation();
    return (
        <Row style={useStyles().bar}>
            <IconButton icon="chevron-left" label="Back" onPress={close} />
        </Row>
    );
}

/** Floats over the cover, and becomes a solid bar with the title once the cover has scrolled away. */
export function EventHeader({event, isSolid}: {event: DinnerEvent; isSolid: boolean}): ReactElement {
    const styles = useStyles();
    const {close} = useNavigation();
    const {eventIds, setSaved} = useSavedEvents();
    const shareSheet = useDisclosure();
    const variant = isSolid ? 'plain' : 'floating';
    const fadeStyle = useAnimatedStyle(() => ({opacity: withTiming(isSolid ? 1 : 0, {duration: MOTION_MS.fast})}));
    useStatusBarOverPicture(!isSolid);
    return (
        <View style={[styles.header, {paddingTop: useSafeAreaInsets().top}]}>
            <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
            <Row gap={isSolid ? 0 : 8} style={styles.bar}>
                <IconButton variant={variant} icon="chevron-left" label="Back" onPress={close} />
                <Column fill>
                    {isSolid && (
                        <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                            {event.title}
                        </Text>
                    )}
                </Column>
                {isEventShareable(event) && (
                    <IconButton variant={variant} icon="export-variant" label="Share" onPress={shareSheet.open} />
                )}
                {setSaved && isEventShareable(event) && (
                    <SaveButton
                        event={event}
                        isSaved={eventIds.includes(event.id)}
                        variant={variant}
                        onChange={setSaved}
                    />
                )}
            </Row>
            <ShareSheet event={event} isOpen={shareSheet.isOpen} onClose={shareSheet.close} />
        </View>
    );
}

const useStyles = createStylesHook(colors => ({
    header: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none'},
    background: {
        pointerEvents: 'none',
        backgroundColor: colors.background,
        borderBottomWidth: 1,
        borderBottomColor: colors.outlineVariant,
    },
    bar: {height: HEADER_BAR_HEIGHT, paddingHorizontal: 16},
}));
