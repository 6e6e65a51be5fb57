import {Image} from 'expo-image';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Cover} from '../entities/cover';
import type {ImageSize} from '../entities/image';
import {useImageUrl} from '../hooks/useImageUrl';
import {useTheme} from '../styles/theme';
import {MOTION_MS, RADIUS} from '../styles/tokens';
import {CoverIllustration} from './artwork/CoverIllustration';

interface CoverImageProps {
    cover: Cover;
    size?: ImageSize;
    /** Sets the dimensions and the radius; the picture is cropped to fill them. */
    style: StyleProp<ViewStyle>;
    /** Drawn over the picture. */
    children?: ReactNode;
}

export function CoverImage({cover, size = 'full', style, children}: CoverImageProps): ReactElement {
    const photoUrl = useImageUrl(cover.imageId, size);
    return (
        <View style={[styles.frame, {backgroundColor: useTheme().colors.surfaceVariant}, style]}>
            <View aria-hidden style={StyleSheet.absoluteFill}>
                {photoUrl ? (
                    <Image
                        source={photoUrl}
                        recyclingKey={photoUrl}
                        accessibilityLabel=""
                        transition={MOTION_MS.standard}
                        style={StyleSheet.absoluteFill}
                    />
                ) : (
                    <CoverIllustration dish={cover.dish} cloth={cover.cloth} />
                )}
            </View>
            {children}
        </View>
    );
}

export function CoverThumbnail({cover, size = 64}: {cover: Cover; size?: number}): ReactElement {
    return <CoverImage cover={cover} size="thumbnail" style={[styles.thumbnail, {width: size, height: size}]} />;
}

const styles = StyleSheet.create({frame: {overflow: 'hidden'}, thumbnail: {borderRadius: RADIUS.control}});
