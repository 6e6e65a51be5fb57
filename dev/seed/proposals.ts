import type {Invitation} from '../../src/entities/invitation';
import {addDays, DAY_MS, getClubDate, getClubInstant, HOUR_MS} from '../../src/entities/time';
import type {User} from '../../src/entities/user';
import {
    acceptOffer,
    createConfirmedBooking,
    createInvitations,
    createRequest,
    createSentProposal,
    seatGuests,
    sendOffer,
} from './bookingBuilders';
import {ADDRESSES, type People} from './people';
import {createContextAt, type SeedContext} from './seedContext';

function getStartsAt(context: SeedContext, dayCount: number, timeOfDay = '18:30'): number {
    return getClubInstant(addDays(getClubDate(context.clock.now()), dayCount), timeOfDay) as number;
}

function createPastContext(context: SeedContext, elapsedMs: number): SeedContext {
    return createContextAt(context, context.clock.now() - elapsedMs);
}

function selectMembers({members}: People, ...ids: string[]): User[] {
    return members.filter(member => ids.includes(member.id));
}

/** Accepted, with the deposit unpaid. */
async function seedBirthday(context: SeedContext): Promise<void> {
    const request = await createRequest(createPastContext(context, 3 * DAY_MS), {
        proposalId: 'danas40th',
        hostId: 'dana',
        chefId: 'ines',
        title: 'Dana’s 40th',
        note: 'Oldest friends, loud table. I’m allergic to tree nuts, so could the cake do without?',
        startsAt: getStartsAt(context, 33),
        address: ADDRESSES.somerville,
        menuId: 'littlenecks-menu',
    });
    const offer = await sendOffer(createPastContext(context, 2 * DAY_MS), request);
    await acceptOffer(createPastContext(context, HOUR_MS), offer);
}

/** Confirmed, with guests who have paid, declined and not answered. Marcus has an open invitation. */
async function seedBookClub(context: SeedContext, people: People): Promise<void> {
    const booking = await createConfirmedBooking(createPastContext(context, 6 * DAY_MS), {
        proposalId: 'danasbookclub',
        hostId: 'dana',
        chefId: 'ines',
        title: 'Book Club Turns Ten',
        startsAt: getStartsAt(context, 19, '19:00'),
        guestCount: 10,
        address: ADDRESSES.somerville,
        menuId: 'azores-menu',
        offer: {terms: {pricePerSeatCents: 7500, guestCount: 10, depositCents: 20_000}},
    });
    await seatGuests(createPastContext(context, 5 * DAY_MS), booking, selectMembers(people, 'jun', 'aisha', 'owen'));
    const recentContext = createPastContext(context, 4 * DAY_MS);
    const [declined] = await createInvitations(recentContext, booking, [
        ...selectMembers(people, 'ruth'),
        ...selectMembers(people, 'marcus'),
        {name: '', email: 'hollis.park@example.com'},
    ]);
    await recentContext.call('ruth', 'declineInvitation', {invitationId: (declined as Invitation).id});
}

function seedOpenProposals(context: SeedContext): Promise<unknown> {
    const yesterdayContext = createPastContext(context, DAY_MS);
    return Promise.all([
        createSentProposal(yesterdayContext, {
            proposalId: 'danasanniversary',
            hostId: 'dana',
            chefId: 'theo',
            title: 'Mom and Dad’s Anniversary',
            startsAt: getStartsAt(context, 47, '18:00'),
            guestCount: 6,
            fundingPlan: 'hostPays',
            address: ADDRESSES.somerville,
            offer: {terms: {pricePerSeatCents: 9500, guestCount: 6, depositCents: 15_000}, menuId: 'bistro-menu'},
        }),
        createSentProposal(yesterdayContext, {
            proposalId: 'samproposal',
            hostId: 'sam',
            chefId: 'ines',
            title: 'Sam’s Housewarming',
            startsAt: getStartsAt(context, 27),
            guestCount: 14,
            address: ADDRESSES.pawtucket,
            offer: {terms: {pricePerSeatCents: 6500, guestCount: 14, depositCents: 22_500}, visibility: 'public'},
        }),
        createRequest(yesterdayContext, {
            proposalId: 'marcusrequest',
            hostId: 'marcus',
            chefId: 'ines',
            title: 'Engagement Dinner',
            note: 'Our families are meeting for the first time. Something to pass around would help.',
            startsAt: getStartsAt(context, 25, '19:00'),
            guestCount: 8,
            fundingPlan: 'hostPays',
            address: ADDRESSES.quincy,
            brief: {
                occasion: 'Engagement',
                cuisine: 'Portuguese seafood',
                courses: 4,
                dietary: 'One guest is gluten-free, and two don’t eat pork.',
                budgetCents: 9000,
            },
        }),
        createRequest(createPastContext(context, 2 * HOUR_MS), {
            proposalId: 'junrequest',
            hostId: 'jun',
            chefId: 'ines',
            title: 'Oysters for the Lab',
            startsAt: getStartsAt(context, 38),
            guestCount: 10,
            address: ADDRESSES.cambridge,
            menuId: 'oysters-menu',
        }),
    ]);
}

export async function seedProposals(context: SeedContext, people: People): Promise<void> {
    await Promise.all([seedBirthday(context), seedBookClub(context, people), seedOpenProposals(context)]);
}
