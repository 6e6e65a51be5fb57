import {arrayRemove, arrayUnion, doc} from 'firebase/firestore';
import type {MutableTopic} from '../../entities/notification';
import {requireUserId, type Client} from '../client';
import {commitWrites} from '../commitWrites';

export type MutedTopicsField = 'mutedPushTopics' | 'mutedEmailTopics';

async function updateOwnUser(client: Client, changes: object): Promise<void> {
    const userId = requireUserId(client);
    await commitWrites(client, (batch, firestore) => batch.update(doc(firestore, 'users', userId), changes));
}

export function setTopicEnabled(
    client: Client,
    field: MutedTopicsField,
    topic: MutableTopic,
    isEnabled: boolean,
): Promise<void> {
    return updateOwnUser(client, {[field]: isEnabled ? arrayRemove(topic) : arrayUnion(topic)});
}

export function setSmsOptIn(client: Client, smsOptIn: boolean): Promise<void> {
    return updateOwnUser(client, {smsOptIn});
}
