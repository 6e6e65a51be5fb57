import {defineErrors} from './defineErrors';

export const threadsErrors = defineErrors({});
