import {emptySchema} from '../fields';
import {defineCallables} from './defineCallable';

export const notificationsCallables = defineCallables({
    markAllNotificationsRead: {access: 'applicant', input: emptySchema, output: emptySchema},
});
