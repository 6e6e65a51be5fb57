import {findTownCenter} from './townCenter';

it.each([
    ['Providence', 'RI', {latitude: 41.83, longitude: -71.42}],
    [' BOSTON ', 'MA', {latitude: 42.35, longitude: -71.06}],
    ['Boston', 'RI', null],
    ['Atlantis', 'MA', null],
] as const)('locates %j, %s at %j', (city, state, expectedCenter) => {
    expect(findTownCenter({city, state})).toEqual(expectedCenter);
});

it.each([
    ['Foxborough', 'Foxboro'],
    ['Dartmouth', 'North Dartmouth'],
    ['Bourne', 'Buzzards Bay'],
])('locates %s at the postal town %s', (city, postalTown) => {
    expect(findTownCenter({city, state: 'MA'})).toEqual(findTownCenter({city: postalTown, state: 'MA'}) ?? 'unknown');
});
