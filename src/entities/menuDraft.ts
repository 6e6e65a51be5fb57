import {z} from 'zod';
import {coverSchema, deriveCover, type Cover} from './cover';
import {
    courseSchema,
    dishSchema,
    getDishes,
    MAX_DISH_COUNT,
    menuContentSchema,
    type Course,
    type Dish,
    type MenuContent,
} from './menu';
import {dollarTextSchema, priceCentsSchema} from './money';
import {recipeLinesSchema, type IngredientLine, type RecipeLines} from './recipe';

const DEFAULT_COURSE_NAMES = ['To start', 'Main', 'To finish'];
const DEFAULT_BASE_SERVINGS = 4;

/** A menu while it is edited and as it is kept on the device, so its texts may be empty or invalid. */
export const menuDraftSchema = menuContentSchema.extend({
    title: z.string(),
    courses: z.array(courseSchema.extend({dishes: z.array(dishSchema.extend({name: z.string(), notes: z.string()}))})),
    cover: coverSchema,
    priceText: z.string(),
    lines: recipeLinesSchema,
});
export type MenuDraft = z.infer<typeof menuDraftSchema>;

export function createBlankMenuDraft(menuId: string): MenuDraft {
    return {
        title: '',
        diningStyles: [],
        baseServings: DEFAULT_BASE_SERVINGS,
        courses: DEFAULT_COURSE_NAMES.map((name, index) => ({id: `course-${index + 1}`, name, dishes: []})),
        cover: deriveCover(menuId),
        priceText: '',
        lines: {},
    };
}

export interface ValidMenu {
    menu: MenuContent;
    lines: RecipeLines;
    cover: Cover;
    pricePerSeatCents: number;
}

/** `draft` needs only a title; `complete` also a dining style and a dish; `published` also a price. */
export type MenuRequirement = 'draft' | 'complete' | 'published';

export type MenuDraftErrors = Partial<Record<'title' | 'priceText' | 'diningStyles' | 'courses', string>>;

const requiredPriceSchema = z
    .string()
    .trim()
    .min(1, 'Set a price per seat.')
    .pipe(dollarTextSchema)
    .pipe(priceCentsSchema);

/** Returns the menu to save, or null with the first error of each field, in the order of the form. */
export function validateMenuDraft(
    draft: MenuDraft,
    requirement: MenuRequirement,
): {valid: ValidMenu | null; errors: MenuDraftErrors} {
    const content = menuContentSchema.safeParse(draft);
    const isPriceOmitted = requirement !== 'published' && draft.priceText.trim() === '';
    const price = isPriceOmitted ? null : requiredPriceSchema.safeParse(draft.priceText);
    const contentErrors = content.error ? z.flattenError(content.error).fieldErrors : {};
    const lacksStyle = requirement !== 'draft' && draft.diningStyles.length === 0;
    const lacksDish = requirement !== 'draft' && getDishes(draft).length === 0;
    const errors = {
        title: contentErrors.title?.[0],
        priceText: price?.error?.issues[0]?.message,
        diningStyles: lacksStyle ? 'Choose at least one dining style.' : undefined,
        courses: lacksDish ? 'Add at least one dish.' : contentErrors.courses?.[0],
    };
    if (!content.data || Object.values(errors).some(Boolean)) {
        return {valid: null, errors};
    }
    const {lines, cover} = draft;
    return {valid: {menu: content.data, lines, cover, pricePerSeatCents: price?.data ?? 0}, errors};
}

/** Up or down by one position. */
export type MoveOffset = -1 | 1;

function moveItem<Item>(items: Item[], index: number, offset: MoveOffset): Item[] {
    const others = items.filter((_, otherIndex) => otherIndex !== index);
    const targetIndex = Math.max(0, index + offset);
    return [...others.slice(0, targetIndex), ...items.slice(index, index + 1), ...others.slice(targetIndex)];
}

/** Replaces the item that has the id of `item`, or appends it. */
function upsertItem<Item extends {id: string}>(items: Item[], item: Item): Item[] {
    return items.some(({id}) => id === item.id)
        ? items.map(existing => (existing.id === item.id ? item : existing))
        : [...items, item];
}

/** Sets `courses` and drops the ingredient lines of the dishes that are no longer in them. */
function setCourses(draft: MenuDraft, courses: Course[]): MenuDraft {
    const dishIds = getDishes({...draft, courses}).map(dish => dish.id);
    const lines = Object.fromEntries(Object.entries(draft.lines).filter(([dishId]) => dishIds.includes(dishId)));
    return {...draft, courses, lines};
}

export function setCourse(draft: MenuDraft, course: Course): MenuDraft {
    return setCourses(draft, upsertItem(draft.courses, course));
}

export function removeCourse(draft: MenuDraft, courseId: string): MenuDraft {
    return setCourses(
        draft,
        draft.courses.filter(course => course.id !== courseId),
    );
}

export function moveCourse(draft: MenuDraft, courseId: string, offset: MoveOffset): MenuDraft {
    const index = draft.courses.findIndex(course => course.id === courseId);
    return {...draft, courses: moveItem(draft.courses, index, offset)};
}

export function removeDish(draft: MenuDraft, dishId: string): MenuDraft {
    return setCourses(
        draft,
        draft.courses.map(course => ({...course, dishes: course.dishes.filter(dish => dish.id !== dishId)})),
    );
}

export interface DishWithLines {
    dish: Dish;
    lines: IngredientLine[];
}

/** Adds or replaces a dish of the course `courseId`. A dish with nothing entered is removed instead. */
export function setDish(draft: MenuDraft, courseId: string, {dish, lines}: DishWithLines): MenuDraft {
    if (!(dish.name + dish.notes).trim() && dish.allergens.length === 0 && lines.length === 0) {
        return removeDish(draft, dish.id);
    }
    const courses = draft.courses.map(course =>
        course.id === courseId ? {...course, dishes: upsertItem(course.dishes, dish)} : course,
    );
    return {...draft, courses, lines: {...draft.lines, [dish.id]: lines}};
}

/** Moves a dish within its course, or from the course's edge into the adjacent one. Returns `draft` if it cannot. */
export function moveDish(draft: MenuDraft, dishId: string, offset: MoveOffset): MenuDraft {
    const courseIndex = draft.courses.findIndex(course => course.dishes.some(dish => dish.id === dishId));
    const source = draft.courses[courseIndex];
    if (!source) {
        return draft;
    }
    const dishIndex = source.dishes.findIndex(dish => dish.id === dishId);
    if (source.dishes[dishIndex + offset]) {
        return setCourse(draft, {...source, dishes: moveItem(source.dishes, dishIndex, offset)});
    }
    const target = draft.courses[courseIndex + offset];
    if (!target || target.dishes.length >= MAX_DISH_COUNT) {
        return draft;
    }
    const moved = source.dishes.filter(dish => dish.id === dishId);
    const dishes = offset === 1 ? [...moved, ...target.dishes] : [...target.dishes, ...moved];
    return {...draft, courses: upsertItem(removeDish(draft, dishId).courses, {...target, dishes})};
}
