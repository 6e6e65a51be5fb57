// SCAFFOLD: the owner replaces this file.
import type {IngredientLine} from '../../entities/recipe';

export function IngredientLinesField(_props: {value: IngredientLine[]; onChange(lines: IngredientLine[]): void}): null {
    return null;
}
