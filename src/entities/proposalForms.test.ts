import {createDinnerFormSchema, createTermsFormSchema} from './proposalForms';

const NOW = Date.parse('2027-01-11T12:00:00-05:00');

it.each([
    ['2027-03-14', '02:30', 'The clocks skip that time. Choose another.'],
    ['2027-01-11', '11:00', 'Choose a time in the future, within the next year.'],
    ['', '19:00', 'Choose a date.'],
])('refuses a dinner on %j at %s', (date, time, message) => {
    const {error} = createDinnerFormSchema(NOW).safeParse({title: 'Supper', note: '', date, time});

    expect(error?.issues).toMatchObject([{message}]);
});

it.each([
    ['85', '1,020.01', 'The deposit can’t be more than the $1,020 total.'],
    ['85', '0', 'Enter an amount above $0.'],
    ['8.555', '250', 'Enter a dollar amount, like 85 or 85.50.'],
])('refuses the price %s with the deposit %s', (pricePerSeatCents, depositCents, message) => {
    const {error} = createTermsFormSchema(false).safeParse({pricePerSeatCents, depositCents, guestCount: 12});

    expect(error?.issues).toMatchObject([{message}]);
});

it('makes the deposit of a prepaid dinner the whole total', () => {
    const terms = createTermsFormSchema(true).parse({pricePerSeatCents: '$85.50', depositCents: '', guestCount: 2});

    expect(terms).toEqual({pricePerSeatCents: 8550, guestCount: 2, depositCents: 17_100});
});
