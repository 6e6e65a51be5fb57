import {defineScreen} from '../defineScreen';

export const notificationsRoutes = {
    'Notifications/Inbox': defineScreen({
        load: () => require('../../screens/Notifications/InboxScreen').InboxScreen,
        title: 'Inbox',
    }),
    'Notifications/Settings': defineScreen({
        load: () => require('../../screens/Notifications/NotificationSettingsScreen').NotificationSettingsScreen,
        title: 'Notifications',
    }),
};
