import type {Feature} from '../core/feature';

export const pantryFeature: Feature = {};
