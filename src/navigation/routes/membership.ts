import type {AgreementKind} from '../../entities/agreement';
import type {CertificationType} from '../../entities/certification';
import {defineScreen} from '../defineScreen';

export const membershipRoutes = {
    'Onboarding/Flow': defineScreen({
        load: () => require('../../screens/Onboarding/OnboardingScreen').OnboardingScreen,
        title: null,
    }),
    'Onboarding/Agreement': defineScreen<{kind: AgreementKind}>({
        load: () => require('../../screens/Onboarding/AgreementScreen').AgreementScreen,
        title: 'Agreement',
    }),
    'Onboarding/Status': defineScreen({
        load: () => require('../../screens/Onboarding/StatusScreen').StatusScreen,
        title: null,
    }),
    'Onboarding/Membership': defineScreen({
        load: () => require('../../screens/Onboarding/MembershipScreen').MembershipScreen,
        title: 'Membership',
        link: {kind: 'membership', getParams: () => ({}), isOpenToApplicants: true},
    }),
    'Onboarding/RetakeId': defineScreen({
        load: () => require('../../screens/Onboarding/RetakeIdScreen').RetakeIdScreen,
        title: 'Your ID',
    }),
    'Profile/Home': defineScreen({
        load: () => require('../../screens/Profile/ProfileScreen').ProfileScreen,
        title: null,
    }),
    'Profile/Edit': defineScreen({
        load: () => require('../../screens/Profile/EditProfileScreen').EditProfileScreen,
        title: 'Edit profile',
    }),
    'Profile/HomeAddress': defineScreen({
        load: () => require('../../screens/Profile/HomeAddressScreen').HomeAddressScreen,
        title: 'Home address',
    }),
    'Profile/Allergies': defineScreen({
        load: () => require('../../screens/Profile/AllergiesScreen').AllergiesScreen,
        title: 'Allergies',
    }),
    'Profile/Certificates': defineScreen({
        load: () => require('../../screens/Profile/CertificatesScreen').CertificatesScreen,
        title: 'Certificates',
        link: {kind: 'certificates', getParams: () => ({}), isOpenToApplicants: true},
    }),
    'Profile/UploadCertificate': defineScreen<{type: CertificationType}>({
        load: () => require('../../screens/Profile/UploadCertificateScreen').UploadCertificateScreen,
        title: 'Certificate',
    }),
    'Profile/Payments': defineScreen({
        load: () => require('../../screens/Profile/PaymentHistoryScreen').PaymentHistoryScreen,
        title: 'Payments',
        link: {kind: 'payments', getParams: () => ({})},
    }),
    'Profile/Agreements': defineScreen({
        load: () => require('../../screens/Profile/SignedAgreementsScreen').SignedAgreementsScreen,
        title: 'Agreements',
    }),
    'Profile/About': defineScreen({
        load: () => require('../../screens/Profile/AboutScreen').AboutScreen,
        title: 'About',
    }),
    'Profile/DeleteAccount': defineScreen({
        load: () => require('../../screens/Profile/DeleteAccountScreen').DeleteAccountScreen,
        title: 'Delete account',
    }),
};
