import type {ReactElement} from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import type {AreaMapProps} from '../../src/platform/nativeViews';
import {useTheme} from '../../src/styles/theme';

const STREET_OFFSETS = Array.from({length: 16}, (_, index) => index * 34 - 80);

/** Stands in for the device's map in the preview and in tests. It draws generic streets, not the real place. */
export function DrawnAreaMap({latitude}: AreaMapProps): ReactElement {
    const {colors, isDark} = useTheme();
    return (
        <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="xMidYMid slice">
            <Rect width={360} height={180} fill={colors.surfaceVariant} />
            <G transform={`rotate(${((latitude * 1000) % 40) - 20} 180 90)`} stroke={colors.surface}>
                {STREET_OFFSETS.map((offset, index) => (
                    <Path
                        key={offset}
                        d={`M${offset} -120V300M-80 ${offset * 0.8}H440`}
                        strokeWidth={index % 4 ? 2 : 5}
                    />
                ))}
            </G>
            <Path
                d="M270 -10C250 50 310 90 285 190"
                stroke={isDark ? '#1F3642' : '#C9DFEA'}
                strokeWidth={22}
                fill="none"
            />
            <Rect x={36} y={104} width={62} height={44} rx={10} fill={colors.primaryContainer} />
            <Circle
                cx={180}
                cy={90}
                r={58}
                fill={colors.primary}
                fillOpacity={0.16}
                stroke={colors.primary}
                strokeWidth={1.5}
            />
        </Svg>
    );
}
