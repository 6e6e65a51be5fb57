import {defineErrors} from './defineErrors';

export const ticketsErrors = defineErrors({});
