import {useMemo} from 'react';
import type {Router} from '../navigation/router';
import type {RouteArguments, RouteName} from '../navigation/routes';
import {useScreenContext} from './useClient';

export interface ScreenNavigation extends Pick<Router, 'open' | 'selectTab' | 'openLink' | 'showToast'> {
    /** Opens a route in place of this screen. */
    replace<Name extends RouteName>(...route: RouteArguments<Name>): void;
    close(): Promise<void>;
}

export function useNavigation(): ScreenNavigation {
    const {router, screenId} = useScreenContext();
    return useMemo(
        () => ({
            ...router,
            replace: <Name extends RouteName>(...route: RouteArguments<Name>) =>
                router.replace<Name>(screenId, ...route),
            close: () => router.close(screenId),
        }),
        [router, screenId],
    );
}
