import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {Cover} from '../entities/cover';
import {RADIUS} from '../styles/tokens';
import {CoverImage} from './CoverImage';
import {Tag, type TagProps} from './Tag';

interface CoverBannerProps {
    cover: Cover;
    tag: TagProps;
    style?: StyleProp<ViewStyle>;
}

/** A wide cover with a status tag in its corner. */
export function CoverBanner({cover, tag, style}: CoverBannerProps): ReactElement {
    return (
        <CoverImage cover={cover} style={[styles.banner, style]}>
            <Tag {...tag} />
        </CoverImage>
    );
}

const styles = StyleSheet.create({
    banner: {aspectRatio: 2.4, padding: 12, alignItems: 'flex-start', borderRadius: RADIUS.card},
});
