import {z} from 'zod';
import {dateSchema, idSchema, instantSchema} from './fields';
import {addDays, getClubDate} from './time';

export const CERTIFICATION_TYPES = [
    'foodProtectionManager',
    'allergenAwareness',
    'foodPermit',
    'liabilityInsurance',
] as const;
export const certificationTypeSchema = z.enum(CERTIFICATION_TYPES);
export type CertificationType = z.infer<typeof certificationTypeSchema>;

export const CERTIFICATION_LABELS: Record<CertificationType, string> = {
    foodProtectionManager: 'Food Protection Manager',
    allergenAwareness: 'Allergen Awareness',
    foodPermit: 'Food Permit',
    liabilityInsurance: 'Liability Insurance',
};

/** An approved certification as other members see it. `expiresOn` is the last valid day; null never expires. */
export const approvedCertificationSchema = z.object({type: certificationTypeSchema, expiresOn: dateSchema.nullable()});
export type ApprovedCertification = z.infer<typeof approvedCertificationSchema>;

export function getValidCertificationTypes(approved: ApprovedCertification[], now: number): CertificationType[] {
    const today = getClubDate(now);
    const valid = approved.filter(({expiresOn}) => expiresOn === null || expiresOn >= today);
    return CERTIFICATION_TYPES.filter(type => valid.some(certification => certification.type === type));
}

/** Returns the types that a chef still needs before publishing. */
export function getMissingCertificationTypes(approved: ApprovedCertification[], now: number): CertificationType[] {
    const validTypes = getValidCertificationTypes(approved, now);
    return CERTIFICATION_TYPES.filter(type => !validTypes.includes(type));
}

export const EXPIRY_WARNING_DAY_COUNT = 30;

/** `certifications/{id}`: one uploaded certificate. Its id is that of its image, which only the back office reads. */
export const certificationSchema = approvedCertificationSchema.extend({
    id: idSchema,
    chefId: idSchema,
    status: z.enum(['pending', 'approved', 'rejected']),
    rejectionReason: z.string().nullable(),
    submittedAt: instantSchema,
    /** The day on which the expiry warning is due; null if none is owed. */
    warnOn: dateSchema.nullable(),
});
export type Certification = z.infer<typeof certificationSchema>;

export function getExpiryWarningDate(expiresOn: string): string {
    return addDays(expiresOn, -EXPIRY_WARNING_DAY_COUNT);
}

export interface CertificationSummary {
    type: CertificationType;
    /** Describes the approved certificate, which stays in force while a renewal is reviewed. */
    validity: 'none' | 'valid' | 'expiring' | 'expired';
    expiresOn: string | null;
    /** The upload that is pending, or that was rejected and has not been replaced. */
    submission: Certification | null;
}

function getValidity(approved: ApprovedCertification | undefined, today: string): CertificationSummary['validity'] {
    if (!approved) {
        return 'none';
    }
    if (approved.expiresOn === null || today < getExpiryWarningDate(approved.expiresOn)) {
        return 'valid';
    }
    return approved.expiresOn < today ? 'expired' : 'expiring';
}

/** Returns one summary for each of the four types. */
export function summarizeCertifications(
    approvedCertifications: ApprovedCertification[],
    submissions: Certification[],
    now: number,
): CertificationSummary[] {
    return CERTIFICATION_TYPES.map(type => {
        const approved = approvedCertifications.find(certification => certification.type === type);
        return {
            type,
            validity: getValidity(approved, getClubDate(now)),
            expiresOn: approved?.expiresOn ?? null,
            submission: submissions.find(upload => upload.type === type && upload.status !== 'approved') ?? null,
        };
    });
}
