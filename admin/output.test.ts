import {formatCsv, formatJson, formatText} from './output';

const getCsvRecord = (cell: string | number) => formatCsv(['name'], [[cell]]).split('\r\n')[1];

it.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['\t=1+1', '\\u0009=1+1'],
    ['Kim, "Dana"', '"Kim, ""Dana"""'],
    ['Inês', 'Inês'],
])('keeps the CSV cell %j as text', (cell, expected) => {
    expect(getCsvRecord(cell)).toBe(expected);
});

it('keeps a negative amount as a CSV number', () => {
    expect(getCsvRecord(-85.5)).toBe('-85.5');
});

it.each([
    ['an escape sequence', 'Dana\u001b[2J', 'Dana\\u001b[2J'],
    ['a carriage return', 'Dana\rKim', 'Dana\\u000dKim'],
    ['a bidirectional override', 'Dana\u202eKim', 'Dana\\u202eKim'],
])('escapes %s in a table', (_, name, expected) => {
    expect(formatText([{name}])).toContain(expected);
});

it('escapes the control characters that JSON allows, without changing the value', () => {
    const json = formatJson({name: 'Dana\u009b2J'});

    expect([json, JSON.parse(json)]).toEqual(['{"name":"Dana\\u009b2J"}', {name: 'Dana\u009b2J'}]);
});

it('shows cents as dollars and instants as Eastern time', () => {
    expect(formatText([{amountCents: 102000, createdAt: Date.parse('2027-01-12T00:30:00Z')}])).toContain(
        '$1,020.00 │ 2027-01-11 19:30',
    );
});
