import type {z} from 'zod';
import {authCallables} from './auth';
import {communityCallables} from './community';
import {eventsCallables} from './events';
import {imagesCallables} from './images';
import {mealPrepCallables} from './mealPrep';
import {membershipCallables} from './membership';
import {notificationsCallables} from './notifications';
import {pantryCallables} from './pantry';
import {paymentsCallables} from './payments';
import {proposalsCallables} from './proposals';
import {threadsCallables} from './threads';
import {ticketsCallables} from './tickets';

export const CALLABLES = {
    ...authCallables,
    ...communityCallables,
    ...eventsCallables,
    ...imagesCallables,
    ...mealPrepCallables,
    ...membershipCallables,
    ...notificationsCallables,
    ...pantryCallables,
    ...paymentsCallables,
    ...proposalsCallables,
    ...threadsCallables,
    ...ticketsCallables,
};

export type CallableName = keyof typeof CALLABLES;

/** The input as the app sends it. */
export type CallableRequest<Name extends CallableName> = z.input<(typeof CALLABLES)[Name]['input']>;

/** The input as a handler receives it, after parsing. */
export type CallableInput<Name extends CallableName> = z.output<(typeof CALLABLES)[Name]['input']>;

export type CallableOutput<Name extends CallableName> = z.output<(typeof CALLABLES)[Name]['output']>;

/** Every response carries the server's time, which the app uses in place of the device clock. */
export interface CallableResponse {
    output: unknown;
    serverTime: number;
}
