import {defineErrors} from './defineErrors';

export const membershipErrors = defineErrors({
    'onboarding-step-unavailable': 'That step isn’t open right now. Your application may have moved on.',
    'agreement-outdated': 'Our agreements have changed. Update Tableleaf to read and sign the new ones.',
    'signature-mismatch': 'Type your full name as you entered it in the first step.',
    'applicant-underage': 'You must be 18 or older to join.',
    'certificate-expired': 'That certificate has expired. Upload a current one.',
    'certificate-required': 'Add at least one certificate to continue.',
    'account-has-commitments': 'You still have something booked. Cancel it first, then try again.',
    'back-office-conflict': 'This has changed since it was listed.',
});
