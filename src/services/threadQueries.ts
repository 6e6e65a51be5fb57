import {collection, orderBy, query} from 'firebase/firestore';
import {
    getThreadParentPath,
    messageSchema,
    threadParentSchema,
    threadStateSchema,
    type Message,
    type ThreadKey,
    type ThreadParent,
    type ThreadState,
} from '../entities/thread';
import {defineDocumentQuery} from './query/documentQuery';
import {defineListQuery} from './query/listQuery';
import type {QuerySource} from './query/querySource';

export function createThreadParentQuery(thread: ThreadKey): QuerySource<ThreadParent | null> {
    const path = getThreadParentPath(thread);
    // The result has only some fields, so it must not replace the whole document in the offline cache.
    return {...defineDocumentQuery(path, threadParentSchema), key: `threadParent/${path}`};
}

export function createThreadStateQuery(thread: ThreadKey, userId: string): QuerySource<ThreadState | null> {
    return defineDocumentQuery(`${getThreadParentPath(thread)}/threadStates/${userId}`, threadStateSchema);
}

/** Newest first. */
export function createMessagesQuery(thread: ThreadKey): QuerySource<Message[]> {
    const path = `${getThreadParentPath(thread)}/messages`;
    return defineListQuery({
        key: path,
        schema: messageSchema,
        build: ({firestore}) => query(collection(firestore, path), orderBy('sentAt', 'desc')),
    });
}
