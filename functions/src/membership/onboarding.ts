import {AGREEMENT_KINDS, AGREEMENT_VERSIONS} from '../../../src/entities/agreement';
import {AppError} from '../../../src/entities/errors';
import {getOnboardingStep} from '../../../src/entities/membership';
import {isSignatureMatch} from '../../../src/entities/signature';
import type {User} from '../../../src/entities/user';
import {isAdult, MIN_MEMBER_AGE} from '../../../src/entities/verification';
import {getUsers} from '../core/collections';
import type {CallerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {assertOwnImage} from '../images/imageStore';
import {getAgreements, getCertifications, getIdentitySubmissions} from './collections';
import {updateUser} from './updateUser';
import {getVerification, updateVerification} from './verifications';

function createStepError(user: User): AppError {
    return new AppError(
        'onboarding-step-unavailable',
        `The request is invalid at onboardingStep=${user.onboardingStep}`,
    );
}

/** Runs `applyStep` on the caller's current user document, then moves them to their first unfinished step. */
async function runOnboardingStep(
    context: CallerContext,
    applyStep: (transaction: Transaction, user: User) => Promise<unknown>,
): Promise<Record<string, never>> {
    const userId = context.user.id;
    await runTransaction(context, userId, async transaction => {
        const reference = getUsers(transaction).doc(userId);
        await applyStep(transaction, await transaction.require(reference));
        const verification = await getVerification(transaction, userId);
        const onboardingStep = getOnboardingStep(await transaction.require(reference), verification);
        await transaction.update(reference, {onboardingStep});
    });
    return {};
}

export const saveApplicantProfile: CallableHandler<'saveApplicantProfile'> = (context, {name, role, state, zip}) =>
    runOnboardingStep(context, async (transaction, user) => {
        if (user.onboardingStep === 'done') {
            throw createStepError(user);
        }
        if (!isSignatureMatch(name, user.name)) {
            // The agreements were signed under another name, if at all.
            await updateVerification(transaction, user.id, {agreementsSignedAt: null});
        }
        const grantedRoles = user.roles.filter(granted => granted !== 'host');
        const roles: User['roles'] = role === 'host' ? [...grantedRoles, 'host'] : grantedRoles;
        await updateUser(transaction, user.id, {name, state, zip, roles, joinedAsChef: role === 'chef'});
    });

export const signAgreements: CallableHandler<'signAgreements'> = (context, {signedName, versions}) =>
    runOnboardingStep(context, async (transaction, user) => {
        if (user.onboardingStep === 'profile') {
            throw createStepError(user);
        }
        const outdatedKind = AGREEMENT_KINDS.find(kind => versions[kind] !== AGREEMENT_VERSIONS[kind]);
        if (outdatedKind) {
            throw new AppError('agreement-outdated', `kind=${outdatedKind} has no version=${versions[outdatedKind]}`);
        }
        if (!isSignatureMatch(signedName, user.name)) {
            throw new AppError('signature-mismatch', `signedName does not match the name of userId=${user.id}`);
        }
        if ((await getVerification(transaction, user.id)).agreementsSignedAt !== null) {
            return;
        }
        const signedAt = transaction.now;
        for (const kind of AGREEMENT_KINDS) {
            const version = versions[kind];
            const id = `${user.id}-${kind}-${version}`;
            const agreement = {id, userId: user.id, kind, version, signedName, signedAt};
            transaction.set(getAgreements(transaction).doc(id), agreement);
        }
        await updateVerification(transaction, user.id, {agreementsSignedAt: signedAt});
    });

export const submitIdentity: CallableHandler<'submitIdentity'> = async (context, evidence) => {
    if (evidence.kind === 'photo') {
        await assertOwnImage(context, {id: evidence.imageId, ownerId: context.user.id, purpose: 'identity'});
    } else if (!isAdult(evidence.birthDate, context.clock.now())) {
        throw new AppError('applicant-underage', `birthDate gives an age below minAge=${MIN_MEMBER_AGE}`);
    }
    return runOnboardingStep(context, async (transaction, user) => {
        const {agreementsSignedAt, idStatus} = await getVerification(transaction, user.id);
        if (agreementsSignedAt === null || idStatus === 'verified') {
            throw createStepError(user);
        }
        // A submitted ID is never replaced, so the operator approves the one that they viewed.
        if (idStatus !== 'submitted') {
            transaction.set(getIdentitySubmissions(transaction).doc(user.id), {id: user.id, evidence});
            await updateVerification(transaction, user.id, {idStatus: 'submitted', idRejectionReason: null});
        }
    });
};

export const finishChefOnboarding: CallableHandler<'finishChefOnboarding'> = context =>
    runOnboardingStep(context, async (transaction, user) => {
        if (user.onboardingStep !== 'certificates' && user.onboardingStep !== 'done') {
            throw createStepError(user);
        }
        const uploads = await transaction.list(getCertifications(transaction).where('chefId', '==', user.id).limit(1));
        if (uploads.length === 0) {
            throw new AppError('certificate-required', `userId=${user.id} has uploaded no certificate`);
        }
        await transaction.update(getUsers(transaction).doc(user.id), {onboardingStep: 'done'});
    });

/** Stops a chef applicant's access from depending on a certification. They can still become a chef later. */
export const continueAsGuest: CallableHandler<'continueAsGuest'> = context =>
    runOnboardingStep(context, async (transaction, user) => {
        if (user.onboardingStep === 'profile') {
            throw createStepError(user);
        }
        await transaction.update(getUsers(transaction).doc(user.id), {joinedAsChef: false});
    });
