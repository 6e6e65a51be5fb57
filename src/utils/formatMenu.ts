import {ALLERGEN_LABELS, type Allergen} from '../entities/allergies';
import {getDishes, type MenuContent} from '../entities/menu';
import {formatCount, formatList, joinDetails} from './formatText';

/** "3 courses · 4 dishes". A course without dishes is not counted, since guests do not see it. */
export function formatMenuSize(menu: MenuContent): string {
    const courseCount = menu.courses.filter(course => course.dishes.length > 0).length;
    return courseCount === 0
        ? 'No dishes yet'
        : joinDetails(formatCount(courseCount, 'course'), formatCount(getDishes(menu).length, 'dish', 'dishes'));
}

/** "milk and tree nuts" */
export function formatAllergenList(allergens: Allergen[]): string {
    return formatList(allergens.map(allergen => ALLERGEN_LABELS[allergen].toLowerCase()));
}
