import type {Scene} from '../scene';

export const chefsScenes: Scene[] = [];
