import {useState, type ReactElement} from 'react';
import {Button} from '../../src/components/Button';
import {Notice} from '../../src/components/Notice';
import {RadioCard} from '../../src/components/SelectionRows';
import {Sheet} from '../../src/components/Sheet';
import {Column} from '../../src/components/Stack';
import {Text} from '../../src/components/Text';
import type {Navigator} from '../../src/platform/Navigator';
import type {PaymentSheet, PaymentSheetRequest} from '../../src/platform/PaymentSheet';
import type {Backend} from '../../src/services/backend';
import {formatCents} from '../../src/utils/formatMoney';
import {sendDevCommand, type SheetOutcome} from '../devCommands';
import {createOverlayPresenter, type OverlayProps} from './presentOverlay';

const TEST_CARDS: {outcome: SheetOutcome; title: string; subtitle: string}[] = [
    {outcome: 'approve', title: 'Visa •••• 4242', subtitle: 'Test card · approved'},
    {outcome: 'decline', title: 'Mastercard •••• 0002', subtitle: 'Test card · declined'},
    {outcome: 'process', title: 'Visa •••• 3220', subtitle: 'Test card · slow bank'},
];

type SheetRequest = PaymentSheetRequest & {functionsUrl: string};

function FakePaymentSheet({request, onFinish}: OverlayProps<SheetRequest, 'submitted' | 'cancelled'>): ReactElement {
    const {clientSecret, description, amountCents, functionsUrl} = request;
    const [outcome, setOutcome] = useState<SheetOutcome>('approve');
    const [status, setStatus] = useState<'idle' | 'submitting' | 'failed'>('idle');

    function submitCard(): void {
        setStatus('submitting');
        sendDevCommand(functionsUrl, 'completePaymentSheet', {clientSecret, outcome}).then(
            () => onFinish('submitted'),
            () => setStatus('failed'),
        );
    }

    const footer = (
        <>
            <Notice tone="error" message={status === 'failed' ? 'We couldn’t reach the bank. Try again.' : null} />
            <Button
                icon="lock-outline"
                label={amountCents === null ? 'Save card' : `Confirm ${formatCents(amountCents)}`}
                isLoading={status === 'submitting'}
                onPress={submitCard}
            />
        </>
    );
    return (
        <Sheet title="Pay with card" isOpen onClose={() => onFinish('cancelled')} footer={footer}>
            <Text color="onSurfaceVariant">{description}</Text>
            <Column gap={8} role="radiogroup">
                {TEST_CARDS.map(card => (
                    <RadioCard
                        key={card.outcome}
                        icon="credit-card-outline"
                        title={card.title}
                        subtitle={card.subtitle}
                        isSelected={card.outcome === outcome}
                        onPress={() => setOutcome(card.outcome)}
                    />
                ))}
            </Column>
        </Sheet>
    );
}

export function createFakePaymentSheet(navigator: Navigator, backend: Backend): PaymentSheet {
    const presentSheet = createOverlayPresenter(navigator, 'Dev/PaymentSheet', FakePaymentSheet);
    return {present: request => presentSheet({...request, functionsUrl: backend.httpBaseUrl})};
}
