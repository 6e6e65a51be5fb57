import {defineCallables} from './defineCallable';

export const eventsCallables = defineCallables({});
