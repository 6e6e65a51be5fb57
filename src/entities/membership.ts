import {z} from 'zod';
import {checkServiceArea, stateSchema, zipSchema} from './address';
import {createOptionalTextSchema, idSchema} from './fields';
import {fullNameSchema} from './signature';
import type {User} from './user';
import type {Verification} from './verification';

export const MAX_BIO_LENGTH = 200;

export const applicantProfileSchema = z
    .object({name: fullNameSchema, role: z.enum(['guest', 'host', 'chef']), state: stateSchema, zip: zipSchema})
    .superRefine(checkServiceArea);
export type ApplicantProfile = z.infer<typeof applicantProfileSchema>;

export type ApplicantRole = ApplicantProfile['role'];

export const profileChangesSchema = z.object({
    name: fullNameSchema,
    photoId: idSchema.nullable(),
    town: createOptionalTextSchema(60),
    bio: createOptionalTextSchema(MAX_BIO_LENGTH),
});
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

/** Returns the first unfinished step of an applicant who has saved their profile. */
export function getOnboardingStep(user: User, verification: Verification): User['onboardingStep'] {
    if (user.onboardingStep === 'done') {
        return 'done';
    }
    if (verification.agreementsSignedAt === null) {
        return 'agreements';
    }
    if (verification.idStatus === 'missing') {
        return 'identity';
    }
    return user.joinedAsChef ? 'certificates' : 'done';
}

export type MembershipStatus = 'pending' | 'idRejected' | 'awaitingCertification' | 'active' | 'rejected' | 'suspended';

export function getMembershipStatus(user: User, verification: Verification | null): MembershipStatus {
    if (user.membership === 'pending') {
        return verification?.idStatus === 'rejected' ? 'idRejected' : 'pending';
    }
    if (user.membership === 'active' && user.joinedAsChef && !user.roles.includes('chef')) {
        return 'awaitingCertification';
    }
    return user.membership;
}

/** Something that the member must cancel, or let finish, before their account can be deleted. */
export const commitmentSchema = z.object({
    kind: z.enum(['ticket', 'privateDinner', 'publicDinner', 'subscription', 'subscriber', 'payment']),
    /** The id that the item's link takes. */
    id: idSchema,
    title: z.string(),
});
export type Commitment = z.infer<typeof commitmentSchema>;
