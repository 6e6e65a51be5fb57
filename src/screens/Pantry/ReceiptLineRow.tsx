import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CheckMark} from '../../components/CheckMark';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {isImplausibleChange, type PricedLine} from '../../entities/receiptReview';
import {TOUCH_TARGET} from '../../styles/tokens';
import {formatAmount, formatUnit} from '../../utils/formatAmount';
import {formatCents} from '../../utils/formatMoney';
import {joinDetails} from '../../utils/formatText';
import {CostChangeLine} from './CostChangeLine';

interface ReceiptLineRowProps {
    pricedLine: PricedLine;
    onToggle(): void;
    onEdit(): void;
}

function describeProblem({line, ingredient, purchaseQty, change}: PricedLine): string | null {
    if (ingredient && purchaseQty === null) {
        return `You price this by the ${ingredient.unit === 'each' ? 'piece' : formatUnit(ingredient.unit)}. Enter how much you bought.`;
    }
    if (!change) {
        return 'Enter the price you paid.';
    }
    if (!line.isDoubtful) {
        return null;
    }
    return isImplausibleChange(change) ? 'That’s a big change. Check the amount.' : 'Hard to read. Check the receipt.';
}

export function ReceiptLineRow({pricedLine, onToggle, onEdit}: ReceiptLineRowProps): ReactElement {
    const {line, ingredient, change} = pricedLine;
    const name = ingredient?.name ?? line.name;
    const isChecked = line.isIncluded && change !== null;
    const problem = describeProblem(pricedLine);
    return (
        <Row align="stretch">
            <Touchable
                role="checkbox"
                aria-label={`Include ${name}`}
                aria-checked={isChecked}
                onPress={change ? onToggle : onEdit}
                style={styles.checkbox}>
                <CheckMark isChecked={isChecked} />
            </Touchable>
            <Touchable accessibilityHint="Edit this line" onPress={onEdit} style={styles.details}>
                <Column fill gap={3}>
                    <Row gap={8} align="flex-start">
                        <Column fill>
                            <Text variant="label">{name}</Text>
                        </Column>
                        <Text>{formatCents(line.totalCents)}</Text>
                    </Row>
                    <Text variant="secondary">{joinDetails(line.printedText, formatAmount(line))}</Text>
                    {change && <CostChangeLine change={change} />}
                    {problem ? (
                        <Text variant="secondary" color="warning">
                            {problem}
                        </Text>
                    ) : null}
                </Column>
                <Icon name="chevron-right" color="onSurfaceVariant" />
            </Touchable>
        </Row>
    );
}

const styles = StyleSheet.create({
    checkbox: {width: TOUCH_TARGET, marginLeft: -6, paddingLeft: 6, paddingTop: 10},
    details: {flex: 1, paddingVertical: 12, flexDirection: 'row', alignItems: 'flex-start', gap: 4},
});
