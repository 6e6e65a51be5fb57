import {parseLink} from '../entities/link';
import type {Destination, Unsubscribe} from '../platform/Navigator';
import type {Client} from '../services/client';
import {clearPendingLink, readPendingLink, writePendingLink} from '../services/pendingLink';
import type {Tone} from '../styles/colors';
import {getRootName, ROOTS, TABS, type RootName, type TabName} from './roots';
import {ROUTE_NAMES, SCREEN_DEFINITIONS, type RouteArguments, type RouteName} from './routes';
import {closeAllSheets, waitForSheetDismissal} from './sheetRegistry';

export const TOAST_OVERLAY = 'App/Toast';

export interface ToastParams {
    message: string;
    tone: Tone;
}

export interface Router {
    /** Sets the navigation root for the session, now and on every change of access level. */
    start(): Unsubscribe;
    open<Name extends RouteName>(...route: RouteArguments<Name>): void;
    replace<Name extends RouteName>(screenId: string, ...route: RouteArguments<Name>): void;
    /** Resolves once the screen is gone. Never rejects. */
    close(screenId: string): Promise<void>;
    selectTab(tab: TabName): void;
    /** Opens a link or a notification's route once, as soon as the member is signed in and allowed to see it. */
    openLink(link: string): void;
    showToast(message: string, tone?: Tone): void;
}

function createDestination(name: RouteName, params: object = {}): Destination {
    const {title, presentation, hasLightStatusBar = false} = SCREEN_DEFINITIONS[name];
    return {name, params, options: {title, presentation: presentation ?? 'push', hasLightStatusBar}};
}

function resolveLink(link: string): {destination: Destination; rootNames: RootName[]} | null {
    const parsedLink = parseLink(link);
    for (const name of ROUTE_NAMES) {
        const linkDefinition = SCREEN_DEFINITIONS[name].link;
        if (parsedLink && linkDefinition?.kind === parsedLink.kind) {
            return {
                destination: createDestination(name, linkDefinition.getParams(parsedLink.id)),
                rootNames: linkDefinition.isOpenToApplicants ? ['pending', 'member', 'chef'] : ['member', 'chef'],
            };
        }
    }
    return null;
}

export function createRouter(client: Client): Router {
    const {navigator, crashReporter} = client.platform;
    let requestedRootName: RootName | null = null;
    let visibleRootName: RootName | null = null;
    let lastCommand = Promise.resolve();
    const openingRouteKeys = new Set<string>();

    /** Commands run in order, so a screen never opens on a root that is being replaced, or over a closing sheet. */
    function enqueue(command: () => Promise<void>): void {
        lastCommand = lastCommand.then(waitForSheetDismissal).then(command).catch(crashReporter.captureError);
    }

    /** Ignores a route that is still opening, so that a double tap opens one screen. */
    function openRoute(name: RouteName, params?: object): void {
        const routeKey = JSON.stringify([name, params]);
        if (!openingRouteKeys.has(routeKey)) {
            openingRouteKeys.add(routeKey);
            enqueue(() =>
                navigator.open(createDestination(name, params)).finally(() => openingRouteKeys.delete(routeKey)),
            );
        }
    }

    async function openPendingLink(): Promise<void> {
        const link = resolveLink((await readPendingLink()) ?? '');
        if (visibleRootName && visibleRootName === requestedRootName && link?.rootNames.includes(visibleRootName)) {
            await closeAllSheets();
            await navigator.open(link.destination);
            await clearPendingLink();
        }
    }

    async function showRoot(rootName: RootName): Promise<void> {
        const root = ROOTS[rootName];
        if ('route' in root) {
            await navigator.setRoot(createDestination(root.route));
        } else {
            const tabs = root.tabs
                .map(name => TABS[name])
                .map(({label, icon, route}) => ({label, icon, destination: createDestination(route)}));
            await navigator.setTabRoot(tabs, root.tabs.indexOf(root.selectedTab));
        }
        visibleRootName = rootName;
        await openPendingLink();
    }

    function requestRoot(): void {
        const rootName = getRootName(client.session.getState());
        requestedRootName = rootName;
        enqueue(() => showRoot(rootName));
    }

    return {
        start() {
            navigator.onLaunch(requestRoot);
            return client.session.subscribe(session => {
                if (requestedRootName && requestedRootName !== getRootName(session)) {
                    requestRoot();
                }
            });
        },
        open: (...[name, params]) => openRoute(name, params),
        replace: (screenId, ...[name, params]) =>
            enqueue(() => navigator.replace(screenId, createDestination(name, params))),
        close(screenId) {
            enqueue(() => navigator.close(screenId));
            return lastCommand;
        },
        selectTab(tab) {
            const root = ROOTS[requestedRootName ?? 'launch'];
            if ('tabs' in root && root.tabs.includes(tab)) {
                enqueue(() => navigator.selectTab(root.tabs.indexOf(tab)));
            }
        },
        openLink(link) {
            if (resolveLink(link)) {
                enqueue(() => writePendingLink(link).then(openPendingLink));
            }
        },
        showToast: (message, tone = 'neutral') =>
            navigator.showOverlay(TOAST_OVERLAY, {message, tone} satisfies ToastParams),
    };
}
