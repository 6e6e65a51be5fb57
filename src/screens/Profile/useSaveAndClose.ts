import {useAction, type Action} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import type {Client} from '../../services/client';

/** `useAction` for a settings form: after `save` succeeds, shows `confirmation` and closes the screen. */
export function useSaveAndClose<Values>(
    save: (client: Client, values: Values) => Promise<unknown>,
    confirmation: string,
): Action<[Values], void> {
    const navigation = useNavigation();
    return useAction(async (client, values: Values) => {
        await save(client, values);
        navigation.showToast(confirmation, 'positive');
        navigation.close();
    });
}
