import {defineErrors} from './defineErrors';

export const mealPrepErrors = defineErrors({});
