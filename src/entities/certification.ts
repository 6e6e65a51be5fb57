import {z} from 'zod';
import {dateSchema} from './fields';
import {getClubDate} from './time';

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
