import type {DinnerEvent} from '../entities/event';
import {isActiveMember} from '../entities/user';
import {createAttendeesQuery} from '../services/tickets';
import {formatCount, formatList, getFirstInitial, getFirstName} from '../utils/formatText';
import {useQuery} from './useQuery';
import {useUser} from './useSession';

const NAME_COUNT = 3;

export interface AttendeePreview {
    /** "Dana, Marcus, Jun and more" or "Yuki and 1 guest". Empty until the names have loaded, and for a pending member. */
    names: string;
    initials: string[];
}

export function useAttendeePreview(event: DinnerEvent): AttendeePreview {
    const source = isActiveMember(useUser()) ? createAttendeesQuery(event.id, NAME_COUNT) : null;
    const {data: attendees = []} = useQuery(source, {isOptional: true});
    const names = attendees.map(attendee => getFirstName(attendee.displayName));
    if (names.length === 0) {
        return {names: '', initials: event.attendeeInitials};
    }
    const listedSeatCount = attendees.reduce((sum, {seatCount}) => sum + seatCount, 0);
    const companionCount = listedSeatCount - names.length;
    const companions = companionCount > 0 ? [formatCount(companionCount, 'guest')] : [];
    return {
        names: formatList([...names, ...(event.seatsSold > listedSeatCount ? ['more'] : companions)]),
        initials: names.map(getFirstInitial),
    };
}
