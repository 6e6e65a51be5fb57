import {addressSchema, isServiceAreaAddress} from './address';

it.each([
    ['MA', '01001'],
    ['MA', '02790'],
    ['MA', '02139-4307'],
    ['RI', '02801'],
    ['RI', '02940'],
    ['ri', ' 02906 '],
])('serves %s %s', (state, zip) => {
    expect(isServiceAreaAddress({state, zip})).toBe(true);
});

it.each([
    ['MA', '02906'],
    ['RI', '02139'],
    ['NH', '03101'],
    ['MA', '00901'],
    ['MA', '2139'],
    ['CT', '02139'],
])('does not serve %s %s', (state, zip) => {
    expect(isServiceAreaAddress({state, zip})).toBe(false);
});

it('names the state of a ZIP code that disagrees with the chosen one', () => {
    const {error} = addressSchema.safeParse({line1: '1 Main St', city: 'Providence', state: 'MA', zip: '02906'});

    expect(error?.issues).toMatchObject([
        {path: ['zip'], message: 'That ZIP code is in Rhode Island. Check the state.'},
    ]);
});
