import {defineErrors} from './defineErrors';

export const authErrors = defineErrors({});
