import type {ReactElement} from 'react';
import {ListRow} from '../../components/ListRow';
import {Spinner} from '../../components/Spinner';
import {Text} from '../../components/Text';
import type {SavedCard} from '../../hooks/useSavedCard';
import {useIsOnline} from '../../hooks/useSession';
import {formatCard} from '../../utils/formatCard';

function getCardTitle(card: SavedCard['card']): string {
    if (card === undefined) {
        return 'Payment method';
    }
    return card ? formatCard(card) : 'Add a card';
}

export function PaymentMethodRow({
    card,
    isPending,
    errorMessage,
    loadCard,
    changeCard,
    purpose = 'For the weekly charge',
}: SavedCard & {purpose?: string}): ReactElement {
    const isOnline = useIsOnline();
    const error = errorMessage && (
        <Text variant="secondary" color="error" role="alert">
            {errorMessage}
        </Text>
    );
    const onPress = card === undefined ? loadCard : changeCard;
    return (
        <ListRow
            icon="credit-card-outline"
            title={getCardTitle(card)}
            subtitle={isOnline ? (error ?? purpose) : 'Available when you’re back online'}
            trailing={isPending ? <Spinner /> : undefined}
            onPress={isOnline ? onPress : undefined}
        />
    );
}
