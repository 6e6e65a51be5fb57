import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AmountRow, ValueRow} from '../../components/AmountRow';
import {Divider} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Payment, PaymentPurpose} from '../../entities/payment';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createPaymentHistoryQuery} from '../../services/profile';
import {formatCard} from '../../utils/formatCard';
import {formatDateWithYear, formatTime} from '../../utils/formatDate';
import {formatCents} from '../../utils/formatMoney';
import {joinDetails} from '../../utils/formatText';
import {SavedCardPanel} from './SavedCardPanel';

const PURPOSES: Record<PaymentPurpose, {label: string; icon: IconName}> = {
    ticket: {label: 'Ticket', icon: 'ticket-outline'},
    share: {label: 'Your seat', icon: 'ticket-outline'},
    deposit: {label: 'Deposit', icon: 'home-heart'},
    balance: {label: 'Balance', icon: 'home-heart'},
    mealOrder: {label: 'Meal prep', icon: 'food-takeout-box-outline'},
};

/** A charge whose payment sheet is still open, or was closed, moved no money. */
function isListedPayment({kind, status, failure}: Payment): boolean {
    return kind === 'refund' || (status !== 'pending' && failure !== 'cancelled');
}

function getStatusLabel({kind, status}: Payment): string {
    if (kind === 'refund') {
        return status === 'succeeded' ? 'Refunded' : 'On its way';
    }
    return {succeeded: 'Paid', failed: 'Not charged', pending: 'Processing', processing: 'Processing'}[status];
}

function PaymentRow({payment, onPress}: {payment: Payment; onPress(): void}): ReactElement {
    const isRefund = payment.kind === 'refund';
    const isFailed = payment.status === 'failed';
    const isCompact = useIsCompact();
    const icon = isRefund ? 'cash-refund' : PURPOSES[payment.purpose].icon;
    const amount = (
        <Column align="flex-end" gap={1}>
            <Text variant="label" color={isRefund ? 'primary' : 'onSurface'} style={isFailed && styles.failedAmount}>
                {`${isRefund ? '+' : ''}${formatCents(payment.amountCents)}`}
            </Text>
            <Text variant="secondary" color={isFailed ? 'error' : undefined}>
                {getStatusLabel(payment)}
            </Text>
        </Column>
    );
    return (
        <ListRow
            icon={isCompact ? undefined : icon}
            tone={isRefund ? 'positive' : 'neutral'}
            title={payment.description}
            subtitle={joinDetails(
                isRefund ? 'Refund' : PURPOSES[payment.purpose].label,
                formatDateWithYear(payment.createdAt),
            )}
            trailing={amount}
            onPress={onPress}
        />
    );
}

function ReceiptSheet({payment, onClose}: {payment: Payment; onClose(): void}): ReactElement {
    const {kind, purpose, card, createdAt, amountCents, refundedCents} = payment;
    return (
        <Sheet title={payment.description} isOpen onClose={onClose}>
            <Column gap={12}>
                <ValueRow label="For" value={PURPOSES[purpose].label} />
                <ValueRow label="Date" value={formatDateWithYear(createdAt)} />
                <ValueRow label="Time" value={formatTime(createdAt)} />
                {card && <ValueRow label="Card" value={formatCard(card)} />}
                <ValueRow label="Status" value={getStatusLabel(payment)} />
                <Divider />
                <AmountRow label={kind === 'refund' ? 'Refund' : 'Total'} cents={amountCents} isTotal />
                {refundedCents > 0 && <AmountRow label="Refunded since" cents={refundedCents} />}
            </Column>
        </Sheet>
    );
}

export function PaymentHistoryScreen(): ReactElement {
    const navigation = useNavigation();
    const query = useQuery(createPaymentHistoryQuery());
    const [selectedId, setSelectedId] = useState<string | null>(null);
    const payments = query.data?.filter(isListedPayment);
    const selectedPayment = payments?.find(({id}) => id === selectedId);
    return (
        <Screen isScrollable={false}>
            <QueryList
                query={query}
                items={payments}
                renderItem={payment => <PaymentRow payment={payment} onPress={() => setSelectedId(payment.id)} />}
                header={
                    <Column gap={24}>
                        <SavedCardPanel />
                        {Boolean(payments?.length) && (
                            <Text variant="heading" role="heading">
                                History
                            </Text>
                        )}
                    </Column>
                }
                empty={
                    <EmptyState
                        illustration="receipt"
                        title="No payments yet."
                        message="Tickets, deposits and refunds will show up here."
                        action={{label: 'Find a dinner', onPress: () => navigation.selectTab('discover')}}
                    />
                }
            />
            {selectedPayment && <ReceiptSheet payment={selectedPayment} onClose={() => setSelectedId(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({failedAmount: {textDecorationLine: 'line-through'}});
