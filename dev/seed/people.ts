import type {Address} from '../../src/entities/address';
import type {Chef} from '../../src/entities/chef';
import type {User} from '../../src/entities/user';
import {createChef, createMember} from './builders';
import type {SeedContext} from './seedContext';
import {TEST_LOGINS} from './testLogins';

export const ADDRESSES = {
    providence: {line1: '48 Transit Street', city: 'Providence', state: 'RI', zip: '02906'},
    newport: {line1: '19 Poplar Street', city: 'Newport', state: 'RI', zip: '02840'},
    pawtucket: {line1: '73 Walcott Street', city: 'Pawtucket', state: 'RI', zip: '02860'},
    salem: {line1: '27 Federal Street', city: 'Salem', state: 'MA', zip: '01970'},
    cambridge: {line1: '112 Magazine Street', city: 'Cambridge', state: 'MA', zip: '02139'},
    somerville: {line1: '35 Vinal Avenue', city: 'Somerville', state: 'MA', zip: '02143'},
    quincy: {line1: '64 Beale Street', city: 'Quincy', state: 'MA', zip: '02170'},
    northampton: {line1: '8 Massasoit Street', city: 'Northampton', state: 'MA', zip: '01060'},
} satisfies Record<string, Address>;

type ChefSample = Pick<Chef, 'name' | 'cuisines' | 'bio' | 'cover'> & {address: Address};

export const CHEFS = {
    ines: {
        name: 'Inês Medeiros',
        address: ADDRESSES.providence,
        cuisines: ['Portuguese', 'Seafood'],
        cover: {imageId: null, dish: 'mussels', cloth: 'navy'},
        bio: 'I grew up between São Miguel and Fox Point, and I cook what my avó cooked: shellfish, smoke and too much garlic. Twelve years in restaurant kitchens taught me I’d rather feed one table well.',
    },
    theo: {
        name: 'Theo Marchand',
        address: ADDRESSES.salem,
        cuisines: ['French', 'Bistro'],
        cover: {imageId: null, dish: 'steak', cloth: 'wine'},
        bio: 'Bistro cooking in a 1790s kitchen. I buy from the Gloucester boats in the morning and light the candles at six.',
    },
    priya: {
        name: 'Priya Raman',
        address: ADDRESSES.cambridge,
        cuisines: ['South Indian', 'Vegetarian'],
        cover: {imageId: null, dish: 'curry', cloth: 'plum'},
        bio: 'Chettinad and Kerala home cooking, with spices I roast and grind the same day. Mostly vegetables, never timid.',
    },
    mei: {
        name: 'Mei-Lin Zhao',
        address: ADDRESSES.quincy,
        cuisines: ['Sichuan', 'Noodles'],
        cover: {imageId: null, dish: 'dumplings', cloth: 'terracotta'},
        bio: 'I fold about four hundred dumplings a week and still look forward to it. Come hungry and wear something you can get chili oil on.',
    },
    rafael: {
        name: 'Rafael Ortega',
        address: ADDRESSES.pawtucket,
        cuisines: ['Oaxacan', 'Spanish'],
        cover: {imageId: null, dish: 'tacos', cloth: 'forest'},
        bio: 'I nixtamalize Rhode Island flint corn in my garage. The mole takes three days; the paella takes a bigger pan than my stove.',
    },
    hannah: {
        name: 'Hannah Brightwater',
        address: ADDRESSES.northampton,
        cuisines: ['Farm to table', 'Italian'],
        cover: {imageId: null, dish: 'pasta', cloth: 'mustard'},
        bio: 'A former Pioneer Valley farmhand who learned pasta in Bologna. The menu is whatever my neighbors pulled up this week.',
    },
    leo: {
        name: 'Leo Castellano',
        address: ADDRESSES.newport,
        cuisines: ['Neapolitan'],
        cover: {imageId: null, dish: 'pizza', cloth: 'terracotta'},
        bio: 'New to the club, with a wood oven on a trailer and my father’s dough recipe.',
    },
} satisfies Record<string, ChefSample>;

/** Each member's id is their first name in lowercase. */
const MEMBER_NAMES = [
    'Dana Kim',
    'Marcus Okafor',
    'Jun Li',
    'Sam Patel',
    'Aisha Rahman',
    'Ruth Goldberg',
    'Owen Gallagher',
    'Lucia Ferreira',
    'Tom Beaulieu',
    'Grace Nguyen',
    'Ben Sullivan',
    'Imani Brooks',
    'Carlos Pacheco',
    'Elena Petrova',
    'Will Hathaway',
    'Yuki Tanaka',
    'Fiona O’Malley',
    'Kwame Mensah',
    'Rosa Delgado',
    'Henry Cabot',
    'Maya Singh',
    'Victor Almeida',
    'Zoe Papadakis',
    'Isaac Levin',
    'Bridget Shea',
    'Andre Baptiste',
    'Clara Lindgren',
    'Diego Morales',
    'Alexandria Featherstonehaugh-Vanderbilt',
    'Nora Whitfield',
];

const MEMBER_OVERRIDES: Record<string, Partial<User>> = {
    dana: {allergies: {allergens: ['treeNuts'], note: ''}, homeAddress: ADDRESSES.somerville, smsOptIn: true},
    sam: {allergies: {allergens: ['sesame'], note: ''}},
    grace: {allergies: {allergens: ['shellfish', 'mollusks'], note: 'Carries an EpiPen'}},
    owen: {allergies: {allergens: ['wheat'], note: 'Celiac'}},
    nora: {homeAddress: null},
};

export interface People {
    /** Active members who are not chefs, in the order of `MEMBER_NAMES`. */
    members: User[];
    chefs: Record<keyof typeof CHEFS, User>;
}

function createContactFields(id: string, address: Address): Partial<User> {
    const phone = TEST_LOGINS.find(login => login.id === id)?.phone.replace(/\D/g, '');
    return {id, phone: phone ? `+1${phone}` : null, homeAddress: address, state: address.state, zip: address.zip};
}

export async function seedPeople(context: SeedContext): Promise<People> {
    const addresses: Address[] = Object.values(ADDRESSES);
    const members = await Promise.all(
        MEMBER_NAMES.map((name, index) => {
            const id = name.replace(/ .*/, '').toLowerCase();
            const address = addresses[(index + 5) % addresses.length] as Address;
            const homeAddress = {...address, line1: `${index * 7 + 14} Elm Street`};
            return createMember(context, {...createContactFields(id, homeAddress), name, ...MEMBER_OVERRIDES[id]});
        }),
    );
    const chefs = await Promise.all(
        Object.entries(CHEFS).map(async ([id, {address, ...kitchenPage}]) => {
            const certifications: Partial<User> =
                id === 'leo' ? {certifications: [{type: 'foodProtectionManager', expiresOn: null}]} : {};
            return [
                id,
                await createChef(
                    context,
                    {...createContactFields(id, address), name: kitchenPage.name, ...certifications},
                    kitchenPage,
                ),
            ];
        }),
    );
    await createMember(context, {
        ...createContactFields('paula', ADDRESSES.cambridge),
        name: 'Paula Reyes',
        homeAddress: null,
        roles: ['guest'],
        membership: 'pending',
        createdAt: context.clock.now(),
    });
    return {members, chefs: Object.fromEntries(chefs)};
}
