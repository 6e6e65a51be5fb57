import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './buildFunctions';

export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
export const APP_PLATFORMS = ['ios', 'android'] as const;
export type AppPlatform = (typeof APP_PLATFORMS)[number];

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

export interface AppBundle {
    sourceMapPath: string;
    bytecodeSize: number;
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
    const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
    const compilerPath = path.join(packageDirectory, 'hermesc', HERMES_COMPILERS[process.platform] ?? '');
    execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath], {
        stdio: 'inherit',
    });
}

/** Builds the release bundle of `platform` and its Hermes bytecode, with the commands that Xcode and Gradle run. */
export function buildAppBundle(platform: AppPlatform): AppBundle {
    const outputDirectory = path.join(BUILD_DIRECTORY, platform);
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = path.join(outputDirectory, 'index.hbc');
    fs.rmSync(outputDirectory, {recursive: true, force: true});
    fs.mkdirSync(outputDirectory, {recursive: true});

    const options = {
        platform,
        'entry-file': path.join(PROJECT_DIRECTORY, 'index.js'),
        dev: 'false',
        minify: 'false',
        'bundle-output': bundlePath,
        'sourcemap-output': sourceMapPath,
        'assets-dest': outputDirectory,
    };
    const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export:embed', ...optionArguments], {
        cwd: PROJECT_DIRECTORY,
        env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
        stdio: 'inherit',
    });
    compileBytecode(bundlePath, bytecodePath);
    return {sourceMapPath, bytecodeSize: fs.statSync(bytecodePath).size};
}

export function formatMegabytes(byteCount: number): string {
    return `${(byteCount / 1e6).toFixed(2)} MB`;
}
