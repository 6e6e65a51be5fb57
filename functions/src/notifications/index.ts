import type {Feature} from '../core/feature';
import {deliverNotification, deliverOutgoingEmail} from './deliverMessages';
import {purgeDeliveries} from './deliverOnce';
import {markAllNotificationsRead} from './markAllNotificationsRead';

export const notificationsFeature: Feature = {
    callables: {markAllNotificationsRead},
    triggers: {
        deliverNotification: {document: 'notifications/{id}', on: 'create', handle: deliverNotification},
        deliverOutgoingEmail: {document: 'outgoingEmails/{id}', on: 'create', handle: deliverOutgoingEmail},
    },
    jobs: {purgeDeliveries: {schedule: 'every day 04:00', run: purgeDeliveries}},
};
