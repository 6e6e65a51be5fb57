import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useIsCompact} from '../../hooks/useIsCompact';
import {BRAND_COLORS, TONE_COLORS, type Tone} from '../../styles/colors';
import {useTheme} from '../../styles/theme';
import {Icon, type IconName} from '../Icon';

const WIDTH = 210;
const HEIGHT = 140;
const COMPACT_SCALE = 0.65;

/** What is served on the plate. */
const SUBJECTS = {
    plate: {icon: 'leaf', tone: 'positive'},
    search: {icon: 'magnify', tone: 'positive'},
    ticket: {icon: 'ticket-confirmation', tone: 'positive'},
    saved: {icon: 'bookmark', tone: 'positive'},
    bell: {icon: 'bell', tone: 'positive'},
    menu: {icon: 'book-open-page-variant', tone: 'positive'},
    basket: {icon: 'basket', tone: 'positive'},
    chef: {icon: 'chef-hat', tone: 'positive'},
    message: {icon: 'message-text', tone: 'positive'},
    calendar: {icon: 'calendar-heart', tone: 'positive'},
    receipt: {icon: 'receipt-text', tone: 'positive'},
    success: {icon: 'check-bold', tone: 'positive'},
    waiting: {icon: 'timer-sand', tone: 'warning'},
    locked: {icon: 'lock', tone: 'warning'},
    offline: {icon: 'cloud-off-outline', tone: 'warning'},
    error: {icon: 'alert', tone: 'error'},
    gone: {icon: 'silverware-clean', tone: 'neutral'},
} satisfies Record<string, {icon: IconName; tone: Tone}>;

export type StateIllustrationName = keyof typeof SUBJECTS;

/** A place setting with the subject of an empty state on the plate. */
export function StateIllustration({name}: {name: StateIllustrationName}): ReactElement {
    const {colors} = useTheme();
    const {icon, tone} = SUBJECTS[name];
    const {foreground, background} = TONE_COLORS[tone];
    const scale = useIsCompact() ? COMPACT_SCALE : 1;
    const size = {width: WIDTH * scale, height: HEIGHT * scale};
    return (
        <View aria-hidden style={[styles.frame, size]}>
            <Svg {...size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={styles.drawing}>
                <Circle cx={108} cy={74} r={65} fill={colors.outlineVariant} opacity={0.5} />
                <Circle cx={105} cy={69} r={65} fill={colors.surface} stroke={colors.outlineVariant} strokeWidth={2} />
                <Circle cx={105} cy={69} r={58} fill="none" stroke={BRAND_COLORS.brass} strokeWidth={1} opacity={0.6} />
                <Circle cx={105} cy={69} r={45} fill={colors[background]} />
                <G stroke={BRAND_COLORS.brass} strokeLinecap="round" strokeLinejoin="round" fill="none">
                    <Path d="M9 14V42Q9 54 18 54Q27 54 27 42V14M18 14V54" strokeWidth={3.2} />
                    <Path d="M18 54V128M192 15V128" strokeWidth={4.6} />
                    <Path d="M192 15Q203 32 201 72H192Z" strokeWidth={2} fill={BRAND_COLORS.brass} />
                </G>
            </Svg>
            <View>
                <Icon name={icon} size={42 * scale} color={foreground} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {alignItems: 'center', justifyContent: 'center'},
    drawing: {position: 'absolute'},
});
