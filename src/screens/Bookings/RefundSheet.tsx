import type {ReactElement} from 'react';
import {AmountRow, ValueRow} from '../../components/AmountRow';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {Column} from '../../components/Stack';
import type {CallableOutput} from '../../entities/callables';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {formatCents} from '../../utils/formatMoney';
import {formatList} from '../../utils/formatText';

export type RefundPreview = CallableOutput<'previewTicketRefund'>;

interface RefundSheetProps {
    ticketId: string;
    preview: RefundPreview;
    onClose(): void;
}

export function RefundSheet({ticketId, preview, onClose}: RefundSheetProps): ReactElement {
    const {showToast} = useNavigation();
    const refund = useCallable('refundTicket');
    const {refundCents, seatCount, friendNames} = preview;

    async function confirmRefund(): Promise<void> {
        if (await refund.run({ticketId})) {
            onClose();
            showToast(refundCents > 0 ? 'Your refund is on its way.' : 'Your ticket is cancelled.', 'positive');
        }
    }

    return (
        <ConfirmSheet
            isOpen
            onClose={onClose}
            title={seatCount === 1 ? 'Give up this seat?' : 'Give up these seats?'}
            message="The whole ticket is cancelled, and someone else may take your place."
            isDestructive
            confirmLabel={refundCents > 0 ? `Refund ${formatCents(refundCents)}` : 'Cancel ticket'}
            cancelLabel="Keep my ticket"
            action={refund}
            onConfirm={confirmRefund}>
            <Notice
                tone="warning"
                icon="account-multiple-outline"
                message={
                    friendNames.length > 0
                        ? `This also refunds ${formatList(friendNames)}, who can’t come without you.`
                        : null
                }
            />
            <Column gap={8}>
                <ValueRow label="Seats" value={String(seatCount)} />
                {refundCents > 0 && <AmountRow isTotal label="Back to your card" cents={refundCents} />}
            </Column>
        </ConfirmSheet>
    );
}
