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

function readConfigFile(filePath: string): IndexConfig {
    return {indexes: [], fieldOverrides: [], ...JSON.parse(fs.readFileSync(filePath, 'utf8'))};
}

export function readIndexes(): IndexConfig {
    const config = readConfigFile(path.join(PROJECT_DIRECTORY, 'firestore.indexes.json'));
    const directory = path.join(PROJECT_DIRECTORY, 'rules');
    const fragments = (fs.existsSync(directory) ? fs.readdirSync(directory) : [])
        .filter(name => name.endsWith('.indexes.json'))
        .map(name => readConfigFile(path.join(directory, name)));
    const fragmentIndexes = new Map(
        fragments.flatMap(({indexes}) => indexes).map(index => [JSON.stringify(index), index]),
    );
    return {
        indexes: [...config.indexes, ...fragmentIndexes.values()],
        fieldOverrides: [config, ...fragments].flatMap(({fieldOverrides}) => fieldOverrides),
    };
}
