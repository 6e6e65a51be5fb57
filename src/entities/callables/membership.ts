import {z} from 'zod';
import {agreementKindSchema} from '../agreement';
import {approvedCertificationSchema} from '../certification';
import {createRequiredTextSchema, emptySchema, idSchema} from '../fields';
import {applicantProfileSchema, commitmentSchema, profileChangesSchema} from '../membership';
import {MINUTE_MS} from '../time';
import {identityEvidenceSchema} from '../verification';
import {defineCallables} from './defineCallable';

export const membershipCallables = defineCallables({
    saveApplicantProfile: {access: 'applicant', input: applicantProfileSchema, output: emptySchema},
    signAgreements: {
        access: 'applicant',
        input: z.object({
            signedName: createRequiredTextSchema(120, 'Type your full name to sign.'),
            /** The version of each agreement that the app showed. */
            versions: z.record(agreementKindSchema, z.number().int().min(1).max(1000)),
        }),
        output: emptySchema,
    },
    submitIdentity: {access: 'applicant', input: identityEvidenceSchema, output: emptySchema},
    submitCertification: {
        access: 'applicant',
        input: approvedCertificationSchema.extend({imageId: idSchema}),
        output: emptySchema,
    },
    finishChefOnboarding: {access: 'applicant', input: emptySchema, output: emptySchema},
    continueAsGuest: {access: 'applicant', input: emptySchema, output: emptySchema},
    updateProfile: {access: 'applicant', input: profileChangesSchema, output: emptySchema},
    listCommitments: {
        access: 'account',
        input: emptySchema,
        output: z.object({commitments: z.array(commitmentSchema)}),
    },
    deleteAccount: {access: 'account', input: emptySchema, output: emptySchema, timeoutMs: MINUTE_MS},
});
