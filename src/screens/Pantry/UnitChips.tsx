import type {ReactElement} from 'react';
import {SingleSelectChips} from '../../components/Chip';
import {Field} from '../../components/form/Field';
import {PURCHASE_UNITS, type PurchaseUnit} from '../../entities/unit';
import {formatUnit} from '../../utils/formatAmount';

const OPTIONS = PURCHASE_UNITS.map(unit => ({value: unit, label: formatUnit(unit)}));

interface UnitChipsProps {
    label: string;
    value: PurchaseUnit;
    error?: string | null;
    onChange(unit: PurchaseUnit): void;
}

/** Picks a purchase unit in place, so that it also works inside a sheet. */
export function UnitChips({label, value, error, onChange}: UnitChipsProps): ReactElement {
    return (
        <Field label={label} error={error}>
            <SingleSelectChips options={OPTIONS} value={value} onChange={onChange} />
        </Field>
    );
}
