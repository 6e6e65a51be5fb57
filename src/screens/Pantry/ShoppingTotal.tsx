import type {ReactElement} from 'react';
import {ProgressBar} from '../../components/ProgressBar';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {ShoppingList} from '../../entities/shoppingList';
import {formatCents} from '../../utils/formatMoney';

export function ShoppingTotal({list, checkedCount}: {list: ShoppingList; checkedCount: number}): ReactElement {
    const itemCount = list.items.length;
    return (
        <Column gap={10}>
            <Row gap={12}>
                <Column fill>
                    <Text variant="secondary" aria-live="polite">
                        {checkedCount === itemCount
                            ? 'That’s everything'
                            : `${checkedCount} of ${itemCount} in the cart`}
                    </Text>
                    {list.isIncomplete && (
                        <Text variant="secondaryLabel" color="warning">
                            Total incomplete
                        </Text>
                    )}
                </Column>
                <Text variant="heading">{formatCents(list.totalCents)}</Text>
            </Row>
            <ProgressBar fraction={checkedCount / itemCount} />
        </Column>
    );
}
