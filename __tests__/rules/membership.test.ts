import {collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where} from 'firebase/firestore';
import {setUpRulesEnvironment} from '../support/rulesEnvironment';

const {listAllowedCallers, writeDocuments} = setUpRulesEnvironment();

beforeEach(() =>
    writeDocuments({
        'verifications/pending': {idStatus: 'submitted', backgroundStatus: 'pending'},
        'agreements/terms': {userId: 'pending', signedName: 'Paula Reyes'},
        'certifications/permit': {chefId: 'chef', status: 'pending'},
        'identitySubmissions/pending': {evidence: {kind: 'photo', imageId: 'license'}},
        'images/license': {ownerId: 'pending', purpose: 'identity'},
        'images/permit': {ownerId: 'chef', purpose: 'certificate'},
        'auditLog/entry': {userId: 'owner'},
        'profiles/owner': {displayName: 'Dana K.'},
        'chefs/chef': {certifications: []},
    }),
);

it.each([
    ['verifications/pending', ['pending']],
    ['agreements/terms', ['pending']],
    ['certifications/permit', ['chef']],
    ['identitySubmissions/pending', []],
    ['images/license', []],
    ['images/permit', []],
    ['auditLog/entry', []],
])('lets %s be read by %j only', async (path, expectedCallers) => {
    expect(await listAllowedCallers(firestore => getDoc(doc(firestore, path)))).toEqual(expectedCallers);
});

it.each([
    ['agreements', 'userId', 'pending'],
    ['certifications', 'chefId', 'chef'],
])('lets only their owner list %s', async (path, ownerField, ownerId) => {
    const callers = await listAllowedCallers(firestore =>
        getDocs(query(collection(firestore, path), where(ownerField, '==', ownerId))),
    );

    expect(callers).toEqual([ownerId]);
});

it.each([
    ['verifications/pending', {idStatus: 'verified'}],
    ['verifications/pending', {backgroundStatus: 'clear'}],
    ['certifications/permit', {status: 'approved'}],
    ['agreements/terms', {signedName: 'Someone Else'}],
    ['chefs/chef', {certifications: [{type: 'foodPermit', expiresOn: null}]}],
    ['profiles/owner', {displayName: 'Someone E.'}],
    ['users/pending', {membership: 'active'}],
    ['users/suspended', {membership: 'active'}],
    ['users/chef', {joinedAsChef: true}],
])('lets no client update %s with %j', async (path, changes) => {
    expect(await listAllowedCallers(firestore => updateDoc(doc(firestore, path), changes))).toEqual([]);
});

it.each(['verifications', 'agreements', 'certifications', 'auditLog'])(
    'lets no client create a document in %s',
    async path => {
        const callers = await listAllowedCallers((firestore, caller) =>
            setDoc(doc(firestore, path, caller), {userId: caller, chefId: caller}),
        );

        expect(callers).toEqual([]);
    },
);

it.each(['verifications/pending', 'certifications/permit', 'users/suspended'])(
    'lets no client delete %s',
    async path => {
        expect(await listAllowedCallers(firestore => deleteDoc(doc(firestore, path)))).toEqual([]);
    },
);

it('denies a member their next read once they are suspended', async () => {
    await writeDocuments({'users/other': {membership: 'suspended', joinedAsChef: false, roles: ['guest']}});

    expect(await listAllowedCallers(firestore => getDoc(doc(firestore, 'profiles/owner')))).toEqual([
        'owner',
        'chef',
        'otherChef',
    ]);
});
