import type {ReactElement} from 'react';
import {isMenuComplete, type Menu} from '../entities/menu';
import {useNavigation} from '../hooks/useNavigation';
import {useQuery} from '../hooks/useQuery';
import {createMenuLibraryQuery, createOwnPublishedMenusQuery} from '../services/menus';
import {formatMenuSize} from '../utils/formatMenu';
import {formatPrice} from '../utils/formatMoney';
import {joinDetails} from '../utils/formatText';
import {Button} from './Button';
import {DividedList} from './Card';
import {CoverThumbnail} from './CoverImage';
import {EmptyState} from './EmptyState';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {QueryView} from './QueryView';
import {Sheet} from './Sheet';
import {RowsSkeleton} from './Skeleton';

interface MenuChoicesProps {
    /** Also offers complete menus that are not published, which only a private dinner may use. */
    includesDrafts?: boolean;
    selectedMenuId?: string | null;
    onSelect(menu: Menu): void;
}

function MenuChoices({includesDrafts, selectedMenuId, onSelect}: MenuChoicesProps): ReactElement {
    const query = useQuery(includesDrafts ? createMenuLibraryQuery() : createOwnPublishedMenusQuery());
    const renderMenu = (menu: Menu): ReactElement => (
        <ListRow
            key={menu.id}
            leading={<CoverThumbnail cover={menu.cover} size={56} />}
            title={menu.title}
            subtitle={joinDetails(
                !menu.published && 'Draft',
                formatMenuSize(menu),
                menu.pricePerSeatCents > 0 && formatPrice(menu.pricePerSeatCents),
            )}
            trailing={menu.id === selectedMenuId ? <Icon name="check-circle" color="primary" /> : undefined}
            onPress={() => onSelect(menu)}
        />
    );
    return (
        <>
            <QueryView query={query} skeleton={<RowsSkeleton rowCount={3} />}>
                {menus =>
                    menus.some(isMenuComplete) || query.hasMore ? (
                        <DividedList>{menus.filter(isMenuComplete).map(renderMenu)}</DividedList>
                    ) : (
                        <EmptyState
                            illustration="menu"
                            title={includesDrafts ? 'No finished menus yet.' : 'No published menus yet.'}
                            message="Build one now and reuse it for any dinner."
                        />
                    )
                }
            </QueryView>
            {query.hasMore && <Button variant="text" label="Show more menus" onPress={query.loadMore} />}
        </>
    );
}

/** Picks one of the signed-in chef's menus, or opens the Menu Builder for a new one. Closes before `onSelect`. */
export function MenuPickerSheet({
    isOpen,
    onClose,
    onSelect,
    ...choices
}: MenuChoicesProps & {isOpen: boolean; onClose(): void}): ReactElement {
    const navigation = useNavigation();

    function selectMenu(menu: Menu): void {
        onClose();
        onSelect(menu);
    }

    function openBuilder(): void {
        onClose();
        navigation.open('Work/MenuBuilder', {onSaved: onSelect, requiresPublishing: !choices.includesDrafts});
    }

    return (
        <Sheet
            title="Choose a menu"
            isOpen={isOpen}
            onClose={onClose}
            footer={<Button variant="secondary" icon="plus" label="Build a new menu" onPress={openBuilder} />}>
            <MenuChoices {...choices} onSelect={selectMenu} />
        </Sheet>
    );
}
