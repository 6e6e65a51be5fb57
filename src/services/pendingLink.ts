import AsyncStorage from '@react-native-async-storage/async-storage';

/** Joining can take days, so a link that cannot be opened yet, such as an invitation, outlives the process. */
const PENDING_LINK_KEY = 'navigation:pendingLink';

export function readPendingLink(): Promise<string | null> {
    return AsyncStorage.getItem(PENDING_LINK_KEY);
}

export function writePendingLink(link: string): Promise<void> {
    return AsyncStorage.setItem(PENDING_LINK_KEY, link);
}

export function clearPendingLink(): Promise<void> {
    return AsyncStorage.removeItem(PENDING_LINK_KEY);
}
