import {defineCallables} from './defineCallable';

export const communityCallables = defineCallables({});
