import {findSimilarDish} from './findSimilarDish';

const DISHES = [
    {name: 'Grilled sardines', notes: 'Charred lemon'},
    {name: 'Lemon and almond cake', notes: 'Olive oil'},
    {name: 'Roasted carrots', notes: 'Cumin'},
];

it.each([
    ['Orange almond cakes', 'Lemon and almond cake'],
    ['Sardines on toast', 'Grilled sardines'],
    ['Roasted duck', undefined],
    ['The', undefined],
])('finds for %j the dish %j', (name, expectedName) => {
    expect(findSimilarDish({name, notes: ''}, DISHES)?.name).toBe(expectedName);
});
