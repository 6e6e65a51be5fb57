import type {ComponentType, ReactElement} from 'react';
import {ScreenProviders} from '../components/ScreenProviders';
import {Toast} from '../components/Toast';
import type {ScreenHostProps} from '../platform/Navigator';
import type {Client} from '../services/client';
import {TOAST_OVERLAY, type Router, type ToastParams} from './router';
import {ROUTE_NAMES, SCREEN_DEFINITIONS} from './routes';

export function registerScreens(client: Client, router: Router): void {
    const {navigator} = client.platform;

    function createHost(Content: ComponentType<object>): ComponentType<ScreenHostProps> {
        return function ScreenHost({screenId, params}): ReactElement {
            return (
                <ScreenProviders client={client} router={router} screenId={screenId}>
                    <Content {...params} />
                </ScreenProviders>
            );
        };
    }

    for (const name of ROUTE_NAMES) {
        navigator.registerScreen(name, () => createHost(SCREEN_DEFINITIONS[name].load()));
    }
    navigator.registerScreen(TOAST_OVERLAY, () => ({screenId, params}) => (
        <Toast {...(params as ToastParams)} onExpire={() => router.close(screenId)} />
    ));
}
