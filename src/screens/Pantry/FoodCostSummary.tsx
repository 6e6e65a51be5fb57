// SCAFFOLD: the owner replaces this file.
import type {MenuContent} from '../../entities/menu';
import type {RecipeLines} from '../../entities/recipe';

export function FoodCostSummary(_props: {menu: MenuContent; lines: RecipeLines; pricePerSeatCents: number}): null {
    return null;
}
