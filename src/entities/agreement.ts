import {z} from 'zod';
import {idSchema, instantSchema} from './fields';

export const AGREEMENT_KINDS = ['membershipTerms', 'safetyAndConduct', 'backgroundCheckConsent'] as const;
export const agreementKindSchema = z.enum(AGREEMENT_KINDS);
export type AgreementKind = z.infer<typeof agreementKindSchema>;

export const AGREEMENT_TITLES: Record<AgreementKind, string> = {
    membershipTerms: 'Membership Terms',
    safetyAndConduct: 'Safety and Conduct',
    backgroundCheckConsent: 'Background Check Consent',
};

/** Increment a version whenever its text in `agreementTexts.ts` changes. The server accepts only these. */
export const AGREEMENT_VERSIONS: Record<AgreementKind, number> = {
    membershipTerms: 1,
    safetyAndConduct: 1,
    backgroundCheckConsent: 1,
};

/** `agreements/{userId}-{kind}-{version}`: one signature. */
export const agreementSchema = z.object({
    id: idSchema,
    userId: idSchema,
    kind: agreementKindSchema,
    version: z.number().int(),
    signedName: z.string(),
    signedAt: instantSchema,
});
export type Agreement = z.infer<typeof agreementSchema>;
