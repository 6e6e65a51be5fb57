import {z} from 'zod';
import {stateSchema} from './address';
import {coverSchema} from './cover';
import {createOptionalTextSchema, createRequiredTextSchema, idSchema, instantSchema} from './fields';
import {DELIVERY_DAYS, deliveryDaySchema, slotSchema, type DeliveryTime} from './mealPrepCalendar';
import {dollarTextSchema, priceCentsSchema} from './money';

export const MAX_NOTICE_WEEKS = 8;
export const MAX_SLOT_COUNT = 8;

export const planModeSchema = z.enum(['delivery', 'home']);
export type PlanMode = z.infer<typeof planModeSchema>;

export const PLAN_MODE_LABELS: Record<PlanMode, string> = {delivery: 'Delivered', home: 'Cooked at your home'};

export const noticeWeeksSchema = z.number().int().min(1).max(MAX_NOTICE_WEEKS);

/** What the chef enters in the Plan Editor. Days and slots come out sorted and distinct. */
export const planContentSchema = z.object({
    title: createRequiredTextSchema(80, 'Give the plan a title.'),
    description: createOptionalTextSchema(1000),
    cover: coverSchema,
    weeklyPriceCents: priceCentsSchema,
    noticeWeeks: noticeWeeksSchema,
    mode: planModeSchema,
    deliveryDays: z
        .array(deliveryDaySchema)
        .min(1, 'Choose at least one day.')
        .max(DELIVERY_DAYS.length)
        .overwrite(days => DELIVERY_DAYS.filter(day => days.includes(day))),
    slots: z
        .array(slotSchema)
        .min(1, 'Add at least one time slot.')
        .max(MAX_SLOT_COUNT, `Offer ${MAX_SLOT_COUNT} time slots or fewer.`)
        .overwrite(slots => [...new Set(slots)].sort()),
    /** False closes the plan to new subscribers; existing ones continue. */
    isOpen: z.boolean(),
});
export type PlanContent = z.infer<typeof planContentSchema>;

/** The Plan Editor's form, in which the price is typed as text. */
export const planFormSchema = planContentSchema.extend({weeklyPriceCents: dollarTextSchema.pipe(priceCentsSchema)});
export type PlanFormValues = z.input<typeof planFormSchema>;

/** `mealPrepPlans/{id}` */
export const mealPrepPlanSchema = planContentSchema.extend({
    id: idSchema,
    chefId: idSchema,
    chefName: z.string(),
    city: z.string(),
    state: stateSchema,
    createdAt: instantSchema,
});
export type MealPrepPlan = z.infer<typeof mealPrepPlanSchema>;

export function isTimeOffered(plan: MealPrepPlan, {deliveryDay, slot}: DeliveryTime): boolean {
    return plan.deliveryDays.includes(deliveryDay) && plan.slots.includes(slot);
}
