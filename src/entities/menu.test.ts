import type {Allergen} from './allergies';
import {findAddedAllergens, type MenuContent} from './menu';

type AllergensByDish = Record<string, Allergen[]>;

function createMenu(allergensByDish: AllergensByDish): MenuContent {
    const dishes = Object.entries(allergensByDish).map(([id, allergens]) => ({id, name: id, notes: '', allergens}));
    return {title: 'Menu', diningStyles: [], baseServings: 4, courses: [{id: 'main', name: 'Main', dishes}]};
}

it.each<[string, AllergensByDish, Allergen[]]>([
    ['a new tag on a dish', {soup: ['sesame'], cake: ['milk']}, ['sesame']],
    ['a tag that only another dish had', {soup: ['milk'], cake: ['milk']}, ['milk']],
    ['a new dish with a new allergen', {soup: [], tart: ['eggs', 'milk']}, ['eggs']],
    ['a removed tag', {soup: [], cake: []}, []],
])('finds the added allergens for %s', (_, current, expected) => {
    expect(findAddedAllergens(createMenu({soup: [], cake: ['milk']}), createMenu(current))).toEqual(expected);
});
