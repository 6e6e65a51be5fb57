import {defineScreen} from '../defineScreen';

export const membershipRoutes = {
    'Profile/Home': defineScreen({
        load: () => require('../../screens/Profile/ProfileScreen').ProfileScreen,
        title: null,
    }),
    'Onboarding/Flow': defineScreen({
        load: () => require('../../screens/Onboarding/OnboardingScreen').OnboardingScreen,
        title: null,
    }),
    'Onboarding/Status': defineScreen({
        load: () => require('../../screens/Onboarding/StatusScreen').StatusScreen,
        title: null,
    }),
    'Profile/Certificates': defineScreen({
        load: () => require('../../screens/Profile/CertificatesScreen').CertificatesScreen,
        title: 'Certificates',
    }),
    'Profile/Allergies': defineScreen({
        load: () => require('../../screens/Profile/AllergiesScreen').AllergiesScreen,
        title: 'Allergies',
    }),
};
