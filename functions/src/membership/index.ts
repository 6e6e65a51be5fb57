import type {Feature} from '../core/feature';

export const membershipFeature: Feature = {};
