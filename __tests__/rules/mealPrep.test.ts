import {collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where} from 'firebase/firestore';
import {setUpRulesEnvironment} from '../support/rulesEnvironment';

const {listAllowedCallers, writeDocuments} = setUpRulesEnvironment();

const DOCUMENTS = {
    'mealPrepPlans/plan': {chefId: 'chef', isOpen: true},
    'subscriptions/first': {guestId: 'owner', chefId: 'chef', status: 'active'},
    'subscriptionAddresses/first': {address: {line1: '48 Transit Street'}},
    'mealPrepOrders/order': {subscriptionId: 'first', guestId: 'owner', chefId: 'chef', status: 'scheduled'},
    'mealPrepActivities/skip': {chefId: 'chef', refId: 'first'},
};

const listReaders = (path: string) => listAllowedCallers(firestore => getDoc(doc(firestore, path)));

// `other` subscribes to the same chef, so each result also shows that subscribers see nothing of each other.
beforeEach(() =>
    writeDocuments({...DOCUMENTS, 'subscriptions/second': {guestId: 'other', chefId: 'chef', status: 'active'}}),
);

it.each([
    ['mealPrepPlans/plan', ['owner', 'other', 'chef', 'otherChef', 'pending']],
    ['subscriptions/first', ['owner', 'chef']],
    ['mealPrepOrders/order', ['owner', 'chef']],
    ['mealPrepActivities/skip', ['chef']],
])('lets %s be read by %j', async (path, expected) => {
    expect(await listReaders(path)).toEqual(expected);
});

it.each([
    ['pending', ['owner']],
    ['active', ['owner', 'chef']],
    ['paused', ['owner', 'chef']],
    ['cancelling', ['owner', 'chef']],
    ['declined', ['owner']],
    ['ended', ['owner']],
])('shows the street address of a subscription that is %s to %j', async (status, expected) => {
    await writeDocuments({'subscriptions/first': {guestId: 'owner', chefId: 'chef', status}});

    expect(await listReaders('subscriptionAddresses/first')).toEqual(expected);
});

it.each([
    ['subscriptions', 'chefId', 'chef', ['chef']],
    ['subscriptions', 'guestId', 'owner', ['owner']],
    ['subscriptions', 'planId', 'plan', []],
    ['subscriptionAddresses', 'id', 'first', []],
    ['mealPrepOrders', 'chefId', 'chef', ['chef']],
    ['mealPrepOrders', 'subscriptionId', 'first', ['owner', 'chef']],
    ['mealPrepOrders', 'status', 'scheduled', []],
    ['mealPrepActivities', 'chefId', 'chef', ['chef']],
])('lets %s with %s=%s be listed by %j', async (path, field, value, expected) => {
    const callers = await listAllowedCallers(firestore =>
        getDocs(query(collection(firestore, path), where(field, '==', value))),
    );

    expect(callers).toEqual(expected);
});

it.each(Object.entries(DOCUMENTS))('lets no client write %s', async (path, data) => {
    const writers = await Promise.all([
        listAllowedCallers(firestore => setDoc(doc(firestore, `${path}Copy`), data)),
        listAllowedCallers(firestore => updateDoc(doc(firestore, path), {status: 'paused'})),
        listAllowedCallers(firestore => deleteDoc(doc(firestore, path))),
    ]);

    expect(writers.flat()).toEqual([]);
});
