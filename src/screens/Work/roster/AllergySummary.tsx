import type {ReactElement} from 'react';
import {DividedList} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {ALLERGEN_LABELS} from '../../../entities/allergies';
import type {MenuContent} from '../../../entities/menu';
import {getGuestName, summarizeAllergens} from '../../../entities/roster';
import type {Ticket} from '../../../entities/ticket';
import {formatList} from '../../../utils/formatText';

export function AllergySummary({tickets, menu}: {tickets: Ticket[]; menu: MenuContent | null}): ReactElement {
    const summaries = summarizeAllergens(tickets, menu);
    const ticketsWithNotes = tickets.filter(ticket => ticket.allergies.note !== '');
    if (summaries.length + ticketsWithNotes.length === 0) {
        return <Section title="Allergies" description="No guest has told us about an allergy." />;
    }
    return (
        <Section title="Allergies" description="Checked against the tags on your dishes.">
            <DividedList isCard>
                {summaries.map(({allergen, guestNames, dishNames}) => {
                    const hasConflict = dishNames.length > 0;
                    const subtitle = (
                        <>
                            <Text variant="secondary" color="onSurface">
                                {hasConflict ? `On the menu: ${dishNames.join(', ')}` : 'No dish is tagged with it'}
                            </Text>
                            <Text variant="secondary">{formatList(guestNames)}</Text>
                        </>
                    );
                    return (
                        <ListRow
                            key={allergen}
                            icon={hasConflict ? 'alert-circle' : 'information-outline'}
                            tone={hasConflict ? 'error' : 'neutral'}
                            title={ALLERGEN_LABELS[allergen]}
                            subtitle={subtitle}
                        />
                    );
                })}
                {ticketsWithNotes.map(ticket => (
                    <ListRow
                        key={ticket.id}
                        icon="note-text-outline"
                        tone="warning"
                        title={`“${ticket.allergies.note}”`}
                        subtitle={getGuestName(ticket)}
                    />
                ))}
            </DividedList>
        </Section>
    );
}
