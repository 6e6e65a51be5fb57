import {useState, type ReactElement} from 'react';
import {DividedList} from '../../components/Card';
import {SearchField} from '../../components/form/TextField';
import {ListRow} from '../../components/ListRow';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {findIngredientByName, type Ingredient} from '../../entities/ingredient';
import {useIngredientSearch} from '../../hooks/usePantry';
import {formatUnitCost} from '../../utils/formatAmount';

const MAX_RESULT_COUNT = 20;

interface IngredientSearchProps {
    pantry: Ingredient[];
    onSelect(ingredient: Ingredient): void;
    /** Receives the search text, which may be empty. */
    onCreate(name: string): void;
}

/** The content of a sheet that picks an ingredient from the pantry or starts a new one. */
export function IngredientSearch({pantry, onSelect, onCreate}: IngredientSearchProps): ReactElement {
    const [searchText, setSearchText] = useState('');
    const results = useIngredientSearch(pantry, searchText);
    const name = searchText.trim();
    return (
        <Column gap={8}>
            <SearchField label="Search your pantry" value={searchText} onChangeText={setSearchText} />
            <DividedList>
                {!findIngredientByName(pantry, name) && (
                    <ListRow
                        icon="plus"
                        tone="positive"
                        title={name ? `Create “${name}”` : 'New ingredient'}
                        onPress={() => onCreate(name)}
                    />
                )}
                {results.slice(0, MAX_RESULT_COUNT).map(ingredient => (
                    <ListRow
                        key={ingredient.id}
                        title={ingredient.name}
                        trailing={<Text variant="secondary">{formatUnitCost(ingredient)}</Text>}
                        onPress={() => onSelect(ingredient)}
                    />
                ))}
            </DividedList>
            {results.length > MAX_RESULT_COUNT && (
                <Text variant="secondary" align="center">
                    {`Search to find the other ${results.length - MAX_RESULT_COUNT}.`}
                </Text>
            )}
        </Column>
    );
}
