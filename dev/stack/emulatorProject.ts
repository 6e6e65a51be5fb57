import fs from 'node:fs';
import path from 'node:path';
import {build, type BuildOptions} from 'esbuild';
import {createFunctionsBuildOptions, PROJECT_DIRECTORY} from '../../scripts/buildFunctions';
import {getPorts, LOOPBACK_HOST} from '../environment';
import {readRules} from './readRules';

/** The Functions emulator does not reload from a directory whose name starts with a dot. */
export function getStackDirectory(portOffset: number): string {
    return path.join(PROJECT_DIRECTORY, 'tmp', `stack-${portOffset}`);
}

export function createDevBuildOptions(portOffset: number): BuildOptions {
    return {
        ...createFunctionsBuildOptions(
            'dev/functions/index.ts',
            path.join(getStackDirectory(portOffset), 'functions/index.js'),
        ),
        define: {'process.env.PORT_OFFSET': JSON.stringify(String(portOffset))},
    };
}

/** Returns whether the file changed. An unchanged file is left alone, because the emulators reload on each write. */
function writeIfChanged(filePath: string, content: string): boolean {
    if (fs.existsSync(filePath) && fs.readFileSync(filePath, 'utf8') === content) {
        return false;
    }
    fs.mkdirSync(path.dirname(filePath), {recursive: true});
    fs.writeFileSync(filePath, content);
    return true;
}

/** Writes a Firebase project whose functions are the development entry point. Returns whether those changed. */
export async function writeEmulatorProject(portOffset: number): Promise<boolean> {
    const directory = getStackDirectory(portOffset);
    const ports = getPorts(portOffset);
    const toAddress = (port: number): object => ({host: LOOPBACK_HOST, port});
    const config = {
        firestore: {rules: 'firestore.rules'},
        functions: {source: 'functions', runtime: 'nodejs20'},
        emulators: {
            auth: toAddress(ports.auth),
            firestore: {...toAddress(ports.firestore), websocketPort: ports.firestoreWebSocket},
            functions: toAddress(ports.functions),
            hub: toAddress(ports.hub),
            logging: toAddress(ports.logging),
            eventarc: toAddress(ports.eventarc),
            tasks: toAddress(ports.tasks),
            ui: {enabled: false},
            singleProjectMode: false,
        },
    };
    const manifest = {main: 'index.js', dependencies: {'firebase-admin': '*', 'firebase-functions': '*'}};
    writeIfChanged(path.join(directory, 'firebase.json'), JSON.stringify(config));
    writeIfChanged(path.join(directory, 'firestore.rules'), readRules());
    writeIfChanged(path.join(directory, 'functions/package.json'), JSON.stringify(manifest));
    const {outputFiles} = await build({...createDevBuildOptions(portOffset), write: false});
    return outputFiles.map(file => writeIfChanged(file.path, file.text)).includes(true);
}
