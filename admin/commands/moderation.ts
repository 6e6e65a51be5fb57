import type {Command} from 'commander';
import {getReports, getReviews} from '../../functions/src/community/collections';
import {resolveReport} from '../../functions/src/community/reports';
import {moderateReview} from '../../functions/src/community/reviews';
import {listDocuments} from '../../functions/src/core/collection';
import {recordAction, type OperatorContext} from '../../functions/src/membership/backOffice/auditLog';
import {createLimitOption, createReasonOption, parseId, type LimitOption, type ReasonOption} from '../options';
import type {Row} from '../output';
import {loadUsers, type RunOperation} from './common';

async function listReviews(context: OperatorContext, limit: number): Promise<Row[]> {
    const reviews = await listDocuments(
        getReviews(context).where('status', '==', 'pending').orderBy('createdAt').limit(limit),
    );
    const getUser = await loadUsers(
        context,
        reviews.map(({chefId}) => chefId),
    );
    return reviews.map(({id, authorName, chefId, rating, text, createdAt}) => ({
        reviewId: id,
        author: authorName,
        chef: getUser(chefId).name,
        rating,
        text,
        createdAt,
    }));
}

/** A null `reason` approves the review. */
async function decideReview(context: OperatorContext, reviewId: string, reason: string | null): Promise<Row> {
    const isApproved = reason === null;
    const {authorId, status} = await moderateReview(context, {reviewId, isApproved, reason});
    await recordAction(context, {
        action: isApproved ? 'review.approve' : 'review.reject',
        subjectId: reviewId,
        userId: authorId,
        reason,
    });
    return {reviewId, status};
}

async function listReports(context: OperatorContext, limit: number): Promise<Row[]> {
    const reports = await listDocuments(
        getReports(context).where('status', '==', 'open').orderBy('createdAt').limit(limit),
    );
    const getUser = await loadUsers(
        context,
        reports.flatMap(({reporterId, reportedUserId}) => [reporterId, reportedUserId]),
    );
    return reports.map(({id, subject, reason, reporterId, reportedUserId, note, excerpt, createdAt}) => ({
        reportId: id,
        subject: subject.kind,
        reason,
        reportedUserId,
        reportedName: getUser(reportedUserId).name,
        excerpt,
        reporter: getUser(reporterId).name,
        note,
        createdAt,
    }));
}

async function closeReport(
    context: OperatorContext,
    reportId: string,
    reason: string,
    removesContent: boolean,
): Promise<Row> {
    const {reportedUserId, status, isContentRemoved} = await resolveReport(context, {
        reportId,
        resolution: reason,
        removesContent,
    });
    await recordAction(context, {
        action: removesContent ? 'report.remove-content' : 'report.resolve',
        subjectId: reportId,
        userId: reportedUserId,
        reason,
    });
    return {reportId, status, isContentRemoved};
}

export function addModerationCommands(program: Command, run: RunOperation): void {
    const reviews = program.command('reviews').description('moderate dinner reviews');
    reviews
        .command('list')
        .description('list reviews that wait for approval')
        .addOption(createLimitOption())
        .action(({limit}: LimitOption) => run(context => listReviews(context, limit)));
    reviews
        .command('approve')
        .description('publish a review on the chef’s kitchen page')
        .argument('<reviewId>', 'the review', parseId)
        .action((reviewId: string) => run(context => decideReview(context, reviewId, null)));
    reviews
        .command('reject')
        .description('refuse a review, or unpublish an approved one')
        .argument('<reviewId>', 'the review', parseId)
        .addOption(createReasonOption('member'))
        .action((reviewId: string, {reason}: ReasonOption) => run(context => decideReview(context, reviewId, reason)));

    const reports = program.command('reports').description('handle reports of members, messages and reviews');
    reports
        .command('list')
        .description('list open reports')
        .addOption(createLimitOption())
        .action(({limit}: LimitOption) => run(context => listReports(context, limit)));
    reports
        .command('resolve')
        .description('close a report and thank the reporter')
        .argument('<reportId>', 'the report', parseId)
        .addOption(createReasonOption('staff'))
        .option('--remove-content', 'also remove the reported message, review or bio', false)
        .action((reportId: string, {reason, removeContent}: ReasonOption & {removeContent: boolean}) =>
            run(context => closeReport(context, reportId, reason, removeContent)),
        );
}
