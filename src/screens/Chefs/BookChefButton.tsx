import type {ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {getValidCertificationTypes} from '../../entities/certification';
import type {Chef} from '../../entities/chef';
import {isActiveMember} from '../../entities/user';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useUser} from '../../hooks/useSession';
import {getFirstName} from '../../utils/formatText';

/** Starts a request to `chef`, for the menu `menuId` if it is set. */
export function BookChefButton({chef, menuId}: {chef: Chef; menuId?: string}): ReactElement {
    const navigation = useNavigation();
    const user = useUser();
    const now = useNow();

    function getDisabledReason(): string | null {
        if (!isActiveMember(user)) {
            return 'You can book once your membership is active.';
        }
        const isBookable = chef.isListed && getValidCertificationTypes(chef.certifications, now).length > 0;
        return isBookable ? null : `${getFirstName(chef.name)} isn’t taking bookings right now.`;
    }
    return (
        <SubmitButton
            label={menuId ? 'Book this menu' : 'Book this chef'}
            disabledReason={getDisabledReason()}
            onPress={() => navigation.open('Proposals/Request', {chefId: chef.id, menuId})}
        />
    );
}
