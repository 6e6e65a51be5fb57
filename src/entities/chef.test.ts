import {createSearch} from '../utils/createSearch';
import {CHEF_SEARCH_KEYS, createKitchenPage, formatAverageRating, listValidCertifications} from './chef';
import {createApplicant} from './user';

describe('chef search', () => {
    const chefs = [
        {name: 'Inês Medeiros', cuisines: ['Portuguese', 'Seafood'], town: 'Providence'},
        {name: 'Theo Marchand', cuisines: ['French', 'Seafood'], town: 'Salem'},
        {name: '赵美琳', cuisines: ['Sichuan'], town: 'Quincy'},
    ].map(fields => ({...createKitchenPage(createApplicant('chef', 0)), ...fields}));
    const searchChefs = createSearch(chefs, CHEF_SEARCH_KEYS);

    it.each([
        ['ines', ['Inês Medeiros']],
        ['THÉO', ['Theo Marchand']],
        ['portugese', ['Inês Medeiros']],
        ['quin', ['赵美琳']],
        ['美琳', ['赵美琳']],
        ['seafood salem', ['Theo Marchand']],
        ['icelandic', []],
        ['(', []],
        ['  ', ['Inês Medeiros', 'Theo Marchand', '赵美琳']],
    ])('matches %j to %j', (text, expectedNames) => {
        expect(searchChefs(text).map(chef => chef.name)).toEqual(expectedNames);
    });
});

it.each([
    [0, 0, null],
    [14, 3, '4.7'],
    [5, 1, '5.0'],
])('formats ratingSum=%i over reviewCount=%i as %j', (ratingSum, reviewCount, expected) => {
    expect(formatAverageRating({ratingSum, reviewCount})).toBe(expected);
});

describe('listValidCertifications', () => {
    const listPermitExpiries = (...expiryDates: (string | null)[]) =>
        listValidCertifications(
            {certifications: expiryDates.map(expiresOn => ({type: 'foodPermit', expiresOn}))},
            Date.parse('2027-01-11T12:00:00-05:00'),
        ).map(({expiresOn}) => expiresOn);

    it('omits an expired certification', () => {
        expect(listPermitExpiries('2027-01-10')).toEqual([]);
    });

    it('lists a renewed certification once, with the later date', () => {
        expect(listPermitExpiries('2028-02-01', '2027-02-01')).toEqual(['2028-02-01']);
    });
});
