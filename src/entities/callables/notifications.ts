import {defineCallables} from './defineCallable';

export const notificationsCallables = defineCallables({});
