import {defineCallables} from './defineCallable';

export const ticketsCallables = defineCallables({});
