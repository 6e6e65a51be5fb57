import type {PhonePage} from '../../browser/PhonePage';
import type {Scene} from '../scene';

async function openMember(phone: PhonePage): Promise<void> {
    await phone.open('Community/Member', {userId: 'marcus'});
    await phone.waitForText('Dinners in common');
}

async function openContacts(phone: PhonePage): Promise<void> {
    await phone.open('Community/InviteFriend');
    await phone.tap('Choose from contacts');
}

async function writeReview(phone: PhonePage): Promise<void> {
    await phone.open('Community/Review', {eventId: 'harvest'});
    await phone.tap('5 stars');
    await phone.fill('Your review', 'The soup, the fire and the company were all exactly right.');
}

export const communityScenes: Scene[] = [
    {name: 'member', route: 'Community/Member', userId: 'dana', prepare: openMember},
    {
        name: 'report',
        route: 'Community/Member',
        userId: 'dana',
        async prepare(phone) {
            await openMember(phone);
            await phone.tap('More');
            await phone.tap(/Report Marcus/);
            await phone.tap('Spam or scam');
        },
    },
    {
        name: 'blocked',
        route: 'Community/Blocked',
        userId: 'jun',
        async prepare(phone) {
            await openMember(phone);
            await phone.tap('More');
            await phone.tap(/Block Marcus/);
            await phone.tap('Block');
            await phone.waitForText(/You blocked Marcus/);
            await phone.open('Community/Blocked');
            await phone.waitForText(/We don’t notify them/);
        },
    },
    {
        name: 'blocked-empty',
        route: 'Community/Blocked',
        userId: 'nora',
        prepare: phone => phone.open('Community/Blocked'),
    },
    {
        name: 'invite-friend',
        route: 'Community/InviteFriend',
        userId: 'dana',
        async prepare(phone) {
            await openContacts(phone);
            await phone.tap(/Carmen Ruiz/);
            await phone.tap(/carmen@example.com/);
        },
    },
    {name: 'contacts', route: 'Community/InviteFriend', userId: 'dana', prepare: openContacts},
    {
        name: 'contacts-denied',
        route: 'Community/InviteFriend',
        userId: 'dana',
        async prepare(phone) {
            await phone.setDevice({deniedPermissions: ['contacts']});
            await openContacts(phone);
        },
    },
    {name: 'review', route: 'Community/Review', userId: 'dana', prepare: writeReview},
    {
        name: 'review-sent',
        route: 'Community/Review',
        userId: 'dana',
        async prepare(phone) {
            await writeReview(phone);
            await phone.tap('Send review');
            await phone.waitForText('Thank you.');
        },
    },
];
