import type {Scene} from '../scene';

export const proposalsScenes: Scene[] = [];
