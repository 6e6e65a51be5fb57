import {emptySchema} from '../fields';
import {defineCallables} from './defineCallable';

export const authCallables = defineCallables({
    /** Has no output of its own; the app calls it for the `serverTime` in the response. */
    syncClock: {access: 'public', input: emptySchema, output: emptySchema},
});
