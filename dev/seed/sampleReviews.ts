import type {CoverCloth, CoverDish} from '../../src/entities/cover';
import type {CHEFS} from './people';

export interface ReviewedDinner {
    id: string;
    chefId: keyof typeof CHEFS;
    title: string;
    daysAgo: number;
    dollars: number;
    cover: [CoverDish, CoverCloth];
    reviews: [authorId: string, rating: number, text: string][];
}

// prettier-ignore
export const REVIEWED_DINNERS: ReviewedDinner[] = [
    {id: 'seven-fishes', chefId: 'ines', title: 'A Night of Salt Cod', daysAgo: 24, dollars: 90, cover: ['paella', 'navy'], reviews: [
        ['aisha', 5, 'I came alone and left with two phone numbers and a jar of pimenta moída. The bacalhau was the best I’ve had outside Lisbon.'],
        ['owen', 5, 'Inês reworked two courses so that I could eat them, and never made a fuss about it.'],
        ['ruth', 4, 'Wonderful food and a warm room. Dinner ran late, so don’t plan on the 10:30 train.'],
    ]},
    {id: 'sao-martinho', chefId: 'ines', title: 'Chestnuts & New Wine', daysAgo: 58, dollars: 72, cover: ['roast', 'mustard'], reviews: [
        ['lucia', 5, 'It tasted like my grandmother’s kitchen in Fall River. I didn’t expect to tear up over soup.'],
        ['kwame', 5, 'Ten strangers at seven, one loud table by eight.'],
    ]},
    {id: 'last-clambake', chefId: 'ines', title: 'The Last Clambake', daysAgo: 96, dollars: 85, cover: ['mussels', 'forest'], reviews: [
        ['tom', 5, 'Bring bread for the broth. Then bring more bread.'],
        ['imani', 5, 'Generous, unhurried and very garlicky.'],
    ]},
    {id: 'cassoulet', chefId: 'theo', title: 'Cassoulet by Candlelight', daysAgo: 30, dollars: 88, cover: ['roast', 'wine'], reviews: [
        ['henry', 5, 'Three days of cooking in one pot, in a dining room older than the Navy.'],
        ['elena', 4, 'Rich, correct and a little formal. The tarte Tatin alone is worth the drive.'],
        ['ben', 5, 'Theo talks you through every course without ever lecturing.'],
    ]},
    {id: 'sadya', chefId: 'priya', title: 'A Banana Leaf Sadya', daysAgo: 44, dollars: 68, cover: ['curry', 'forest'], reviews: [
        ['maya', 5, 'Nineteen dishes and not one afterthought. I called my mother on the way home.'],
        ['will', 5, 'I did not notice there was no meat until someone told me.'],
    ]},
    {id: 'hot-pot', chefId: 'mei', title: 'Hot Pot Sunday', daysAgo: 37, dollars: 62, cover: ['ramen', 'wine'], reviews: [
        ['yuki', 5, 'My lips were numb for an hour and I would do it again tonight.'],
        ['carlos', 4, 'Huge fun. It’s a snug table, so you’ll know your neighbors well.'],
    ]},
    {id: 'tamalada', chefId: 'rafael', title: 'Tamales in the Garage', daysAgo: 33, dollars: 55, cover: ['tacos', 'plum'], reviews: [
        ['rosa', 5, 'You can taste that the corn was ground that morning.'],
        ['diego', 5, 'The mole negro is the real thing.'],
    ]},
    {id: 'tortellini', chefId: 'hannah', title: 'Tortellini in Brodo', daysAgo: 27, dollars: 74, cover: ['pasta', 'terracotta'], reviews: [
        ['clara', 5, 'Snow outside, broth inside. Exactly what December is for.'],
        ['isaac', 4, 'Lovely and simple. The barn is chilly, so bring a sweater.'],
    ]},
];
