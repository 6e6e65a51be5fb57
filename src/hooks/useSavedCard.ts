import {useEffect, useEffectEvent, useState} from 'react';
import type {Card} from '../entities/payment';
import {useAction, useCallable} from './useAction';
import {useIsOnline} from './useSession';
import {saveCard} from '../services/payments';

export interface SavedCard {
    /** Undefined until the server has answered. */
    card: Card | null | undefined;
    isPending: boolean;
    errorMessage: string | null;
    loadCard(): Promise<void>;
    /** Opens the payment sheet to add or replace the card. */
    changeCard(): Promise<void>;
}

/** The member's saved card. `description` tells them, in the payment sheet, what a new card is for. */
export function useSavedCard(description: string): SavedCard {
    const isOnline = useIsOnline();
    const [card, setCard] = useState<Card | null>();
    const load = useCallable('getSavedCard');
    const save = useAction(client => saveCard(client, description));

    async function loadCard(): Promise<void> {
        const loaded = await load.run({});
        if (loaded) {
            setCard(loaded.value.card);
        }
    }

    async function changeCard(): Promise<void> {
        const saved = await save.run();
        if (saved?.value) {
            setCard(saved.value);
        }
    }

    const handleOnline = useEffectEvent(loadCard);
    useEffect(() => {
        if (isOnline) {
            void handleOnline();
        }
    }, [isOnline]);

    return {
        card,
        isPending: load.isPending || save.isPending,
        errorMessage: save.errorMessage ?? load.errorMessage,
        loadCard,
        changeCard,
    };
}
