import {defineErrors} from './defineErrors';

export const notificationsErrors = defineErrors({});
