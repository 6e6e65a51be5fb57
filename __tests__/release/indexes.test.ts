import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {deriveIndex, formatIndex, isQueryIndexed, matchesIndex} from '../support/indexMatching';
import {listFirestoreQueries, type LocatedQuery} from '../support/listFirestoreQueries';
import {readIndexes} from '../support/readIndexes';
import {SourceAnalyzer} from '../support/SourceAnalyzer';

// The emulator runs any query without an index, so only this file catches one that production would refuse.
describe('firestore.indexes.json', () => {
    const config = readIndexes();
    let queries: LocatedQuery[];
    beforeAll(() => {
        queries = listFirestoreQueries(new SourceAnalyzer(['src', 'functions/src', 'admin']));
    });

    it('has an index for every query', () => {
        const unindexedQueries = queries.filter(query => !isQueryIndexed(query, config));

        expect(unindexedQueries.map(query => `${query.location}: ${formatIndex(deriveIndex(query))}`)).toEqual([]);
    });

    it('has no composite index that no query uses', () => {
        const unusedIndexes = config.indexes.filter(index => !queries.some(query => matchesIndex(query, index)));

        expect(unusedIndexes.map(formatIndex)).toEqual([]);
    });

    it('declares each index and each override once', () => {
        const names = [
            ...config.indexes.map(formatIndex),
            ...config.fieldOverrides.map(({collectionGroup, fieldPath}) => `${collectionGroup}.${fieldPath}`),
        ];

        expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
    });

    it.each([
        ['images', 'full'],
        ['images', 'thumbnail'],
        ['events', 'holds'],
        ['events', 'menu'],
        ['menus', 'courses'],
        ['proposals', 'menu'],
        ['recipes', 'lines'],
        ['scans', 'lines'],
        ['messages', 'body'],
    ])('exempts the large field %s.%s from indexing', (collectionGroup, fieldPath) => {
        expect(config.fieldOverrides).toContainEqual({collectionGroup, fieldPath, indexes: []});
    });
});

describe('the query analysis', () => {
    function analyzeCode(code: string) {
        const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'queries-'));
        try {
            fs.writeFileSync(path.join(directory, 'queries.ts'), code);
            return listFirestoreQueries(new SourceAnalyzer([directory]));
        } finally {
            fs.rmSync(directory, {recursive: true});
        }
    }

    it('lists each variant of a query with an optional filter', () => {
        const queries = analyzeCode(
            `query(collection(db, 'events'), ...(state ? [where('state', '==', state)] : []), orderBy('at', 'desc'));`,
        );

        expect(queries.map(deriveIndex).map(formatIndex)).toEqual([
            'COLLECTION events (state ASCENDING, at DESCENDING)',
            'COLLECTION events (at DESCENDING)',
        ]);
    });

    it.each([
        ['an equality and a range', `db.collection('events').where('state', '==', 'RI').where('at', '>', 0)`],
        ['a filtered sum', `db.collection('payments').where('kind', '==', 'charge').aggregate({total: sum('cents')})`],
        ['a collection group', `db.collectionGroup('messages').where('senderId', '==', 'dana')`],
    ])('requires a declared index for %s', (_, code) => {
        const [query] = analyzeCode(code);

        expect(isQueryIndexed(query!, {indexes: [], fieldOverrides: []})).toBe(false);
    });

    it.each([
        ['field', `db.collection('events').where(readField(), '==', 1)`],
        ['collection', `readCollection().where('state', '==', 'RI')`],
        ['disjunction', `query(collection(db, 'events'), or(where('a', '==', 1), where('b', '==', 2)))`],
    ])('throws on an unresolved %s', (_, code) => {
        expect(() => analyzeCode(code)).toThrow('Cannot resolve');
    });
});
