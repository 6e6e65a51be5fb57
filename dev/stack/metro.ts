import fs from 'node:fs';
import type {IncomingMessage, ServerResponse} from 'node:http';
import path from 'node:path';
import {createDevServerMiddleware} from '@react-native-community/cli-server-api';
import {loadConfig, mergeConfig, runServer} from 'metro';
import {PROJECT_DIRECTORY} from '../../scripts/buildFunctions';
import {LOOPBACK_HOST} from '../environment';
import {assertPortsFree} from './prerequisites';
import type {Cleanup} from './runScript';

const PAGES: Record<string, string> = {'/': 'dev/preview/panel.html', '/phone': 'dev/preview/phone.html'};

export const PHONE_BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true&lazy=false';

function servePages(request: IncomingMessage, response: ServerResponse, next: () => void): void {
    const {pathname} = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    const pagePath = PAGES[pathname];
    if (pagePath) {
        response.setHeader('content-type', 'text/html; charset=utf-8');
        response.end(fs.readFileSync(path.join(PROJECT_DIRECTORY, pagePath)));
    } else {
        next();
    }
}

/** Serves the phone bundles and the browser preview, and builds the preview once. Returns the preview's address. */
export async function startMetro(port: number, addCleanup: (cleanup: Cleanup) => void): Promise<string> {
    await assertPortsFree({metro: port});
    const config = mergeConfig(await loadConfig({cwd: PROJECT_DIRECTORY}), {
        server: {port},
        reporter: {update: () => undefined},
        resolver: {
            platforms: ['ios', 'android', 'web'],
            resolveRequest: (context, moduleName, platform) =>
                platform === 'web'
                    ? context.resolveRequest(
                          {...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main']},
                          moduleName === 'react-native' ? 'react-native-web' : moduleName,
                          platform,
                      )
                    : context.resolveRequest(context, moduleName, platform),
        },
    });
    const {middleware, websocketEndpoints} = createDevServerMiddleware({host: LOOPBACK_HOST, port, watchFolders: []});
    const {httpServer} = await runServer(config, {
        host: LOOPBACK_HOST,
        websocketEndpoints,
        unstable_extraMiddleware: [servePages, middleware],
    });
    addCleanup(() => httpServer.close());

    const previewUrl = `http://${LOOPBACK_HOST}:${port}`;
    const response = await fetch(previewUrl + PHONE_BUNDLE_PATH);
    const body = await response.text();
    if (!response.ok) {
        console.error(`The preview does not build: ${body.slice(0, 2000)}`);
    }
    return previewUrl;
}

/** Returns `PREVIEW_URL`, the address of a running preview server, or starts one. */
export async function ensurePreview(port: number, addCleanup: (cleanup: Cleanup) => void): Promise<string> {
    return process.env.PREVIEW_URL ?? startMetro(port, addCleanup);
}
