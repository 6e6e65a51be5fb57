import {collection, doc, orderBy, query, where} from 'firebase/firestore';
import {paymentSchema, type Payment} from '../entities/payment';
import type {User} from '../entities/user';
import {callFunction} from './callFunction';
import {requireUserId, type Client} from './client';
import {commitWrites} from './commitWrites';
import {defineListQuery} from './query/listQuery';
import type {QuerySource} from './query/querySource';
import {signOutMember} from './session';

export function savePrivateDetails(
    client: Client,
    changes: Partial<Pick<User, 'homeAddress' | 'allergies'>>,
): Promise<void> {
    return commitWrites(client, (batch, firestore) =>
        batch.update(doc(firestore, 'users', requireUserId(client)), changes),
    );
}

export function createPaymentHistoryQuery(): QuerySource<Payment[]> {
    return defineListQuery({
        key: 'paymentHistory',
        schema: paymentSchema,
        build: ({firestore, userId}) =>
            query(collection(firestore, 'payments'), where('payerId', '==', userId), orderBy('createdAt', 'desc')),
    });
}

export async function deleteAccount(client: Client): Promise<void> {
    await callFunction(client, 'deleteAccount', {});
    await signOutMember(client);
}
