import type {Command} from 'commander';
import {requireDocument} from '../../functions/src/core/collection';
import {getUsers} from '../../functions/src/core/collections';
import {
    approveIdentity,
    listQueuedVerifications,
    recordBackgroundCheck,
    rejectIdentity,
} from '../../functions/src/membership/backOffice/applicants';
import {recordAction, type OperatorContext} from '../../functions/src/membership/backOffice/auditLog';
import {getIdentitySubmissions} from '../../functions/src/membership/collections';
import {
    createLimitOption,
    createOutputOption,
    createReasonOption,
    parseId,
    type LimitOption,
    type OutputOption,
    type ReasonOption,
} from '../options';
import type {Row} from '../output';
import {loadUsers, saveImage, type RunOperation} from './common';

async function listApplicants(context: OperatorContext, limit: number): Promise<Row[]> {
    const verifications = await listQueuedVerifications(context, limit);
    const getUser = await loadUsers(
        context,
        verifications.map(({id}) => id),
    );
    return verifications.map(({id, idStatus, backgroundStatus, updatedAt}) => {
        const {name, state, zip, joinedAsChef} = getUser(id);
        return {userId: id, name, area: `${state} ${zip}`, isChef: joinedAsChef, idStatus, backgroundStatus, updatedAt};
    });
}

async function viewIdentity(context: OperatorContext, userId: string, path: string): Promise<Row> {
    const {name} = await requireDocument(getUsers(context).doc(userId));
    const {evidence} = await requireDocument(getIdentitySubmissions(context).doc(userId));
    await recordAction(context, {action: 'id.view', subjectId: userId, userId, reason: null});
    if (evidence.kind === 'details') {
        return {userId, name, ...evidence};
    }
    await saveImage(context, evidence.imageId, path);
    return {userId, name, kind: evidence.kind, savedTo: path};
}

export function addApplicantCommands(program: Command, run: RunOperation): void {
    const applicants = program.command('applicants').description('review IDs and record background checks');
    applicants
        .command('list')
        .description('list applicants who wait for an ID review or a background result')
        .addOption(createLimitOption())
        .action(({limit}: LimitOption) => run(context => listApplicants(context, limit)));
    applicants
        .command('view-id')
        .description('save an ID photo as a JPEG file, or print ID details that were typed')
        .argument('<userId>', 'the applicant', parseId)
        .addOption(createOutputOption())
        .action((userId: string, {output}: OutputOption) => run(context => viewIdentity(context, userId, output)));
    applicants
        .command('approve-id')
        .description('mark an ID as verified and delete it')
        .argument('<userId>', 'the applicant', parseId)
        .action((userId: string) =>
            run(async context => {
                await approveIdentity(context, userId);
                return {userId, idStatus: 'verified'};
            }),
        );
    applicants
        .command('reject-id')
        .description('delete an ID and ask the applicant for another')
        .argument('<userId>', 'the applicant', parseId)
        .addOption(createReasonOption('member'))
        .action((userId: string, {reason}: ReasonOption) =>
            run(async context => {
                await rejectIdentity(context, userId, reason);
                return {userId, idStatus: 'rejected'};
            }),
        );
    applicants
        .command('clear-background')
        .description('record a clear background check; also reverses a failed one')
        .argument('<userId>', 'the applicant', parseId)
        .action((userId: string) =>
            run(async context => {
                await recordBackgroundCheck(context, userId, {result: 'clear', reason: null});
                return {userId, backgroundStatus: 'clear'};
            }),
        );
    applicants
        .command('fail-background')
        .description('record a failed background check, which rejects the application')
        .argument('<userId>', 'the applicant', parseId)
        .addOption(createReasonOption('staff'))
        .action((userId: string, {reason}: ReasonOption) =>
            run(async context => {
                await recordBackgroundCheck(context, userId, {result: 'failed', reason});
                return {userId, backgroundStatus: 'failed'};
            }),
        );
}
