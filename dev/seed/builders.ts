import {randomUUID} from 'node:crypto';
import {getIdentifierOwners, getIdentifierKey} from '../../functions/src/auth/identifierOwners';
import {getChefs, getEvents, getPayments, getProfiles, getUsers, getVenues} from '../../functions/src/core/collections';
import {runTransaction} from '../../functions/src/core/runTransaction';
import {addCharge, openPaymentSession} from '../../functions/src/payments/charges';
import {issueTicket} from '../../functions/src/tickets/issueTicket';
import type {Address} from '../../src/entities/address';
import {CERTIFICATION_TYPES} from '../../src/entities/certification';
import {createKitchenPage, type Chef} from '../../src/entities/chef';
import {deriveCover} from '../../src/entities/cover';
import {DEFAULT_DURATION_MINUTES, type DinnerEvent} from '../../src/entities/event';
import type {MenuContent} from '../../src/entities/menu';
import type {Ticket} from '../../src/entities/ticket';
import {addDays, DAY_MS, getClubDate} from '../../src/entities/time';
import {createApplicant, type User} from '../../src/entities/user';
import {formatDisplayName} from '../../src/utils/formatText';
import {APPROVED_CARD} from '../functions/fakePaymentGateway';
import type {SeedContext} from './seedContext';

export const SAMPLE_ADDRESS: Address = {line1: '48 Transit Street', city: 'Providence', state: 'RI', zip: '02906'};

export const SAMPLE_MENU: MenuContent = {
    title: 'Sunday Supper',
    diningStyles: ['plated'],
    baseServings: 4,
    courses: [
        {
            id: 'main',
            name: 'Main',
            dishes: [{id: 'chicken', name: 'Roast chicken', notes: 'Lemon, thyme', allergens: []}],
        },
        {
            id: 'dessert',
            name: 'To finish',
            dishes: [{id: 'cake', name: 'Almond cake', notes: '', allergens: ['treeNuts']}],
        },
    ],
};

export function createRandomId(): string {
    return randomUUID().replaceAll('-', '');
}

/** Stores an active member. */
export async function createMember(context: SeedContext, overrides: Partial<User> = {}): Promise<User> {
    const id = overrides.id ?? createRandomId();
    const user: User = {
        ...createApplicant(id, context.clock.now() - 200 * DAY_MS),
        name: 'Dana Kim',
        email: `${id}@example.com`,
        state: 'RI',
        zip: '02906',
        roles: ['guest', 'host'],
        membership: 'active',
        onboardingStep: 'done',
        ...overrides,
    };
    const batch = context.firestore.batch();
    batch.set(getUsers(context).doc(id), user);
    batch.set(getProfiles(context).doc(id), {
        id,
        displayName: formatDisplayName(user.name),
        photoId: user.photoId,
        town: user.homeAddress?.city ?? '',
        bio: '',
        joinedAt: user.createdAt,
    });
    for (const identifier of [user.phone, user.email].filter(value => value !== null)) {
        const key = getIdentifierKey(context.config, identifier);
        batch.set(getIdentifierOwners(context).doc(key), {id: key, userId: id});
    }
    await batch.commit();
    return user;
}

/** Stores a chef with all four certifications, and their kitchen page. */
export async function createChef(
    context: SeedContext,
    overrides: Partial<User> = {},
    kitchenPage: Partial<Chef> = {},
): Promise<User> {
    const expiresOn = addDays(getClubDate(context.clock.now()), 400);
    const chef = await createMember(context, {
        name: 'Inês Medeiros',
        roles: ['guest', 'host', 'chef'],
        joinedAsChef: true,
        certifications: CERTIFICATION_TYPES.map(type => ({type, expiresOn})),
        ...overrides,
    });
    await getChefs(context)
        .doc(chef.id)
        .set({...createKitchenPage(chef), ...kitchenPage});
    return chef;
}

/** Stores a published public dinner with 12 seats at $85, ten days from now, and its venue. */
export async function createEvent(
    context: SeedContext,
    chef: Pick<User, 'id' | 'name'>,
    overrides: Partial<DinnerEvent> = {},
    address = SAMPLE_ADDRESS,
): Promise<DinnerEvent> {
    const id = overrides.id ?? createRandomId();
    const event: DinnerEvent = {
        id,
        chefId: chef.id,
        chefName: chef.name,
        proposalId: null,
        visibility: 'public',
        status: 'published',
        title: 'Sunday Supper',
        description: '',
        cover: deriveCover(id),
        menuId: null,
        menu: SAMPLE_MENU,
        startsAt: context.clock.now() + 10 * DAY_MS,
        durationMinutes: DEFAULT_DURATION_MINUTES,
        city: address.city,
        state: address.state,
        pricePerSeatCents: 8500,
        capacity: 12,
        seatsSold: 0,
        seatsReserved: 0,
        ticketSalesCents: 0,
        holds: {},
        attendeeInitials: [],
        allergenAddedAt: null,
        createdAt: context.clock.now(),
        ...overrides,
    };
    await context.firestore
        .batch()
        .set(getEvents(context).doc(id), event)
        .set(getVenues(context).doc(id), {id, readerIds: [chef.id], address})
        .commit();
    return event;
}

/** Stores a paid ticket with its captured charge, without a hold and without notifying anyone. */
export async function createPaidTicket(
    context: SeedContext,
    event: DinnerEvent,
    buyer: User,
    overrides: Partial<Ticket> = {},
): Promise<Ticket> {
    const {id = createRandomId(), seats = 1} = overrides;
    const amountCents = seats * event.pricePerSeatCents;
    const {ticket, charge} = await runTransaction(context, event.id, async transaction => {
        const terms = {subjectId: id, groupId: event.id, payerId: buyer.id, chefId: event.chefId, amountCents};
        const pending = await addCharge(transaction, `ticket-${id}`, {
            ...terms,
            purpose: 'ticket',
            description: event.title,
            method: 'sheet',
        });
        return {
            charge: await transaction.update(getPayments(transaction).doc(pending.id), {
                status: 'succeeded',
                card: APPROVED_CARD,
                completedAt: transaction.now,
            }),
            ticket: await issueTicket(transaction, {
                id,
                eventId: event.id,
                chefId: event.chefId,
                buyerId: buyer.id,
                buyerName: buyer.name,
                friendName: null,
                seats,
                isGroup: seats > 1,
                amountCents,
                paymentId: pending.id,
                status: 'paid',
                allergies: buyer.allergies,
                startsAt: event.startsAt,
                checkedInAt: null,
                createdAt: transaction.now,
                ...overrides,
            }),
        };
    });
    const {clientSecret} = await openPaymentSession(context, charge);
    await context.paymentGateway.completeSheet(clientSecret, 'approve');
    return ticket;
}
