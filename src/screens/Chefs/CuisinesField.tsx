import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {MultiSelectChips} from '../../components/Chip';
import {Field} from '../../components/form/Field';
import {TextField} from '../../components/form/TextField';
import {Column} from '../../components/Stack';
import {MAX_CUISINE_COUNT, MAX_CUISINE_LENGTH} from '../../entities/chef';

const SUGGESTED_CUISINES = ['New England', 'Seafood', 'Italian', 'Portuguese', 'Mexican', 'Caribbean', 'Vegetarian'];

interface CuisinesFieldProps {
    value: string[];
    error?: string;
    onChange(cuisines: string[]): void;
}

/** Chips for the chef's cuisines and some suggestions, and a field that adds any other. */
export function CuisinesField({value, error, onChange}: CuisinesFieldProps): ReactElement {
    // A deselected cuisine keeps its chip, so it can be selected again.
    const [cuisines, setCuisines] = useState(() => [...new Set([...value, ...SUGGESTED_CUISINES])]);
    const [text, setText] = useState('');
    const typedCuisine = text.trim();

    function addTypedCuisine(): void {
        if (!typedCuisine) {
            return;
        }
        const cuisine = cuisines.find(known => known.toLowerCase() === typedCuisine.toLowerCase()) ?? typedCuisine;
        setCuisines([...new Set([...cuisines, cuisine])]);
        onChange([...new Set([...value, cuisine])]);
        setText('');
    }
    return (
        <Column gap={12}>
            <Field label="Cuisines" hint={`Choose up to ${MAX_CUISINE_COUNT}. Members search by these.`} error={error}>
                <MultiSelectChips
                    options={cuisines.map(cuisine => ({value: cuisine, label: cuisine}))}
                    value={value}
                    onChange={onChange}
                />
            </Field>
            <TextField
                label="Another cuisine"
                autoCapitalize="words"
                returnKeyType="done"
                maxLength={MAX_CUISINE_LENGTH}
                value={text}
                onChangeText={setText}
                onSubmitEditing={addTypedCuisine}
                trailing={
                    typedCuisine ? <Button isCompact variant="text" label="Add" onPress={addTypedCuisine} /> : null
                }
            />
        </Column>
    );
}
