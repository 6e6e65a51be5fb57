import {defineErrors} from './defineErrors';

export const eventsErrors = defineErrors({});
