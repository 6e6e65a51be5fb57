import {AsYouType, parsePhoneNumberFromString} from 'libphonenumber-js/min';
import {z} from 'zod';
import {MINUTE_MS, SECOND_MS} from './time';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_RESEND_DELAY_MS = 30 * SECOND_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;

export type IdentifierKind = 'phone' | 'email';

export interface Identifier {
    kind: IdentifierKind;
    value: string;
}

const emailSchema = z.email().max(254);

/** Removes the invisible direction marks that phones add to copied numbers, and converts full-width characters. */
function cleanInput(input: string): string {
    return input
        .normalize('NFKC')
        .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
        .trim();
}

function parsePhone(input: string): ReturnType<typeof parsePhoneNumberFromString> {
    return parsePhoneNumberFromString(cleanInput(input), {defaultCountry: 'US', extract: false});
}

/** Returns a US phone number as E.164, or an email in lowercase. Returns null for anything else. */
export function normalizeIdentifier(input: string): Identifier | null {
    if (input.includes('@')) {
        const {data: email} = emailSchema.safeParse(cleanInput(input).toLowerCase());
        return email ? {kind: 'email', value: email} : null;
    }
    const phone = parsePhone(input);
    return phone?.isValid() && phone.country === 'US' && !phone.ext ? {kind: 'phone', value: phone.number} : null;
}

/** Returns the member's words for why `input` is not an identifier of `kind`, or null if it is one. */
export function getIdentifierProblem(input: string, kind: IdentifierKind): string | null {
    if (normalizeIdentifier(input)?.kind === kind) {
        return null;
    }
    if (kind === 'email') {
        return 'Enter an email address, like name@example.com.';
    }
    return parsePhone(input)?.isValid()
        ? 'We can only text US numbers. Use email instead.'
        : 'Enter a 10-digit US phone number.';
}

/** An identifier as typed, converted to its normal form. */
export const identifierSchema = z
    .string()
    .max(320)
    .transform((input, context) => {
        const identifier = normalizeIdentifier(input);
        if (!identifier) {
            context.addIssue({
                code: 'custom',
                message: getIdentifierProblem(input, input.includes('@') ? 'email' : 'phone') ?? '',
            });
            return z.NEVER;
        }
        return identifier;
    });

/** Returns the digits of a typed, pasted or autofilled code. */
export function extractCodeDigits(input: string): string {
    return cleanInput(input).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export const codeSchema = z.string().regex(/^\d{6}$/, 'Enter the 6-digit code.');

/** Formats a phone field while it is typed. A deletion is left as it is, or a closing parenthesis would come back. */
export function formatPhoneInput(text: string, previousText: string): string {
    if (previousText.startsWith(text)) {
        return text;
    }
    const phone = parsePhone(text);
    return phone?.isValid() && phone.country === 'US' ? phone.formatNational() : new AsYouType('US').input(text);
}

/** "+16175550123" gives "(617) 555-0123"; an email is returned as it is. */
export function formatIdentifier(value: string): string {
    return parsePhone(value)?.formatNational() ?? value;
}
