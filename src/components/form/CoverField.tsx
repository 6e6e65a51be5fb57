// SCAFFOLD: the owner replaces this file.
import type {Cover} from '../../entities/cover';

export function CoverField(_props: {value: Cover; onChange(cover: Cover): void}): null {
    return null;
}
