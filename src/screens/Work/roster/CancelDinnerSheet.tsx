import {useState, type ReactElement} from 'react';
import {AmountRow, ValueRow} from '../../../components/AmountRow';
import {Card, Divider} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {TextField} from '../../../components/form/TextField';
import {QueryView} from '../../../components/QueryView';
import {RowsSkeleton} from '../../../components/Skeleton';
import {listBuyerIds, sumAmountCents, sumSeats} from '../../../entities/roster';
import type {Ticket} from '../../../entities/ticket';
import {useCallable} from '../../../hooks/useAction';
import type {Disclosure} from '../../../hooks/useDisclosure';
import {useNavigation} from '../../../hooks/useNavigation';
import type {QueryResult} from '../../../hooks/useQuery';
import {formatCents} from '../../../utils/formatMoney';

interface CancelDinnerSheetProps {
    eventId: string;
    roster: QueryResult<Ticket[]>;
    sheet: Disclosure;
}

/** Previews the refunds from the live roster. The server refuses the cancellation if its total differs. */
export function CancelDinnerSheet({eventId, roster, sheet}: CancelDinnerSheetProps): ReactElement {
    const navigation = useNavigation();
    const [reason, setReason] = useState('');
    const cancellation = useCallable('cancelDinner');
    const refundCents = sumAmountCents(roster.data ?? []);
    const hasRefunds = refundCents > 0;

    async function cancelDinner(): Promise<void> {
        if (await cancellation.run({eventId, reason, expectedRefundCents: refundCents})) {
            sheet.close();
            navigation.showToast(
                hasRefunds ? `Dinner cancelled. We’re refunding ${formatCents(refundCents)}.` : 'Dinner cancelled.',
            );
        }
    }

    const renderRefunds = (tickets: Ticket[]): ReactElement | false =>
        tickets.length > 0 && (
            <>
                <Card gap={8}>
                    <ValueRow label="Ticket holders" value={String(listBuyerIds(tickets).length)} />
                    <ValueRow label="Seats" value={String(sumSeats(tickets))} />
                    <Divider />
                    <AmountRow isTotal label="Total refund" cents={refundCents} />
                </Card>
                <TextField
                    label="A note for your guests (optional)"
                    maxLength={300}
                    value={reason}
                    onChangeText={setReason}
                />
            </>
        );
    return (
        <ConfirmSheet
            title="Cancel this dinner?"
            message={
                hasRefunds
                    ? 'Every guest gets a full refund, out of your earnings. This can’t be undone.'
                    : 'It leaves Discover right away. This can’t be undone.'
            }
            isOpen={sheet.isOpen}
            onClose={sheet.close}
            isDestructive
            isDisabled={roster.data === undefined}
            confirmLabel={hasRefunds ? `Cancel and refund ${formatCents(refundCents)}` : 'Cancel dinner'}
            cancelLabel="Keep the dinner"
            action={cancellation}
            onConfirm={cancelDinner}>
            <QueryView query={roster} skeleton={<RowsSkeleton rowCount={2} />}>
                {renderRefunds}
            </QueryView>
        </ConfirmSheet>
    );
}
