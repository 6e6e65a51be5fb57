import {z} from 'zod';
import {createRequiredTextSchema, dateSchema, idSchema, instantSchema} from './fields';
import {getClubDate, toClubTime} from './time';

export const MIN_MEMBER_AGE = 18;

/** `verifications/{userId}`: the three conditions of membership. Its owner reads it; only the server writes it. */
export const verificationSchema = z.object({
    id: idSchema,
    agreementsSignedAt: instantSchema.nullable(),
    idStatus: z.enum(['missing', 'submitted', 'verified', 'rejected']),
    idRejectionReason: z.string().nullable(),
    backgroundStatus: z.enum(['pending', 'clear', 'failed']),
    /** True while the back office owes an ID review or a background result. */
    isQueued: z.boolean(),
    updatedAt: instantSchema,
});
export type Verification = z.infer<typeof verificationSchema>;

export function createVerification(userId: string, now: number): Verification {
    return {
        id: userId,
        agreementsSignedAt: null,
        idStatus: 'missing',
        idRejectionReason: null,
        backgroundStatus: 'pending',
        isQueued: false,
        updatedAt: now,
    };
}

export function isVerificationComplete({agreementsSignedAt, idStatus, backgroundStatus}: Verification): boolean {
    return agreementsSignedAt !== null && idStatus === 'verified' && backgroundStatus === 'clear';
}

export function isAwaitingBackOffice({idStatus, backgroundStatus}: Verification): boolean {
    if (backgroundStatus === 'failed') {
        return false;
    }
    return idStatus === 'submitted' || (idStatus === 'verified' && backgroundStatus === 'pending');
}

export const ID_TYPE_LABELS = {driversLicense: 'Driver’s license', stateId: 'State ID', passport: 'Passport'};

/** What an applicant types instead of photographing their ID. */
export const identityDetailsSchema = z.object({
    idType: z.enum(['driversLicense', 'stateId', 'passport']),
    idNumber: createRequiredTextSchema(30, 'Enter the number on your ID.'),
    issuer: createRequiredTextSchema(60, 'Enter the state or country that issued it.'),
    birthDate: dateSchema,
});
export type IdentityDetails = z.infer<typeof identityDetailsSchema>;

export const identityEvidenceSchema = z.discriminatedUnion('kind', [
    z.object({kind: z.literal('photo'), imageId: idSchema}),
    identityDetailsSchema.extend({kind: z.literal('details')}),
]);
export type IdentityEvidence = z.infer<typeof identityEvidenceSchema>;

/** The text of a date-of-birth field, month first, converted to `YYYY-MM-DD`. */
export const birthDateTextSchema = z
    .string()
    .trim()
    .transform(text => {
        const [, month = '', day = '', year = ''] =
            /^(\d{1,2})[/.\- ](\d{1,2})[/.\- ](\d{4})$/.exec(text) ?? /^(\d{2})(\d{2})(\d{4})$/.exec(text) ?? [];
        return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    })
    .pipe(z.iso.date('Enter a date like 04/23/1988.'));

export function isAdult(birthDate: string, now: number): boolean {
    return toClubTime(birthDate).plus({years: MIN_MEMBER_AGE}) <= toClubTime(getClubDate(now));
}
