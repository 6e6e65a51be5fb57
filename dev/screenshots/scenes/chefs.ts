import type {PhonePage} from '../../browser/PhonePage';
import type {Scene} from '../scene';

async function openKitchen(phone: PhonePage, chefId = 'ines'): Promise<void> {
    await phone.open('Chefs/Kitchen', {chefId});
    await phone.waitForText('Certificates');
    await phone.waitUntilLoaded();
}

async function browseChefs(phone: PhonePage): Promise<void> {
    await phone.tapTab('Chefs');
    await phone.tap(/Browse menus/);
    await phone.waitForText('Leo Castellano');
}

export const chefsScenes: Scene[] = [
    {name: 'find', route: 'Chefs/Find', userId: 'dana', prepare: phone => phone.tapTab('Chefs')},
    {
        name: 'find-following',
        route: 'Chefs/Find',
        userId: 'sam',
        async prepare(phone) {
            await openKitchen(phone, 'theo');
            await phone.tap('Follow');
            await phone.waitForText('Following');
            await phone.tap('Back');
            await phone.tapTab('Chefs');
            await phone.scrollToText('Theo Marchand');
        },
    },
    {name: 'browse', route: 'Chefs/Browse', userId: 'dana', prepare: browseChefs},
    {
        name: 'browse-no-match',
        route: 'Chefs/Browse',
        userId: 'dana',
        async prepare(phone) {
            await browseChefs(phone);
            await phone.fill('Search name, cuisine or town', 'Icelandic');
            await phone.waitForText('No chefs match that.');
        },
    },
    {name: 'kitchen', route: 'Chefs/Kitchen', userId: 'dana', prepare: phone => openKitchen(phone)},
    {
        name: 'kitchen-menus',
        route: 'Chefs/Kitchen',
        userId: 'dana',
        async prepare(phone) {
            await openKitchen(phone);
            await phone.scrollToText('Upcoming dinners');
        },
    },
    {name: 'kitchen-applicant', route: 'Chefs/Kitchen', userId: 'paula', prepare: phone => openKitchen(phone, 'leo')},
    {
        name: 'kitchen-gone',
        route: 'Chefs/Kitchen',
        userId: 'dana',
        prepare: phone => phone.open('Chefs/Kitchen', {chefId: 'deleted'}),
    },
    {
        name: 'menu',
        route: 'Chefs/Menu',
        userId: 'dana',
        async prepare(phone) {
            await openKitchen(phone);
            await phone.tap(/^Littlenecks/);
            await phone.waitForText('Book this menu');
        },
    },
    {
        name: 'reviews',
        route: 'Chefs/Reviews',
        userId: 'dana',
        async prepare(phone) {
            await openKitchen(phone);
            await phone.tap(/^See all \d+ reviews/);
            await phone.waitForText(/from guests at/);
        },
    },
    {
        name: 'kitchen-editor',
        route: 'Chefs/KitchenEditor',
        userId: 'ines',
        async prepare(phone) {
            await openKitchen(phone);
            await phone.tap('Edit kitchen page');
            await phone.waitForText('About your cooking');
        },
    },
    {
        name: 'kitchen-saved',
        route: 'Chefs/Kitchen',
        userId: 'leo',
        async prepare(phone) {
            await openKitchen(phone, 'leo');
            await phone.tap('Edit kitchen page');
            await phone.fill('Another cuisine', 'Sicilian');
            await phone.tap('Add');
            await phone.tap('Save kitchen page');
            await phone.waitForText('Your kitchen page is saved.');
        },
    },
    {
        name: 'earnings',
        route: 'Chefs/Earnings',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('Chefs/Earnings');
            await phone.waitForText('By dinner');
        },
    },
    {
        name: 'earnings-empty',
        route: 'Chefs/Earnings',
        userId: 'leo',
        async prepare(phone) {
            await phone.open('Chefs/Earnings');
            await phone.waitForText('No earnings this month.');
        },
    },
];
