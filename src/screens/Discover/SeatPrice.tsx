import type {ReactElement} from 'react';
import {Text} from '../../components/Text';
import {formatPrice} from '../../utils/formatMoney';

export function SeatPrice({cents}: {cents: number}): ReactElement {
    return (
        <Text variant="title">
            {formatPrice(cents)}
            <Text variant="secondary"> a seat</Text>
        </Text>
    );
}
