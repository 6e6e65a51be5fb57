import type {Scene} from '../scene';

export const pantryScenes: Scene[] = [];
