import type {ReactElement} from 'react';
import {RadioCard} from '../../../components/SelectionRows';
import {Column} from '../../../components/Stack';
import type {FundingPlan} from '../../../entities/proposal';

interface FundingPlanFieldProps {
    value: FundingPlan;
    /** Inside 72 hours only `hostPays` can be chosen. */
    isLate: boolean;
    descriptions: Record<FundingPlan, string>;
    onChange(value: FundingPlan): void;
}

export function FundingPlanField({value, isLate, descriptions, onChange}: FundingPlanFieldProps): ReactElement {
    return (
        <Column gap={10} role="radiogroup">
            <RadioCard
                icon="gift-outline"
                title="Host pays"
                subtitle={descriptions.hostPays}
                isSelected={value === 'hostPays'}
                onPress={() => onChange('hostPays')}
            />
            <RadioCard
                icon="account-multiple-outline"
                title="Guests split"
                subtitle={isLate ? 'Not available less than 72 hours ahead.' : descriptions.split}
                isSelected={value === 'split'}
                isDisabled={isLate}
                onPress={() => onChange('split')}
            />
        </Column>
    );
}
