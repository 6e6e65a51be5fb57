import {useState, type ReactElement} from 'react';
import {AmountRow} from '../../components/AmountRow';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {TextField} from '../../components/form/TextField';
import {QueryView} from '../../components/QueryView';
import {RowsSkeleton} from '../../components/Skeleton';
import {MAX_CHEF_NOTE_LENGTH} from '../../entities/callables/mealPrep';
import {getRefundCents, type MealPrepOrder} from '../../entities/mealPrepOrder';
import type {Subscription} from '../../entities/subscription';
import {useCallable} from '../../hooks/useAction';
import type {Disclosure} from '../../hooks/useDisclosure';
import {useQuery} from '../../hooks/useQuery';
import {createRefundableOrdersQuery} from '../../services/mealPrep/orderQueries';
import {formatMonthDay} from '../../utils/formatDate';
import {formatCents} from '../../utils/formatMoney';
import {getFirstName} from '../../utils/formatText';

interface ChefSheetProps {
    subscription: Subscription;
    /** The component stays mounted while the sheet is closed, which keeps the typed note. */
    sheet: Disclosure;
}

function NoteField({name, value, onChange}: {name: string; value: string; onChange(note: string): void}): ReactElement {
    return (
        <TextField
            label={`A note for ${name} (optional)`}
            multiline
            maxLength={MAX_CHEF_NOTE_LENGTH}
            value={value}
            onChangeText={onChange}
        />
    );
}

export function DeclineSheet({subscription, sheet: {isOpen, close: onClose}}: ChefSheetProps): ReactElement {
    const decline = useCallable('declineSubscription');
    const [note, setNote] = useState('');
    const name = getFirstName(subscription.guestName);
    return (
        <ConfirmSheet
            isOpen={isOpen}
            title={`Decline ${name}’s request?`}
            message="We’ll let them know. They haven’t been charged."
            onClose={onClose}
            isDestructive
            confirmLabel="Decline request"
            action={decline}
            onConfirm={async () => (await decline.run({subscriptionId: subscription.id, note})) && onClose()}>
            <NoteField name={name} value={note} onChange={setNote} />
        </ConfirmSheet>
    );
}

export function EndSubscriptionSheet({subscription, sheet: {isOpen, close: onClose}}: ChefSheetProps): ReactElement {
    const end = useCallable('endSubscription');
    const refundableOrders = useQuery(isOpen ? createRefundableOrdersQuery(subscription.id) : null);
    const [note, setNote] = useState('');
    const name = getFirstName(subscription.guestName);
    const refundCents = getRefundCents(refundableOrders.data ?? []);
    return (
        <ConfirmSheet
            isOpen={isOpen}
            title={`End ${name}’s subscription?`}
            message="It ends right away. Paid orders you haven’t cooked yet are refunded from your earnings."
            onClose={onClose}
            isDestructive
            isDisabled={!refundableOrders.data}
            confirmLabel={refundCents > 0 ? `End and refund ${formatCents(refundCents)}` : 'End subscription'}
            action={end}
            onConfirm={async () => (await end.run({subscriptionId: subscription.id, note})) && onClose()}>
            <QueryView query={refundableOrders} skeleton={<RowsSkeleton rowCount={1} />}>
                {() => <AmountRow isTotal label={`Refund to ${name}`} cents={refundCents} />}
            </QueryView>
            <NoteField name={name} value={note} onChange={setNote} />
        </ConfirmSheet>
    );
}

export function CancelOrderSheet({order, onClose}: {order: MealPrepOrder; onClose(): void}): ReactElement {
    const cancel = useCallable('cancelMealOrder');
    const name = getFirstName(order.guestName);
    const refundCents = getRefundCents([order]);
    return (
        <ConfirmSheet
            isOpen
            title={`Cancel the ${formatMonthDay(order.deliveryDate)} order?`}
            message={`We’ll tell ${name}, who won’t pay for that week. The other weeks stay as they are.`}
            onClose={onClose}
            isDestructive
            confirmLabel={refundCents > 0 ? `Cancel and refund ${formatCents(refundCents)}` : 'Cancel this order'}
            cancelLabel="Keep the order"
            action={cancel}
            onConfirm={async () =>
                (await cancel.run({subscriptionId: order.subscriptionId, orderId: order.id})) && onClose()
            }>
            <AmountRow isTotal label={`Refund to ${name}`} cents={refundCents} />
        </ConfirmSheet>
    );
}
