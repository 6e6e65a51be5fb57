import {getConnectionId} from '../../../src/entities/connection';
import {AppError} from '../../../src/entities/errors';
import type {User} from '../../../src/entities/user';
import {getChefs, getProfiles} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {getBlocks, getFollows} from './collections';

export function assertOtherMember(user: User, targetId: string): void {
    if (user.id === targetId) {
        throw new AppError('target-is-self', `targetId=${targetId} is the caller`);
    }
}

/** Returns whether either member has blocked the other. */
export async function hasBlockBetween(transaction: Transaction, firstId: string, secondId: string): Promise<boolean> {
    const blocks = await Promise.all([
        transaction.get(getBlocks(transaction).doc(getConnectionId(firstId, secondId))),
        transaction.get(getBlocks(transaction).doc(getConnectionId(secondId, firstId))),
    ]);
    return blocks.some(Boolean);
}

export async function assertNoBlockBetween(transaction: Transaction, firstId: string, secondId: string): Promise<void> {
    if (await hasBlockBetween(transaction, firstId, secondId)) {
        throw new AppError('member-blocked', `A block exists between firstId=${firstId} and secondId=${secondId}`);
    }
}

export const followChef: CallableHandler<'followChef'> = (context, {chefId}) =>
    runTransaction(context, context.user.id, async transaction => {
        const userId = context.user.id;
        assertOtherMember(context.user, chefId);
        if (!(await transaction.require(getChefs(transaction).doc(chefId))).isListed) {
            throw new AppError('not-found', `chefId=${chefId} is not listed`);
        }
        await assertNoBlockBetween(transaction, userId, chefId);
        const id = getConnectionId(userId, chefId);
        transaction.set(getFollows(transaction).doc(id), {id, userId, chefId, createdAt: transaction.now});
        return {};
    });

export const unfollowChef: CallableHandler<'unfollowChef'> = (context, {chefId}) =>
    runTransaction(context, context.user.id, async transaction => {
        transaction.delete(getFollows(transaction).doc(getConnectionId(context.user.id, chefId)));
        return {};
    });

/** Also ends the follows in both directions, so announcements need no check for blocks. */
export const blockMember: CallableHandler<'blockMember'> = (context, {userId: blockedId}) =>
    runTransaction(context, context.user.id, async transaction => {
        const userId = context.user.id;
        assertOtherMember(context.user, blockedId);
        const {displayName: blockedName} = await transaction.require(getProfiles(transaction).doc(blockedId));
        const id = getConnectionId(userId, blockedId);
        transaction.set(getBlocks(transaction).doc(id), {
            id,
            userId,
            blockedId,
            blockedName,
            createdAt: transaction.now,
        });
        transaction.delete(getFollows(transaction).doc(id));
        transaction.delete(getFollows(transaction).doc(getConnectionId(blockedId, userId)));
        return {};
    });

export const unblockMember: CallableHandler<'unblockMember'> = (context, {userId: blockedId}) =>
    runTransaction(context, context.user.id, async transaction => {
        transaction.delete(getBlocks(transaction).doc(getConnectionId(context.user.id, blockedId)));
        return {};
    });
