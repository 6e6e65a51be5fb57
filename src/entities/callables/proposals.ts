import {defineCallables} from './defineCallable';

export const proposalsCallables = defineCallables({});
