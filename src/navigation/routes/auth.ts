import type {IdentifierKind} from '../../entities/identifier';
import {defineScreen} from '../defineScreen';

export const authRoutes = {
    'Auth/Welcome': defineScreen({
        load: () => require('../../screens/Auth/WelcomeScreen').WelcomeScreen,
        title: null,
        hasLightStatusBar: true,
    }),
    'Auth/Code': defineScreen<{identifier: string; sentAt: number}>({
        load: () => require('../../screens/Auth/CodeScreen').CodeScreen,
        title: 'Sign in',
    }),
    'Auth/ChangeIdentifier': defineScreen<{kind: IdentifierKind}>({
        load: () => require('../../screens/Auth/ChangeIdentifierScreen').ChangeIdentifierScreen,
        title: 'Sign-in details',
    }),
};
