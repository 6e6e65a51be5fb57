import type {Scene} from '../scene';

export const mealPrepScenes: Scene[] = [];
