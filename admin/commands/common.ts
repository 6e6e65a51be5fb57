import {writeFile} from 'node:fs/promises';
import {getDocument, requireDocument} from '../../functions/src/core/collection';
import {getUsers} from '../../functions/src/core/collections';
import type {ServerContext} from '../../functions/src/core/context';
import {getImages} from '../../functions/src/images/imageStore';
import type {OperatorContext} from '../../functions/src/membership/backOffice/auditLog';
import type {User} from '../../src/entities/user';
import type {Output} from '../output';

/** Connects, runs `operation` and prints what it returns. */
export type RunOperation = (operation: (context: OperatorContext) => Promise<Output>) => Promise<void>;

const DELETED_USER = {name: '(deleted account)', email: null, phone: null, state: null, zip: '', joinedAsChef: false};

type UserSummary = Pick<User, keyof typeof DELETED_USER>;

/** Reads each of `userIds` once and returns a lookup, which also answers for a deleted account. */
export async function loadUsers(context: ServerContext, userIds: string[]): Promise<(userId: string) => UserSummary> {
    const users = await Promise.all([...new Set(userIds)].map(id => getDocument(getUsers(context).doc(id))));
    const usersById = new Map(users.map(user => [user?.id, user]));
    return userId => usersById.get(userId) ?? DELETED_USER;
}

/** Creates a file that only the operator can read. Never overwrites one. */
export function writePrivateFile(path: string, content: string | Buffer): Promise<void> {
    return writeFile(path, content, {flag: 'wx', mode: 0o600});
}

export async function saveImage(context: ServerContext, imageId: string, path: string): Promise<void> {
    await writePrivateFile(path, (await requireDocument(getImages(context).doc(imageId))).full);
}
