import type {LinkPath} from '../../../../src/entities/link';
import {splitQueryValues} from '../../../../src/utils/splitQueryValues';
import {getNotifications} from '../../core/collections';
import type {ServerContext} from '../../core/context';
import {deleteAll, deleteWhere} from '../bulkWrites';

/** One word, because many screens show only a first name. */
export const FORMER_MEMBER_NAME = 'Ex-member';

export function containsAny(text: string, terms: string[]): boolean {
    return terms.some(term => term !== '' && text.includes(term));
}

/** Deletes everyone's notifications about the items at `routes`. */
export async function deleteNotificationsAbout(context: ServerContext, routes: LinkPath[]): Promise<void> {
    await Promise.all(
        splitQueryValues(routes).map(values => deleteAll(getNotifications(context).where('route', 'in', values))),
    );
}

/** For an item that lives on: deletes only those of its notifications that contain one of `terms`. */
export function deleteNotificationsMentioning(
    context: ServerContext,
    routes: LinkPath[],
    terms: string[],
): Promise<void> {
    return deleteWhere(getNotifications(context).where('route', 'in', routes), ({title, body, details}) =>
        containsAny([title, body, ...details.map(({value}) => value)].join('\n'), terms),
    );
}
