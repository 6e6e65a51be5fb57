import type {Feature} from '../core/feature';

export const proposalsFeature: Feature = {};
