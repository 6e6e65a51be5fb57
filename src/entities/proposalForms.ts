import {z} from 'zod';
import {addressSchema} from './address';
import {proposalsErrors} from './errors/proposals';
import {dollarTextSchema, priceCentsSchema} from './money';
import {
    briefSchema,
    dinnerTitleSchema,
    getTotalCents,
    guestCountSchema,
    isBookableTime,
    proposalNoteSchema,
    type Terms,
} from './proposal';
import {getClubInstant} from './time';

const priceTextSchema = dollarTextSchema.pipe(priceCentsSchema);

export const briefFormSchema = briefSchema.extend({budgetCents: priceTextSchema});
export type BriefFormValues = z.input<typeof briefFormSchema>;

export const addressFormSchema = z.object({address: addressSchema});

const dinnerFieldsSchema = z.object({
    title: dinnerTitleSchema,
    date: z.string().min(1, 'Choose a date.'),
    time: z.string().min(1, 'Choose a time.'),
    note: proposalNoteSchema,
});
export type DinnerFormValues = z.input<typeof dinnerFieldsSchema>;

export interface DinnerDetails {
    title: string;
    note: string;
    startsAt: number;
}

export function createDinnerFormSchema(now: number): z.ZodType<DinnerDetails, DinnerFormValues> {
    return dinnerFieldsSchema.transform(({title, note, date, time}, context) => {
        const startsAt = getClubInstant(date, time);
        if (startsAt === null) {
            context.addIssue({code: 'custom', path: ['time'], message: 'The clocks skip that time. Choose another.'});
            return z.NEVER;
        }
        if (!isBookableTime(startsAt, now)) {
            context.addIssue({code: 'custom', path: ['date'], message: proposalsErrors['proposal-date-invalid']});
        }
        return {title, note, startsAt};
    });
}

export interface TermsFormValues {
    pricePerSeatCents: string;
    guestCount: number;
    depositCents: string;
}

const seatFieldsSchema = z.object({pricePerSeatCents: priceTextSchema, guestCount: guestCountSchema});

/** With `isPrepaid`, the typed deposit is ignored and the deposit is the whole total. */
export function createTermsFormSchema(isPrepaid: boolean): z.ZodType<Terms, TermsFormValues> {
    if (isPrepaid) {
        return seatFieldsSchema
            .extend({depositCents: z.string()})
            .transform(terms => ({...terms, depositCents: getTotalCents(terms)}));
    }
    return seatFieldsSchema.extend({depositCents: priceTextSchema}).superRefine((terms, context) => {
        const totalCents = getTotalCents(terms);
        if (totalCents > 0 && terms.depositCents > totalCents) {
            const message = proposalsErrors['deposit-exceeds-total']({totalCents});
            context.addIssue({code: 'custom', path: ['depositCents'], message});
        }
    });
}

/** Returns the price and guest count typed so far, or null while the price is not valid. */
export function parseSeatTerms(values: TermsFormValues): Omit<Terms, 'depositCents'> | null {
    return seatFieldsSchema.safeParse(values).data ?? null;
}
