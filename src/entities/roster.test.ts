import {SAMPLE_MENU} from '../../dev/seed/builders';
import type {Allergen} from './allergies';
import {getGuestName, sortRoster, summarizeAllergens} from './roster';
import type {Ticket} from './ticket';

function createTicket(buyerName: string, friendName: string | null, ...allergens: Allergen[]) {
    return {buyerId: buyerName, buyerName, friendName, createdAt: 0, allergies: {allergens, note: ''}} as Ticket;
}

it('lists each friend after the member who brings them', () => {
    const tickets = [createTicket('Sam', null), createTicket('Dana', 'Zoe'), createTicket('Dana', null)];

    expect(sortRoster(tickets).map(getGuestName)).toEqual(['Dana', 'Zoe', 'Sam']);
});

it('summarizes the allergens that conflict with the menu first', () => {
    const tickets = [createTicket('Dana', null, 'milk', 'treeNuts'), createTicket('Sam', 'Zoe', 'treeNuts')];

    expect(summarizeAllergens(tickets, SAMPLE_MENU)).toEqual([
        {allergen: 'treeNuts', guestNames: ['Dana', 'Zoe'], dishNames: ['Almond cake']},
        {allergen: 'milk', guestNames: ['Dana'], dishNames: []},
    ]);
});
