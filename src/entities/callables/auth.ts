import {z} from 'zod';
import {emptySchema, instantSchema} from '../fields';
import {codeSchema, identifierSchema} from '../identifier';
import {defineCallables} from './defineCallable';

const codeAttemptSchema = z.object({identifier: identifierSchema, code: codeSchema});

export const authCallables = defineCallables({
    requestCode: {
        access: 'public',
        input: z.object({identifier: identifierSchema}),
        output: z.object({sentAt: instantSchema}),
    },
    verifyCode: {access: 'public', input: codeAttemptSchema, output: z.object({token: z.string()})},
    changeIdentifier: {access: 'applicant', input: codeAttemptSchema, output: emptySchema},
    /** Has no output of its own; the app calls it for the `serverTime` in the response. */
    syncClock: {access: 'public', input: emptySchema, output: emptySchema},
});
