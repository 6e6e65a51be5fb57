import path from 'node:path';
import type {BuildOptions} from 'esbuild';
import {dependencies} from '../functions/package.json';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** The functions' own dependencies are installed at deployment; the app code that they share is inlined. */
export function createFunctionsBuildOptions(entryPath: string, outputPath: string): BuildOptions {
    return {
        absWorkingDir: PROJECT_DIRECTORY,
        entryPoints: [entryPath],
        outfile: outputPath,
        bundle: true,
        platform: 'node',
        target: 'node20',
        format: 'cjs',
        sourcemap: true,
        external: Object.keys(dependencies),
    };
}
