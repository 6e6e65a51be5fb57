import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../scripts/buildFunctions';

export interface IndexMode {
    order?: string;
    arrayConfig?: string;
}

export type IndexField = IndexMode & {fieldPath: string};

export interface CompositeIndex {
    collectionGroup: string;
    queryScope: string;
    fields: IndexField[];
}

export interface IndexConfig {
    indexes: CompositeIndex[];
    fieldOverrides: {collectionGroup: string; fieldPath: string; indexes: (IndexMode & {queryScope: string})[]}[];
}

export function readIndexes(): IndexConfig {
    const configs: Partial<IndexConfig>[] = fs
        .readdirSync(PROJECT_DIRECTORY)
        .flatMap(name => (name === 'rules' ? fs.readdirSync(path.join(PROJECT_DIRECTORY, name)) : []))
        .filter(name => name.endsWith('.indexes.json'))
        .map(name => `rules/${name}`)
        .concat('firestore.indexes.json')
        .map(name => JSON.parse(fs.readFileSync(path.join(PROJECT_DIRECTORY, name), 'utf8')));
    const indexes = configs.flatMap(config => config.indexes ?? []);
    return {
        indexes:
            configs.length > 1 ? [...new Map(indexes.map(index => [JSON.stringify(index), index])).values()] : indexes,
        fieldOverrides: configs.flatMap(config => config.fieldOverrides ?? []),
    };
}
