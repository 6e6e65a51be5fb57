import type {Feature} from '../core/feature';
import {activateMembership} from './activateMembership';
import {submitCertification, warnOfExpiringCertifications} from './certifications';
import {deleteAccount} from './deletion/deleteAccount';
import {listCommitments} from './listCommitments';
import {
    continueAsGuest,
    finishChefOnboarding,
    saveApplicantProfile,
    signAgreements,
    submitIdentity,
} from './onboarding';
import {removeSavedCard} from './removeSavedCard';
import {updateProfile} from './updateProfile';

export const membershipFeature: Feature = {
    callables: {
        saveApplicantProfile,
        signAgreements,
        submitIdentity,
        submitCertification,
        finishChefOnboarding,
        continueAsGuest,
        updateProfile,
        removeSavedCard,
        listCommitments: async context => ({commitments: await listCommitments(context, context.user.id)}),
        deleteAccount,
    },
    callableOptions: {deleteAccount: {timeoutSeconds: 540}},
    jobs: {warnOfExpiringCertifications: {schedule: 'every day 09:00', run: warnOfExpiringCertifications}},
    triggers: {
        activateMembership: {
            document: 'verifications/{id}',
            on: 'write',
            handle: (context, {id}) => activateMembership(context, id),
        },
    },
};
