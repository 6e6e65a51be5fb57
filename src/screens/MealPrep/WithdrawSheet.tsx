import type {ReactElement} from 'react';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useCallable} from '../../hooks/useAction';
import type {SubscriptionSheetProps} from './CancelSheet';

export function WithdrawSheet({subscription, onClose}: SubscriptionSheetProps): ReactElement {
    const withdraw = useCallable('withdrawSubscription');
    return (
        <ConfirmSheet
            isOpen
            title="Withdraw your request?"
            message="It ends right away, with no notice and no charge."
            onClose={onClose}
            isDestructive
            confirmLabel="Withdraw request"
            action={withdraw}
            onConfirm={async () => (await withdraw.run({subscriptionId: subscription.id})) && onClose()}
        />
    );
}
