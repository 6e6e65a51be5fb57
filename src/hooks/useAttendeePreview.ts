import type {DinnerEvent} from '../entities/event';
import {isActiveMember} from '../entities/user';
import {createAttendeesQuery} from '../services/tickets';
import {formatList, getFirstInitial, getFirstName} from '../utils/formatText';
import {useQuery} from './useQuery';
import {useUser} from './useSession';

const NAME_COUNT = 3;

export interface AttendeePreview {
    /** "Dana, Marcus, Jun and more". Empty until the names have loaded, and for a pending member. */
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
    return {
        names: formatList(event.seatsSold > names.length ? [...names, 'more'] : names),
        initials: names.map(getFirstInitial),
    };
}
