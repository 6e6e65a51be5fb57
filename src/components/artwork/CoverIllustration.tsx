import type {ReactElement} from 'react';
import Svg, {Circle, Rect} from 'react-native-svg';
import type {CoverCloth, CoverDish} from '../../entities/cover';

export function CoverIllustration(_props: {dish: CoverDish; cloth: CoverCloth}): ReactElement {
    return (
        <Svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMid slice">
            <Rect width={360} height={240} fill="#1D4D3A" />
            <Circle cx={180} cy={120} r={90} fill="#FBF8EF" />
        </Svg>
    );
}
