import {defineErrors} from './defineErrors';

export const membershipErrors = defineErrors({});
