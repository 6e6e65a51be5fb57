import {defineErrors} from './defineErrors';

export const pantryErrors = defineErrors({});
