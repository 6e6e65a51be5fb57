import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Spinner} from '../../components/Spinner';
import type {Card} from '../../entities/payment';
import {useAction, useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useIsOnline} from '../../hooks/useSession';
import {saveCard} from '../../services/payments';

export function formatCard({brand, last4}: Card): string {
    return `${brand} •••• ${last4}`;
}

export function SavedCardRow(): ReactElement {
    const {showToast} = useNavigation();
    const isOnline = useIsOnline();
    const load = useCallable('getSavedCard');
    const replace = useAction(saveCard, {showsErrorToast: true});
    /** Undefined until the server has answered. */
    const [card, setCard] = useState<Card | null | undefined>();

    async function loadCard(): Promise<void> {
        const result = await load.run({});
        if (result) {
            setCard(result.value.card);
        }
    }
    const loadCardOnConnect = useEffectEvent(loadCard);
    useEffect(() => void loadCardOnConnect(), [isOnline]);

    async function replaceCard(): Promise<void> {
        const savedCard = (await replace.run('Save a card'))?.value;
        if (savedCard) {
            setCard(savedCard);
            showToast('Card saved.', 'positive');
        }
    }

    if (card === undefined) {
        const retryButton = (
            <Button label="Retry" variant="secondary" isCompact isDisabled={!isOnline} onPress={loadCard} />
        );
        return (
            <DividedList isCard>
                <ListRow
                    icon="credit-card-outline"
                    title="Saved card"
                    subtitle={load.errorMessage ?? 'Checking…'}
                    trailing={load.error ? retryButton : <Spinner />}
                />
            </DividedList>
        );
    }
    return (
        <DividedList isCard>
            <ListRow
                icon="credit-card-outline"
                tone={card ? 'positive' : 'neutral'}
                title={card ? formatCard(card) : 'No saved card'}
                subtitle="For dinner balances and meal prep"
                trailing={
                    <Button
                        label={card ? 'Change' : 'Add'}
                        variant="secondary"
                        isCompact
                        isLoading={replace.isPending}
                        isDisabled={!isOnline}
                        onPress={replaceCard}
                    />
                }
            />
        </DividedList>
    );
}
