import {collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where} from 'firebase/firestore';
import {setUpRulesEnvironment} from '../support/rulesEnvironment';

const {listAllowedCallers, writeDocuments} = setUpRulesEnvironment();

beforeEach(() =>
    writeDocuments({
        'notifications/first': {userId: 'owner', title: 'Hello', isRead: false},
        'outgoingEmails/first': {senderId: 'owner'},
        'deliveries/first': {isSent: true},
    }),
);

it('lets only its recipient read a notification', async () => {
    expect(await listAllowedCallers(firestore => getDoc(doc(firestore, 'notifications/first')))).toEqual(['owner']);
});

it('lets members and applicants list their own notifications', async () => {
    const allowedCallers = await listAllowedCallers((firestore, caller) =>
        getDocs(query(collection(firestore, 'notifications'), where('userId', '==', caller))),
    );

    expect(allowedCallers).toEqual(['owner', 'other', 'chef', 'otherChef', 'pending']);
});

it.each([
    [{isRead: true}, ['owner']],
    [{isRead: 'yes'}, []],
    [{isRead: true, title: 'Changed'}, []],
    [{isRead: true, userId: 'other'}, []],
])('allows the update %j to %j', async (changes, expectedCallers) => {
    expect(await listAllowedCallers(firestore => updateDoc(doc(firestore, 'notifications/first'), changes))).toEqual(
        expectedCallers,
    );
});

it('lets no client delete a notification', async () => {
    expect(await listAllowedCallers(firestore => deleteDoc(doc(firestore, 'notifications/first')))).toEqual([]);
});

it.each(['notifications', 'outgoingEmails', 'deliveries'])('lets no client create a document in %s', async path => {
    expect(await listAllowedCallers((firestore, userId) => setDoc(doc(firestore, path, 'second'), {userId}))).toEqual(
        [],
    );
});

it.each(['outgoingEmails', 'deliveries'])('lets no client read %s', async path => {
    expect(await listAllowedCallers(firestore => getDoc(doc(firestore, path, 'first')))).toEqual([]);
});
