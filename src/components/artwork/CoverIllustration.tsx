import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet, type ImageRequireSource} from 'react-native';
import type {CoverCloth, CoverDish} from '../../entities/cover';

/** Rendered from `src/utils/artwork` by `npm run artwork`; two images scroll faster than hundreds of SVG views. */
const LAYERS: Record<CoverCloth | CoverDish, ImageRequireSource> = {
    curry: require('../../../assets/covers/curry.webp'),
    dumplings: require('../../../assets/covers/dumplings.webp'),
    forest: require('../../../assets/covers/forest.webp'),
    mussels: require('../../../assets/covers/mussels.webp'),
    mustard: require('../../../assets/covers/mustard.webp'),
    navy: require('../../../assets/covers/navy.webp'),
    oysters: require('../../../assets/covers/oysters.webp'),
    paella: require('../../../assets/covers/paella.webp'),
    pasta: require('../../../assets/covers/pasta.webp'),
    pizza: require('../../../assets/covers/pizza.webp'),
    plum: require('../../../assets/covers/plum.webp'),
    ramen: require('../../../assets/covers/ramen.webp'),
    roast: require('../../../assets/covers/roast.webp'),
    salad: require('../../../assets/covers/salad.webp'),
    steak: require('../../../assets/covers/steak.webp'),
    tacos: require('../../../assets/covers/tacos.webp'),
    tart: require('../../../assets/covers/tart.webp'),
    terracotta: require('../../../assets/covers/terracotta.webp'),
    wine: require('../../../assets/covers/wine.webp'),
};

/** An overhead place setting that fills its parent. */
export function CoverIllustration({dish, cloth}: {dish: CoverDish; cloth: CoverCloth}): ReactElement {
    return (
        <>
            <Image source={LAYERS[cloth]} recyclingKey={cloth} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            <Image source={LAYERS[dish]} recyclingKey={dish} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        </>
    );
}
