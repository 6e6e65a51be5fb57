import type {ReactElement} from 'react';
import {ValueRow} from '../../components/AmountRow';
import {Card} from '../../components/Card';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Proposal} from '../../entities/proposal';
import {formatPrice} from '../../utils/formatMoney';
import {getFirstName} from '../../utils/formatText';

function Paragraph({label, text}: {label: string; text: string}): ReactElement | null {
    return text ? (
        <Column gap={2}>
            <Text variant="overline">{label}</Text>
            <Text>{text}</Text>
        </Column>
    ) : null;
}

/** The custom brief and the note that the proposal started with. Renders nothing if it has neither. */
export function BriefCard({proposal}: {proposal: Proposal}): ReactElement | null {
    const {brief, note} = proposal;
    if (!brief && !note) {
        return null;
    }
    const authorName = proposal.startedBy === 'host' ? proposal.hostName : proposal.chefName;
    return (
        <Card gap={14}>
            {brief && (
                <Column gap={8}>
                    <Text variant="overline">Custom menu brief</Text>
                    <ValueRow label="Occasion" value={brief.occasion} />
                    <ValueRow label="Cuisine" value={brief.cuisine} />
                    <ValueRow label="Courses" value={String(brief.courses)} />
                    <ValueRow label="Budget" value={`${formatPrice(brief.budgetCents)} a seat`} />
                </Column>
            )}
            <Paragraph label="Dietary notes" text={brief?.dietary ?? ''} />
            <Paragraph label={`From ${getFirstName(authorName)}`} text={note} />
        </Card>
    );
}
