import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {RowsSkeleton} from '../../components/Skeleton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {indexById} from '../../entities/ingredient';
import {MAX_LINES_PER_DISH, type IngredientLine} from '../../entities/recipe';
import {calculateCostCents} from '../../entities/shoppingList';
import {usePantry} from '../../hooks/usePantry';
import {formatAmount} from '../../utils/formatAmount';
import {formatCents} from '../../utils/formatMoney';
import {formatCount} from '../../utils/formatText';
import {IngredientLineSheet} from './IngredientLineSheet';

interface IngredientLinesFieldProps {
    value: IngredientLine[];
    onChange(lines: IngredientLine[]): void;
    /** The number of servings that the amounts are for. */
    baseServings?: number;
}

/** Edits the ingredient lines of one dish. It opens a sheet, so it must not be rendered inside one. */
export function IngredientLinesField({value, onChange, baseServings}: IngredientLinesFieldProps): ReactElement {
    const {data: pantry, error, refresh} = usePantry();
    // `value.length` stands for a new line.
    const [editedIndex, setEditedIndex] = useState<number | null>(null);
    const amountHint = `For ${baseServings ? formatCount(baseServings, 'serving') : 'the menu’s base servings'}.`;

    if (!pantry) {
        return (
            <Section title="Ingredients">
                {error ? (
                    <Notice
                        tone="warning"
                        message="Your pantry didn’t load."
                        action={{label: 'Try again', onPress: refresh}}
                    />
                ) : (
                    <RowsSkeleton rowCount={1} />
                )}
            </Section>
        );
    }

    const ingredientsById = indexById(pantry);
    const rows = value.flatMap((line, index) => {
        const ingredient = ingredientsById.get(line.ingredientId);
        return ingredient ? [{line, index, ingredient, costCents: calculateCostCents(line, ingredient)}] : [];
    });

    function saveLine(index: number, line: IngredientLine): void {
        onChange([...value.slice(0, index), line, ...value.slice(index + 1)]);
        setEditedIndex(null);
    }

    return (
        <Section title="Ingredients" description={`${amountHint} Only you see ingredients and costs.`}>
            {rows.length > 0 && (
                <DividedList isCard>
                    {rows.map(({line, index, ingredient, costCents}) => (
                        <Row key={index} gap={4}>
                            <Column fill>
                                <ListRow
                                    title={ingredient.name}
                                    subtitle={formatAmount(line)}
                                    trailing={
                                        <Text variant="secondary">
                                            {costCents === null ? 'No cost' : formatCents(costCents)}
                                        </Text>
                                    }
                                    onPress={() => setEditedIndex(index)}
                                />
                            </Column>
                            <IconButton
                                icon="minus-circle-outline"
                                color="onSurfaceVariant"
                                label={`Remove ${ingredient.name}`}
                                onPress={() => onChange(value.filter(other => other !== line))}
                            />
                        </Row>
                    ))}
                </DividedList>
            )}
            {value.length < MAX_LINES_PER_DISH ? (
                <Button
                    variant="secondary"
                    icon="plus"
                    label="Add ingredient"
                    onPress={() => setEditedIndex(value.length)}
                />
            ) : (
                <Notice message={`A dish can have up to ${MAX_LINES_PER_DISH} ingredients.`} />
            )}
            {editedIndex !== null && (
                <IngredientLineSheet
                    pantry={pantry}
                    line={value[editedIndex] ?? null}
                    amountHint={amountHint}
                    onSave={line => saveLine(editedIndex, line)}
                    onClose={() => setEditedIndex(null)}
                />
            )}
        </Section>
    );
}
