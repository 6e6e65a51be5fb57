import type {Address} from '../../../src/entities/address';
import type {Cover} from '../../../src/entities/cover';
import {isDinnerEditable, isDinnerLive} from '../../../src/entities/dinner';
import {AppError} from '../../../src/entities/errors';
import type {DinnerEvent} from '../../../src/entities/event';
import {getDishes, type MenuContent} from '../../../src/entities/menu';
import {containsStreetAddress} from '../../../src/entities/streetAddress';
import {assertParty} from '../core/access';
import {getEvents, getVenues} from '../core/collections';
import type {CallerContext} from '../core/context';
import type {Transaction} from '../core/Transaction';
import {assertOwnImage} from '../images/imageStore';

/** Other ids, such as a review's, are built from an event's id and must still satisfy `idSchema`. */
const MAX_NEW_ID_LENGTH = 60;

export function assertNewId(id: string, prefix: string): void {
    if (id.length > MAX_NEW_ID_LENGTH) {
        throw new AppError('invalid-input', `A new id of length=${id.length} exceeds maxLength=${MAX_NEW_ID_LENGTH}`);
    }
    if (!id.startsWith(prefix)) {
        throw new AppError('not-found', `id=${id} does not exist and lacks prefix=${prefix}`);
    }
}

export async function assertOwnCover(context: CallerContext, {imageId}: Cover): Promise<void> {
    if (imageId) {
        await assertOwnImage(context, {id: imageId, ownerId: context.user.id, purpose: 'cover'});
    }
}

export async function requireOwnEvent(
    transaction: Transaction,
    {user}: CallerContext,
    eventId: string,
): Promise<DinnerEvent> {
    const event = await transaction.require(getEvents(transaction).doc(eventId));
    assertParty(user, event.chefId);
    return event;
}

/** The terms of a host's dinner change through its proposal. */
export function assertNotHosted(event: DinnerEvent): void {
    if (event.proposalId) {
        throw new AppError('dinner-hosted', `eventId=${event.id} belongs to proposalId=${event.proposalId}`);
    }
}

export function assertEditable(event: DinnerEvent, now: number): void {
    if (!isDinnerEditable(event, now)) {
        throw new AppError(
            'dinner-closed',
            `eventId=${event.id} has status=${event.status}, startsAt=${event.startsAt}`,
        );
    }
}

export function assertLive(event: DinnerEvent, now: number): void {
    if (!isDinnerLive(event, now)) {
        throw new AppError('dinner-not-published', `eventId=${event.id} has ended or has status=${event.status}`);
    }
}

export function listMenuTexts(menu: MenuContent): string[] {
    return [
        menu.title,
        ...menu.courses.map(course => course.name),
        ...getDishes(menu).flatMap(dish => [dish.name, dish.notes]),
    ];
}

export function assertNoStreetAddress(texts: string[], address: Address): void {
    if (texts.some(text => containsStreetAddress(text, address.line1))) {
        throw new AppError('dinner-text-has-address', 'A text for guests contains the street address of the venue');
    }
}

/** Checks `texts` against the stored venue, unless the chef may not read it yet: a refusal would then reveal it. */
export async function assertNoVenueAddress(
    transaction: Transaction,
    event: DinnerEvent,
    texts: string[],
): Promise<void> {
    const venue = await transaction.get(getVenues(transaction).doc(event.id));
    if (venue?.readerIds.includes(event.chefId)) {
        assertNoStreetAddress(texts, venue.address);
    }
}
