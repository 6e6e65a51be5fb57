import type {DinnerEvent} from '../entities/event';
import {isActiveMember} from '../entities/user';
import {createAttendeesQuery} from '../services/tickets';
import {formatList, getFirstName} from '../utils/formatText';
import {useQuery} from './useQuery';
import {useUser} from './useSession';

const NAME_COUNT = 3;

/** "Dana, Marcus, Jun and more". Empty until the names have loaded, and for a pending member. */
export function useAttendeeNames(event: DinnerEvent): string {
    const source = isActiveMember(useUser()) ? createAttendeesQuery(event.id, NAME_COUNT) : null;
    const {data: attendees = []} = useQuery(source, {isOptional: true});
    const names = attendees.map(attendee => getFirstName(attendee.displayName));
    return formatList(names.length > 0 && event.seatsSold > names.length ? [...names, 'more'] : names);
}
