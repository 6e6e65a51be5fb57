import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {ThreadKey} from '../entities/thread';
import {createThreadStateQuery} from '../services/threadQueries';
import {markThreadRead} from '../services/threads';
import {useClient} from './useClient';
import {useQuery} from './useQuery';
import {useUser} from './useSession';

/** Resets the member's unread count while the thread is open and the app is in the foreground. */
export function useMarkThreadRead({kind, id}: ThreadKey): void {
    const client = useClient();
    const {data: state, isFetching} = useQuery(createThreadStateQuery({kind, id}, useUser().id), {isOptional: true});
    const unreadCount = isFetching ? 0 : (state?.unreadCount ?? 0);
    useEffect(() => {
        if (unreadCount > 0 && AppState.currentState !== 'background') {
            // After a failure the count stays, and the next refresh of the query repeats this.
            markThreadRead(client, {kind, id}).catch(() => undefined);
        }
    }, [client, kind, id, unreadCount]);
}
