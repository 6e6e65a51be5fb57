// SCAFFOLD: the owner replaces this file.
import type {Chef} from '../entities/chef';

export function ChefPickerList(_props: {onSelect(chef: Chef): void}): null {
    return null;
}
