import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import type {DinnerEvent} from '../../entities/event';
import {findAddedAllergens, type MenuContent} from '../../entities/menu';
import {formatAllergenList} from '../../utils/formatMenu';

/** Names the allergens that `menu` would add to a dinner that has guests. Renders nothing if there are none. */
export function AddedAllergensNotice({event, menu}: {event: DinnerEvent; menu: MenuContent}): ReactElement | null {
    const addedAllergens = findAddedAllergens(event.menu, menu);
    if (event.seatsSold === 0 || addedAllergens.length === 0) {
        return null;
    }
    const consequence = event.proposalId ? 'Guests are told.' : 'Guests are told, and can ask for a refund.';
    return (
        <Notice
            tone="warning"
            icon="alert-circle"
            message={`You’re adding ${formatAllergenList(addedAllergens)}. ${consequence}`}
        />
    );
}
