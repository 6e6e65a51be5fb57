import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getSubtotalGapCents, sumLineCents} from '../../entities/receiptReview';
import type {ReceiptScan, ReviewLine} from '../../entities/receiptScan';
import {formatCents} from '../../utils/formatMoney';
import {formatCount} from '../../utils/formatText';

function SubtotalCheck({lines, subtotalCents}: {lines: ReviewLine[]; subtotalCents: number | null}): ReactElement {
    const gapCents = getSubtotalGapCents(lines, subtotalCents);
    if (gapCents === null || subtotalCents === null) {
        return <Notice message="We didn’t find a subtotal, so check the prices against the receipt." />;
    }
    if (gapCents === 0) {
        return <Notice tone="positive" message="The lines add up to the receipt’s subtotal." />;
    }
    return (
        <Notice
            tone="warning"
            icon="scale-unbalanced"
            title={`${formatCents(Math.abs(gapCents))} ${gapCents > 0 ? 'under' : 'over'} the ${formatCents(subtotalCents)} subtotal`}
            message={
                gapCents > 0 ? 'A line may be missing or misread.' : 'A discount may be missing, or a price misread.'
            }
        />
    );
}

/** `scan` is null for a receipt that the chef types in, which has no subtotal to check. */
export function ReceiptSummary({lines, scan}: {lines: ReviewLine[]; scan: ReceiptScan | null}): ReactElement {
    return (
        <Column gap={12}>
            <Column gap={2}>
                <Text variant="overline" color="primary">
                    {formatCount(lines.length, 'line')}
                </Text>
                <Text variant="display">{formatCents(sumLineCents(lines))}</Text>
            </Column>
            {scan && <SubtotalCheck lines={lines} subtotalCents={scan.subtotalCents} />}
        </Column>
    );
}
