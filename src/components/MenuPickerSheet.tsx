// SCAFFOLD: the owner replaces this file.
import type {Menu} from '../entities/menu';

export function MenuPickerSheet(_props: {isOpen: boolean; onClose(): void; onSelect(menu: Menu): void}): null {
    return null;
}
