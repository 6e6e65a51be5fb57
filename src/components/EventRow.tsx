// SCAFFOLD: the owner replaces this file.
import type {DinnerEvent} from '../entities/event';
import type {TagProps} from './Tag';

export function EventRow(_props: {event: DinnerEvent; subtitle?: string; tag?: TagProps; onPress(): void}): null {
    return null;
}
