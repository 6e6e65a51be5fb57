import type {PlanContent} from '../../src/entities/mealPrepPlan';
import type {CHEFS} from './people';

type PlanSample = Partial<PlanContent> & {chefId: keyof typeof CHEFS};

/** By plan id, in the order in which the list of plans shows them. */
export const SAMPLE_PLANS = {
    inesWeeknights: {
        chefId: 'ines',
        title: 'Azorean Weeknights',
        description:
            'Four dinners for two, ready to warm up. A typical week is kale and lentil soup, baked cod with peppers, piri-piri chicken and a pot of octopus rice, with a loaf of corn bread on top.',
        cover: {imageId: null, dish: 'paella', cloth: 'navy'},
        weeklyPriceCents: 12_000,
    },
    priyaTiffins: {
        chefId: 'priya',
        title: 'The Weekly Tiffin',
        description:
            'Five vegetarian lunches in steel tins: a dal, a vegetable, rice and a pickle each day. I collect last week’s tins when I drop off the new ones.',
        cover: {imageId: null, dish: 'curry', cloth: 'mustard'},
        weeklyPriceCents: 8500,
        noticeWeeks: 1,
        deliveryDays: ['mon', 'sun'],
        slots: ['08:00-10:00', '17:00-19:00'],
    },
    hannahFarmFridge: {
        chefId: 'hannah',
        title: 'A Full Farm Fridge',
        description:
            'I arrive with the week’s harvest, cook five family dinners in your kitchen, and leave it cleaner than I found it.',
        cover: {imageId: null, dish: 'salad', cloth: 'terracotta'},
        weeklyPriceCents: 29_500,
        noticeWeeks: 3,
        mode: 'home',
        deliveryDays: ['tue', 'thu', 'fri'],
        slots: ['09:00-13:00', '13:30-17:30'],
    },
    meiDumplings: {
        chefId: 'mei',
        title: 'Dumplings and Broth',
        description: 'Three dozen dumplings, two quarts of broth, hand-pulled noodles and a jar of chili oil.',
        cover: {imageId: null, dish: 'dumplings', cloth: 'plum'},
        weeklyPriceCents: 7200,
        noticeWeeks: 1,
        deliveryDays: ['sat'],
        slots: ['11:00-13:00'],
    },
    inesSundayPot: {
        chefId: 'ines',
        title: 'Sunday Pot at Your Place',
        description: 'One long afternoon on your stove: a roast, a stew and a soup that carry a family to Thursday.',
        cover: {imageId: null, dish: 'roast', cloth: 'wine'},
        weeklyPriceCents: 24_000,
        mode: 'home',
        deliveryDays: ['sun'],
        slots: ['12:00-16:00'],
    },
    inesSummerGrill: {
        chefId: 'ines',
        title: 'Summer Grill Box',
        description: 'Marinated fish and skewers for the grill, from June to September.',
        cover: {imageId: null, dish: 'oysters', cloth: 'forest'},
        weeklyPriceCents: 9500,
        deliveryDays: ['fri'],
        isOpen: false,
    },
} satisfies Record<string, PlanSample>;
