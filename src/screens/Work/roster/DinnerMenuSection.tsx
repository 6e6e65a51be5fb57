import {useState, type ReactElement} from 'react';
import {DividedList} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {ListRow} from '../../../components/ListRow';
import {MenuCard} from '../../../components/MenuCard';
import {MenuPickerSheet} from '../../../components/MenuPickerSheet';
import {Section} from '../../../components/Section';
import {canSwapMenu, isChefDraft, isDinnerEditable} from '../../../entities/dinner';
import {getEventCutoff, type DinnerEvent} from '../../../entities/event';
import type {Menu} from '../../../entities/menu';
import {useCallable} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useNavigation} from '../../../hooks/useNavigation';
import {useNow} from '../../../hooks/useNow';
import {formatDeadline} from '../../../utils/formatDate';
import {formatMenuSize} from '../../../utils/formatMenu';
import {AddedAllergensNotice} from '../AddedAllergensNotice';

function SwapMenuRow({event}: {event: DinnerEvent}): ReactElement {
    const navigation = useNavigation();
    const picker = useDisclosure();
    const [selectedMenu, setSelectedMenu] = useState<Menu | null>(null);
    const swap = useCallable('swapEventMenu');
    const hasDeadline = event.menu !== null && !isChefDraft(event);

    function selectMenu(menu: Menu): void {
        swap.clearError();
        setSelectedMenu(menu);
    }

    async function confirmSwap(): Promise<void> {
        if (selectedMenu && (await swap.run({eventId: event.id, menuId: selectedMenu.id}))) {
            setSelectedMenu(null);
            navigation.showToast(`The menu is now ${selectedMenu.title}.`, 'positive');
        }
    }

    const consequences = [
        event.menu && `It replaces ${event.menu.title} and your edits to it.`,
        event.seatsSold > 0 && 'Your guests are told.',
        'The price stays the same.',
    ];
    return (
        <>
            <ListRow
                icon="swap-horizontal"
                title={event.menu ? 'Swap the menu' : 'Attach a menu'}
                subtitle={
                    hasDeadline
                        ? `Until ${formatDeadline(getEventCutoff(event.startsAt))}`
                        : 'Choose one from your library'
                }
                onPress={picker.open}
            />
            <MenuPickerSheet
                isOpen={picker.isOpen}
                onClose={picker.close}
                includesDrafts={event.visibility === 'private'}
                selectedMenuId={event.menuId}
                onSelect={selectMenu}
            />
            {selectedMenu && (
                <ConfirmSheet
                    title={`Serve ${selectedMenu.title}?`}
                    message={consequences.filter(Boolean).join(' ')}
                    isOpen
                    onClose={() => setSelectedMenu(null)}
                    confirmLabel="Use this menu"
                    action={swap}
                    onConfirm={confirmSwap}>
                    <AddedAllergensNotice event={event} menu={selectedMenu} />
                    <MenuCard menu={selectedMenu} />
                </ConfirmSheet>
            )}
        </>
    );
}

function MenuActions({event}: {event: DinnerEvent}): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const {id: eventId, menu} = event;
    return (
        <DividedList isCard>
            <ListRow
                icon="silverware-fork-knife"
                title={menu ? 'Edit dishes' : 'Build a menu'}
                subtitle="For this dinner only"
                onPress={() => navigation.open('Work/EventMenu', {eventId})}
            />
            {canSwapMenu(event, now) ? (
                <SwapMenuRow event={event} />
            ) : (
                <ListRow icon="lock-outline" title="Swapping is closed" subtitle="It ends 72 hours before the dinner" />
            )}
            {menu && (
                <ListRow
                    icon="basket-outline"
                    title="Shopping list"
                    subtitle="Scaled to your guest count"
                    onPress={() => navigation.open('Pantry/ShoppingList', {eventId})}
                />
            )}
        </DividedList>
    );
}

/** The dinner's own menu, below the ways to change it and shop for it while the dinner is editable. */
export function DinnerMenuSection({event}: {event: DinnerEvent}): ReactElement {
    const {menu} = event;
    return (
        <>
            {isDinnerEditable(event, useNow()) && <MenuActions event={event} />}
            <Section
                title={menu?.title ?? 'The menu'}
                description={menu ? formatMenuSize(menu) : 'No menu is attached.'}>
                {menu && <MenuCard menu={menu} />}
            </Section>
        </>
    );
}
