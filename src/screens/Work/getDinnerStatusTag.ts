import type {TagProps} from '../../components/Tag';
import {isChefDraft} from '../../entities/dinner';
import {getEventEnd, type DinnerEvent} from '../../entities/event';

export function getDinnerStatusTag(event: DinnerEvent, now: number): TagProps {
    if (event.status === 'draft') {
        return {label: isChefDraft(event) ? 'Draft' : 'Waiting for deposit', tone: 'warning'};
    }
    if (event.status === 'cancelled') {
        return {label: 'Cancelled', tone: 'error'};
    }
    if (now >= getEventEnd(event)) {
        return {label: 'Completed', tone: 'neutral'};
    }
    if (now >= event.startsAt) {
        return {label: 'Happening now'};
    }
    if (event.proposalId) {
        return event.visibility === 'private' ? {label: 'Private', icon: 'lock-outline'} : {label: 'Hosted'};
    }
    return {label: event.seatsSold >= event.capacity ? 'Sold out' : 'On sale'};
}
