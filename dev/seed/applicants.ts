import sharp from 'sharp';
import {getUsers} from '../../functions/src/core/collections';
import {AGREEMENT_VERSIONS} from '../../src/entities/agreement';
import type {CertificationType} from '../../src/entities/certification';
import type {ImagePurpose} from '../../src/entities/image';
import type {ApplicantProfile} from '../../src/entities/membership';
import {createApplicant, ONBOARDING_STEPS, type User} from '../../src/entities/user';
import type {IdentityEvidence} from '../../src/entities/verification';
import {createRandomId} from './builders';
import type {SeedContext} from './seedContext';

export const SPECIMEN_ID_DETAILS = {
    kind: 'details',
    idType: 'passport',
    idNumber: 'X123',
    issuer: 'Portugal',
    birthDate: '1988-04-23',
} as const;

const SPECIMEN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="500" height="300" font-family="sans-serif">
    <rect width="500" height="300" fill="#8A6A4A"/>
    <rect x="45" y="25" width="410" height="250" rx="16" fill="#EAF1F8"/>
    <rect x="70" y="100" width="110" height="145" rx="8" fill="#B9C8D8"/>
    <circle cx="125" cy="155" r="28" fill="#5B7189"/>
    <path d="M80 245c0-40 20-55 45-55s45 15 45 55z" fill="#5B7189"/>
    <text x="70" y="72" font-size="28" font-weight="bold" fill="#24486B">SPECIMEN</text>
    <path d="M205 118h200M205 153h150M205 188h180M205 223h110" stroke="#8FA3B8" stroke-width="12"/>
</svg>`;

/** Returns a JPEG that stands in for a photo of an ID or a certificate. */
export function renderSpecimenPhoto(): Promise<Buffer> {
    return sharp(Buffer.from(SPECIMEN_SVG)).jpeg().toBuffer();
}

export async function uploadSpecimenPhoto(
    context: SeedContext,
    userId: string,
    purpose: ImagePurpose,
): Promise<string> {
    const base64 = (await renderSpecimenPhoto()).toString('base64');
    return (await context.call(userId, 'uploadImage', {imageId: createRandomId(), purpose, base64})).imageId;
}

/** Uploads a certificate for review and returns its id. */
export async function submitSpecimenCertificate(
    context: SeedContext,
    userId: string,
    type: CertificationType,
    expiresOn: string | null = null,
): Promise<string> {
    const imageId = await uploadSpecimenPhoto(context, userId, 'certificate');
    await context.call(userId, 'submitCertification', {imageId, type, expiresOn});
    return imageId;
}

interface ApplicationOptions extends Partial<Pick<ApplicantProfile, 'name' | 'role'>> {
    id?: string;
    phone?: string;
    idKind?: IdentityEvidence['kind'];
    /** The step at which the applicant stops. */
    step?: User['onboardingStep'];
}

/** Stores a new account and takes it through onboarding with the real callables. Returns the user id. */
export async function createApplication(
    context: SeedContext,
    {
        id = createRandomId(),
        name = 'Paula Reyes',
        role = 'guest',
        phone,
        idKind = 'photo',
        step = 'done',
    }: ApplicationOptions = {},
): Promise<string> {
    const isPast = (earlierStep: User['onboardingStep']): boolean =>
        ONBOARDING_STEPS.indexOf(earlierStep) < ONBOARDING_STEPS.indexOf(step);
    await getUsers(context)
        .doc(id)
        .set({...createApplicant(id, context.clock.now()), email: `${id}@example.com`, phone: phone ?? null});
    if (isPast('profile')) {
        await context.call(id, 'saveApplicantProfile', {name, role, state: 'MA', zip: '02139'});
    }
    if (isPast('agreements')) {
        await context.call(id, 'signAgreements', {signedName: name, versions: AGREEMENT_VERSIONS});
    }
    if (isPast('identity')) {
        const evidence =
            idKind === 'photo'
                ? {kind: idKind, imageId: await uploadSpecimenPhoto(context, id, 'identity')}
                : SPECIMEN_ID_DETAILS;
        await context.call(id, 'submitIdentity', evidence);
    }
    if (isPast('certificates') && role === 'chef') {
        await submitSpecimenCertificate(context, id, 'foodProtectionManager');
        await context.call(id, 'finishChefOnboarding', {});
    }
    return id;
}
