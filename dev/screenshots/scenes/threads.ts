import type {Scene} from '../scene';

export const threadsScenes: Scene[] = [];
