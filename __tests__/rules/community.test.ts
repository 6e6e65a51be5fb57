import {collection, doc, getDoc, getDocs, query, setDoc, where} from 'firebase/firestore';
import {setUpRulesEnvironment} from '../support/rulesEnvironment';

const {listAllowedCallers, writeDocuments} = setUpRulesEnvironment();

const MEMBERS = ['owner', 'other', 'chef', 'otherChef'];

const DOCUMENTS: [path: string, data: object, expectedReaders: string[]][] = [
    ['profiles/owner', {displayName: 'Dana K.'}, MEMBERS],
    ['chefs/chef', {isListed: true, ratingSum: 5}, [...MEMBERS, 'pending']],
    ['reviews/approved', {authorId: 'owner', chefId: 'chef', status: 'approved'}, MEMBERS],
    ['reviews/pending', {authorId: 'owner', chefId: 'chef', status: 'pending'}, ['owner']],
    ['reviews/rejected', {authorId: 'owner', chefId: 'chef', status: 'rejected'}, ['owner']],
    ['follows/owner_chef', {userId: 'owner', chefId: 'chef'}, ['owner']],
    ['blocks/owner_other', {userId: 'owner', blockedId: 'other'}, ['owner']],
    ['friendInvitations/sent', {inviterId: 'owner'}, ['owner']],
    ['reports/open', {reporterId: 'owner', reportedUserId: 'other'}, []],
    ['dinnerAnnouncements/event', {chefId: 'chef'}, []],
    ['reviewPrompts/event', {}, []],
    ['jobCursors/promptForReviews', {}, []],
];

it.each(DOCUMENTS)('limits the readers of %s', async (path, data, expectedReaders) => {
    await writeDocuments({[path]: data});

    expect(await listAllowedCallers(firestore => getDoc(doc(firestore, path)))).toEqual(expectedReaders);
});

it.each(DOCUMENTS)('lets no client write %s', async (path, data) => {
    expect(await listAllowedCallers(firestore => setDoc(doc(firestore, path), data))).toEqual([]);
});

it('lets nobody list profiles', async () => {
    expect(await listAllowedCallers(firestore => getDocs(collection(firestore, 'profiles')))).toEqual([]);
});

it('lets nobody list who has blocked them', async () => {
    const readers = await listAllowedCallers((firestore, caller) =>
        getDocs(query(collection(firestore, 'blocks'), where('blockedId', '==', caller))),
    );

    expect(readers).toEqual([]);
});
