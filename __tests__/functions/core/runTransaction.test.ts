import {z} from 'zod';
import {defineCollection, getDocument} from '../../../functions/src/core/collection';
import {runTransaction} from '../../../functions/src/core/runTransaction';
import {setUpTestServer, type TestServer} from '../../support/testServer';

const getCounters = defineCollection('counters', z.object({id: z.string(), count: z.number()}));

let server: TestServer;
setUpTestServer(testServer => (server = testServer));

const getCounter = (id: string) => getCounters(server).doc(id);

it('loses no update among transactions that do not share a queue', async () => {
    const increment = (queueKey: string) =>
        runTransaction(server, queueKey, async transaction => {
            const counter = await transaction.get(getCounter('a'));
            transaction.set(getCounter('a'), {id: 'a', count: (counter?.count ?? 0) + 1});
        });

    await Promise.all(['1', '2', '3', '4', '5', '6'].map(increment));

    expect(await getDocument(getCounter('a'))).toEqual({id: 'a', count: 6});
});

it.each([
    ['changes', () => getCounter('source').set({id: 'source', count: 1})],
    ['is created', async () => undefined],
])('repeats the operation if a document that it only read %s before the commit', async (_, arrange) => {
    await arrange();

    await runTransaction(server, 'key', async transaction => {
        const source = await transaction.get(getCounter('source'));
        await getCounter('source').set({id: 'source', count: 2});
        transaction.set(getCounter('copy'), {id: 'copy', count: source?.count ?? 0});
    });

    expect(await getDocument(getCounter('copy'))).toEqual({id: 'copy', count: 2});
});

it('leaves the version of a document that it only read unchanged', async () => {
    const {writeTime} = await getCounter('source').set({id: 'source', count: 1});

    await runTransaction(server, 'key', async transaction => {
        await transaction.get(getCounter('source'));
        transaction.set(getCounter('copy'), {id: 'copy', count: 1});
    });

    expect((await getCounter('source').get()).updateTime).toEqual(writeTime);
});

it('reads its own writes', async () => {
    const counter = await runTransaction(server, 'key', transaction => {
        transaction.set(getCounter('a'), {id: 'a', count: 3});
        return transaction.get(getCounter('a'));
    });

    expect(counter).toEqual({id: 'a', count: 3});
});

it('writes nothing if the operation throws', async () => {
    const result = runTransaction(server, 'key', async transaction => {
        transaction.set(getCounter('a'), {id: 'a', count: 3});
        throw new Error('refused');
    });

    await expect(result).rejects.toThrow('refused');
    expect(await getDocument(getCounter('a'))).toBeNull();
});
