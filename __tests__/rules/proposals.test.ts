import {collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where} from 'firebase/firestore';
import {setUpRulesEnvironment} from '../support/rulesEnvironment';

const {listAllowedCallers, writeDocuments} = setUpRulesEnvironment();

const PROPOSAL = {hostId: 'owner', chefId: 'chef', status: 'accepted', depositPaid: false};

const listReaders = (path: string) => listAllowedCallers(firestore => getDoc(doc(firestore, path)));

beforeEach(() =>
    writeDocuments({
        'users/other': {membership: 'active', joinedAsChef: false, roles: ['guest'], email: 'other@example.com'},
        'proposals/dinner': PROPOSAL,
        'invitations/emailed': {hostId: 'owner', recipient: 'other@example.com'},
        'invitations/claimed': {hostId: 'owner', recipient: 'otherChef', email: 'other@example.com'},
        'invitationAllergies/claimed': {allergies: {allergens: ['milk'], note: ''}},
    }),
);

it.each([
    ['proposals/dinner', ['owner', 'chef']],
    ['invitations/emailed', ['owner', 'other']],
    ['invitations/claimed', ['owner', 'otherChef']],
    ['invitationAllergies/claimed', []],
])('lets %s be read only by %j', async (path, expectedCallers) => {
    expect(await listReaders(path)).toEqual(expectedCallers);
});

it.each([
    ['proposals', where('hostId', '==', 'owner'), ['owner']],
    ['proposals', where('chefId', '==', 'chef'), ['chef']],
    ['proposals', where('status', '==', 'accepted'), []],
    ['invitations', where('recipient', 'in', ['other', 'other@example.com']), ['other']],
])('lets only its own party run a query of %s (%#)', async (path, filter, expectedCallers) => {
    expect(await listAllowedCallers(firestore => getDocs(query(collection(firestore, path), filter)))).toEqual(
        expectedCallers,
    );
});

it.each([
    ['proposals/dinner', {depositPaid: true}],
    ['proposals/dinner', {status: 'cancelled'}],
    ['proposals/dinner', {pricePerSeatCents: 1}],
    ['invitations/emailed', {status: 'paid'}],
])('lets no client update %s with %j', async (path, changes) => {
    expect(await listAllowedCallers(firestore => updateDoc(doc(firestore, path), changes))).toEqual([]);
});

it('lets no client create a proposal', async () => {
    expect(await listAllowedCallers(firestore => setDoc(doc(firestore, 'proposals/new'), PROPOSAL))).toEqual([]);
});

it('lets no client delete a proposal', async () => {
    expect(await listAllowedCallers(firestore => deleteDoc(doc(firestore, 'proposals/dinner')))).toEqual([]);
});
