import type {ScreenDefinition} from '../defineScreen';
import {appRoutes} from './app';
import {authRoutes} from './auth';
import {chefsRoutes} from './chefs';
import {communityRoutes} from './community';
import {discoverRoutes} from './discover';
import {mealPrepRoutes} from './mealPrep';
import {membershipRoutes} from './membership';
import {notificationsRoutes} from './notifications';
import {pantryRoutes} from './pantry';
import {proposalsRoutes} from './proposals';
import {threadsRoutes} from './threads';
import {workRoutes} from './work';

const ROUTES = {
    ...appRoutes,
    ...authRoutes,
    ...chefsRoutes,
    ...communityRoutes,
    ...discoverRoutes,
    ...mealPrepRoutes,
    ...membershipRoutes,
    ...notificationsRoutes,
    ...pantryRoutes,
    ...proposalsRoutes,
    ...threadsRoutes,
    ...workRoutes,
};

export type RouteName = keyof typeof ROUTES;

/** The params of a route, which are also the props of its screen. */
export type RouteParams<Name extends RouteName> =
    (typeof ROUTES)[Name] extends ScreenDefinition<infer Params> ? Params : never;

/** A route name, followed by its params unless all of them are optional. */
export type RouteArguments<Name extends RouteName> =
    object extends RouteParams<Name>
        ? [name: Name, params?: RouteParams<Name>]
        : [name: Name, params: RouteParams<Name>];

export const SCREEN_DEFINITIONS = ROUTES as Record<RouteName, ScreenDefinition<object>>;
export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
