import {collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc} from 'firebase/firestore';
import {setUpRulesEnvironment} from '../support/rulesEnvironment';

const {listAllowedCallers, writeDocuments} = setUpRulesEnvironment();

const BUTTER = {id: 'butter', name: 'Butter', unit: 'lb', unitCostCents: 400, updatedAt: 0};
const BUTTER_PATH = 'pantries/chef/ingredients/butter';

const listReaders = (path: string) => listAllowedCallers(firestore => getDoc(doc(firestore, path)));
const listWriters = (path: string, data: object) => listAllowedCallers(firestore => setDoc(doc(firestore, path), data));
const listDeleters = (path: string) => listAllowedCallers(firestore => deleteDoc(doc(firestore, path)));

it.each(['ingredients', 'changes', 'scans'])('lets only its chef list the %s of a pantry', async name => {
    const readers = await listAllowedCallers(firestore => getDocs(collection(firestore, `pantries/chef/${name}`)));

    expect(readers).toEqual(['chef']);
});

it.each([400, null])('lets only its chef save an ingredient with unitCostCents=%s', async unitCostCents => {
    expect(await listWriters(BUTTER_PATH, {...BUTTER, unitCostCents})).toEqual(['chef']);
});

it('gives a member who is not a chef no pantry', async () => {
    expect(await listWriters('pantries/owner/ingredients/butter', BUTTER)).toEqual([]);
});

it.each([
    {name: ' '},
    {name: 'x'.repeat(81)},
    {unit: 'handful'},
    {unitCostCents: -1},
    {unitCostCents: 4.5},
    {id: 'other'},
    {isShared: true},
])('refuses an ingredient with %j', async changes => {
    expect(await listWriters(BUTTER_PATH, {...BUTTER, ...changes})).toEqual([]);
});

it('lets no client delete an ingredient without the change log', async () => {
    await writeDocuments({[BUTTER_PATH]: BUTTER});

    expect(await listDeleters(BUTTER_PATH)).toEqual([]);
});

it('lets only its chef discard a scan', async () => {
    expect(await listDeleters('pantries/chef/scans/first')).toEqual(['chef']);
});

it.each(['recipes/dinner', 'chefPlans/chef'])('lets only its chef read %s', async path => {
    await writeDocuments({[path]: {chefId: 'chef'}});

    expect(await listReaders(path)).toEqual(['chef']);
});

it.each(['chefPurchases/key', 'pantries/chef/receiptMatches/key'])('lets no client read %s', async path => {
    await writeDocuments({[path]: {chefId: 'chef'}});

    expect(await listReaders(path)).toEqual([]);
});

it.each(['chefPlans/chef', 'chefPurchases/key', 'recipes/dinner', 'pantries/chef/changes/x', 'pantries/chef/scans/x'])(
    'lets no client create %s',
    async path => {
        expect(await listWriters(path, {chefId: 'chef', status: 'active'})).toEqual([]);
    },
);

it('lets no client reset the scan count', async () => {
    await writeDocuments({'chefPlans/chef': {scansThisMonth: 3}});

    const updaters = await listAllowedCallers(firestore =>
        updateDoc(doc(firestore, 'chefPlans/chef'), {scansThisMonth: 0}),
    );

    expect(updaters).toEqual([]);
});

it('lets no client delete a chef plan to get a second trial', async () => {
    await writeDocuments({'chefPlans/chef': {trialEndsAt: 0}});

    expect(await listDeleters('chefPlans/chef')).toEqual([]);
});
