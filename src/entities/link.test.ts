import {parseLink} from './link';

it.each(['event/abc', 'tableleaf://event/abc', 'https://example.com/open/event/abc/?utm_source=mail'])(
    'parses %j',
    link => {
        expect(parseLink(link)).toEqual({kind: 'event', id: 'abc'});
    },
);

it.each(['', 'tableleaf://event', 'tableleaf://users/abc', 'tableleaf://event/..', 'tableleaf://event/a%2Fb'])(
    'refuses %j',
    link => {
        expect(parseLink(link)).toBeNull();
    },
);
