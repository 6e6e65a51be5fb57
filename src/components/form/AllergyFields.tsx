import type {ReactElement} from 'react';
import {ALLERGEN_LABELS, type Allergies} from '../../entities/allergies';
import {useDisclosure} from '../../hooks/useDisclosure';
import {Button} from '../Button';
import {Chip, MultiSelectChips, toOptions} from '../Chip';
import {Sheet} from '../Sheet';
import {Column, Row} from '../Stack';
import {Text} from '../Text';
import {TextField} from './TextField';

interface AllergyFieldsProps {
    value: Allergies;
    onChange(value: Allergies): void;
}

/** Every allergen, and the free text. */
export function AllergyFields({value, onChange}: AllergyFieldsProps): ReactElement {
    return (
        <Column gap={16}>
            <MultiSelectChips
                options={toOptions(ALLERGEN_LABELS)}
                value={value.allergens}
                onChange={allergens => onChange({...value, allergens})}
            />
            <TextField
                label="Anything else?"
                placeholder="Other allergies or dietary needs"
                multiline
                maxLength={300}
                value={value.note}
                onChangeText={note => onChange({...value, note})}
            />
        </Column>
    );
}

/** The chosen allergies only, with a button that opens the full list in a sheet. */
export function CompactAllergyFields({value, onChange}: AllergyFieldsProps): ReactElement {
    const sheet = useDisclosure();
    const removeAllergen = (removed: string): void =>
        onChange({...value, allergens: value.allergens.filter(allergen => allergen !== removed)});
    return (
        <Column gap={4}>
            <Row wrap style={CHIP_GAP}>
                {value.allergens.map(allergen => (
                    <Chip
                        key={allergen}
                        role="checkbox"
                        isSelected
                        label={ALLERGEN_LABELS[allergen]}
                        onPress={() => removeAllergen(allergen)}
                    />
                ))}
                <Chip
                    icon={value.note ? 'pencil-outline' : 'plus'}
                    label={value.note ? 'Edit' : 'Add'}
                    onPress={sheet.open}
                />
            </Row>
            {value.note ? <Text variant="secondary">{value.note}</Text> : null}
            <Sheet
                title="Allergies"
                isOpen={sheet.isOpen}
                onClose={sheet.close}
                footer={<Button label="Done" onPress={sheet.close} />}>
                <AllergyFields value={value} onChange={onChange} />
            </Sheet>
        </Column>
    );
}

const CHIP_GAP = {columnGap: 8};
