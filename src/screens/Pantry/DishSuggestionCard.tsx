import type {ReactElement} from 'react';
import {ValueRow} from '../../components/AmountRow';
import {SubmitButton} from '../../components/BottomBar';
import {Card, Divider} from '../../components/Card';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import type {DishSuggestion} from '../../entities/aiShoppingList';
import {scaleAmount} from '../../entities/shoppingList';
import {useCallable} from '../../hooks/useAction';
import {formatAmount} from '../../utils/formatAmount';

interface DishSuggestionCardProps {
    eventId: string;
    dishName: string;
    suggestion: DishSuggestion;
    guestCount: number;
    baseServings: number;
}

export function DishSuggestionCard({eventId, dishName, suggestion, ...scale}: DishSuggestionCardProps): ReactElement {
    const addAction = useCallable('addSuggestedLines');
    const {dishId, lines, sourceDishName, sourceMenuTitle} = suggestion;
    return (
        <Card>
            <Column gap={6}>
                <Row>
                    <Tag icon="creation-outline" label="Suggested" />
                </Row>
                <Text variant="dish">{dishName}</Text>
                <Text variant="secondary">{`Based on your ${sourceDishName}, from ${sourceMenuTitle}. Not in the total yet.`}</Text>
            </Column>
            <Divider />
            <Column gap={6}>
                {lines.map((line, index) => (
                    <ValueRow key={index} label={line.name} value={formatAmount(scaleAmount(line, scale))} />
                ))}
            </Column>
            <SubmitButton
                variant="secondary"
                icon="plus"
                label="Add to this dish"
                action={addAction}
                onPress={() => addAction.run({eventId, dishId, lines})}
            />
        </Card>
    );
}
