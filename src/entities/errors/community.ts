import {defineErrors} from './defineErrors';

export const communityErrors = defineErrors({});
