import {z} from 'zod';
import {idSchema, instantSchema} from './fields';

/** `mealPrepActivities/{id}`: a row of the chef's feed. It outlives the subscription, so it holds no street address. */
export const mealPrepActivitySchema = z.object({
    id: idSchema,
    chefId: idSchema,
    kind: z.enum(['message', 'changeRequest', 'pause', 'skip', 'profileUpdate', 'cancellation']),
    /** The subscription that the row opens. */
    refId: idSchema,
    guestName: z.string(),
    guestPhotoId: idSchema.nullable(),
    title: z.string(),
    detail: z.string(),
    at: instantSchema,
});
export type MealPrepActivity = z.infer<typeof mealPrepActivitySchema>;
