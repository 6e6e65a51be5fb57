import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectByHash} from '../entities/cover';
import {useImageUrl} from '../hooks/useImageUrl';
import {AVATAR_COLORS, BRAND_COLORS} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {MOTION_MS} from '../styles/tokens';
import {getInitials} from '../utils/formatText';
import {Row} from './Stack';
import {Text} from './Text';

const STACK_AVATAR_SIZE = 30;

function Disc({
    text,
    size,
    color,
    children,
}: {
    text: string;
    size: number;
    color: string;
    children?: ReactElement | null;
}): ReactElement {
    return (
        <View
            aria-hidden
            style={[styles.disc, {width: size, height: size, borderRadius: size / 2, backgroundColor: color}]}>
            <Text
                variant="label"
                allowFontScaling={false}
                style={[styles.initials, {fontSize: size * 0.38, lineHeight: size * 0.5}]}>
                {text}
            </Text>
            {children}
        </View>
    );
}

export function Avatar({
    name,
    photoId,
    size = 44,
}: {
    name: string;
    photoId?: string | null;
    size?: number;
}): ReactElement {
    const photoUrl = useImageUrl(photoId, 'thumbnail');
    const initials = getInitials(name);
    return (
        <Disc text={initials} size={size} color={selectByHash(AVATAR_COLORS, initials)}>
            {photoUrl ? (
                <Image
                    source={photoUrl}
                    recyclingKey={photoUrl}
                    accessibilityLabel=""
                    transition={MOTION_MS.fast}
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
        </Disc>
    );
}

/** Overlapping initials, followed by "+N" if `totalCount` exceeds those shown. */
export function AvatarStack({
    initials,
    maxCount = 3,
    totalCount = 0,
}: {
    initials: string[];
    maxCount?: number;
    totalCount?: number;
}): ReactElement {
    const {colors} = useTheme();
    const visibleInitials = initials.slice(0, maxCount);
    const hiddenCount = totalCount - visibleInitials.length;
    const texts = hiddenCount > 0 ? [...visibleInitials, `+${hiddenCount}`] : visibleInitials;
    return (
        <Row>
            {texts.map((text, index) => (
                <View key={index} style={[styles.ring, index > 0 && styles.overlap, {borderColor: colors.background}]}>
                    <Disc
                        text={text}
                        size={STACK_AVATAR_SIZE - 2}
                        color={AVATAR_COLORS[index % AVATAR_COLORS.length] as string}
                    />
                </View>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    disc: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
    initials: {color: BRAND_COLORS.ink},
    ring: {borderWidth: 2, borderRadius: STACK_AVATAR_SIZE},
    overlap: {marginLeft: -10},
});
