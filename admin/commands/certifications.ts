import type {Command} from 'commander';
import {requireDocument} from '../../functions/src/core/collection';
import {recordAction, type OperatorContext} from '../../functions/src/membership/backOffice/auditLog';
import {
    approveCertification,
    listPendingCertifications,
    rejectCertification,
} from '../../functions/src/membership/backOffice/certifications';
import {getCertifications} from '../../functions/src/membership/collections';
import {CERTIFICATION_LABELS, type Certification} from '../../src/entities/certification';
import {
    createLimitOption,
    createOutputOption,
    createReasonOption,
    parseDate,
    parseId,
    type LimitOption,
    type OutputOption,
    type ReasonOption,
} from '../options';
import type {Row} from '../output';
import {loadUsers, saveImage, type RunOperation} from './common';

async function createRows(context: OperatorContext, certifications: Certification[]): Promise<Row[]> {
    const getUser = await loadUsers(
        context,
        certifications.map(({chefId}) => chefId),
    );
    return certifications.map(({id, chefId, type, expiresOn, submittedAt}) => ({
        certificationId: id,
        chefId,
        name: getUser(chefId).name,
        type: CERTIFICATION_LABELS[type],
        expiresOn,
        submittedAt,
    }));
}

async function viewCertificate(context: OperatorContext, id: string, path: string): Promise<Row> {
    const certification = await requireDocument(getCertifications(context).doc(id));
    await recordAction(context, {
        action: 'certification.view',
        subjectId: id,
        userId: certification.chefId,
        reason: null,
    });
    await saveImage(context, id, path);
    const [row] = await createRows(context, [certification]);
    return {...row, savedTo: path};
}

export function addCertificationCommands(program: Command, run: RunOperation): void {
    const certifications = program.command('certifications').description('review chefs’ certificates');
    certifications
        .command('list')
        .description('list certificates that wait for review')
        .addOption(createLimitOption())
        .action(({limit}: LimitOption) =>
            run(async context => createRows(context, await listPendingCertifications(context, limit))),
        );
    certifications
        .command('view')
        .description('save a certificate as a JPEG file')
        .argument('<certificationId>', 'the upload', parseId)
        .addOption(createOutputOption())
        .action((id: string, {output}: OutputOption) => run(context => viewCertificate(context, id, output)));
    certifications
        .command('approve')
        .description('put a certificate in force; a chef’s first one grants the chef role')
        .argument('<certificationId>', 'the upload', parseId)
        .option('--expires-on <date>', 'correct the last valid day that the chef entered', parseDate)
        .action((certificationId: string, {expiresOn}: {expiresOn?: string}) =>
            run(async context => {
                await approveCertification(context, certificationId, expiresOn);
                return {certificationId, status: 'approved'};
            }),
        );
    certifications
        .command('reject')
        .description('delete a certificate’s image and ask the chef for another')
        .argument('<certificationId>', 'the upload', parseId)
        .addOption(createReasonOption('member'))
        .action((certificationId: string, {reason}: ReasonOption) =>
            run(async context => {
                await rejectCertification(context, certificationId, reason);
                return {certificationId, status: 'rejected'};
            }),
        );
}
