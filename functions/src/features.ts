import {authFeature} from './auth';
import {communityFeature} from './community';
import {eventsFeature} from './events';
import {imagesFeature} from './images';
import {mealPrepFeature} from './mealPrep';
import {membershipFeature} from './membership';
import {notificationsFeature} from './notifications';
import {pantryFeature} from './pantry';
import {paymentsFeature} from './payments';
import {proposalsFeature} from './proposals';
import {threadsFeature} from './threads';
import {ticketsFeature} from './tickets';
import type {Dependencies, ServerContext} from './core/context';
import type {Feature} from './core/feature';

const FEATURE_LIST: Feature[] = [
    authFeature,
    communityFeature,
    eventsFeature,
    imagesFeature,
    mealPrepFeature,
    membershipFeature,
    notificationsFeature,
    pantryFeature,
    paymentsFeature,
    proposalsFeature,
    threadsFeature,
    ticketsFeature,
];

function mergeFeatures<Key extends keyof Feature>(key: Key): Required<Feature>[Key] {
    return Object.assign({}, ...FEATURE_LIST.map(feature => feature[key]));
}

export const FEATURES: Required<Feature> = {
    callables: mergeFeatures('callables'),
    callableOptions: mergeFeatures('callableOptions'),
    jobs: mergeFeatures('jobs'),
    triggers: mergeFeatures('triggers'),
    httpHandlers: mergeFeatures('httpHandlers'),
    chargeHandlers: mergeFeatures('chargeHandlers'),
};

export function createServerContext(dependencies: Dependencies): ServerContext {
    return {...dependencies, chargeHandlers: FEATURES.chargeHandlers};
}
