import {buildShoppingList} from '../entities/shoppingList';
import {formatShoppingList, getShoppingSections} from './formatShoppingList';

it('formats a list by aisle, with checked items and an incomplete total', () => {
    const dish = {id: 'cake', name: 'Cake', notes: '', allergens: []};
    const list = buildShoppingList({
        menu: {
            title: 'Tea',
            diningStyles: [],
            baseServings: 4,
            courses: [{id: 'sweet', name: 'Sweet', dishes: [dish]}],
        },
        lines: {
            cake: [
                {ingredientId: 'butter', qty: 24, unit: 'oz'},
                {ingredientId: 'yuzu', qty: 2, unit: 'each'},
            ],
        },
        ingredients: [
            {id: 'butter', name: 'Butter', unit: 'lb', unitCostCents: 400, updatedAt: 0},
            {id: 'yuzu', name: 'Yuzu', unit: 'each', unitCostCents: null, updatedAt: 0},
        ],
        guestCount: 4,
    });
    const sections = getShoppingSections(list.items, {aisles: {butter: 'dairy'}, suggestions: []});

    expect(formatShoppingList({heading: 'Tea', list, sections, checkedIds: ['butter']})).toBe(
        'Tea\n\nDairy & eggs\n☑ Butter: 1.5 lb ($6.00)\n\nOther\n☐ Yuzu: 2 each\n\nTotal: $6.00 (incomplete)',
    );
});
