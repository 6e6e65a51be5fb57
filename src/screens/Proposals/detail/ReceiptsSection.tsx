import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {DividedList} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import type {Payment, PaymentPurpose} from '../../../entities/payment';
import {useQuery} from '../../../hooks/useQuery';
import {createBookingPaymentsQuery} from '../../../services/proposals';
import {formatCard} from '../../../utils/formatCard';
import {formatMonthDay} from '../../../utils/formatDate';
import {formatCents} from '../../../utils/formatMoney';
import {joinDetails} from '../../../utils/formatText';
import type {BookingView} from './bookingView';

const PURPOSE_LABELS: Partial<Record<PaymentPurpose, string>> = {
    deposit: 'Deposit',
    balance: 'Balance',
};

function ReceiptRow({payment}: {payment: Payment}): ReactElement {
    const {card, kind, amountCents} = payment;
    const label = PURPOSE_LABELS[payment.purpose] ?? 'Ticket';
    const isRefund = kind === 'refund';
    return (
        <ListRow
            icon={isRefund ? 'arrow-u-left-top' : 'receipt-text-outline'}
            title={isRefund ? `${label} refund` : label}
            subtitle={joinDetails(formatMonthDay(payment.createdAt), card && formatCard(card))}
            trailing={<Text variant="label">{formatCents(isRefund ? -amountCents : amountCents)}</Text>}
        />
    );
}

export function ReceiptsSection({proposal, party}: BookingView): ReactElement | null {
    const source = party === 'host' && proposal.depositPaymentId ? createBookingPaymentsQuery(proposal.id) : null;
    const {data: payments, hasMore, loadMore} = useQuery(source, {isOptional: true});
    if (!payments?.length) {
        return null;
    }
    return (
        <Section title="Receipts">
            <DividedList isCard>
                {payments.map(payment => (
                    <ReceiptRow key={payment.id} payment={payment} />
                ))}
            </DividedList>
            {hasMore && <Button variant="text" label="Show earlier receipts" onPress={loadMore} />}
        </Section>
    );
}
