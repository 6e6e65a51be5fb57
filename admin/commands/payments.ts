import type {Command} from 'commander';
import {recordAction, type OperatorContext} from '../../functions/src/membership/backOffice/auditLog';
import {
    calculatePayouts,
    listFailedCharges,
    listMemberPayments,
    listUnsentRefunds,
    refundPayment,
} from '../../functions/src/membership/backOffice/payments';
import type {Payment} from '../../src/entities/payment';
import {
    createLimitOption,
    createOutputOption,
    createReasonOption,
    parseDollars,
    parseId,
    parseMonth,
    type LimitOption,
    type OutputOption,
    type ReasonOption,
} from '../options';
import {formatCsv, type Row} from '../output';
import {loadUsers, writePrivateFile, type RunOperation} from './common';

const PAYOUT_COLUMNS = ['month', 'chef_id', 'name', 'email', 'charge_count', 'gross_usd', 'refunded_usd', 'net_usd'];

async function createRows(context: OperatorContext, payments: Payment[]): Promise<Row[]> {
    const getUser = await loadUsers(
        context,
        payments.map(({payerId}) => payerId),
    );
    return payments.map(
        ({id, payerId, kind, purpose, description, amountCents, refundedCents, status, failure, createdAt}) => ({
            paymentId: id,
            payer: getUser(payerId).name,
            purpose: kind === 'refund' ? `${purpose} refund` : purpose,
            description,
            amountCents,
            refundedCents,
            status: failure ?? status,
            createdAt,
        }),
    );
}

async function exportPayouts(context: OperatorContext, month: string, path: string): Promise<Row[]> {
    const payouts = await calculatePayouts(context, month);
    const getUser = await loadUsers(
        context,
        payouts.map(({chefId}) => chefId),
    );
    const records = payouts.map(({chefId, chargeCount, grossCents, refundedCents, netCents}) => {
        const {name, email} = getUser(chefId);
        const dollarAmounts = [grossCents, refundedCents, netCents].map(cents => cents / 100);
        return [month, chefId, name, email, chargeCount, ...dollarAmounts];
    });
    await recordAction(context, {action: 'payouts.export', subjectId: month, userId: null, reason: null});
    await writePrivateFile(path, formatCsv(PAYOUT_COLUMNS, records));
    return payouts.map(({chefId, ...totals}) => ({chefId, name: getUser(chefId).name, ...totals}));
}

export function addPaymentCommands(program: Command, run: RunOperation): void {
    const payments = program.command('payments').description('list and refund payments, and export payouts');
    payments
        .command('list')
        .description('list a member’s charges and refunds, newest first')
        .argument('<userId>', 'the payer', parseId)
        .addOption(createLimitOption())
        .action((userId: string, {limit}: LimitOption) =>
            run(async context => createRows(context, await listMemberPayments(context, userId, limit))),
        );
    payments
        .command('failed')
        .description('list declined charges, newest first')
        .addOption(createLimitOption())
        .action(({limit}: LimitOption) =>
            run(async context => createRows(context, await listFailedCharges(context, limit))),
        );
    payments
        .command('unsent-refunds')
        .description('list refunds that the payment gateway has not accepted yet')
        .addOption(createLimitOption())
        .action(({limit}: LimitOption) =>
            run(async context => createRows(context, await listUnsentRefunds(context, limit))),
        );
    payments
        .command('refund')
        .description('refund a charge; refunding all of a ticket also frees its seats')
        .argument('<paymentId>', 'the charge', parseId)
        .option('--amount <dollars>', 'refund only this much', parseDollars)
        .addOption(createReasonOption('staff'))
        .action((paymentId: string, {amount, reason}: ReasonOption & {amount?: number}) =>
            run(async context => ({
                paymentId,
                ...(await refundPayment(context, paymentId, {amountCents: amount, reason})),
            })),
        );
    payments
        .command('export-payouts')
        .description('write what each chef earned in a month as a CSV file')
        .argument('<month>', 'the Eastern calendar month, as YYYY-MM', parseMonth)
        .addOption(createOutputOption())
        .action((month: string, {output}: OutputOption) => run(context => exportPayouts(context, month, output)));
}
