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
    return JSON.parse(fs.readFileSync(path.join(PROJECT_DIRECTORY, 'firestore.indexes.json'), 'utf8'));
}
