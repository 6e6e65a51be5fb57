import type {ReactElement} from 'react';
import {ListRow} from '../../components/ListRow';
import {Spinner} from '../../components/Spinner';
import {Text} from '../../components/Text';
import {useIsOnline} from '../../hooks/useSession';
import type {SavedCard} from '../../hooks/useSavedCard';

function getCardTitle(card: SavedCard['card']): string {
    if (card === undefined) {
        return 'Payment method';
    }
    return card ? `${card.brand} •••• ${card.last4}` : 'Add a card';
}

export function PaymentMethodRow({card, isPending, errorMessage, loadCard, changeCard}: SavedCard): ReactElement {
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
            subtitle={isOnline ? (error ?? 'For the weekly charge') : 'Available when you’re back online'}
            trailing={isPending ? <Spinner /> : undefined}
            onPress={isOnline ? onPress : undefined}
        />
    );
}
