import type {Feature} from '../core/feature';

export const threadsFeature: Feature = {};
