import {ALLERGEN_LABELS, type Allergen} from '../entities/allergies';
import {findAllergenConflicts, type MenuContent} from '../entities/menu';
import {formatList} from './formatText';

/** "Almond cake has tree nuts.", one sentence for each conflicting dish; an empty string if there is none. */
export function formatAllergenConflicts(menu: MenuContent | null, allergens: Allergen[]): string {
    return (menu ? findAllergenConflicts(menu, allergens) : [])
        .map(conflict => {
            const labels = conflict.allergens.map(allergen => ALLERGEN_LABELS[allergen].toLowerCase());
            return `${conflict.dish.name} has ${formatList(labels)}.`;
        })
        .join(' ');
}
