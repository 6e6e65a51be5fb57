import {
    collection,
    collectionGroup,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    serverTimestamp,
    setDoc,
    Timestamp,
    updateDoc,
} from 'firebase/firestore';
import {createRandomId} from '../../dev/seed/builders';
import {setUpRulesEnvironment} from '../support/rulesEnvironment';

const {listAllowedCallers, writeDocuments} = setUpRulesEnvironment();

const MESSAGE_PATH = 'proposals/p/messages/existing1';
const STATE_PATH = 'proposals/p/threadStates/owner';

beforeEach(() =>
    writeDocuments({
        'proposals/p': {hostId: 'owner', chefId: 'chef'},
        'subscriptions/s': {guestId: 'owner', chefId: 'chef'},
        [MESSAGE_PATH]: {senderId: 'owner', body: 'Hello', sentAt: Timestamp.now()},
        [STATE_PATH]: {unreadCount: 2, lastMessage: null},
    }),
);

const listSenders = (parentPath: string, overrides: object = {}) =>
    listAllowedCallers((firestore, caller) =>
        setDoc(doc(firestore, parentPath, 'messages', createRandomId()), {
            senderId: caller,
            body: 'Hello',
            sentAt: serverTimestamp(),
            ...overrides,
        }),
    );

describe.each(['proposals/p', 'subscriptions/s'])('the thread of %s', parentPath => {
    it('is readable by its two parties only', async () => {
        const readers = await listAllowedCallers(firestore => getDocs(collection(firestore, parentPath, 'messages')));

        expect(readers).toEqual(['owner', 'chef']);
    });

    it('accepts messages from its two parties only', async () => {
        expect(await listSenders(parentPath)).toEqual(['owner', 'chef']);
    });
});

it('lets nobody post as someone else', async () => {
    expect(await listSenders('proposals/p', {senderId: 'chef'})).toEqual(['chef']);
});

it.each([
    ['a blank body', {body: '  '}],
    ['a body of 2,001 characters', {body: 'x'.repeat(2001)}],
    ['a body that is not text', {body: 7}],
    ['a time chosen by the client', {sentAt: Timestamp.fromMillis(0)}],
    ['a server-owned field', {isDelivered: true}],
])('refuses a message with %s', async (_, overrides) => {
    expect(await listSenders('proposals/p', overrides)).toEqual([]);
});

it('accepts 2,000 characters that are not ASCII', async () => {
    expect(await listSenders('proposals/p', {body: '饺'.repeat(2000)})).toEqual(['owner', 'chef']);
});

it.each(['blocks/owner_chef', 'blocks/chef_owner'])(
    'refuses messages in both directions while %s exists',
    async path => {
        await writeDocuments({[path]: {}});

        expect(await listSenders('proposals/p')).toEqual([]);
    },
);

it('refuses messages from a suspended party', async () => {
    await writeDocuments({'proposals/p': {hostId: 'suspended', chefId: 'chef'}});

    expect(await listSenders('proposals/p')).toEqual(['chef']);
});

it('refuses messages to a deleted account', async () => {
    await writeDocuments({'proposals/p': {hostId: 'deleted', chefId: 'chef'}});

    expect(await listSenders('proposals/p')).toEqual([]);
});

it('has no thread under another collection', async () => {
    await writeDocuments({'menus/m': {guestId: 'owner', chefId: 'chef'}});

    expect(await listSenders('menus/m')).toEqual([]);
});

it('lets nobody edit a message', async () => {
    expect(await listAllowedCallers(firestore => updateDoc(doc(firestore, MESSAGE_PATH), {body: 'Edited'}))).toEqual(
        [],
    );
});

it('lets nobody delete a message', async () => {
    expect(await listAllowedCallers(firestore => deleteDoc(doc(firestore, MESSAGE_PATH)))).toEqual([]);
});

it('lets nobody list messages across threads', async () => {
    expect(await listAllowedCallers(firestore => getDocs(collectionGroup(firestore, 'messages')))).toEqual([]);
});

it('lets only its owner read a thread state', async () => {
    expect(await listAllowedCallers(firestore => getDoc(doc(firestore, STATE_PATH)))).toEqual(['owner']);
});

it.each([
    [{unreadCount: 0}, ['owner']],
    [{unreadCount: 5}, []],
    [{unreadCount: 0, lastMessage: {body: 'Forged'}}, []],
])('allows the thread state update %j for %j', async (changes, expectedCallers) => {
    expect(await listAllowedCallers(firestore => updateDoc(doc(firestore, STATE_PATH), changes))).toEqual(
        expectedCallers,
    );
});
