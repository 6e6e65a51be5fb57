import {defineScreen} from '../defineScreen';

export const appRoutes = {
    'App/Launch': defineScreen({
        load: () => require('../../screens/App/LaunchScreen').LaunchScreen,
        title: null,
        hasLightStatusBar: true,
    }),
};
