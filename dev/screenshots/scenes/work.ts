import type {Scene} from '../scene';

export const workScenes: Scene[] = [];
