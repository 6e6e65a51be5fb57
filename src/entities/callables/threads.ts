import {defineCallables} from './defineCallable';

export const threadsCallables = defineCallables({});
