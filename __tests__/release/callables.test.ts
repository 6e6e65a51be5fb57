import {FEATURES} from '../../functions/src/features';
import {CALLABLES, type CallableName} from '../../src/entities/callables';
import type {CallableAccess} from '../../src/entities/callables/defineCallable';
import {readDocumentVersions} from '../support/listAllDocuments';
import {createCallableTable, NO_TARGET, SUCCEEDED, type CallableTable} from './callableTable';
import {OUTSIDER, OWNED, setUpClub, type GeneratedIds} from './clubFixture';

const NAMES = Object.keys(CALLABLES).sort() as CallableName[];

/** Longer than the largest upload. */
const OVERSIZED_TEXT = 'a'.repeat(16_000_001);
const OVERSIZED_ITEM_COUNT = 2001;
const OVERSIZED_NUMBER = 1e18;

let ids: GeneratedIds;
let table: CallableTable;
let versionsBeforeTest: Record<string, string>;
const server = setUpClub(generatedIds => {
    ids = generatedIds;
    table = createCallableTable(server, ids);
});

/** A refused attempt may count toward the caller's own limits. */
async function readDataVersions() {
    const entries = Object.entries(await readDocumentVersions(server));
    return Object.fromEntries(entries.filter(([path]) => !/^(rateLimits|signInChallenges)\//.test(path)));
}

beforeEach(async () => {
    versionsBeforeTest = await readDataVersions();
});
afterEach(async () => {
    expect(await readDataVersions()).toEqual(versionsBeforeTest);
});

/** Returns the error code of the call, or `SUCCEEDED`. */
function getOutcome(userId: string | null, name: CallableName, input: unknown): Promise<string> {
    return server.call(userId, name, input as never).then(
        () => SUCCEEDED,
        error => error.code ?? String(error),
    );
}

async function mapByName<Value>(getValue: (name: CallableName) => Value, names = NAMES) {
    return Object.fromEntries(await Promise.all(names.map(async name => [name, await getValue(name)])));
}

/** Returns one copy of `value` for each of its nested values, with that one replaced by what `corrupt` returns. */
function listCorruptions(value: unknown, corrupt: (value: unknown) => unknown, path = 'input'): [string, unknown][] {
    const replacement = corrupt(value);
    const children = value && typeof value === 'object' ? Object.entries(value) : [];
    const nestedCorruptions = children.flatMap(([key, child]) =>
        listCorruptions(child, corrupt, `${path}.${key}`).map(([childPath, corrupted]): [string, unknown] => [
            childPath,
            Object.assign(Array.isArray(value) ? [] : {}, value, {[key]: corrupted}),
        ]),
    );
    return replacement === undefined ? nestedCorruptions : [[path, replacement], ...nestedCorruptions];
}

function changeType(value: unknown) {
    return typeof value === 'boolean' ? 'true' : true;
}

function enlargeValue(value: unknown) {
    if (Array.isArray(value)) {
        return Array(OVERSIZED_ITEM_COUNT).fill(value[0]);
    }
    return {string: OVERSIZED_TEXT, number: OVERSIZED_NUMBER}[typeof value as string];
}

function appendPathSegment(value: unknown) {
    const isDocumentId = [...Object.values(OWNED), ...Object.values(ids)].includes(value);
    return isDocumentId ? `${value}/attendees/owner` : undefined;
}

it('has a table row for every callable', () => {
    expect(Object.keys(table).sort()).toEqual(NAMES);
});

it('has a registered handler for every callable', () => {
    expect(Object.keys(FEATURES.callables).sort()).toEqual(NAMES);
});

it('has a valid input in every row', () => {
    expect(NAMES.filter(name => !CALLABLES[name].input.safeParse(table[name][1]).success)).toEqual([]);
});

const SIGNED_OUT = {account: 'signed-out', applicant: 'signed-out', member: 'signed-out', chef: 'signed-out'};
const BLOCKED = {applicant: 'account-blocked', member: 'account-blocked', chef: 'account-blocked'};

it.each<[string, string | null, Partial<Record<CallableAccess, string>>]>([
    ['a signed-out caller', null, SIGNED_OUT],
    ['a deleted account', 'deleted', SIGNED_OUT],
    ['a pending member', 'pending', {member: 'membership-required', chef: 'membership-required'}],
    ['a suspended member', 'suspended', BLOCKED],
    ['a rejected applicant', 'rejected', BLOCKED],
    ['a member who is not a chef', 'guest', {chef: 'chef-required'}],
])('refuses %s exactly the callables above their access level', async (_, userId, codesByAccess) => {
    // A caller who has access sends null, which shows that they passed the check without running the handler.
    const outcomes = await mapByName(name => {
        const [access, input] = table[name];
        return getOutcome(userId, name, codesByAccess[access] ? input : null);
    });

    expect(outcomes).toEqual(await mapByName(name => codesByAccess[table[name][0]] ?? 'invalid-input'));
});

it.each([
    ['a value of another type', changeType],
    ['an oversized value', enlargeValue],
    ['a path in place of an id', appendPathSegment],
])('refuses %s in each field of every callable', async (_, corrupt) => {
    const unexpectedOutcomes = await Promise.all(
        NAMES.flatMap(name =>
            listCorruptions(table[name][1], corrupt).map(async ([path, input]) => {
                const outcome = await getOutcome('chef', name, input);
                return outcome === 'invalid-input' ? [] : [`${name} ${path}: ${outcome}`];
            }),
        ),
    );

    expect(unexpectedOutcomes.flat()).toEqual([]);
});

it('refuses a new dinner id that leaves no room for the ids that are built from it', async () => {
    const input = {...table.saveDinner[1], eventId: 'dinner-'.padEnd(200, 'a')};

    expect(await getOutcome('chef', 'saveDinner', input)).toBe('invalid-input');
});

describe('the wrong member', () => {
    it('cannot use any callable on another member’s documents', async () => {
        const names = NAMES.filter(name => table[name][2] !== NO_TARGET);

        const outcomes = await mapByName(name => getOutcome('outsider', name, table[name][1]), names);

        expect(outcomes).toEqual(await mapByName(name => table[name][2], names));
    });

    // Each case changes the row's input, so that the outer document is the outsider's and an inner one is not.
    it.each<[CallableName, string, object, string]>([
        ['duplicateMenu', 'menu as the copy', {menuId: OUTSIDER.menuId, copyId: OWNED.menuId}, 'not-allowed'],
        ['duplicateMenu', 'event id as the copy', {menuId: OUTSIDER.menuId, copyId: OWNED.eventId}, 'not-found'],
        ['saveMenu', 'event id as a new menu', {menuId: OWNED.eventId}, 'not-found'],
        ['saveDinner', 'menu id as a new dinner', {eventId: OWNED.menuId, menuId: OUTSIDER.menuId}, 'not-found'],
        [
            'saveDinner',
            'future event id',
            {eventId: `booking-${OUTSIDER.proposalId}`, menuId: OUTSIDER.menuId},
            'not-found',
        ],
        ['saveDinner', 'menu', {eventId: 'dinner-new'}, 'not-allowed'],
        ['swapEventMenu', 'menu', {eventId: OUTSIDER.eventId}, 'not-allowed'],
        ['sendProposal', 'menu', {proposalId: OUTSIDER.proposalId}, 'not-allowed'],
        ['attachProposalMenu', 'menu', {proposalId: OUTSIDER.proposalId}, 'not-allowed'],
        ['setMealOrderSkipped', 'order', {subscriptionId: OUTSIDER.guestSubscriptionId}, 'not-allowed'],
        ['startMealOrderPayment', 'order', {subscriptionId: OUTSIDER.guestSubscriptionId}, 'not-allowed'],
        ['fulfillMealOrder', 'order', {subscriptionId: OUTSIDER.chefSubscriptionId}, 'not-allowed'],
        ['cancelMealOrder', 'order', {subscriptionId: OUTSIDER.chefSubscriptionId}, 'not-allowed'],
        [
            'saveMenu',
            'photo',
            {menuId: OUTSIDER.menuId, cover: {imageId: 'coverImage', dish: 'roast', cloth: 'wine'}},
            'not-allowed',
        ],
    ])('cannot pass %s another member’s %s', async (name, _, changes, code) => {
        expect(await getOutcome('outsider', name, {...table[name][1], ...changes})).toBe(code);
    });

    it('cannot copy a message of another thread into a report', async () => {
        const subject = {kind: 'message', thread: {kind: 'proposal', id: OWNED.proposalId}, messageId: ids.messageId};

        const outcome = await getOutcome('outsider', 'submitReport', {
            ...table.submitReport[1],
            reportId: 'newReport',
            subject,
        });

        expect(outcome).toBe('not-allowed');
    });

    it('learns none of another chef’s dishes', async () => {
        expect(await server.call('outsider', 'listIngredientUses', table.listIngredientUses[1])).toEqual({dishes: []});
    });

    it('learns none of another member’s dinners', async () => {
        expect(await server.call('outsider', 'listSharedDinners', {userId: 'owner'})).toEqual([]);
    });
});
