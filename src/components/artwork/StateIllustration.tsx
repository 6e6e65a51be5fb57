import type {ReactElement} from 'react';
import Svg, {Circle} from 'react-native-svg';

export type StateIllustrationName =
    | 'plate'
    | 'search'
    | 'ticket'
    | 'saved'
    | 'bell'
    | 'menu'
    | 'basket'
    | 'chef'
    | 'message'
    | 'calendar'
    | 'receipt'
    | 'waiting'
    | 'success'
    | 'locked'
    | 'error'
    | 'offline'
    | 'gone';

export function StateIllustration(_props: {name: StateIllustrationName}): ReactElement {
    return (
        <Svg width={210} height={140} viewBox="0 0 210 140">
            <Circle cx={105} cy={70} r={64} fill="#E2DFD4" />
        </Svg>
    );
}
