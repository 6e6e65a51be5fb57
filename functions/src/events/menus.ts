import {AppError} from '../../../src/entities/errors';
import {MAX_MENU_TITLE_LENGTH, MENU_ID_PREFIX, type Menu} from '../../../src/entities/menu';
import {assertCertified, assertParty} from '../core/access';
import {getMenus} from '../core/collections';
import type {CallerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {copyRecipe, getRecipes} from '../pantry/recipes';
import {assertMenuComplete} from './copyMenuToEvent';
import {assertNewId, assertOwnCover} from './guards';
import {setMenuRecipe} from './setMenuRecipe';

const COPY_SUFFIX = ' (copy)';

/** Returns the caller's menu, or null if no menu has `menuId`. Throws for another chef's. */
async function findOwnMenu(transaction: Transaction, {user}: CallerContext, menuId: string): Promise<Menu | null> {
    const menu = await transaction.get(getMenus(transaction).doc(menuId));
    if (menu) {
        assertParty(user, menu.chefId);
    }
    return menu;
}

async function requireOwnMenu(transaction: Transaction, {user}: CallerContext, menuId: string): Promise<Menu> {
    const menu = await transaction.require(getMenus(transaction).doc(menuId));
    assertParty(user, menu.chefId);
    return menu;
}

function assertPublishable(menu: Menu): void {
    assertMenuComplete(menu);
    if (menu.pricePerSeatCents === 0) {
        throw new AppError('menu-price-missing', `menuId=${menu.id} has pricePerSeatCents=0`);
    }
}

export const saveMenu: CallableHandler<'saveMenu'> = async (context, {menuId, menu, lines, ...terms}) => {
    const chefId = context.user.id;
    await assertOwnCover(context, terms.cover);
    return runTransaction(context, chefId, async transaction => {
        const existing = await findOwnMenu(transaction, context, menuId);
        if (!existing) {
            assertNewId(menuId, MENU_ID_PREFIX);
        }
        const published = existing?.published ?? false;
        const saved: Menu = {...menu, ...terms, id: menuId, chefId, published, updatedAt: transaction.now};
        if (published) {
            assertPublishable(saved);
        }
        transaction.set(getMenus(transaction).doc(menuId), saved);
        await setMenuRecipe(transaction, menu, {id: menuId, chefId, lines});
        return saved;
    });
};

export const publishMenu: CallableHandler<'publishMenu'> = (context, {menuId}) =>
    runTransaction(context, context.user.id, async transaction => {
        const menu = await requireOwnMenu(transaction, context, menuId);
        assertCertified(context.user, 4, transaction.now);
        assertPublishable(menu);
        return transaction.update(getMenus(transaction).doc(menuId), {published: true, updatedAt: transaction.now});
    });

export const unpublishMenu: CallableHandler<'unpublishMenu'> = (context, {menuId}) =>
    runTransaction(context, context.user.id, async transaction => {
        await requireOwnMenu(transaction, context, menuId);
        return transaction.update(getMenus(transaction).doc(menuId), {published: false});
    });

export const duplicateMenu: CallableHandler<'duplicateMenu'> = (context, {menuId, copyId}) =>
    runTransaction(context, context.user.id, async transaction => {
        assertNewId(copyId, MENU_ID_PREFIX);
        const source = await requireOwnMenu(transaction, context, menuId);
        const earlierCopy = await findOwnMenu(transaction, context, copyId);
        if (earlierCopy) {
            return earlierCopy;
        }
        const fitsSuffix = source.title.length + COPY_SUFFIX.length <= MAX_MENU_TITLE_LENGTH;
        const title = fitsSuffix ? source.title + COPY_SUFFIX : source.title;
        const copy: Menu = {...source, id: copyId, title, published: false, updatedAt: transaction.now};
        transaction.set(getMenus(transaction).doc(copyId), copy);
        await copyRecipe(transaction, menuId, copyId);
        return copy;
    });

/** Dinners and proposals keep their own copies of the menu. */
export const deleteMenu: CallableHandler<'deleteMenu'> = (context, {menuId}) =>
    runTransaction(context, context.user.id, async transaction => {
        if (await findOwnMenu(transaction, context, menuId)) {
            transaction.delete(getMenus(transaction).doc(menuId));
            transaction.delete(getRecipes(transaction).doc(menuId));
        }
        return {};
    });
