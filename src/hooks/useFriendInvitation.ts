import {useRef} from 'react';
import type {Friend} from '../entities/friendInvitation';
import {callFunction} from '../services/callFunction';
import {createId} from '../services/client';
import {useAction, type Action} from './useAction';

/** Invites a friend. A retry for the same email reuses the id of the failed request, so it sends nothing twice. */
export function useFriendInvitation(): Action<[Friend], void> {
    const pendingIds = useRef(new Map<string, string>());
    return useAction(async (client, friend: Friend) => {
        const invitationId = pendingIds.current.get(friend.email) ?? createId(client);
        pendingIds.current.set(friend.email, invitationId);
        await callFunction(client, 'inviteFriend', {...friend, invitationId});
        pendingIds.current.delete(friend.email);
    });
}
