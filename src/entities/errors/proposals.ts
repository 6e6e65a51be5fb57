import {defineErrors} from './defineErrors';

export const proposalsErrors = defineErrors({});
