import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Chef} from '../entities/chef';
import {useChefSearch} from '../hooks/useChefSearch';
import {SCREEN_PADDING} from '../styles/tokens';
import {ChefCard} from './ChefCard';
import {ChefRow} from './ChefRow';
import {EmptyState} from './EmptyState';
import {SearchField} from './form/TextField';
import {QueryList} from './QueryList';
import {CardsSkeleton, RowsSkeleton} from './Skeleton';

interface ChefPickerListProps {
    layout?: 'rows' | 'cards';
    onSelect(chef: Chef): void;
}

function NoChefsState({hasSearch, onClearSearch}: {hasSearch: boolean; onClearSearch(): void}): ReactElement {
    return hasSearch ? (
        <EmptyState
            illustration="search"
            title="No chefs match that."
            message="Try a name, a cuisine or a town."
            action={{label: 'Show all chefs', onPress: onClearSearch}}
        />
    ) : (
        <EmptyState illustration="chef" title="No chefs yet." message="Chefs appear here as they join the club." />
    );
}

/** The searchable chef directory. Put it in `<Screen isScrollable={false}>`. */
export function ChefPickerList({layout = 'rows', onSelect}: ChefPickerListProps): ReactElement {
    const [searchText, setSearchText] = useState('');
    const {query, chefs} = useChefSearch(searchText);
    const isCardLayout = layout === 'cards';
    const ChefItem = isCardLayout ? ChefCard : ChefRow;
    const skeleton = isCardLayout ? <CardsSkeleton /> : <RowsSkeleton />;
    const empty = <NoChefsState hasSearch={searchText !== ''} onClearSearch={() => setSearchText('')} />;
    return (
        <>
            <View style={styles.search}>
                <SearchField label="Search name, cuisine or town" value={searchText} onChangeText={setSearchText} />
            </View>
            <QueryList
                query={query}
                items={chefs}
                renderItem={chef => <ChefItem chef={chef} onPress={() => onSelect(chef)} />}
                separator={isCardLayout ? 'large' : 'divider'}
                skeleton={skeleton}
                empty={query.hasMore && !query.error ? skeleton : empty}
            />
        </>
    );
}

const styles = StyleSheet.create({search: {paddingVertical: 8, paddingHorizontal: SCREEN_PADDING}});
