import {useState, type ReactElement} from 'react';
import {AmountRow} from '../../../components/AmountRow';
import {Divider} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {TextField} from '../../../components/form/TextField';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Column} from '../../../components/Stack';
import {
    calculateBookingCancellation,
    canCancelBooking,
    getOtherParty,
    getPartyName,
    type BookingCancellation,
} from '../../../entities/proposal';
import {useAction} from '../../../hooks/useAction';
import {useNavigation} from '../../../hooks/useNavigation';
import {useIsOnline} from '../../../hooks/useSession';
import {closeProposal} from '../../../services/proposals';
import {getFirstName} from '../../../utils/formatText';
import type {BookingView} from './bookingView';

/** Returns the name of the way in which `party` can end the booking now, or null if there is none. */
export function getCloseLabel({proposal, party, now}: BookingView): string | null {
    switch (proposal.status) {
        case 'requested':
            return party === 'host' ? 'Withdraw request' : 'Decline request';
        case 'sent':
            return party === 'host' ? 'Decline proposal' : 'Withdraw proposal';
        default:
            return canCancelBooking(proposal, party, now) ? 'Cancel booking' : null;
    }
}

function RefundPreview({proposal, party, amounts}: BookingView & {amounts: BookingCancellation}): ReactElement {
    const {guestRefundCents, hostRefundCents, hostChargeCents, retainedCents} = amounts;
    const hostLabel = party === 'host' ? 'you' : getFirstName(proposal.hostName);
    return (
        <Column gap={8}>
            {guestRefundCents > 0 && <AmountRow label="Refunded to guests" cents={guestRefundCents} />}
            {hostChargeCents > 0 ? (
                <AmountRow label="Charged to your card" cents={hostChargeCents} />
            ) : (
                <AmountRow label={`Refunded to ${hostLabel}`} cents={hostRefundCents} />
            )}
            <Divider />
            <AmountRow
                isTotal
                label={party === 'chef' ? 'You keep' : `${getFirstName(proposal.chefName)} keeps`}
                cents={retainedCents}
            />
        </Column>
    );
}

function describeOutcome({proposal}: BookingView, {retainedCents}: BookingCancellation): string {
    if (proposal.depositStatus === 'processing') {
        return 'The deposit is still with the bank. If it clears, it’s refunded in full.';
    }
    if (!proposal.depositPaid) {
        return 'Nothing has been paid, so nothing is charged. This can’t be undone.';
    }
    return retainedCents > 0
        ? 'The dinner is less than 72 hours away, so the chef keeps the deposit. We’ll tell the guests.'
        : 'Everyone gets a full refund, and we’ll tell the guests. This can’t be undone.';
}

/** Declines, withdraws or cancels, after showing every amount that will move. */
export function CloseBookingSheet({
    label,
    onClose,
    ...view
}: BookingView & {label: string; onClose(): void}): ReactElement {
    const {proposal, party, now} = view;
    const {showToast} = useNavigation();
    const otherName = getFirstName(getPartyName(proposal, getOtherParty(party)));
    const [reason, setReason] = useState('');
    const closure = useAction(closeProposal);
    const amounts = calculateBookingCancellation(proposal, party, now);

    async function submitClosure(): Promise<void> {
        if (await closure.run(proposal, {reason, expectedRetainedCents: amounts.retainedCents})) {
            onClose();
            showToast(`Done. We’ve told ${otherName}.`, 'positive');
        }
    }
    return (
        <ConfirmSheet
            isOpen
            isDestructive
            title={`${label}?`}
            message={describeOutcome(view, amounts)}
            confirmLabel={label}
            cancelLabel="Keep it"
            isDisabled={!useIsOnline()}
            action={closure}
            onConfirm={submitClosure}
            onClose={onClose}>
            <OfflineBanner detail="reconnect to continue" />
            {proposal.depositPaid && <RefundPreview {...view} amounts={amounts} />}
            <TextField
                label={`A note for ${otherName} (optional)`}
                maxLength={500}
                value={reason}
                onChangeText={setReason}
            />
        </ConfirmSheet>
    );
}
