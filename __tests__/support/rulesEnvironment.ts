import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setDoc, setLogLevel, type Firestore} from 'firebase/firestore';
import {createRandomId} from '../../dev/seed/builders';
import {readRules} from '../../dev/stack/readRules';
import {createApplicant, type User} from '../../src/entities/user';

const ACTIVE: Partial<User> = {membership: 'active', onboardingStep: 'done', roles: ['guest', 'host']};
const CHEF: Partial<User> = {...ACTIVE, roles: ['guest', 'host', 'chef']};

/** The users that every rules test starts with, by id. */
const USERS = {
    owner: ACTIVE,
    other: ACTIVE,
    chef: CHEF,
    otherChef: CHEF,
    pending: {onboardingStep: 'done'},
    suspended: {...ACTIVE, membership: 'suspended'},
} satisfies Record<string, Partial<User>>;

export type Caller = keyof typeof USERS | 'signedOut';

export const CALLERS = [...Object.keys(USERS), 'signedOut'] as Caller[];

export function setUpRulesEnvironment() {
    let environment: RulesTestEnvironment;
    const clients = new Map<Caller, Firestore>();

    function getFirestore(caller: Caller) {
        if (!clients.has(caller)) {
            const context =
                caller === 'signedOut'
                    ? environment.unauthenticatedContext()
                    : environment.authenticatedContext(caller);
            clients.set(caller, context.firestore() as unknown as Firestore);
        }
        return clients.get(caller)!;
    }

    /** Writes documents, keyed by path, as the server does. */
    function writeDocuments(documents: Record<string, object>) {
        return environment.withSecurityRulesDisabled(async context => {
            const firestore = context.firestore();
            await Promise.all(Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)));
        });
    }

    /** Attempts `operation` as every caller in turn, and returns those whom the rules allow. */
    async function listAllowedCallers(operation: (firestore: Firestore, caller: Caller) => Promise<unknown>) {
        const allowedCallers: Caller[] = [];
        for (const caller of CALLERS) {
            try {
                await operation(getFirestore(caller), caller);
                allowedCallers.push(caller);
            } catch (error) {
                expect(error).toMatchObject({code: 'permission-denied'});
            }
        }
        return allowedCallers;
    }

    beforeAll(async () => {
        setLogLevel('silent');
        environment = await initializeTestEnvironment({
            projectId: `demo-rules-${createRandomId().slice(0, 12)}`,
            firestore: {rules: readRules()},
        });
    });
    beforeEach(async () => {
        await environment.clearFirestore();
        await writeDocuments(
            Object.fromEntries(
                Object.entries(USERS).map(([id, fields]) => [`users/${id}`, {...createApplicant(id, 0), ...fields}]),
            ),
        );
    });
    afterAll(() => environment.cleanup());

    return {getFirestore, writeDocuments, listAllowedCallers};
}
