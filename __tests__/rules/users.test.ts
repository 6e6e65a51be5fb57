import {collection, doc, getDoc, getDocs, updateDoc} from 'firebase/firestore';
import {setUpRulesEnvironment} from '../support/rulesEnvironment';

const {listAllowedCallers} = setUpRulesEnvironment();

const listUpdaters = (changes: object) =>
    listAllowedCallers(firestore => updateDoc(doc(firestore, 'users/owner'), changes));

it('lets only its owner read a user document', async () => {
    expect(await listAllowedCallers(firestore => getDoc(doc(firestore, 'users/owner')))).toEqual(['owner']);
});

it('lets nobody list users', async () => {
    expect(await listAllowedCallers(firestore => getDocs(collection(firestore, 'users')))).toEqual([]);
});

it.each([
    {smsOptIn: true},
    {allergies: {allergens: ['milk'], note: 'Mild'}},
    {homeAddress: {line1: '1 Main St', city: 'Salem', state: 'MA', zip: '01970'}},
    {mutedEmailTopics: ['reminders']},
])('lets only the owner set %j', async changes => {
    expect(await listUpdaters(changes)).toEqual(['owner']);
});

it.each([
    {roles: ['guest', 'chef']},
    {membership: 'pending'},
    {certifications: [{type: 'foodPermit', expiresOn: null}]},
    {onboardingStep: 'profile'},
    {phone: '+16175550123'},
    {email: 'someone@example.com'},
    {isAdmin: true},
])('lets no client set the server-owned %j', async changes => {
    expect(await listUpdaters(changes)).toEqual([]);
});

it.each([
    ['a ZIP code outside the state', {homeAddress: {line1: '1 Main St', city: 'Salem', state: 'MA', zip: '02906'}}],
    ['an unknown allergen', {allergies: {allergens: ['gravel'], note: ''}}],
    ['an oversized allergy note', {allergies: {allergens: [], note: 'x'.repeat(301)}}],
])('refuses %s', async (_, changes) => {
    expect(await listUpdaters(changes)).toEqual([]);
});
