import {collection, doc, getDoc, getDocs, runTransaction, type Firestore, type Transaction} from 'firebase/firestore';
import {readRules} from '../../dev/stack/readRules';
import {listCollectionPaths} from '../support/listCollectionPaths';
import {setUpRulesEnvironment, type Caller} from '../support/rulesEnvironment';

const {writeDocuments, listAllowedCallers} = setUpRulesEnvironment();

const MEMBERS: Caller[] = ['owner', 'other', 'chef', 'otherChef'];
const APPLICANTS_AND_MEMBERS: Caller[] = [...MEMBERS, 'pending'];
const PARTIES: Caller[] = ['owner', 'chef'];

/** Who can read a private, unpublished document of the member `owner` and the chef `chef`, by collection. */
const READERS: Record<string, Caller[]> = {
    agreements: ['owner'],
    auditLog: [],
    blocks: ['owner'],
    certifications: ['chef'],
    chefPlans: ['chef'],
    chefPurchases: [],
    chefs: APPLICANTS_AND_MEMBERS,
    deliveries: [],
    devCards: [],
    devCharges: [],
    devInbox: [],
    devPurchases: [],
    dinnerAnnouncements: [],
    events: PARTIES,
    'events/*/attendees': PARTIES,
    'events/*/participants': [],
    'events/*/updates': ['chef'],
    follows: ['owner'],
    friendInvitations: ['owner'],
    identifierOwners: [],
    identitySubmissions: [],
    images: [],
    invitationAllergies: [],
    invitations: ['owner'],
    jobCursors: [],
    mealPrepActivities: ['chef'],
    mealPrepOrders: PARTIES,
    mealPrepPlans: APPLICANTS_AND_MEMBERS,
    menus: ['chef'],
    notifications: ['owner'],
    outgoingEmails: [],
    pantries: [],
    'pantries/*/changes': ['chef'],
    'pantries/*/ingredients': ['chef'],
    'pantries/*/receiptMatches': [],
    'pantries/*/scans': ['chef'],
    payments: ['owner'],
    profiles: MEMBERS,
    proposals: PARTIES,
    'proposals/*/messages': PARTIES,
    'proposals/*/threadStates': ['owner'],
    rateLimits: [],
    recipes: ['chef'],
    reports: [],
    reviewPrompts: [],
    reviews: ['owner'],
    savedEvents: ['owner'],
    signInChallenges: [],
    subscriptionAddresses: ['owner'],
    subscriptions: PARTIES,
    'subscriptions/*/messages': PARTIES,
    'subscriptions/*/threadStates': ['owner'],
    ticketReminders: [],
    tickets: PARTIES,
    users: ['owner'],
    venues: ['owner'],
    verifications: ['owner'],
    waitlists: [],
    'waitlists/*/members': ['owner'],
};

const COLLECTION_PATHS = Object.keys(READERS);
const OWNER_FIELDS = 'userId ownerId buyerId payerId hostId guestId authorId inviterId reporterId senderId recipient';

/** Has every field by which a rule recognizes an owner. */
const DOCUMENT = {
    ...Object.fromEntries(OWNER_FIELDS.split(' ').map(field => [field, 'owner'])),
    chefId: 'chef',
    readerIds: ['owner'],
    subscriptionId: 'owner',
    visibility: 'private',
    status: 'pending',
    published: false,
};

function getDocumentPath(collectionPath: string) {
    const id = /^(pantries|chefPlans)/.test(collectionPath) ? 'chef' : 'owner';
    return `${collectionPath}/*`.replaceAll('*', id);
}

/** The users exist already. */
function writeOneDocumentPerCollection() {
    const paths = COLLECTION_PATHS.filter(path => path !== 'users');
    return writeDocuments(Object.fromEntries(paths.map(path => [getDocumentPath(path), DOCUMENT])));
}

/** Attempts `operation` on each collection as each caller. Omits the collections that deny everyone. */
async function mapAllowedCallers(operation: (firestore: Firestore, documentPath: string) => Promise<unknown>) {
    const entries = await Promise.all(
        COLLECTION_PATHS.map(async path => {
            const callers = await listAllowedCallers(firestore => operation(firestore, getDocumentPath(path)));
            return [path, callers] as const;
        }),
    );
    return Object.fromEntries(entries.filter(([, callers]) => callers.length > 0));
}

/** Plain writes share one stream, which each refusal closes; transactions run concurrently. */
function commitWrite(firestore: Firestore, write: (transaction: Transaction) => unknown) {
    return runTransaction(firestore, async transaction => write(transaction));
}

it('lists every collection that the server or the dev tooling defines', () => {
    expect(listCollectionPaths()).toEqual([...COLLECTION_PATHS].sort());
});

it('lets only the listed callers read a document', async () => {
    await writeOneDocumentPerCollection();

    const readers = await mapAllowedCallers((firestore, path) => getDoc(doc(firestore, path)));

    expect(readers).toEqual(Object.fromEntries(Object.entries(READERS).filter(([, callers]) => callers.length > 0)));
});

it('allows an unfiltered query only on directories and on the caller’s own subcollections', async () => {
    await writeOneDocumentPerCollection();

    const readers = await mapAllowedCallers((firestore, path) =>
        getDocs(collection(firestore, doc(firestore, path).parent.path)),
    );

    expect(readers).toEqual({
        chefs: APPLICANTS_AND_MEMBERS,
        mealPrepPlans: APPLICANTS_AND_MEMBERS,
        'events/*/attendees': PARTIES,
        'events/*/updates': ['chef'],
        'pantries/*/changes': ['chef'],
        'pantries/*/ingredients': ['chef'],
        'pantries/*/scans': ['chef'],
        'proposals/*/messages': PARTIES,
        'subscriptions/*/messages': PARTIES,
    });
});

it('lets nobody create a document by naming themselves as its owner', async () => {
    const writers = await mapAllowedCallers((firestore, path) =>
        commitWrite(firestore, transaction => transaction.set(doc(firestore, path), DOCUMENT)),
    );

    expect(writers).toEqual({});
});

it('lets nobody change the status of a document', async () => {
    await writeOneDocumentPerCollection();

    const writers = await mapAllowedCallers((firestore, path) =>
        commitWrite(firestore, transaction => transaction.update(doc(firestore, path), {status: 'paid'})),
    );

    expect(writers).toEqual({});
});

it('allows no deletion except that of a chef’s own receipt scan', async () => {
    await writeOneDocumentPerCollection();

    const writers = await mapAllowedCallers((firestore, path) =>
        commitWrite(firestore, transaction => transaction.delete(doc(firestore, path))),
    );

    expect(writers).toEqual({'pantries/*/scans': ['chef']});
});

// A write rule with a field allow-list refuses DOCUMENT too, so the rules' text is checked as well.
it('has a write rule only for the collections that clients are meant to write', () => {
    const matchBlocks = readRules().split('match /').slice(1);

    const writableBlocks = matchBlocks.filter(block => /allow [\w, ]*(create|update|delete|write)/.test(block));

    expect(writableBlocks.map(block => block.split('/')[0]).sort()).toEqual([
        'ingredients',
        'messages',
        'notifications',
        'savedEvents',
        'scans',
        'threadStates',
        'users',
    ]);
});
