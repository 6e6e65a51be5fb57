import type {ReactElement} from 'react';
import {Tag} from '../../components/Tag';
import {formatAllergies, type Allergies} from '../../entities/allergies';

/** Renders nothing if there are no allergies. */
export function AllergyTag({allergies}: {allergies: Allergies}): ReactElement | null {
    const label = formatAllergies(allergies);
    return label ? <Tag tone="error" icon="alert-circle" label={label} /> : null;
}
