import {z} from 'zod';
import {createOptionalTextSchema, idSchema, instantSchema} from './fields';
import {threadKeySchema} from './thread';

export const REPORT_REASONS = ['harassment', 'unsafe', 'spam', 'inappropriate', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
    harassment: 'Harassment',
    unsafe: 'Safety concern',
    spam: 'Spam or scam',
    inappropriate: 'Offensive content',
    other: 'Something else',
};

export const reportSubjectSchema = z.discriminatedUnion('kind', [
    z.object({kind: z.literal('member'), userId: idSchema}),
    z.object({kind: z.literal('message'), thread: threadKeySchema, messageId: idSchema}),
    z.object({kind: z.literal('review'), reviewId: idSchema}),
]);
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

export const reportContentSchema = z.object({
    reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
    note: createOptionalTextSchema(500),
});
export type ReportContent = z.infer<typeof reportContentSchema>;

/** `reports/{id}`: read by the back office only. */
export const reportSchema = reportContentSchema.extend({
    id: idSchema,
    reporterId: idSchema,
    reportedUserId: idSchema,
    subject: reportSubjectSchema,
    /** The reported bio, message or review as it read when it was reported. */
    excerpt: z.string(),
    status: z.enum(['open', 'resolved']),
    resolution: z.string().nullable(),
    isContentRemoved: z.boolean(),
    createdAt: instantSchema,
    resolvedAt: instantSchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;
