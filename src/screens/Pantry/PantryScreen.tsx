import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {SearchField} from '../../components/form/TextField';
import {IconButton} from '../../components/IconButton';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Ingredient} from '../../entities/ingredient';
import {useNavigation} from '../../hooks/useNavigation';
import {useIngredientSearch, usePantry} from '../../hooks/usePantry';
import {useBackInterceptor, useTopBarAction, useTopBarTitle} from '../../hooks/useTopBar';
import {SCREEN_PADDING} from '../../styles/tokens';
import {formatCount} from '../../utils/formatText';
import {DeleteIngredientsSheet} from './DeleteIngredientsSheet';
import {IngredientRow} from './IngredientRow';
import {PantryShortcuts} from './PantryShortcuts';

function toggleId(ids: ReadonlySet<string> | null, id: string): Set<string> {
    const toggledIds = new Set(ids);
    if (!toggledIds.delete(id)) {
        toggledIds.add(id);
    }
    return toggledIds;
}

export function PantryScreen(): ReactElement {
    const navigation = useNavigation();
    const pantry = usePantry();
    const [searchText, setSearchText] = useState('');
    const results = useIngredientSearch(pantry.data, searchText);
    // Null outside selection mode.
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
    const [ingredientsToDelete, setIngredientsToDelete] = useState<Ingredient[] | null>(null);

    const selected = pantry.data?.filter(({id}) => selectedIds?.has(id)) ?? [];
    const searchedName = searchText.trim();
    const areAllSelected = results.every(({id}) => selectedIds?.has(id));

    const endSelection = (): void => setSelectedIds(null);
    const addIngredient = (): void => navigation.open('Pantry/Ingredient', {initialName: searchedName});
    const openChangeLog = (): void => navigation.open('Pantry/ChangeLog');
    const toggleIngredient = useCallback((id: string) => setSelectedIds(ids => toggleId(ids, id)), []);
    const openIngredient = useCallback(
        (ingredientId: string) => navigation.open('Pantry/Ingredient', {ingredientId}),
        [navigation],
    );

    useTopBarTitle(selectedIds ? `${selected.length} selected` : 'Pantry');
    useTopBarAction(
        selectedIds
            ? {label: 'Done', onPress: endSelection}
            : {label: 'Add ingredient', icon: 'add', onPress: addIngredient},
    );
    useBackInterceptor(selectedIds && endSelection);

    function toggleAll(): void {
        setSelectedIds(new Set(areAllSelected ? [] : [...selected, ...results].map(({id}) => id)));
    }

    function finishDeletion(): void {
        setIngredientsToDelete(null);
        endSelection();
    }

    const searchBar = (
        <Column style={styles.search}>
            <SearchField label="Search ingredients" value={searchText} onChangeText={setSearchText} />
        </Column>
    );
    const listHeader = (
        <Column gap={16}>
            {!searchedName && <PantryShortcuts />}
            {results.length > 0 && (
                <Row gap={4}>
                    <Column fill>
                        <Text variant="heading" role="heading">
                            {formatCount(results.length, searchedName ? 'result' : 'item')}
                        </Text>
                    </Column>
                    {selectedIds ? (
                        <Chip label={areAllSelected ? 'Select none' : 'Select all'} onPress={toggleAll} />
                    ) : (
                        <>
                            <IconButton icon="history" label="Change log" onPress={openChangeLog} />
                            <Chip label="Select" onPress={() => setSelectedIds(new Set())} />
                        </>
                    )}
                </Row>
            )}
        </Column>
    );
    const emptyState = searchedName ? (
        <EmptyState
            illustration="search"
            title="Not in your pantry."
            action={{label: `Add “${searchedName}”`, onPress: addIngredient}}
        />
    ) : (
        <EmptyState
            illustration="basket"
            title="Stock your pantry."
            message="Add what you cook with, or scan a receipt, and we’ll work out what each dinner costs."
            action={{label: 'Add an ingredient', onPress: addIngredient}}
            secondaryAction={{label: 'Change log', onPress: openChangeLog}}
        />
    );
    const selectionBar =
        selected.length === 0 ? (
            <Button isDisabled label="Select ingredients to delete" onPress={endSelection} />
        ) : (
            <SubmitButton
                variant="destructive"
                icon="trash-can-outline"
                label={`Delete ${selected.length} selected`}
                onPress={() => setIngredientsToDelete(selected)}
            />
        );

    return (
        <Screen
            isScrollable={false}
            header={pantry.data?.length || searchText ? searchBar : null}
            footer={selectedIds && selectionBar}>
            <QueryList
                query={pantry}
                items={results}
                header={listHeader}
                empty={emptyState}
                renderItem={ingredient => (
                    <IngredientRow
                        ingredient={ingredient}
                        isSelected={selectedIds?.has(ingredient.id)}
                        onOpen={openIngredient}
                        onToggle={toggleIngredient}
                    />
                )}
            />
            {ingredientsToDelete && (
                <DeleteIngredientsSheet
                    ingredients={ingredientsToDelete}
                    onClose={() => setIngredientsToDelete(null)}
                    onDeleted={finishDeletion}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({search: {paddingHorizontal: SCREEN_PADDING, paddingVertical: 6}});
