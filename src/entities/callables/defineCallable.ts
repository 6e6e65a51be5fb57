import type {z} from 'zod';

/**
 * Who may call:
 * - `public`: anyone.
 * - `account`: any signed-in user, including rejected and suspended ones.
 * - `applicant`: a signed-in user who is not rejected or suspended.
 * - `member`: an active member.
 * - `chef`: an active member with the chef role.
 */
export type CallableAccess = 'public' | 'account' | 'applicant' | 'member' | 'chef';

export interface CallableContract {
    access: CallableAccess;
    input: z.ZodType;
    output: z.ZodType;
    /** Overrides the app's default request timeout. */
    timeoutMs?: number;
}

/** Declares a feature's callables once, for both the app and the server. */
export function defineCallables<const Contracts extends Record<string, CallableContract>>(
    contracts: Contracts,
): Contracts {
    return contracts;
}
