import type {Feature} from '../core/feature';

export const mealPrepFeature: Feature = {};
