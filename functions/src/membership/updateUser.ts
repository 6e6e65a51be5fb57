import {createKitchenPage} from '../../../src/entities/chef';
import type {User} from '../../../src/entities/user';
import {formatDisplayName} from '../../../src/utils/formatText';
import {getChefs, getProfiles, getUsers} from '../core/collections';
import type {Transaction} from '../core/Transaction';

/** Applies `changes` to a user, and copies the public fields to their profile and, for a chef, their kitchen page. */
export async function updateUser(transaction: Transaction, userId: string, changes: Partial<User>): Promise<User> {
    const profileReference = getProfiles(transaction).doc(userId);
    const [user, profile] = await Promise.all([
        transaction.update(getUsers(transaction).doc(userId), changes),
        transaction.get(profileReference),
    ]);
    const {name, photoId, certifications} = user;
    transaction.set(profileReference, {
        ...(profile ?? {id: userId, town: '', bio: '', joinedAt: user.createdAt}),
        displayName: formatDisplayName(name),
        photoId,
    });
    if (user.roles.includes('chef')) {
        const chefReference = getChefs(transaction).doc(userId);
        const chef = (await transaction.get(chefReference)) ?? createKitchenPage(user);
        transaction.set(chefReference, {
            ...chef,
            name,
            photoId,
            certifications,
            isListed: user.membership === 'active',
        });
    }
    return user;
}
