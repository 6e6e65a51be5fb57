import {z} from 'zod';
import {getEventEnd, type DinnerEvent} from './event';
import {createRequiredTextSchema, idSchema, instantSchema} from './fields';

export const MAX_RATING = 5;
export const MAX_REVIEW_LENGTH = 1000;

export const reviewContentSchema = z.object({
    rating: z.number().int().min(1, 'Choose 1 to 5 stars.').max(MAX_RATING),
    text: createRequiredTextSchema(MAX_REVIEW_LENGTH, 'Write a few words about the dinner.'),
});
export type ReviewContent = z.infer<typeof reviewContentSchema>;

/** `reviews/{eventId}_{authorId}`: readable by its author, and by every member once approved. */
export const reviewSchema = z.object({
    id: idSchema,
    eventId: idSchema,
    chefId: idSchema,
    authorId: idSchema,
    /** First name and last initial. */
    authorName: z.string(),
    /** A private dinner's own title is not disclosed. */
    eventTitle: z.string(),
    rating: z.number().int(),
    text: z.string(),
    status: z.enum(['pending', 'approved', 'rejected']),
    rejectionReason: z.string().nullable(),
    createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export function getReviewId(eventId: string, authorId: string): string {
    return `${eventId}_${authorId}`;
}

/** Returns whether `event` took place and has ended, so that those who attended can review it. */
export function isEventReviewable(event: DinnerEvent, now: number): boolean {
    return (event.status === 'published' || event.status === 'completed') && now >= getEventEnd(event);
}
