import {MaterialDesignIcons, type MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons';
import type {ReactElement} from 'react';
import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({name, size = 22, color = 'onSurface'}: IconProps): ReactElement {
    return <MaterialDesignIcons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
