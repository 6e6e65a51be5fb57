import {summarizeErrors} from './summarizeErrors';

const FIELD_NAMES = {title: 'title', priceText: 'price'};

it('names the invalid fields in the order of the form', () => {
    expect(summarizeErrors({priceText: 'Too low', title: 'Too long'}, FIELD_NAMES)).toBe('Check the title and price.');
});

it('returns null if no field has an error', () => {
    expect(summarizeErrors({title: undefined}, FIELD_NAMES)).toBeNull();
});
