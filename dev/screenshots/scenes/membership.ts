import type {Scene} from '../scene';

export const membershipScenes: Scene[] = [];
