import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useNow} from '../../../hooks/useNow';
import {useQuery} from '../../../hooks/useQuery';
import {createDinnerUpdatesQuery} from '../../../services/dinners';
import {formatRecentTime} from '../../../utils/formatDate';
import {formatCount, joinDetails} from '../../../utils/formatText';

/** Renders nothing until the chef has sent an update. */
export function SentUpdates({eventId}: {eventId: string}): ReactElement | null {
    const now = useNow();
    const query = useQuery(createDinnerUpdatesQuery(eventId), {isOptional: true});
    if (!query.data?.length) {
        return null;
    }
    return (
        <Section title="Your updates">
            {query.data.map(({id, body, sentAt, recipientCount}) => (
                <Card key={id} gap={6}>
                    <Text>{body}</Text>
                    <Text variant="secondary">
                        {joinDetails(formatRecentTime(sentAt, now), formatCount(recipientCount, 'ticket holder'))}
                    </Text>
                </Card>
            ))}
            {query.hasMore && <Button variant="text" label="Show earlier updates" onPress={query.loadMore} />}
        </Section>
    );
}
