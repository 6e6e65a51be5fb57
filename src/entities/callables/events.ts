import {z} from 'zod';
import {coverSchema} from '../cover';
import {cancellationReasonSchema, dinnerDetailsSchema, updateBodySchema} from '../dinner';
import {centsSchema, clientIdSchema, emptySchema, idSchema} from '../fields';
import {getDishes, MAX_COURSE_COUNT, MAX_DISH_COUNT, menuContentSchema, menuSchema} from '../menu';
import {MAX_AMOUNT_CENTS} from '../money';
import {recipeLinesSchema} from '../recipe';
import {MINUTE_MS} from '../time';
import {defineCallables} from './defineCallable';

const MAX_MENU_DISH_COUNT = MAX_COURSE_COUNT * MAX_DISH_COUNT;

function hasNoDuplicates(values: string[]): boolean {
    return new Set(values).size === values.length;
}

const editedMenuFields = {
    menu: menuContentSchema.refine(
        menu =>
            hasNoDuplicates(menu.diningStyles) &&
            hasNoDuplicates([...menu.courses, ...getDishes(menu)].map(({id}) => id)) &&
            getDishes(menu).every(dish => hasNoDuplicates(dish.allergens)),
    ),
    lines: recipeLinesSchema
        .refine(lines => Object.keys(lines).length <= MAX_MENU_DISH_COUNT)
        .meta({maxProperties: MAX_MENU_DISH_COUNT}),
};

const menuIdInput = z.object({menuId: idSchema});
const eventIdInput = z.object({eventId: idSchema});

export const eventsCallables = defineCallables({
    /** Creates a draft if `menuId` is new, which must then start with `MENU_ID_PREFIX`. */
    saveMenu: {
        access: 'chef',
        input: menuIdInput.extend({
            ...editedMenuFields,
            cover: coverSchema,
            pricePerSeatCents: centsSchema.max(MAX_AMOUNT_CENTS),
        }),
        output: menuSchema,
    },
    publishMenu: {access: 'chef', input: menuIdInput, output: menuSchema},
    unpublishMenu: {access: 'chef', input: menuIdInput, output: menuSchema},
    duplicateMenu: {access: 'chef', input: menuIdInput.extend({copyId: idSchema}), output: menuSchema},
    deleteMenu: {access: 'chef', input: menuIdInput, output: emptySchema},

    /**
     * Creates a draft if `eventId` is new, which must then start with `DINNER_ID_PREFIX`. `menuId` is the library menu
     * to copy; null, or the id that it was copied from, keeps the dinner's own menu.
     */
    saveDinner: {
        access: 'chef',
        input: eventIdInput.extend({details: dinnerDetailsSchema, menuId: idSchema.nullable()}),
        output: emptySchema,
    },
    publishDinner: {access: 'chef', input: eventIdInput, output: emptySchema},
    deleteDinnerDraft: {access: 'chef', input: eventIdInput, output: emptySchema},
    /** `expectedRefundCents` is the total that the chef confirmed; any other total is refused. */
    cancelDinner: {
        access: 'chef',
        input: eventIdInput.extend({reason: cancellationReasonSchema, expectedRefundCents: centsSchema}),
        output: emptySchema,
        timeoutMs: MINUTE_MS,
    },
    saveEventMenu: {access: 'chef', input: eventIdInput.extend(editedMenuFields), output: emptySchema},
    swapEventMenu: {access: 'chef', input: eventIdInput.extend({menuId: idSchema}), output: emptySchema},

    checkInGuest: {
        access: 'chef',
        input: z.object({ticketId: idSchema, isCheckedIn: z.boolean()}),
        output: emptySchema,
    },
    sendDinnerUpdate: {
        access: 'chef',
        input: eventIdInput.extend({updateId: clientIdSchema, body: updateBodySchema}),
        output: z.object({recipientCount: z.number().int()}),
    },
});
