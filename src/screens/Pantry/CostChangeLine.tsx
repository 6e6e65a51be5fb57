import type {ReactElement} from 'react';
import {Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import type {CostChange} from '../../entities/pantryChange';
import {getCostChangePercent} from '../../entities/receiptReview';
import {formatUnitCost} from '../../utils/formatAmount';
import {formatCents} from '../../utils/formatMoney';

function CostChangeTag({change}: {change: CostChange}): ReactElement | null {
    const percent = getCostChangePercent(change);
    if (change.isNew) {
        return <Tag label="New" />;
    }
    if (!percent) {
        return change.previousCostCents === change.unitCostCents ? <Tag tone="neutral" label="Same" /> : null;
    }
    return percent > 0 ? <Tag tone="warning" label={`Up ${percent}%`} /> : <Tag label={`Down ${-percent}%`} />;
}

/** "$4.49 → $4.99/lb", with the size of the change. */
export function CostChangeLine({change}: {change: CostChange}): ReactElement {
    const {previousCostCents, unitCostCents} = change;
    const hasChanged = previousCostCents !== null && previousCostCents !== unitCostCents;
    return (
        <Row wrap gap={6}>
            {hasChanged && <Text variant="secondary">{`${formatCents(previousCostCents)} →`}</Text>}
            <Text variant="secondaryLabel">{formatUnitCost(change)}</Text>
            <CostChangeTag change={change} />
        </Row>
    );
}
