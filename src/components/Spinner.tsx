import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';

export function Spinner({color = 'primary', label = 'Loading'}: {color?: ColorName; label?: string}): ReactElement {
    return <ActivityIndicator color={useTheme().colors[color]} aria-label={label} />;
}
