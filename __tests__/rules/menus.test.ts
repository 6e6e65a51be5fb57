import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    setDoc,
    updateDoc,
    where,
    type Firestore,
} from 'firebase/firestore';
import {setUpRulesEnvironment} from '../support/rulesEnvironment';

const {listAllowedCallers, writeDocuments} = setUpRulesEnvironment();

const MEMBERS = ['owner', 'other', 'chef', 'otherChef'];

beforeEach(() =>
    writeDocuments({
        'menus/published': {chefId: 'chef', published: true},
        'menus/draft': {chefId: 'chef', published: false},
        'events/dinner': {chefId: 'chef', visibility: 'public', status: 'published'},
        'events/dinner/updates/first': {body: 'Hello'},
    }),
);

it.each([
    ['menus/published', MEMBERS],
    ['menus/draft', ['chef']],
    ['menus/missing', MEMBERS],
    ['events/dinner/updates/first', ['chef']],
])('lets %s be read by %j', async (path, expectedCallers) => {
    expect(await listAllowedCallers(firestore => getDoc(doc(firestore, path)))).toEqual(expectedCallers);
});

it.each([
    ['the published menus', where('published', '==', true), MEMBERS],
    ['the library of a chef', where('chefId', '==', 'chef'), ['chef']],
])('lets %s be listed by the expected callers', async (_, filter, expectedCallers) => {
    expect(await listAllowedCallers(firestore => getDocs(query(collection(firestore, 'menus'), filter)))).toEqual(
        expectedCallers,
    );
});

it.each<[string, (firestore: Firestore) => Promise<void>]>([
    ['create a published menu', firestore => setDoc(doc(firestore, 'menus/new'), {chefId: 'chef', published: true})],
    ['publish a draft', firestore => updateDoc(doc(firestore, 'menus/draft'), {published: true})],
    ['edit a published menu', firestore => updateDoc(doc(firestore, 'menus/published'), {title: 'New'})],
    ['delete a menu', firestore => deleteDoc(doc(firestore, 'menus/draft'))],
    ['change the status of a dinner', firestore => updateDoc(doc(firestore, 'events/dinner'), {status: 'cancelled'})],
    ['write an update', firestore => setDoc(doc(firestore, 'events/dinner/updates/second'), {body: 'Hello'})],
])('lets no client %s', async (_, write) => {
    expect(await listAllowedCallers(write)).toEqual([]);
});
