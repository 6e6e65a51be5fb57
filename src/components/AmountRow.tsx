import type {ReactElement} from 'react';
import {formatCents} from '../utils/formatMoney';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** A label with its value at the right. */
export function ValueRow({label, value, isTotal}: {label: string; value: string; isTotal?: boolean}): ReactElement {
    const variant = isTotal ? 'title' : 'body';
    return (
        <Row gap={16} align="flex-start">
            <Column fill>
                <Text variant={variant}>{label}</Text>
            </Column>
            <Text variant={variant} align="right" style={VALUE_STYLE}>
                {value}
            </Text>
        </Row>
    );
}

export function AmountRow({label, cents, isTotal}: {label: string; cents: number; isTotal?: boolean}): ReactElement {
    return <ValueRow label={label} value={formatCents(cents)} isTotal={isTotal} />;
}

const VALUE_STYLE = {maxWidth: '60%'} as const;
