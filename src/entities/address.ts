import {z} from 'zod';
import {createRequiredTextSchema} from './fields';

export const SERVICE_STATES = ['MA', 'RI'] as const;
export const stateSchema = z.enum(SERVICE_STATES, 'Choose a state.');
export type ServiceState = z.infer<typeof stateSchema>;

export const STATE_NAMES: Record<ServiceState, string> = {MA: 'Massachusetts', RI: 'Rhode Island'};

const ZIP_PATTERN = /^\d{5}([- ]?\d{4})?$/;
const ZIP_PREFIX_RANGES: Record<ServiceState, {first: string; last: string}> = {
    MA: {first: '010', last: '027'},
    RI: {first: '028', last: '029'},
};

/** Returns the state that `zip` belongs to, or null if it is malformed or outside the service area. */
export function getStateForZip(zip: string): ServiceState | null {
    if (!ZIP_PATTERN.test(zip.trim())) {
        return null;
    }
    const prefix = zip.trim().slice(0, 3);
    const isInRange = (state: ServiceState): boolean =>
        prefix >= ZIP_PREFIX_RANGES[state].first && prefix <= ZIP_PREFIX_RANGES[state].last;
    return SERVICE_STATES.find(isInRange) ?? null;
}

export function isServiceAreaAddress(address: {state: string; zip: string}): boolean {
    return getStateForZip(address.zip) === address.state.trim().toUpperCase();
}

export const zipSchema = z.string().trim().regex(ZIP_PATTERN, {error: 'Enter a 5-digit ZIP code.', abort: true});

/** A zod `superRefine` check that `state` and `zip` agree. */
export function checkServiceArea(address: {state: string; zip: string}, context: z.RefinementCtx): void {
    if (isServiceAreaAddress(address)) {
        return;
    }
    const zipState = getStateForZip(address.zip);
    const message = zipState
        ? `That ZIP code is in ${STATE_NAMES[zipState]}. Check the state.`
        : 'We only serve Massachusetts and Rhode Island.';
    context.addIssue({code: 'custom', path: ['zip'], message});
}

export const addressSchema = z
    .object({
        line1: createRequiredTextSchema(120, 'Enter the street address.'),
        city: createRequiredTextSchema(60, 'Enter the city or town.'),
        state: stateSchema,
        zip: zipSchema,
    })
    .superRefine(checkServiceArea);
export type Address = z.infer<typeof addressSchema>;

export const EMPTY_ADDRESS: Address = {line1: '', city: '', state: 'MA', zip: ''};
