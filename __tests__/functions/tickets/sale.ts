import {createChef, createEvent, createMember, createRandomId} from '../../../dev/seed/builders';
import {listDocuments, requireDocument} from '../../../functions/src/core/collection';
import {getEvents, getTickets} from '../../../functions/src/core/collections';
import {NO_ALLERGIES} from '../../../src/entities/allergies';
import type {CallableRequest} from '../../../src/entities/callables';
import {getAvailableSeatCount, type DinnerEvent} from '../../../src/entities/event';
import type {TestServer} from '../../support/testServer';

type Order = Partial<CallableRequest<'startTicketPayment'>>;

/** Stores the chef `ines`, the members `ann` and `bo`, and a dinner at $85 a seat that starts in ten days. */
export async function createSale(server: TestServer, overrides: Partial<DinnerEvent> = {}) {
    const [chef, ann] = await Promise.all([
        createChef(server, {id: 'ines'}),
        createMember(server, {id: 'ann', name: 'Ann Lindqvist'}),
        createMember(server, {id: 'bo', name: 'Bo Tran'}),
    ]);
    const event = await createEvent(server, chef, overrides);
    const eventId = event.id;
    const getEvent = () => requireDocument(getEvents(server).doc(eventId));

    function startPayment(userId: string, {seatCount = 1, ...order}: Order = {}) {
        return server.call(userId, 'startTicketPayment', {
            ticketId: createRandomId(),
            eventId,
            seatCount,
            expectedTotalCents: seatCount * 8500,
            allergies: NO_ALLERGIES,
            friendName: null,
            ...order,
        });
    }

    return {
        ann,
        event,
        eventId,
        getEvent,
        startPayment,
        hold: (userId: string, seatCount: number) => server.call(userId, 'holdSeats', {eventId, seatCount}),
        /** Pays for a ticket and returns its id. */
        buy: async (userId: string, order?: Order) =>
            (await server.pay(userId, await startPayment(userId, order))).subjectId,
        cancel: async () =>
            server.call('ines', 'cancelDinner', {
                eventId,
                reason: '',
                expectedRefundCents: (await getEvent()).ticketSalesCents,
            }),
        getAvailableSeatCount: async () => getAvailableSeatCount(await getEvent(), server.clock.now()),
        listTickets: () => listDocuments(getTickets(server).where('eventId', '==', eventId)),
        listTitles: async (userId: string) => (await server.listNotifications(userId)).map(({title}) => title).sort(),
    };
}

export type Sale = Awaited<ReturnType<typeof createSale>>;
