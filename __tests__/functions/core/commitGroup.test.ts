import {z} from 'zod';
import {defineCollection, getDocument} from '../../../functions/src/core/collection';
import {runTransaction} from '../../../functions/src/core/runTransaction';
import {Transaction} from '../../../functions/src/core/Transaction';
import {setUpTestServer, type TestServer} from '../../support/testServer';

const getCounters = defineCollection('counters', z.object({id: z.string(), count: z.number()}));

let server: TestServer;
setUpTestServer(testServer => (server = testServer));
afterEach(() => jest.restoreAllMocks());

const getCounter = (id: string) => getCounters(server).doc(id);

async function increment(transaction: Transaction, id = 'a') {
    const count = ((await transaction.get(getCounter(id)))?.count ?? 0) + 1;
    transaction.set(getCounter(id), {id, count});
    return count;
}

/** The first operation runs alone; the others wait behind it and form one group. */
function runQueued(...operations: ((transaction: Transaction) => Promise<unknown>)[]) {
    return Promise.all(operations.map(operation => runTransaction(server, 'key', operation).catch(String)));
}

it('gives each operation of a group the writes of those before it', async () => {
    expect(await runQueued(increment, increment, increment, increment)).toEqual([1, 2, 3, 4]);
});

it('commits the operations that wait together once', async () => {
    const commit = jest.spyOn(Transaction.prototype, 'commit');

    await runQueued(increment, increment, increment, increment);

    expect(commit).toHaveBeenCalledTimes(2);
});

it('drops the writes of only the operation that throws', async () => {
    const incrementAndThrow = (transaction: Transaction) =>
        increment(transaction).then(() => Promise.reject('refused'));

    expect(await runQueued(increment, increment, incrementAndThrow, increment)).toEqual([1, 2, 'refused', 3]);
    expect(await getDocument(getCounter('a'))).toEqual({id: 'a', count: 3});
});

it('fails only the operation whose write Firestore refuses', async () => {
    const writeUndefined = async (transaction: Transaction) =>
        transaction.set(getCounter('b'), {id: 'b', count: undefined as unknown as number});

    expect(await runQueued(increment, increment, writeUndefined, increment)).toEqual([
        1,
        2,
        expect.stringContaining('undefined'),
        3,
    ]);
});

it('lets a query see a document that an earlier operation created', async () => {
    const countDocuments = async (transaction: Transaction) => (await transaction.list(getCounters(server))).length;

    expect(await runQueued(increment, transaction => increment(transaction, 'b'), countDocuments)).toEqual([1, 1, 2]);
});

it('runs each afterCommit callback once', async () => {
    const callback = jest.fn(async () => undefined);
    const addCallback = async (transaction: Transaction) => transaction.afterCommit(callback);

    await runQueued(increment, addCallback, increment, addCallback);

    expect(callback).toHaveBeenCalledTimes(2);
});

it('loses no update between groups in different queues', async () => {
    const queueKeys = ['x', 'y', 'x', 'y', 'x', 'y', 'x', 'y'];

    await Promise.all(queueKeys.map(queueKey => runTransaction(server, queueKey, increment)));

    expect(await getDocument(getCounter('a'))).toEqual({id: 'a', count: 8});
});
