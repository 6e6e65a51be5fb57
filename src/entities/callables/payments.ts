import {z} from 'zod';
import {clientIdSchema, emptySchema, idSchema} from '../fields';
import {cardSchema, paymentSchema} from '../payment';
import {defineCallables} from './defineCallable';

const paymentReferenceSchema = z.object({paymentId: idSchema});

export const paymentsCallables = defineCallables({
    confirmPayment: {access: 'member', input: paymentReferenceSchema, output: paymentSchema},
    cancelPayment: {access: 'member', input: paymentReferenceSchema, output: paymentSchema},
    getSavedCard: {access: 'member', input: emptySchema, output: z.object({card: cardSchema.nullable()})},
    removeSavedCard: {access: 'member', input: emptySchema, output: emptySchema},
    startCardSetup: {
        access: 'member',
        input: z.object({setupId: clientIdSchema}),
        output: z.object({clientSecret: z.string()}),
    },
});
