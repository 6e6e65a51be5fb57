import {useState, type ReactElement} from 'react';
import {ValueRow} from '../../src/components/AmountRow';
import {Button} from '../../src/components/Button';
import {Card, Divider} from '../../src/components/Card';
import {ListRow} from '../../src/components/ListRow';
import {RadioCard} from '../../src/components/SelectionRows';
import {Sheet} from '../../src/components/Sheet';
import {Column} from '../../src/components/Stack';
import type {BillingPlan} from '../../src/entities/chefPlan';
import {formatCents} from '../../src/utils/formatMoney';
import type {OverlayProps} from './presentOverlay';

export type StoreOutcome = 'renews' | 'lapses' | 'failed' | 'cancelled';

const TEST_ACCOUNTS: {outcome: StoreOutcome; title: string; subtitle: string}[] = [
    {outcome: 'renews', title: 'Approve and renew', subtitle: 'Test account · stays subscribed'},
    {outcome: 'lapses', title: 'Approve, then cancel', subtitle: 'Test account · ends after one period'},
    {outcome: 'failed', title: 'Decline', subtitle: 'Test account · payment fails'},
];

export function FakeStoreSheet({request: plan, onFinish}: OverlayProps<BillingPlan, StoreOutcome>): ReactElement {
    const [outcome, setOutcome] = useState<StoreOutcome>('renews');
    const price = `${formatCents(plan.priceCents)} a ${plan.period}`;
    return (
        <Sheet
            title="Confirm subscription"
            isOpen
            onClose={() => onFinish('cancelled')}
            footer={<Button icon="lock-outline" label="Confirm with store" onPress={() => onFinish(outcome)} />}>
            <Card gap={8}>
                <ListRow isCompact icon="chef-hat" tone="positive" title="Chef Pro" subtitle="Tableleaf" />
                <Divider />
                {plan.trialDayCount > 0 && <ValueRow label={`First ${plan.trialDayCount} days`} value="Free" />}
                <ValueRow label={plan.trialDayCount > 0 ? 'Then' : 'Starting today'} value={price} />
            </Card>
            <Column gap={8} role="radiogroup">
                {TEST_ACCOUNTS.map(account => (
                    <RadioCard
                        key={account.outcome}
                        title={account.title}
                        subtitle={account.subtitle}
                        isSelected={account.outcome === outcome}
                        onPress={() => setOutcome(account.outcome)}
                    />
                ))}
            </Column>
        </Sheet>
    );
}
