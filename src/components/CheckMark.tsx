import type {ReactElement} from 'react';
import {Icon} from './Icon';

/** The mark of a row that has the checkbox role. */
export function CheckMark({isChecked}: {isChecked: boolean}): ReactElement {
    return (
        <Icon
            name={isChecked ? 'check-circle' : 'circle-outline'}
            size={26}
            color={isChecked ? 'primary' : 'outline'}
        />
    );
}
