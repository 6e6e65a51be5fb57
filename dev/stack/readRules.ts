import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../scripts/buildFunctions';

export function readRules(): string {
    return fs.readFileSync(path.join(PROJECT_DIRECTORY, 'firestore.rules'), 'utf8');
}
