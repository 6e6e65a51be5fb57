import type {Command} from 'commander';
import {getReports, getReviews} from '../../functions/src/community/collections';
import {getPayments} from '../../functions/src/core/collections';
import {getCertifications, getVerifications} from '../../functions/src/membership/collections';
import type {RunOperation} from './common';

export function addQueuesCommand(program: Command, run: RunOperation): void {
    program
        .command('queues')
        .description('count everything that waits for staff')
        .action(() =>
            run(context => {
                const queues = [
                    {command: 'applicants list', query: getVerifications(context).where('isQueued', '==', true)},
                    {
                        command: 'certifications list',
                        query: getCertifications(context).where('status', '==', 'pending'),
                    },
                    {command: 'reviews list', query: getReviews(context).where('status', '==', 'pending')},
                    {command: 'reports list', query: getReports(context).where('status', '==', 'open')},
                    {
                        command: 'payments unsent-refunds',
                        query: getPayments(context).where('kind', '==', 'refund').where('status', '==', 'pending'),
                    },
                ];
                return Promise.all(
                    queues.map(async ({command, query}) => ({
                        command,
                        waitingCount: (await query.count().get()).data().count,
                    })),
                );
            }),
        );
}
