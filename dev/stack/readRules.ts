import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../scripts/buildFunctions';

export function readRules(): string {
    const directory = path.join(PROJECT_DIRECTORY, 'rules');
    const fragments = fs
        .readdirSync(directory)
        .filter(name => name.endsWith('.rules'))
        .map(name => fs.readFileSync(path.join(directory, name), 'utf8'));
    return fs
        .readFileSync(path.join(PROJECT_DIRECTORY, 'firestore.rules'), 'utf8')
        .replace('// Feature rules', () => fragments.join('\n'));
}
