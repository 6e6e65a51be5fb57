import {z} from 'zod';
import {agreementSchema} from '../../../src/entities/agreement';
import {certificationSchema} from '../../../src/entities/certification';
import {idSchema} from '../../../src/entities/fields';
import {identityEvidenceSchema, verificationSchema} from '../../../src/entities/verification';
import {defineCollection} from '../core/collection';

export const getAgreements = defineCollection('agreements', agreementSchema);
export const getVerifications = defineCollection('verifications', verificationSchema);
export const getCertifications = defineCollection('certifications', certificationSchema);

/** `identitySubmissions/{userId}`: an ID that awaits review. No client reads it, and the review deletes it. */
export const getIdentitySubmissions = defineCollection(
    'identitySubmissions',
    z.object({id: idSchema, evidence: identityEvidenceSchema}),
);
