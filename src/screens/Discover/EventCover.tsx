import type {ReactElement} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {CoverImage} from '../../components/CoverImage';
import type {Cover} from '../../entities/cover';
import {BRAND_COLORS} from '../../styles/colors';

const SHADE_HEIGHT = 110;

/** The cover at the top of Event Detail, shaded so that the status bar stays legible on a bright photo. */
export function EventCover({cover, height}: {cover: Cover; height: number}): ReactElement {
    return (
        <CoverImage cover={cover} style={{height}}>
            <Svg aria-hidden width="100%" height={SHADE_HEIGHT} style={SHADE_STYLE}>
                <Defs>
                    <LinearGradient id="coverShade" x1={0} y1={0} x2={0} y2={1}>
                        <Stop offset={0} stopColor={BRAND_COLORS.ink} stopOpacity={0.6} />
                        <Stop offset={1} stopColor={BRAND_COLORS.ink} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height={SHADE_HEIGHT} fill="url(#coverShade)" />
            </Svg>
        </CoverImage>
    );
}

const SHADE_STYLE = {position: 'absolute'} as const;
