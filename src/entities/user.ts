import {z} from 'zod';
import {addressSchema, stateSchema} from './address';
import {allergiesSchema, NO_ALLERGIES} from './allergies';
import {approvedCertificationSchema} from './certification';
import {idSchema, instantSchema} from './fields';
import {notificationTopicSchema} from './notification';

export const ONBOARDING_STEPS = ['profile', 'agreements', 'identity', 'certificates', 'done'] as const;

/** `users/{id}`: private to its owner. */
export const userSchema = z.object({
    id: idSchema,
    authUid: idSchema,
    phone: z.string().nullable(),
    email: z.string().nullable(),
    name: z.string(),
    photoId: idSchema.nullable(),
    state: stateSchema.nullable(),
    zip: z.string(),
    homeAddress: addressSchema.nullable(),
    allergies: allergiesSchema,
    smsOptIn: z.boolean(),
    mutedEmailTopics: z.array(notificationTopicSchema),
    mutedPushTopics: z.array(notificationTopicSchema),
    /** `chef` is added when the first certification is approved. */
    roles: z.array(z.enum(['guest', 'host', 'chef'])),
    membership: z.enum(['pending', 'active', 'rejected', 'suspended']),
    onboardingStep: z.enum(ONBOARDING_STEPS),
    joinedAsChef: z.boolean(),
    certifications: z.array(approvedCertificationSchema),
    createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export function createApplicant(id: string, now: number): User {
    return {
        id,
        authUid: id,
        phone: null,
        email: null,
        name: '',
        photoId: null,
        state: null,
        zip: '',
        homeAddress: null,
        allergies: NO_ALLERGIES,
        smsOptIn: false,
        mutedEmailTopics: [],
        mutedPushTopics: [],
        roles: ['guest'],
        membership: 'pending',
        onboardingStep: 'profile',
        joinedAsChef: false,
        certifications: [],
        createdAt: now,
    };
}

export type AccessLevel = 'onboarding' | 'pending' | 'member' | 'chef' | 'blocked';

export function getAccessLevel(user: User): AccessLevel {
    if (user.membership === 'rejected' || user.membership === 'suspended') {
        return 'blocked';
    }
    if (user.membership === 'pending') {
        return user.onboardingStep === 'done' ? 'pending' : 'onboarding';
    }
    if (user.roles.includes('chef')) {
        return 'chef';
    }
    return user.joinedAsChef ? 'pending' : 'member';
}

/** Returns whether `user` may buy, book and subscribe. */
export function isActiveMember(user: User): boolean {
    const accessLevel = getAccessLevel(user);
    return accessLevel === 'member' || accessLevel === 'chef';
}
