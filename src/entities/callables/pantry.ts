import {defineCallables} from './defineCallable';

export const pantryCallables = defineCallables({});
