import type {ReactElement} from 'react';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {ActionSheet} from '../../../components/OptionSheet';
import type {Menu} from '../../../entities/menu';
import {useCallable} from '../../../hooks/useAction';
import {useClient} from '../../../hooks/useClient';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useNavigation} from '../../../hooks/useNavigation';
import {useTopBarAction} from '../../../hooks/useTopBar';
import {createMenuId} from '../../../services/menus';
import {formatMenuSize} from '../../../utils/formatMenu';
import {joinDetails} from '../../../utils/formatText';

/** The top bar's options for a library menu, and their sheets. */
export function MenuOptions({menu}: {menu: Menu}): ReactElement {
    const client = useClient();
    const navigation = useNavigation();
    const actionSheet = useDisclosure();
    const deletionSheet = useDisclosure();
    const duplication = useCallable('duplicateMenu', {showsErrorToast: true});
    const unpublishing = useCallable('unpublishMenu', {showsErrorToast: true});
    const deletion = useCallable('deleteMenu');
    useTopBarAction({label: 'Menu options', icon: 'more', onPress: actionSheet.open});
    const menuId = menu.id;

    async function duplicateMenu(): Promise<void> {
        const copy = await duplication.run({menuId, copyId: createMenuId(client)});
        if (copy) {
            navigation.replace('Work/Menu', {menuId: copy.value.id});
            navigation.showToast('Here’s your copy, saved as a draft.', 'positive');
        }
    }

    async function unpublishMenu(): Promise<void> {
        if (await unpublishing.run({menuId})) {
            navigation.showToast('The menu is a draft again.', 'positive');
        }
    }

    async function deleteMenu(): Promise<void> {
        if (await deletion.run({menuId})) {
            deletionSheet.close();
            navigation.close();
            navigation.showToast('Menu deleted.');
        }
    }

    return (
        <>
            <ActionSheet
                title={menu.title}
                isOpen={actionSheet.isOpen}
                onClose={actionSheet.close}
                actions={[
                    {
                        label: 'Duplicate',
                        description: 'Start a draft from this menu',
                        icon: 'content-copy',
                        onPress: duplicateMenu,
                    },
                    menu.published && {
                        label: 'Unpublish',
                        description: 'Hide it from your kitchen page',
                        icon: 'eye-off-outline',
                        onPress: unpublishMenu,
                    },
                    {label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: deletionSheet.open},
                ]}
            />
            <ConfirmSheet
                title="Delete this menu?"
                message={`${joinDetails(menu.title, formatMenuSize(menu))}. Dinners that already use it keep their own copy.`}
                isOpen={deletionSheet.isOpen}
                onClose={deletionSheet.close}
                isDestructive
                confirmLabel="Delete menu"
                action={deletion}
                onConfirm={deleteMenu}
            />
        </>
    );
}
