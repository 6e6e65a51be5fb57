import type {Command} from 'commander';
import {listDocuments} from '../../functions/src/core/collection';
import {getAuditLog} from '../../functions/src/membership/backOffice/auditLog';
import {createLimitOption, parseId, type LimitOption} from '../options';
import type {RunOperation} from './common';

export function addAuditCommand(program: Command, run: RunOperation): void {
    program
        .command('audit')
        .description('list what staff did, newest first')
        .option('--user <userId>', 'only what concerns this member', parseId)
        .addOption(createLimitOption())
        .action(({user, limit}: LimitOption & {user?: string}) =>
            run(async context => {
                const query = user
                    ? getAuditLog(context).where('userId', '==', user).orderBy('at', 'desc')
                    : getAuditLog(context).orderBy('at', 'desc');
                const entries = await listDocuments(query.limit(limit));
                return entries.map(({at, operator, action, subjectId, userId, reason}) => ({
                    at,
                    operator,
                    action,
                    subjectId,
                    userId,
                    reason,
                }));
            }),
        );
}
