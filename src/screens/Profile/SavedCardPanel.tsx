import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {GreenCard} from '../../components/GreenCard';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Card} from '../../entities/payment';
import {useCallable} from '../../hooks/useAction';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {useSavedCard} from '../../hooks/useSavedCard';
import {useIsOnline} from '../../hooks/useSession';
import {formatCard} from '../../utils/formatCard';
import {PaymentMethodRow} from '../MealPrep/PaymentMethodRow';

const CARD_PURPOSE = 'For dinner balances and meal prep';

function CardFace({card}: {card: Card}): ReactElement {
    return (
        <GreenCard gap={28}>
            <Row justify="space-between" gap={8}>
                <Text variant="overline" color="warning">
                    Saved card
                </Text>
                <Icon name="credit-card-chip-outline" size={28} color="warning" />
            </Row>
            <Column gap={2}>
                <Text variant="heading">{formatCard(card)}</Text>
                <Text variant="secondary">{CARD_PURPOSE}</Text>
            </Column>
        </GreenCard>
    );
}

function RemoveCardButton({card, onRemoved}: {card: Card; onRemoved(): Promise<void>}): ReactElement {
    const {showToast} = useNavigation();
    const isOnline = useIsOnline();
    const sheet = useDisclosure();
    const removal = useCallable('removeSavedCard');

    function openSheet(): void {
        removal.clearError();
        sheet.open();
    }

    async function removeCard(): Promise<void> {
        if (await removal.run({})) {
            sheet.close();
            showToast('Card removed.');
            await onRemoved();
        }
    }

    return (
        <>
            <Button
                isCompact
                variant="destructiveText"
                label="Remove card"
                isDisabled={!isOnline}
                onPress={openSheet}
                style={styles.button}
            />
            <ConfirmSheet
                title="Remove this card?"
                message={`We won’t charge ${formatCard(card)} again. Refunds still go back to it.`}
                isOpen={sheet.isOpen}
                onClose={sheet.close}
                isDestructive
                confirmLabel="Remove"
                cancelLabel="Keep the card"
                action={removal}
                onConfirm={removeCard}
            />
        </>
    );
}

/** The saved card with Change and Remove, or the way to add one. */
export function SavedCardPanel(): ReactElement {
    const isOnline = useIsOnline();
    const savedCard = useSavedCard(CARD_PURPOSE);
    const {card, isPending, errorMessage, loadCard, changeCard} = savedCard;
    if (!card) {
        return (
            <DividedList isCard>
                <PaymentMethodRow {...savedCard} purpose={CARD_PURPOSE} />
            </DividedList>
        );
    }
    return (
        <Column gap={8}>
            <CardFace card={card} />
            <Row gap={8} wrap>
                <Button
                    isCompact
                    variant="secondary"
                    label="Change card"
                    isLoading={isPending}
                    isDisabled={!isOnline}
                    onPress={changeCard}
                    style={styles.button}
                />
                <RemoveCardButton card={card} onRemoved={loadCard} />
            </Row>
            <Notice tone="error" message={errorMessage} />
        </Column>
    );
}

const styles = StyleSheet.create({
    button: {flexGrow: 1},
});
