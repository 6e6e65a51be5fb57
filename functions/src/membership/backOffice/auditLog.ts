import {z} from 'zod';
import {idSchema, instantSchema} from '../../../../src/entities/fields';
import {defineCollection} from '../../core/collection';
import type {ServerContext} from '../../core/context';
import {runTransaction} from '../../core/runTransaction';
import type {Transaction} from '../../core/Transaction';

export interface OperatorContext extends ServerContext {
    /** The staff member's name, as the audit log records it. */
    operator: string;
}

const auditEntrySchema = z.object({
    id: idSchema,
    at: instantSchema,
    operator: z.string(),
    action: z.string(),
    subjectId: z.string(),
    /** The member whom the action concerns. */
    userId: idSchema.nullable(),
    reason: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export type AuditedAction = Pick<AuditEntry, 'action' | 'subjectId' | 'userId' | 'reason'>;

/** `auditLog/{id}`: every back-office change, export and view of private data. No client reads it. */
export const getAuditLog = defineCollection('auditLog', auditEntrySchema);

/** Runs `operation` and records `action` in the same commit, so neither is stored without the other. */
export function runAudited<Result>(
    context: OperatorContext,
    action: AuditedAction,
    operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    return runTransaction(context, action.userId ?? action.subjectId, async transaction => {
        const result = await operation(transaction);
        const reference = getAuditLog(transaction).doc();
        transaction.set(reference, {...action, id: reference.id, at: transaction.now, operator: context.operator});
        return result;
    });
}

export function recordAction(context: OperatorContext, action: AuditedAction): Promise<void> {
    return runAudited(context, action, async () => undefined);
}
