import {HOUR_MS} from '../../../src/entities/time';
import type {PhonePage} from '../../browser/PhonePage';
import {createMessage} from '../../seed/threads';
import type {Scene} from '../scene';

async function openThread(phone: PhonePage): Promise<void> {
    await phone.open('Threads/Proposal', {proposalId: 'danas40th'});
    await phone.waitForText('I can do the cake without almonds.');
}

export const threadsScenes: Scene[] = [
    {
        name: 'proposal',
        route: 'Threads/Proposal',
        userId: 'dana',
        async prepare(phone) {
            await openThread(phone);
            await phone.fill('Message', 'Wonderful, thank you!');
            await phone.tap('Send');
            await phone.page.getByText('Sending…').waitFor({state: 'hidden'});
        },
    },
    {
        name: 'send-failed',
        route: 'Threads/Proposal',
        userId: 'dana',
        async prepare(phone) {
            await openThread(phone);
            await phone.page.route(/documents:commit/, route => route.abort());
            await phone.fill('Message', 'Is 4:30 early enough for you to set up?');
            await phone.tap('Send');
            await phone.waitForText('Not sent.');
        },
    },
    {
        name: 'message-reported',
        route: 'Threads/Proposal',
        userId: 'dana',
        async prepare(phone) {
            await openThread(phone);
            await phone.tap(/without almonds/);
            await phone.tap(/Report message/);
            await phone.tap('Something else');
            await phone.tap('Send report');
            await phone.waitForText(/Our team will look into it/);
        },
    },
    {
        name: 'earlier-pages',
        route: 'Threads/Proposal',
        userId: 'sam',
        async prepare(phone, server) {
            const thread = {kind: 'proposal', id: 'samproposal'} as const;
            await Promise.all(
                Array.from({length: 45}, (_, index) =>
                    createMessage(server, thread, {
                        senderId: index % 3 === 0 ? 'ines' : 'sam',
                        body: `Message ${index + 1}`,
                        sentAt: server.clock.now() - (45 - index) * HOUR_MS,
                        isDelivered: true,
                    }),
                ),
            );
            await phone.open('Threads/Proposal', {proposalId: thread.id});
            for (const text of [/^Message 26$/, /^Message 6$/, /^Message 1$/]) {
                await phone.scrollToText(text);
            }
        },
    },
    {
        name: 'offline',
        route: 'Threads/Subscription',
        userId: 'ines',
        async prepare(phone) {
            await phone.open('Threads/Subscription', {subscriptionId: 'danaMeals'});
            await phone.waitForText('More of the lentil soup, please!');
            await phone.setDevice({isOnline: false});
        },
    },
    {
        name: 'empty',
        route: 'Threads/Proposal',
        userId: 'jun',
        async prepare(phone) {
            await phone.open('Threads/Proposal', {proposalId: 'junrequest'});
            await phone.waitForText('No messages yet.');
        },
    },
    {
        name: 'blocked',
        route: 'Threads/Proposal',
        userId: 'ines',
        async prepare(phone, server) {
            await server.call('ines', 'blockMember', {userId: 'marcus'});
            await phone.open('Threads/Proposal', {proposalId: 'marcusrequest'});
            await phone.waitForText(/You blocked Marcus/);
        },
    },
];
