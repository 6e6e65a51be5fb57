import {z} from 'zod';
import {idSchema, instantSchema} from './fields';

/** `follows/{userId}_{chefId}`: readable by the follower. */
export const followSchema = z.object({id: idSchema, userId: idSchema, chefId: idSchema, createdAt: instantSchema});
export type Follow = z.infer<typeof followSchema>;

/** `blocks/{userId}_{blockedId}`: readable by the member who blocked, never by the one who is blocked. */
export const blockSchema = z.object({
    id: idSchema,
    userId: idSchema,
    blockedId: idSchema,
    blockedName: z.string(),
    createdAt: instantSchema,
});
export type Block = z.infer<typeof blockSchema>;

/** Returns the document id of the follow or block from `userId` to `targetId`. The rules build the same id. */
export function getConnectionId(userId: string, targetId: string): string {
    return `${userId}_${targetId}`;
}
