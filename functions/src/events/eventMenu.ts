import {isDeepStrictEqual} from 'node:util';
import type {Allergen} from '../../../src/entities/allergies';
import {canSwapMenu} from '../../../src/entities/dinner';
import {AppError} from '../../../src/entities/errors';
import type {DinnerEvent} from '../../../src/entities/event';
import {findAddedAllergens, type MenuContent} from '../../../src/entities/menu';
import {listBuyerIds} from '../../../src/entities/roster';
import {formatAllergenList} from '../../../src/utils/formatMenu';
import {getFirstName} from '../../../src/utils/formatText';
import {getEvents, getVenues} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {handleProposalMenuChange} from '../proposals/eventHooks';
import {assertMenuComplete, copyMenuToEvent} from './copyMenuToEvent';
import {assertEditable, assertNoVenueAddress, listMenuTexts, requireOwnEvent} from './guards';
import {setMenuRecipe} from './setMenuRecipe';
import {listPaidTickets, notifyGuests} from './ticketHolders';

/** `baseServings` only scales the chef's ingredient lines. */
function differsForGuests(previous: MenuContent | null, current: MenuContent): boolean {
    return !isDeepStrictEqual({...previous, baseServings: current.baseServings}, current);
}

async function notifyOfMenuChange(transaction: Transaction, event: DinnerEvent, added: Allergen[]): Promise<void> {
    const change = `${getFirstName(event.chefName)} changed the menu for ${event.title}.`;
    const buyerIds = listBuyerIds(await listPaidTickets(transaction, event.id));
    if (added.length === 0) {
        // A host, who reads the venue, gets the proposal's own notification.
        const venue = await transaction.get(getVenues(transaction).doc(event.id));
        const guestIds = buyerIds.filter(buyerId => !venue?.readerIds.includes(buyerId));
        notifyGuests(transaction, event, guestIds, {
            topic: 'chefUpdates',
            title: 'The menu changed',
            body: change,
        });
        return;
    }
    const nextStep = event.proposalId
        ? 'Check the dishes against your allergies.'
        : 'If that doesn’t work for you, you can refund your ticket until the dinner starts.';
    // The topic differs so that a member who muted chef updates still hears about an allergen.
    notifyGuests(transaction, event, buyerIds, {
        topic: 'tickets',
        title: `The menu now includes ${formatAllergenList(added)}`,
        body: `${change} ${nextStep}`,
    });
}

async function replaceMenu(
    transaction: Transaction,
    event: DinnerEvent,
    changes: {menu: MenuContent; menuId: string | null},
): Promise<void> {
    await assertNoVenueAddress(transaction, event, listMenuTexts(changes.menu));
    const addedAllergens = event.status === 'published' ? findAddedAllergens(event.menu, changes.menu) : [];
    const updated = await transaction.update(getEvents(transaction).doc(event.id), {
        ...changes,
        allergenAddedAt: addedAllergens.length > 0 ? transaction.now : event.allergenAddedAt,
    });
    if (!differsForGuests(event.menu, changes.menu)) {
        return;
    }
    await notifyOfMenuChange(transaction, updated, addedAllergens);
    if (event.proposalId) {
        await handleProposalMenuChange(transaction, updated);
    }
}

/** Replaces the menu and the recipe of the editable `event` with copies of the library menu `menuId`. */
export async function swapMenu(transaction: Transaction, event: DinnerEvent, menuId: string): Promise<void> {
    if (!canSwapMenu(event, transaction.now)) {
        throw new AppError('menu-swap-closed', `eventId=${event.id} is past its cutoff`);
    }
    const selection = {chefId: event.chefId, menuId, requiresPublished: event.visibility === 'public'};
    await replaceMenu(transaction, event, await copyMenuToEvent(transaction, {...selection, eventId: event.id}));
}

export const swapEventMenu: CallableHandler<'swapEventMenu'> = (context, {eventId, menuId}) =>
    runTransaction(context, eventId, async transaction => {
        const event = await requireOwnEvent(transaction, context, eventId);
        assertEditable(event, transaction.now);
        await swapMenu(transaction, event, menuId);
        return {};
    });

export const saveEventMenu: CallableHandler<'saveEventMenu'> = (context, {eventId, menu, lines}) =>
    runTransaction(context, eventId, async transaction => {
        const event = await requireOwnEvent(transaction, context, eventId);
        assertEditable(event, transaction.now);
        assertMenuComplete(menu);
        await setMenuRecipe(transaction, menu, {id: eventId, chefId: event.chefId, lines});
        await replaceMenu(transaction, event, {menu, menuId: event.menuId});
        return {};
    });
