import {defineScreen} from '../defineScreen';

export const authRoutes = {
    'Auth/Welcome': defineScreen({load: () => require('../../screens/Auth/WelcomeScreen').WelcomeScreen, title: null}),
    'Auth/ChangeIdentifier': defineScreen<{kind: 'phone' | 'email'}>({
        load: () => require('../../screens/Auth/ChangeIdentifierScreen').ChangeIdentifierScreen,
        title: 'ChangeIdentifier',
    }),
};
