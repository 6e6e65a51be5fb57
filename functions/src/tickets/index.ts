import type {Feature} from '../core/feature';

export const ticketsFeature: Feature = {};
