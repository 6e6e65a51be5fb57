import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatChefArea, type Chef} from '../entities/chef';
import {createStylesHook} from '../styles/theme';
import {RADIUS} from '../styles/tokens';
import {joinDetails} from '../utils/formatText';
import {Avatar} from './Avatar';
import {ChefRating} from './ChefRating';
import {CoverImage} from './CoverImage';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

const RING_WIDTH = 4;

/** The chef's cover, with their avatar over its lower edge. */
export function ChefCover({chef, avatarSize}: {chef: Chef; avatarSize: number}): ReactElement {
    const styles = useStyles();
    return (
        <View>
            <CoverImage cover={chef.cover} style={styles.cover} />
            <View style={[styles.ring, {marginTop: -avatarSize * 0.75}]}>
                <Avatar name={chef.name} photoId={chef.photoId} size={avatarSize} />
            </View>
        </View>
    );
}

export function ChefCard({chef, onPress}: {chef: Chef; onPress(): void}): ReactElement {
    return (
        <Touchable onPress={onPress}>
            <ChefCover chef={chef} avatarSize={52} />
            <Row gap={12}>
                <Column fill>
                    <Text variant="heading">{chef.name}</Text>
                </Column>
                <ChefRating chef={chef} />
            </Row>
            <Text variant="secondary">{joinDetails(...chef.cuisines, formatChefArea(chef))}</Text>
        </Touchable>
    );
}

const useStyles = createStylesHook(colors => ({
    cover: {aspectRatio: 1.65, borderRadius: RADIUS.card},
    ring: {
        alignSelf: 'flex-start',
        marginLeft: 12,
        borderRadius: RADIUS.pill,
        borderWidth: RING_WIDTH,
        borderColor: colors.background,
        backgroundColor: colors.background,
    },
}));
