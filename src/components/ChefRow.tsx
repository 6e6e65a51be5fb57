// SCAFFOLD: the owner replaces this file.
import type {Chef} from '../entities/chef';

export function ChefRow(_props: {chef: Chef; onPress(): void}): null {
    return null;
}
