import {CODE_LIFETIME_MS} from '../../../src/entities/identifier';
import type {PhonePage} from '../../browser/PhonePage';
import type {Scene} from '../scene';

async function requestCode(phone: PhonePage, phoneNumber: string): Promise<void> {
    await phone.fill('Phone number', phoneNumber);
    await phone.tap('Text me a code');
    await phone.waitForText('Check your texts.');
}

async function enterWrongCodes(phone: PhonePage, count: number): Promise<void> {
    for (let attempt = 1; attempt <= count; attempt += 1) {
        await phone.fill('6-digit code', '000000');
        await phone.waitForText(attempt < 5 ? `${5 - attempt} attempt` : 'Too many wrong codes');
    }
}

function showSessionStatus(phone: PhonePage, status: 'loading' | 'unavailable'): Promise<void> {
    return phone.page.evaluate(
        value => window.tableleaf.client.session.setState({status: value, userId: 'dana', user: null}, true),
        status,
    );
}

export const authScenes: Scene[] = [
    {name: 'launch', route: 'App/Launch', userId: null, prepare: phone => showSessionStatus(phone, 'loading')},
    {
        name: 'launch-error',
        route: 'App/Launch',
        userId: null,
        prepare: phone => showSessionStatus(phone, 'unavailable'),
    },
    {name: 'welcome', route: 'Auth/Welcome', userId: null, prepare: phone => phone.fill('Phone number', '6175550142')},
    {
        name: 'welcome-foreign-number',
        route: 'Auth/Welcome',
        userId: null,
        async prepare(phone) {
            await phone.fill('Phone number', '4165550142');
            await phone.tap('Text me a code');
        },
    },
    {
        name: 'welcome-unreachable',
        route: 'Auth/Welcome',
        userId: null,
        async prepare(phone) {
            await phone.page.route('**/requestCode', route => route.abort());
            await phone.tap('Use email instead');
            await phone.fill('Email', 'dana@example.com');
            await phone.tap('Email me a code');
            await phone.waitForText('Try again');
        },
    },
    {
        name: 'code',
        route: 'Auth/Code',
        userId: null,
        async prepare(phone) {
            await requestCode(phone, '6175550142');
            await phone.fill('6-digit code', '048');
        },
    },
    {
        name: 'code-wrong',
        route: 'Auth/Code',
        userId: null,
        async prepare(phone) {
            await requestCode(phone, '6175550143');
            await enterWrongCodes(phone, 1);
        },
    },
    {
        name: 'code-locked',
        route: 'Auth/Code',
        userId: null,
        async prepare(phone) {
            await requestCode(phone, '6175550144');
            await enterWrongCodes(phone, 5);
        },
    },
    {
        name: 'code-expired',
        route: 'Auth/Code',
        userId: null,
        prepare: phone =>
            phone.open('Auth/Code', {identifier: 'dana@example.com', sentAt: Date.now() - CODE_LIFETIME_MS}),
    },
    {
        name: 'change-phone',
        route: 'Auth/ChangeIdentifier',
        userId: 'dana',
        prepare: phone => phone.open('Auth/ChangeIdentifier', {kind: 'phone'}),
    },
];
