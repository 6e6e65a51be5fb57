import {useEffect, useEffectEvent, useState} from 'react';
import type {AiShoppingList} from '../../entities/aiShoppingList';
import {getErrorMessage} from '../../entities/errors';
import {useClient} from '../../hooks/useClient';
import {useIsOnline} from '../../hooks/useSession';
import {callFunction} from '../../services/callFunction';

interface AiListRequest {
    isPending: boolean;
    errorMessage: string | null;
    retry(): void;
}

/** Requests the AI list whenever `contentKey`, which identifies what the list holds, changes. Null requests nothing. */
export function useAiShoppingList(
    eventId: string,
    contentKey: string | null,
    onResult: (aiList: AiShoppingList) => void,
): AiListRequest {
    const client = useClient();
    const isOnline = useIsOnline();
    const [retryCount, setRetryCount] = useState(0);
    const [outcome, setOutcome] = useState<{requestKey: string; errorMessage: string | null} | null>(null);
    const requestKey = contentKey !== null && isOnline ? `${retryCount}:${contentKey}` : null;
    const handleResult = useEffectEvent(onResult);

    useEffect(() => {
        if (requestKey === null) {
            return undefined;
        }
        let isCurrent = true;
        callFunction(client, 'createAiShoppingList', {eventId}).then(
            aiList => {
                if (isCurrent) {
                    handleResult(aiList);
                    setOutcome({requestKey, errorMessage: null});
                }
            },
            error => isCurrent && setOutcome({requestKey, errorMessage: getErrorMessage(error)}),
        );
        return () => {
            isCurrent = false;
        };
    }, [client, eventId, requestKey]);

    const currentOutcome = outcome?.requestKey === requestKey ? outcome : null;
    return {
        isPending: requestKey !== null && !currentOutcome,
        errorMessage: currentOutcome?.errorMessage ?? null,
        retry: () => setRetryCount(count => count + 1),
    };
}
