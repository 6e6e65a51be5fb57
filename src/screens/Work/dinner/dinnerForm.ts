import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import type {Address} from '../../../entities/address';
import {dinnerDetailsSchema, resolveDinnerStart, type DinnerDetails} from '../../../entities/dinner';
import {eventsErrors} from '../../../entities/errors/events';
import type {DinnerEvent} from '../../../entities/event';
import {dollarTextSchema, priceCentsSchema} from '../../../entities/money';
import {getClubDate, getClubTimeOfDay} from '../../../entities/time';
import {formatDollarText} from '../../../utils/formatMoney';

const startSchema = dinnerDetailsSchema.pick({date: true, timeOfDay: true});

/** `start` is nested so that its check runs while the fields of later steps are still invalid. */
const fieldsSchema = dinnerDetailsSchema
    .omit({date: true, timeOfDay: true, pricePerSeatCents: true})
    .extend({start: startSchema, priceText: dollarTextSchema.pipe(priceCentsSchema)});

export type DinnerFormValues = z.input<typeof fieldsSchema>;
export type DinnerForm = UseFormReturn<DinnerFormValues, unknown, DinnerDetails>;

export function createDinnerFormSchema(now: number): z.ZodType<DinnerDetails, DinnerFormValues> {
    const futureStartSchema = startSchema.superRefine((start, context) => {
        const {errorCode} = resolveDinnerStart(start, now);
        if (errorCode && start.date) {
            const field = errorCode === 'dinner-time-nonexistent' ? 'timeOfDay' : 'date';
            context.addIssue({code: 'custom', path: [field], message: eventsErrors[errorCode]});
        }
    });
    return fieldsSchema
        .extend({start: futureStartSchema})
        .transform(({start, priceText, ...fields}) => ({...fields, ...start, pricePerSeatCents: priceText}));
}

export function toDinnerFormValues(event: DinnerEvent, address: Address): DinnerFormValues {
    const {title, description, cover, durationMinutes, capacity, startsAt} = event;
    return {
        title,
        description,
        cover,
        start: {date: getClubDate(startsAt), timeOfDay: getClubTimeOfDay(startsAt)},
        durationMinutes,
        address,
        capacity,
        priceText: formatDollarText(event.pricePerSeatCents),
    };
}
