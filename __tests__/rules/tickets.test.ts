import {collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, where} from 'firebase/firestore';
import {setUpRulesEnvironment} from '../support/rulesEnvironment';

const {listAllowedCallers, writeDocuments} = setUpRulesEnvironment();

const MEMBERS = ['owner', 'other', 'chef', 'otherChef'];
const PUBLIC_EVENT = {chefId: 'chef', visibility: 'public', status: 'published'};
const DOCUMENTS = {
    'events/public': PUBLIC_EVENT,
    'events/public/attendees/owner': {displayName: 'Dana K.'},
    'events/draft': {...PUBLIC_EVENT, status: 'draft'},
    'events/private': {...PUBLIC_EVENT, visibility: 'private'},
    'events/private/attendees/owner': {displayName: 'Dana K.'},
    'events/private/participants/owner': {id: 'owner'},
    'venues/public': {readerIds: ['chef']},
    'venues/private': {readerIds: ['owner']},
    'tickets/ticket': {eventId: 'public', buyerId: 'owner', chefId: 'chef', status: 'paid'},
    'waitlists/public': {isAwaitingSeats: true},
    'waitlists/public/members/owner': {joinedAt: 0},
    'ticketReminders/public-owner': {userId: 'owner'},
};

beforeEach(() => writeDocuments(DOCUMENTS));

it.each([
    ['events/public', [...MEMBERS, 'pending']],
    ['events/draft', ['chef']],
    ['events/private', ['owner', 'chef']],
    ['events/public/attendees/owner', MEMBERS],
    ['events/private/attendees/owner', ['owner', 'chef']],
    ['events/private/participants/owner', []],
    ['venues/public', ['chef']],
    ['venues/private', ['owner']],
    ['tickets/ticket', ['owner', 'chef']],
    ['waitlists/public', []],
    ['waitlists/public/members/owner', ['owner']],
    ['ticketReminders/public-owner', []],
    ['savedEvents/owner', ['owner']],
])('lets %s be read by %j only', async (path, expectedCallers) => {
    expect(await listAllowedCallers(firestore => getDoc(doc(firestore, path)))).toEqual(expectedCallers);
});

it.each([
    ['events', {visibility: 'public', status: 'published'}, [...MEMBERS, 'pending']],
    ['events', {status: 'published'}, []],
    ['events/public/attendees', {}, MEMBERS],
    ['venues', {}, []],
    ['tickets', {buyerId: 'owner'}, ['owner']],
    ['tickets', {eventId: 'public'}, []],
    ['waitlists/public/members', {}, []],
])('lets %s where %j be listed by %j only', async (path, filters, expectedCallers) => {
    const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));

    const callers = await listAllowedCallers(firestore => getDocs(query(collection(firestore, path), ...constraints)));

    expect(callers).toEqual(expectedCallers);
});

it.each([
    'events/public',
    'events/public/attendees/owner',
    'events/private/participants/other',
    'venues/public',
    'tickets/ticket',
    'waitlists/public/members/other',
    'ticketReminders/public-owner',
])('lets no client write or delete %s', async path => {
    expect(await listAllowedCallers(firestore => setDoc(doc(firestore, path), {id: 'x'}, {merge: true}))).toEqual([]);
    expect(await listAllowedCallers(firestore => deleteDoc(doc(firestore, path)))).toEqual([]);
});

it.each([
    ['a list of ids', {eventIds: ['public']}, ['owner']],
    ['an empty list', {eventIds: []}, ['owner']],
    ['another field', {eventIds: [], note: ''}, []],
    ['a path as an id', {eventIds: ['public/attendees']}, []],
    ['101 ids', {eventIds: Array(101).fill('public')}, []],
])('accepts saved events with %s from the expected callers', async (_, data, expectedCallers) => {
    expect(await listAllowedCallers(firestore => setDoc(doc(firestore, 'savedEvents/owner'), data))).toEqual(
        expectedCallers,
    );
});
