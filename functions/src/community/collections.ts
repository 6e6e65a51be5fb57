import {z} from 'zod';
import {blockSchema, followSchema} from '../../../src/entities/connection';
import {idSchema} from '../../../src/entities/fields';
import {friendInvitationSchema} from '../../../src/entities/friendInvitation';
import {reportSchema} from '../../../src/entities/report';
import {reviewSchema} from '../../../src/entities/review';
import {defineCollection} from '../core/collection';

export const getReviews = defineCollection('reviews', reviewSchema);
export const getReports = defineCollection('reports', reportSchema);
export const getFollows = defineCollection('follows', followSchema);
export const getBlocks = defineCollection('blocks', blockSchema);
export const getFriendInvitations = defineCollection('friendInvitations', friendInvitationSchema);

/** `dinnerAnnouncements/{eventId}`: how far the notification of a chef's followers has progressed. */
export const getDinnerAnnouncements = defineCollection(
    'dinnerAnnouncements',
    z.object({id: idSchema, chefId: idSchema, lastUserId: z.string(), isComplete: z.boolean()}),
);
