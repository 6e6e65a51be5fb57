import {getReviews} from '../../functions/src/community/collections';
import {getChefs, getProfiles} from '../../functions/src/core/collections';
import {getReviewId} from '../../src/entities/review';
import {addDays, DAY_MS, getClubDate, getClubInstant} from '../../src/entities/time';
import type {User} from '../../src/entities/user';
import {formatDisplayName} from '../../src/utils/formatText';
import {createEvent, createPaidTicket} from './builders';
import {CHEFS, type People} from './people';
import {REVIEWED_DINNERS, type ReviewedDinner} from './sampleReviews';
import {createContextAt, type SeedContext} from './seedContext';

const BIOS = {
    dana: 'Children’s librarian. I host more dinners than my table has room for, and I always bring dessert.',
    marcus: 'ER nurse on odd hours. Here for anything braised, and for people who’ll argue about the best jollof.',
    jun: 'Moved from Seattle last spring. Eating my way toward liking New England winters.',
    sam: 'Bike mechanic, bad baker, good dishwasher.',
    aisha: 'Architect. I go to dinners alone on purpose.',
};

const FOLLOWS = [
    ['dana', 'ines'],
    ['dana', 'hannah'],
    ['marcus', 'ines'],
    ['marcus', 'mei'],
    ['jun', 'ines'],
] as const;

/** The reviews are stored as approved, because approving each one would fill the chefs' inboxes. */
async function seedReviewedDinner(context: SeedContext, people: People, dinner: ReviewedDinner): Promise<void> {
    const {
        id,
        chefId,
        title,
        cover: [dish, cloth],
    } = dinner;
    const startsAt = getClubInstant(addDays(getClubDate(context.clock.now()), -dinner.daysAgo), '19:00') as number;
    const saleContext = createContextAt(context, startsAt - 5 * DAY_MS);
    const event = await createEvent(
        saleContext,
        people.chefs[chefId],
        {
            id,
            title,
            startsAt,
            status: 'completed',
            pricePerSeatCents: dinner.dollars * 100,
            cover: {imageId: null, dish, cloth},
        },
        CHEFS[chefId].address,
    );
    await Promise.all(
        dinner.reviews.map(async ([authorId, rating, text], index) => {
            const author = people.members.find(member => member.id === authorId) as User;
            const reviewId = getReviewId(id, authorId);
            await createPaidTicket(saleContext, event, author, {id: `${id}-${authorId}`, seats: 3});
            await getReviews(context)
                .doc(reviewId)
                .set({
                    id: reviewId,
                    eventId: id,
                    chefId,
                    authorId,
                    authorName: formatDisplayName(author.name),
                    eventTitle: title,
                    rating,
                    text,
                    status: 'approved',
                    rejectionReason: null,
                    createdAt: startsAt + (3 - index) * DAY_MS,
                });
        }),
    );
}

function seedRating(context: SeedContext, chefId: string): Promise<unknown> {
    const reviews = REVIEWED_DINNERS.filter(dinner => dinner.chefId === chefId).flatMap(dinner => dinner.reviews);
    const ratingSum = reviews.reduce((sum, [, rating]) => sum + rating, 0);
    return getChefs(context).doc(chefId).update({reviewCount: reviews.length, ratingSum});
}

export async function seedCommunity(context: SeedContext, people: People): Promise<void> {
    const earlierContext = createContextAt(context, context.clock.now() - 6 * DAY_MS);
    await Promise.all([
        ...REVIEWED_DINNERS.map(dinner => seedReviewedDinner(context, people, dinner)),
        ...Object.keys(CHEFS).map(chefId => seedRating(context, chefId)),
        ...Object.entries(BIOS).map(([userId, bio]) => getProfiles(context).doc(userId).update({bio})),
    ]);
    await Promise.all([
        ...FOLLOWS.map(([userId, chefId]) => context.call(userId, 'followChef', {chefId})),
        earlierContext.call('dana', 'inviteFriend', {
            invitationId: 'danainvitesnoor',
            name: 'Noor Haddad',
            email: 'noor@example.com',
        }),
        earlierContext.call('marcus', 'submitReview', {
            eventId: 'harvest',
            rating: 5,
            text: 'Caldo verde by a real fire, and a second bowl without asking. I’ve already booked the next one.',
        }),
        context.call('sam', 'submitReport', {
            reportId: 'samreportsreview',
            subject: {kind: 'review', reviewId: getReviewId('tortellini', 'isaac')},
            reason: 'other',
            note: 'I think this describes a different dinner. That one was in the house, not the barn.',
        }),
    ]);
}
