import type {Scene} from '../scene';

export const authScenes: Scene[] = [{name: 'tabs', route: 'Discover/List', userId: 'ines'}];
