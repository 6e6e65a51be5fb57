import fs from 'node:fs';
import path from 'node:path';
import {getMenus} from '../../functions/src/core/collections';
import {storeImage} from '../../functions/src/images/imageStore';
import type {Cover} from '../../src/entities/cover';
import type {DinnerEvent} from '../../src/entities/event';
import type {MenuContent} from '../../src/entities/menu';
import {addDays, DAY_MS, getClubDate, getClubInstant, HOUR_MS} from '../../src/entities/time';
import type {User} from '../../src/entities/user';
import {createEvent, createPaidTicket} from './builders';
import {CHEFS, type People} from './people';
import {SAMPLE_DINNERS, type SampleDinner} from './sampleDinners';
import {createContextAt, type SeedContext} from './seedContext';

/** Dana holds a ticket to these. The other dinners are left for her to buy. */
const DANA_DINNER_IDS = ['bistro', 'pasta', 'harvest'];

function createMenuContent({id, title, styles, dishes}: SampleDinner): MenuContent {
    const courseNames = [...new Set(dishes.map(([courseName]) => courseName))];
    const entries = dishes.map(([courseName, name, notes, ...allergens], index) => ({
        courseName,
        dish: {id: `${id}-dish-${index + 1}`, name, notes, allergens},
    }));
    const courses = courseNames.map((name, index) => ({
        id: `${id}-course-${index + 1}`,
        name,
        dishes: entries.filter(entry => entry.courseName === name).map(entry => entry.dish),
    }));
    return {title, diningStyles: styles, baseServings: 4, courses};
}

async function createCover(
    context: SeedContext,
    {id, chefId, cover: [dish, cloth, photoName]}: SampleDinner,
): Promise<Cover> {
    const photoDirectory = process.env.SEED_PHOTO_DIRECTORY;
    const photoPath = photoDirectory && photoName && path.join(photoDirectory, `${photoName}.jpg`);
    if (!photoPath || !fs.existsSync(photoPath)) {
        return {imageId: null, dish, cloth};
    }
    await storeImage(context, {id: `${id}-cover`, ownerId: chefId, purpose: 'cover'}, fs.readFileSync(photoPath));
    return {imageId: `${id}-cover`, dish, cloth};
}

function getStartsAt({startsIn}: SampleDinner, now: number): number {
    if (startsIn === '71h') {
        return now - (now % (HOUR_MS / 4)) + 71 * HOUR_MS;
    }
    return getClubInstant(addDays(getClubDate(now), startsIn), '19:00') as number;
}

async function sellSeats(context: SeedContext, event: DinnerEvent, seatCount: number, buyers: User[]): Promise<void> {
    let remainingSeatCount = seatCount;
    for (const [index, buyer] of buyers.entries()) {
        const seats = Math.min(remainingSeatCount, index % 2 === 0 ? 2 : 1);
        if (seats > 0) {
            await createPaidTicket(context, event, buyer, {id: `${event.id}-${buyer.id}`, seats});
        }
        remainingSeatCount -= seats;
    }
}

/** Each ticket's id is `<eventId>-<buyerId>`. */
export async function seedDinners(context: SeedContext, {members, chefs}: People): Promise<void> {
    const now = context.clock.now();
    const dana = members.filter(member => member.id === 'dana');
    const regulars = members.filter(member => member.id !== 'dana' && member.id !== 'nora');
    await Promise.all(
        SAMPLE_DINNERS.map(async (dinner, index) => {
            const {
                id,
                chefId,
                title,
                description,
                dollars,
                seats: [soldCount, capacity],
            } = dinner;
            const startsAt = getStartsAt(dinner, now);
            const menu = createMenuContent(dinner);
            const terms = {cover: await createCover(context, dinner), pricePerSeatCents: dollars * 100};
            const menuId = `${id}-menu`;
            await getMenus(context)
                .doc(menuId)
                .set({...menu, ...terms, id: menuId, chefId, published: true, updatedAt: now - (index + 1) * DAY_MS});
            const status = startsAt < now ? 'completed' : 'published';
            const event = await createEvent(
                context,
                chefs[chefId],
                {...terms, id, title, description, menuId, menu, startsAt, capacity, status},
                CHEFS[chefId].address,
            );
            const buyers = [
                ...(DANA_DINNER_IDS.includes(id) ? dana : []),
                ...regulars.slice(startsAt < now ? 0 : index),
                ...regulars,
            ];
            await sellSeats(createContextAt(context, Math.min(now, startsAt) - 5 * DAY_MS), event, soldCount, buyers);
        }),
    );
}
