import {ALLERGENS, type Allergen} from './allergies';
import {findAllergenConflicts, type MenuContent} from './menu';
import type {Ticket} from './ticket';

/** Returns the person who sits down: the friend on a Bring a friend ticket, and otherwise the buyer. */
export function getGuestName(ticket: Ticket): string {
    return ticket.friendName ?? ticket.buyerName;
}

/** Orders tickets by buyer, with each buyer's friends after them. */
export function sortRoster(tickets: Ticket[]): Ticket[] {
    return [...tickets].sort(
        (first, second) =>
            first.buyerName.localeCompare(second.buyerName) ||
            first.buyerId.localeCompare(second.buyerId) ||
            Number(first.friendName !== null) - Number(second.friendName !== null) ||
            first.createdAt - second.createdAt,
    );
}

export function listBuyerIds(tickets: Ticket[]): string[] {
    return [...new Set(tickets.map(ticket => ticket.buyerId))];
}

export function sumSeats(tickets: Ticket[]): number {
    return tickets.reduce((sum, ticket) => sum + ticket.seats, 0);
}

export function sumAmountCents(tickets: Ticket[]): number {
    return tickets.reduce((sum, ticket) => sum + ticket.amountCents, 0);
}

export interface AllergenSummary {
    allergen: Allergen;
    guestNames: string[];
    /** The dishes tagged with `allergen`. An empty list does not mean that the menu is safe. */
    dishNames: string[];
}

/** Returns one entry for each allergen at the table, with those that conflict with `menu` first. */
export function summarizeAllergens(tickets: Ticket[], menu: MenuContent | null): AllergenSummary[] {
    const summaries = ALLERGENS.map(allergen => ({
        allergen,
        guestNames: tickets.filter(ticket => ticket.allergies.allergens.includes(allergen)).map(getGuestName),
        dishNames: menu ? findAllergenConflicts(menu, [allergen]).map(({dish}) => dish.name) : [],
    })).filter(summary => summary.guestNames.length > 0);
    return [
        ...summaries.filter(summary => summary.dishNames.length > 0),
        ...summaries.filter(summary => summary.dishNames.length === 0),
    ];
}
