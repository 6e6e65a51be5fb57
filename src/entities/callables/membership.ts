import {defineCallables} from './defineCallable';

export const membershipCallables = defineCallables({});
