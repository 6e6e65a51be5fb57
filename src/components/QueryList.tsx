import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback, useEffect, useState, type ComponentType, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {QueryResult} from '../hooks/useQuery';
import {useIsOnline} from '../hooks/useSession';
import {SCREEN_PADDING} from '../styles/tokens';
import {Divider} from './Card';
import {Notice} from './Notice';
import {QueryView} from './QueryView';
import {Spinner} from './Spinner';

const SLOW_FETCH_MS = 800;
const EMPTY_HEIGHT_RATIO = 0.52;

interface QueryListProps<Item> {
    /** Supplies the state, paging and refresh. */
    query: QueryResult<unknown>;
    /** Usually `query.data`, or rows derived from it. */
    items: Item[] | undefined;
    renderItem(item: Item): ReactElement;
    /** Distinguishes differently shaped rows, such as section titles, for recycling. */
    getItemType?(item: Item): string;
    separator?: 'divider' | 'small' | 'large' | 'none';
    header?: ReactElement | null;
    footer?: ReactElement | null;
    empty: ReactElement;
    skeleton?: ReactElement;
}

const SEPARATORS: Record<string, ComponentType | undefined> = {
    divider: Divider,
    small: () => <View style={styles.smallGap} />,
    large: () => <View style={styles.largeGap} />,
};

/** Says that cached rows are showing while the server is slow or failing. */
function StaleIndicator({query}: {query: QueryResult<unknown>}): ReactElement | null {
    const isOnline = useIsOnline();
    const [isSlow, setIsSlow] = useState(false);
    useEffect(() => {
        const timeout = setTimeout(() => setIsSlow(query.isFetching), query.isFetching ? SLOW_FETCH_MS : 0);
        return () => clearTimeout(timeout);
    }, [query.isFetching]);

    if (!isOnline || query.data === undefined || !(query.error || isSlow)) {
        return null;
    }
    return (
        <View style={styles.status}>
            {query.error ? (
                <Notice
                    tone="warning"
                    message="We couldn’t refresh this, so it may be out of date."
                    action={{label: 'Try again', onPress: query.refresh}}
                />
            ) : (
                <Spinner label="Refreshing" />
            )}
        </View>
    );
}

/** A paged FlashList with pull to refresh and every state of its query. Put it in `<Screen isScrollable={false}>`. */
export function QueryList<Item extends {id: string}>({
    query,
    items,
    renderItem,
    getItemType,
    separator = 'divider',
    header,
    footer,
    empty,
    skeleton,
}: QueryListProps<Item>): ReactElement {
    const insets = useSafeAreaInsets();
    const isOnline = useIsOnline();
    const emptyHeight = useWindowDimensions().height * EMPTY_HEIGHT_RATIO;
    const [wasPulled, setWasPulled] = useState(false);
    const renderRow = useCallback(({item}: ListRenderItemInfo<Item>) => renderItem(item), [renderItem]);
    useEffect(() => setWasPulled(pulled => pulled && query.isFetching), [query.isFetching]);

    function refreshList(): void {
        setWasPulled(true);
        query.refresh();
    }

    return (
        <FlashList
            data={items}
            keyExtractor={getItemId}
            renderItem={renderRow}
            getItemType={getItemType}
            ItemSeparatorComponent={SEPARATORS[separator]}
            ListHeaderComponent={
                <>
                    {!wasPulled && <StaleIndicator query={query} />}
                    {header}
                </>
            }
            ListEmptyComponent={
                <View style={[styles.empty, {minHeight: emptyHeight}]}>
                    <QueryView query={query} skeleton={skeleton}>
                        {() => empty}
                    </QueryView>
                </View>
            }
            ListFooterComponent={
                query.hasMore && isOnline ? (
                    <View style={styles.status}>
                        <Spinner />
                    </View>
                ) : (
                    footer
                )
            }
            onEndReached={query.loadMore}
            onEndReachedThreshold={1}
            refreshing={wasPulled && isOnline}
            onRefresh={refreshList}
            maintainVisibleContentPosition={{disabled: true}}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[styles.content, {paddingBottom: 24 + insets.bottom}]}
        />
    );
}

function getItemId(item: {id: string}): string {
    return item.id;
}

const styles = StyleSheet.create({
    content: {paddingTop: 8, paddingHorizontal: SCREEN_PADDING},
    smallGap: {height: 12},
    largeGap: {height: 24},
    status: {paddingVertical: 12},
    empty: {paddingTop: 8},
});
