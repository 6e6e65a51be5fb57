import {AppError} from '../../../src/entities/errors';
import type {Report, ReportSubject} from '../../../src/entities/report';
import {getThreadParties} from '../../../src/entities/thread';
import {DAY_MS} from '../../../src/entities/time';
import {assertParty} from '../core/access';
import {getDocument, requireDocument} from '../core/collection';
import {getChefs, getProfiles} from '../core/collections';
import type {CallerContext, ServerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {addNotification} from '../core/notify';
import {consumeRateLimit} from '../core/rateLimit';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {getMessages, getThreadParent} from '../threads/collections';
import {removeMessage} from '../threads/removeMessage';
import {getReports, getReviews} from './collections';
import {assertOtherMember} from './connections';
import {rejectReview} from './reviews';

const DAILY_REPORT_LIMIT = 20;

/** Returns the author and the text of `subject`. Throws unless the caller is allowed to read it. */
async function getReportedContent(
    context: CallerContext,
    subject: ReportSubject,
): Promise<Pick<Report, 'reportedUserId' | 'excerpt'>> {
    switch (subject.kind) {
        case 'member': {
            const profile = await requireDocument(getProfiles(context).doc(subject.userId));
            const chef = await getDocument(getChefs(context).doc(subject.userId));
            return {reportedUserId: profile.id, excerpt: [profile.bio, chef?.bio].filter(Boolean).join('\n')};
        }
        case 'message': {
            const {member, chef} = getThreadParties(await requireDocument(getThreadParent(context, subject.thread)));
            assertParty(context.user, member.id, chef.id);
            const message = await requireDocument(getMessages(context, subject.thread).doc(subject.messageId));
            return {reportedUserId: message.senderId, excerpt: message.body};
        }
        case 'review': {
            const review = await getDocument(getReviews(context).doc(subject.reviewId));
            if (review?.status !== 'approved') {
                throw new AppError('not-found', `reviewId=${subject.reviewId} is not an approved review`);
            }
            return {reportedUserId: review.authorId, excerpt: review.text};
        }
    }
}

export const submitReport: CallableHandler<'submitReport'> = async (context, {reportId, subject, reason, note}) => {
    const reporterId = context.user.id;
    const content = await getReportedContent(context, subject);
    assertOtherMember(context.user, content.reportedUserId);
    return runTransaction(context, reporterId, async transaction => {
        const reference = getReports(transaction).doc(reportId);
        const existing = await transaction.get(reference);
        if (existing) {
            assertParty(context.user, existing.reporterId);
            return {};
        }
        const limit = {key: `reports-${reporterId}`, maxCount: DAILY_REPORT_LIMIT, windowMs: DAY_MS};
        const refusal = await consumeRateLimit(transaction, limit);
        if (refusal) {
            throw new AppError(
                'rate-limited',
                `userId=${reporterId} exceeded ${limit.maxCount} reports a day`,
                refusal,
            );
        }
        transaction.set(reference, {
            ...content,
            id: reportId,
            reporterId,
            subject,
            reason,
            note,
            status: 'open',
            resolution: null,
            isContentRemoved: false,
            createdAt: transaction.now,
            resolvedAt: null,
        });
        return {};
    });
};

async function removeBios(transaction: Transaction, userId: string): Promise<void> {
    if (await transaction.get(getProfiles(transaction).doc(userId))) {
        await transaction.update(getProfiles(transaction).doc(userId), {bio: ''});
    }
    if (await transaction.get(getChefs(transaction).doc(userId))) {
        await transaction.update(getChefs(transaction).doc(userId), {bio: ''});
    }
}

async function removeContent(transaction: Transaction, subject: ReportSubject): Promise<void> {
    switch (subject.kind) {
        case 'member':
            return removeBios(transaction, subject.userId);
        case 'message':
            return removeMessage(transaction, subject.thread, subject.messageId);
        case 'review': {
            const review = await transaction.get(getReviews(transaction).doc(subject.reviewId));
            if (review) {
                await rejectReview(transaction, review, null);
            }
        }
    }
}

/**
 * Closes an open report and thanks the reporter. `resolution` is a note for staff. `removesContent` empties the
 * reported message or bio, or unpublishes the reported review.
 */
export function resolveReport(
    context: ServerContext,
    {reportId, resolution, removesContent}: {reportId: string; resolution: string; removesContent: boolean},
): Promise<Report> {
    return runTransaction(context, reportId, async transaction => {
        const reference = getReports(transaction).doc(reportId);
        const report = await transaction.require(reference);
        if (report.status === 'resolved') {
            throw new AppError('report-resolved', `reportId=${reportId} is already resolved`);
        }
        if (removesContent) {
            await removeContent(transaction, report.subject);
        }
        addNotification(transaction, {
            userId: report.reporterId,
            topic: 'account',
            title: 'We looked into your report',
            body: `${removesContent ? 'We removed what you reported.' : 'Our team has reviewed it.'} Thank you for looking out for the club.`,
            route: null,
        });
        return transaction.update(reference, {
            status: 'resolved',
            resolution,
            isContentRemoved: removesContent,
            resolvedAt: transaction.now,
        });
    });
}
