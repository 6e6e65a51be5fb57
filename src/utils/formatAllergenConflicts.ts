import {ALLERGEN_LABELS, type Allergen} from '../entities/allergies';
import {findAllergenConflicts, type MenuContent} from '../entities/menu';
import {formatList} from './formatText';

/** "The menu has tree nuts (Almond cake) and milk (Soup, Gratin)."; an empty string if no dish conflicts. */
export function formatAllergenConflicts(menu: MenuContent | null, allergens: Allergen[]): string {
    const phrases = allergens.flatMap(allergen => {
        const dishNames = menu ? findAllergenConflicts(menu, [allergen]).map(({dish}) => dish.name) : [];
        return dishNames.length > 0 ? [`${ALLERGEN_LABELS[allergen].toLowerCase()} (${dishNames.join(', ')})`] : [];
    });
    return phrases.length > 0 ? `The menu has ${formatList(phrases)}.` : '';
}
