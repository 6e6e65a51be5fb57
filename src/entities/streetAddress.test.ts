import {containsStreetAddress} from './streetAddress';

it.each([
    ['Come to 48 Transit Street', '48 Transit Street', true],
    ['come to 48 TRANSIT st.', '48 Transit Street', true],
    ['48,\nTransit', '48 Transit Street', true],
    ['12 N. Main', '12 North Main Street', true],
    ['48 Transit', 'Apt 2, 48 Transit Street', true],
    ['7 OBrien Way', '7 O’Brien Way', true],
    ['Meet at the old mill', 'The Old Mill', true],
    ['Just off Transit Street', '48 Transit Street', false],
    ['148 Transit riders', '48 Transit Street', false],
    ['Brined for 48 hours', '48 Transit Street', false],
    ['', '!!!', false],
])('for the text %j and line1 %j returns %s', (text, line1, expected) => {
    expect(containsStreetAddress(text, line1)).toBe(expected);
});
