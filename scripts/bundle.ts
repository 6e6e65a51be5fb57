import fs from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';
import {APP_PLATFORMS, BUILD_DIRECTORY, buildAppBundle, formatMegabytes} from './buildAppBundle';
import {createFunctionsBuildOptions, PROJECT_DIRECTORY} from './buildFunctions';
import {findDevSources} from './findDevSources';

function reportBundle(name: string, sourceMapPath: string, byteCount: number): void {
    const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')) as {sources: string[]};
    const devSources = findDevSources(sources, PROJECT_DIRECTORY);
    if (devSources.length > 0) {
        console.error(`${name} contains development files: ${devSources.join(', ')}`);
        process.exitCode = 1;
    } else {
        console.log(`${name}: ${formatMegabytes(byteCount)}, ${sources.length} modules, none from dev/`);
    }
}

const functionsPath = path.join(BUILD_DIRECTORY, 'functions', 'index.js');
buildSync(createFunctionsBuildOptions('functions/src/index.ts', functionsPath));
reportBundle('The functions bundle', `${functionsPath}.map`, fs.statSync(functionsPath).size);

for (const platform of APP_PLATFORMS) {
    const {sourceMapPath, bytecodeSize} = buildAppBundle(platform);
    reportBundle(`The ${platform} bytecode`, sourceMapPath, bytecodeSize);
}
