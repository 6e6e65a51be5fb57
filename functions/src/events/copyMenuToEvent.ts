import {AppError} from '../../../src/entities/errors';
import {isMenuComplete, toMenuContent, type Menu, type MenuContent} from '../../../src/entities/menu';
import {getMenus} from '../core/collections';
import type {Transaction} from '../core/Transaction';
import {copyRecipe} from '../pantry/recipes';

interface MenuSelection {
    chefId: string;
    menuId: string;
    /** True for a public dinner. A private one may use a complete draft. */
    requiresPublished: boolean;
}

export function assertMenuComplete(menu: MenuContent): void {
    if (!isMenuComplete(menu)) {
        throw new AppError('menu-incomplete', 'The menu has no diningStyles or no dishes');
    }
}

/** Returns the library menu `menuId`. Throws unless it belongs to `chefId` and can be shown to guests. */
export async function requireAttachableMenu(
    transaction: Transaction,
    {chefId, menuId, requiresPublished}: MenuSelection,
): Promise<Menu> {
    const menu = await transaction.require(getMenus(transaction).doc(menuId));
    if (menu.chefId !== chefId) {
        throw new AppError('not-allowed', `menuId=${menuId} does not belong to chefId=${chefId}`);
    }
    assertMenuComplete(menu);
    if (requiresPublished && !menu.published) {
        throw new AppError('menu-unpublished', `menuId=${menuId} is not published`);
    }
    return menu;
}

/** Gives `eventId` its own copy of the menu's recipe, and returns the fields for the caller to store on the event. */
export async function copyMenuToEvent(
    transaction: Transaction,
    {eventId, ...selection}: MenuSelection & {eventId: string},
): Promise<{menuId: string; menu: MenuContent}> {
    const menu = await requireAttachableMenu(transaction, selection);
    await copyRecipe(transaction, menu.id, eventId);
    return {menuId: menu.id, menu: toMenuContent(menu)};
}
