import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import type {PickedImage} from '../../platform/ImagePickerService';
import {AVATAR_COLORS, BRAND_COLORS} from '../../styles/colors';
import {RADIUS} from '../../styles/tokens';

const {green, greenRaised, cream, brass, gold} = BRAND_COLORS;

const CORNER_MARKS =
    'M42 46V28a8 8 0 0 1 8-8h18M282 20h18a8 8 0 0 1 8 8v18M308 164v18a8 8 0 0 1-8 8h-18M68 190H50a8 8 0 0 1-8-8v-18';

function IdCardDrawing(): ReactElement {
    return (
        <G>
            <Rect x={76} y={52} width={92} height={9} rx={4.5} fill={brass} />
            <Circle cx={264} cy={57} r={9} fill="none" stroke={brass} strokeWidth={2} />
            <Rect x={76} y={76} width={66} height={80} rx={8} fill={AVATAR_COLORS[1]} />
            <Circle cx={109} cy={106} r={15} fill={greenRaised} />
            <Path d="M83 156c0-20 11-30 26-30s26 10 26 30z" fill={greenRaised} />
            <Rect x={158} y={82} width={104} height={10} rx={5} fill={green} />
            <Path
                d="M161 106h76M161 121h96"
                stroke={greenRaised}
                strokeOpacity={0.35}
                strokeWidth={7}
                strokeLinecap="round"
            />
            <Path
                d="M160 150c8-18 12-14 10-4s8-10 13-6 4 10 14 2 10 6 26 0"
                stroke={green}
                strokeWidth={2}
                strokeLinecap="round"
                fill="none"
            />
        </G>
    );
}

function CertificateDrawing(): ReactElement {
    return (
        <G>
            <Rect x={70} y={46} width={210} height={118} rx={5} fill="none" stroke={brass} strokeWidth={1.5} />
            <Rect x={125} y={62} width={100} height={10} rx={5} fill={green} />
            <Path
                d="M105 88h140M125 103h100"
                stroke={greenRaised}
                strokeOpacity={0.35}
                strokeWidth={7}
                strokeLinecap="round"
            />
            <Path
                d="M90 146c8-18 12-14 10-4s8-10 13-6 4 10 14 2 10 6 26 0"
                stroke={green}
                strokeWidth={2}
                strokeLinecap="round"
                fill="none"
            />
            <Path d="M237 140l-5 20 14-7 14 7-5-20z" fill={greenRaised} />
            <Circle cx={246} cy={131} r={15} fill={gold} stroke={brass} strokeWidth={2} />
        </G>
    );
}

/** Shows how to frame a document, and then the photo that the member took of it. */
export function DocumentFrame({kind, image}: {kind: 'id' | 'certificate'; image: PickedImage | null}): ReactElement {
    return (
        <View style={styles.frame}>
            {image ? (
                <Image
                    source={image.uri}
                    contentFit="contain"
                    cachePolicy="none"
                    accessibilityLabel="Your photo"
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <View aria-hidden style={StyleSheet.absoluteFill}>
                    <Svg width="100%" height="100%" viewBox="0 0 350 210">
                        <Path d={CORNER_MARKS} stroke={gold} strokeWidth={3} strokeLinecap="round" fill="none" />
                        <Rect x={58} y={34} width={234} height={142} rx={12} fill={cream} />
                        {kind === 'id' ? <IdCardDrawing /> : <CertificateDrawing />}
                    </Svg>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {width: '100%', aspectRatio: 5 / 3, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: green},
});
