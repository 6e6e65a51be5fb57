import {getMissingCertificationTypes} from '../entities/certification';
import {useNow} from './useNow';
import {useUser} from './useSession';

/** Returns whether the signed-in chef holds all four valid certifications. */
export function useCanPublish(): boolean {
    return getMissingCertificationTypes(useUser().certifications, useNow()).length === 0;
}
