import {usePlatform} from './useClient';
import {useNavigation} from './useNavigation';

/** Returns a function that opens a new email to the club, or copies the address if the phone has no mail app. */
export function useContactSupport(): () => Promise<void> {
    const {links, share, supportEmail} = usePlatform();
    const {showToast} = useNavigation();
    return () =>
        links.openUrl(`mailto:${supportEmail}`).catch(() => {
            share.copyText(supportEmail);
            showToast(`We copied ${supportEmail} for you.`);
        });
}
