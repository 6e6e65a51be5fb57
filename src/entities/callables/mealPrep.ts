import {defineCallables} from './defineCallable';

export const mealPrepCallables = defineCallables({});
