import {z} from 'zod';
import {allergenListSchema, ALLERGENS, type Allergen} from './allergies';
import {coverSchema} from './cover';
import {centsSchema, createOptionalTextSchema, createRequiredTextSchema, idSchema, instantSchema} from './fields';

export const DINING_STYLES = ['plated', 'familyStyleBuffet', 'tasting', 'cocktail'] as const;
export const diningStyleSchema = z.enum(DINING_STYLES);
export type DiningStyle = z.infer<typeof diningStyleSchema>;

export const DINING_STYLE_LABELS: Record<DiningStyle, string> = {
    plated: 'Plated',
    familyStyleBuffet: 'Family Style / Buffet',
    tasting: 'Tasting',
    cocktail: 'Cocktail',
};

export const MAX_MENU_TITLE_LENGTH = 80;
export const MAX_BASE_SERVINGS = 200;
export const MAX_COURSE_COUNT = 12;
export const MAX_DISH_COUNT = 10;

export const dishSchema = z.object({
    id: idSchema,
    name: createRequiredTextSchema(80, 'Name the dish.'),
    notes: createOptionalTextSchema(200),
    allergens: allergenListSchema,
});
export type Dish = z.infer<typeof dishSchema>;

export const courseSchema = z.object({
    id: idSchema,
    name: createRequiredTextSchema(40, 'Name the course.'),
    dishes: z.array(dishSchema).max(MAX_DISH_COUNT),
});
export type Course = z.infer<typeof courseSchema>;

/** The part of a menu that guests read. Events and proposals hold their own copy. */
export const menuContentSchema = z.object({
    title: createRequiredTextSchema(MAX_MENU_TITLE_LENGTH, 'Give the menu a title.'),
    diningStyles: z.array(diningStyleSchema).max(DINING_STYLES.length),
    baseServings: z.number().int().min(1).max(MAX_BASE_SERVINGS),
    courses: z.array(courseSchema).max(MAX_COURSE_COUNT),
});
export type MenuContent = z.infer<typeof menuContentSchema>;

/** `menus/{id}`: a menu in a chef's library. */
export const menuSchema = menuContentSchema.extend({
    id: idSchema,
    chefId: idSchema,
    cover: coverSchema,
    pricePerSeatCents: centsSchema,
    published: z.boolean(),
    updatedAt: instantSchema,
});
export type Menu = z.infer<typeof menuSchema>;

export function getDishes(menu: MenuContent): Dish[] {
    return menu.courses.flatMap(course => course.dishes);
}

export interface AllergenConflict {
    dish: Dish;
    allergens: Allergen[];
}

/** Returns the dishes tagged with any of `allergens`. An untagged dish is absent, which does not mean it is safe. */
export function findAllergenConflicts(menu: MenuContent, allergens: Allergen[]): AllergenConflict[] {
    return getDishes(menu)
        .map(dish => ({dish, allergens: dish.allergens.filter(allergen => allergens.includes(allergen))}))
        .filter(conflict => conflict.allergens.length > 0);
}

/** Returns the copy of `menu` that an event or a proposal holds. */
export function toMenuContent({title, diningStyles, baseServings, courses}: MenuContent): MenuContent {
    return {title, diningStyles, baseServings, courses};
}

/** Returns whether guests can be shown `menu`. Only a draft in the library may be incomplete. */
export function isMenuComplete(menu: MenuContent): boolean {
    return menu.diningStyles.length > 0 && getDishes(menu).length > 0;
}

export function getMenuAllergens(menu: MenuContent): Allergen[] {
    const dishes = getDishes(menu);
    return ALLERGENS.filter(allergen => dishes.some(dish => dish.allergens.includes(allergen)));
}

/**
 * Returns the allergens that a guest who read `previous` would not expect in `current`: those added to an existing
 * dish, and those of a new dish that no previous dish had.
 */
export function findAddedAllergens(previous: MenuContent | null, current: MenuContent): Allergen[] {
    const previousDishes = previous ? getDishes(previous) : [];
    const previousAllergens = previous ? getMenuAllergens(previous) : [];
    const added = getDishes(current).flatMap(dish => {
        const known = previousDishes.find(({id}) => id === dish.id)?.allergens ?? previousAllergens;
        return dish.allergens.filter(allergen => !known.includes(allergen));
    });
    return ALLERGENS.filter(allergen => added.includes(allergen));
}

/** Menus and dinners share the `recipes` collection, so their ids have different prefixes. */
export const MENU_ID_PREFIX = 'menu-';
