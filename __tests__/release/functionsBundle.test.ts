import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';
import {FEATURES} from '../../functions/src/features';
import {createFunctionsBuildOptions, PROJECT_DIRECTORY} from '../../scripts/buildFunctions';

/** Inside the project, so that the bundle finds its dependencies. */
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'tmp', `functions-bundle-${process.pid}`);
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'index.js');

/** The Firebase CLI deploys each export that has an `__endpoint`. */
const LIST_ENDPOINTS_SCRIPT = `JSON.stringify(
    Object.entries(require(process.argv[1])).filter(([, value]) => value.__endpoint).map(([name]) => name),
)`;

let inputPaths: string[];

beforeAll(() => {
    const options = createFunctionsBuildOptions('functions/src/index.ts', BUNDLE_PATH);
    inputPaths = Object.keys(buildSync({...options, metafile: true}).metafile.inputs);
});
afterAll(() => fs.rmSync(OUTPUT_DIRECTORY, {recursive: true}));

it('loads without secrets and exports every callable, job, trigger and HTTP function under its own name', () => {
    const {callables, jobs, triggers, httpHandlers} = FEATURES;

    const output = execFileSync(process.execPath, ['--print', LIST_ENDPOINTS_SCRIPT, BUNDLE_PATH], {
        env: {GCLOUD_PROJECT: 'demo-bundle', METADATA_SERVER_DETECTION: 'none'},
        encoding: 'utf8',
    });

    expect(JSON.parse(output).sort()).toEqual([callables, jobs, triggers, httpHandlers].flatMap(Object.keys).sort());
});

it('contains no dev tooling', () => {
    expect(inputPaths.filter(inputPath => inputPath.startsWith('dev/'))).toEqual([]);
});
