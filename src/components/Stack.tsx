import type {ReactElement} from 'react';
import {View, type FlexStyle, type ViewProps} from 'react-native';

interface StackProps extends ViewProps {
    gap?: number;
    align?: FlexStyle['alignItems'];
    justify?: FlexStyle['justifyContent'];
    /** Takes the remaining space of the parent. */
    fill?: boolean;
}

const FILL: FlexStyle = {flex: 1};
const ROW: FlexStyle = {flexDirection: 'row'};
const WRAP: FlexStyle = {flexWrap: 'wrap'};

export function Column({gap, align, justify, fill, style, ...props}: StackProps): ReactElement {
    return <View {...props} style={[{gap, alignItems: align, justifyContent: justify}, fill && FILL, style]} />;
}

export function Row({align = 'center', wrap, style, ...props}: StackProps & {wrap?: boolean}): ReactElement {
    return <Column {...props} align={align} style={[ROW, wrap && WRAP, style]} />;
}
