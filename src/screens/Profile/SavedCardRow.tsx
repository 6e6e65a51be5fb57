import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Column} from '../../components/Stack';
import type {Card} from '../../entities/payment';
import {useSavedCard} from '../../hooks/useSavedCard';
import {useIsOnline} from '../../hooks/useSession';

export function formatCard({brand, last4}: Card): string {
    return `${brand} ••••\u00a0${last4}`;
}

export function SavedCardRow(): ReactElement {
    const isOnline = useIsOnline();
    const {card, isPending, errorMessage, loadCard, changeCard} = useSavedCard('For dinner balances and meal prep');
    const action =
        card === undefined ? {label: 'Show', onPress: loadCard} : {label: card ? 'Change' : 'Add', onPress: changeCard};
    return (
        <Column gap={8}>
            <DividedList isCard>
                <ListRow
                    icon="credit-card-outline"
                    tone={card ? 'positive' : 'neutral'}
                    title={card === null ? 'No saved card' : 'Saved card'}
                    subtitle={card ? formatCard(card) : ''}
                    trailing={
                        <Button
                            {...action}
                            variant="secondary"
                            isCompact
                            isLoading={isPending}
                            isDisabled={!isOnline}
                        />
                    }
                />
            </DividedList>
            <Notice tone="error" message={errorMessage} />
        </Column>
    );
}
