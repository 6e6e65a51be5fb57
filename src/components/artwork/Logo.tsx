import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {BRAND_COLORS} from '../../styles/colors';
import {useTheme} from '../../styles/theme';
import {LOGO_PATH, LOGO_STROKE_WIDTH} from '../../utils/artwork/logo';

export function Logo({size = 40}: {size?: number}): ReactElement {
    const color = useTheme().isDark ? BRAND_COLORS.gold : BRAND_COLORS.brass;
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
            <Path
                d={LOGO_PATH}
                fill="none"
                stroke={color}
                strokeWidth={LOGO_STROKE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
