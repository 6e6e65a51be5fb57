import {z} from 'zod';
import {kitchenDetailsSchema} from '../chef';
import {earningsMonthSchema, earningsStatementSchema, monthlyEarningsSchema} from '../earnings';
import {eventSchema} from '../event';
import {clientIdSchema, emptySchema, idSchema} from '../fields';
import {friendSchema} from '../friendInvitation';
import {reportContentSchema, reportSubjectSchema} from '../report';
import {reviewContentSchema} from '../review';
import {defineCallables} from './defineCallable';

const memberReferenceSchema = z.object({userId: idSchema});

export const communityCallables = defineCallables({
    updateKitchenPage: {access: 'chef', input: kitchenDetailsSchema, output: emptySchema},
    getEarningsStatement: {
        access: 'chef',
        input: z.object({month: earningsMonthSchema}),
        output: earningsStatementSchema,
    },
    listMonthlyEarnings: {
        access: 'chef',
        input: z.object({lastMonth: earningsMonthSchema}),
        output: z.array(monthlyEarningsSchema),
    },
    followChef: {access: 'member', input: z.object({chefId: idSchema}), output: emptySchema},
    unfollowChef: {access: 'member', input: z.object({chefId: idSchema}), output: emptySchema},
    blockMember: {access: 'member', input: memberReferenceSchema, output: emptySchema},
    unblockMember: {access: 'member', input: memberReferenceSchema, output: emptySchema},
    listSharedDinners: {access: 'member', input: memberReferenceSchema, output: z.array(eventSchema)},
    inviteFriend: {access: 'member', input: friendSchema.extend({invitationId: clientIdSchema}), output: emptySchema},
    submitReview: {access: 'member', input: reviewContentSchema.extend({eventId: idSchema}), output: emptySchema},
    submitReport: {
        access: 'member',
        input: reportContentSchema.extend({reportId: clientIdSchema, subject: reportSubjectSchema}),
        output: emptySchema,
    },
});
