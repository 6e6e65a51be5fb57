import {buildSync} from 'esbuild';
import {createFunctionsBuildOptions} from './buildFunctions';

buildSync(createFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'));
