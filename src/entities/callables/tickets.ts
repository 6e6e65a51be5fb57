import {z} from 'zod';
import {addressSchema} from '../address';
import {allergiesSchema} from '../allergies';
import {centsSchema, clientIdSchema, emptySchema, idSchema, instantSchema, personNameSchema} from '../fields';
import {paymentSessionSchema} from '../payment';
import {MAX_SEATS_PER_TICKET} from '../ticket';
import {defineCallables} from './defineCallable';

const eventReferenceSchema = z.object({eventId: idSchema});
const ticketReferenceSchema = z.object({ticketId: idSchema});

const SEAT_COUNT_MESSAGE = `Choose 1 to ${MAX_SEATS_PER_TICKET} seats.`;
const seatCountSchema = z
    .int(SEAT_COUNT_MESSAGE)
    .min(1, SEAT_COUNT_MESSAGE)
    .max(MAX_SEATS_PER_TICKET, SEAT_COUNT_MESSAGE);

/** What the buyer types at checkout. `friendName` is null unless the seat is for a friend. */
export const checkoutFormSchema = z.object({allergies: allergiesSchema, friendName: personNameSchema.nullable()});
export type CheckoutForm = z.infer<typeof checkoutFormSchema>;

const refundSummarySchema = z.object({
    refundCents: centsSchema,
    seatCount: z.number().int(),
    /** The friends whose tickets are refunded together with the member's own. */
    friendNames: z.array(z.string()),
});

export const venueAccessSchema = z.object({
    /** Null while the caller may not see it. */
    address: addressSchema.nullable(),
    /** True for the chef, and for the host who entered the address. */
    isOrganizer: z.boolean(),
    /** When a copy on the device stops being shown. */
    expiresAt: instantSchema,
});
export type VenueAccess = z.infer<typeof venueAccessSchema>;

export const ticketsCallables = defineCallables({
    holdSeats: {
        access: 'member',
        input: eventReferenceSchema.extend({seatCount: seatCountSchema}),
        output: z.object({holdId: z.string(), seatCount: z.number().int(), expiresAt: instantSchema}),
    },
    releaseSeats: {access: 'member', input: eventReferenceSchema, output: emptySchema},
    startTicketPayment: {
        access: 'member',
        input: checkoutFormSchema
            .extend({
                ticketId: clientIdSchema,
                eventId: idSchema,
                seatCount: seatCountSchema,
                /** The total that the buyer saw. The server computes its own and refuses a difference. */
                expectedTotalCents: centsSchema,
            })
            .refine(({friendName, seatCount}) => friendName === null || seatCount === 1, 'A friend takes one seat.'),
        output: paymentSessionSchema,
    },
    previewTicketRefund: {access: 'member', input: ticketReferenceSchema, output: refundSummarySchema},
    refundTicket: {access: 'member', input: ticketReferenceSchema, output: refundSummarySchema},
    updateTicketAllergies: {
        access: 'member',
        input: ticketReferenceSchema.extend({allergies: allergiesSchema}),
        output: emptySchema,
    },
    getVenue: {access: 'member', input: eventReferenceSchema, output: venueAccessSchema},
    joinWaitlist: {access: 'member', input: eventReferenceSchema, output: emptySchema},
    leaveWaitlist: {access: 'member', input: eventReferenceSchema, output: emptySchema},
});
