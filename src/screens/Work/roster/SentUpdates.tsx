import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {QueryView} from '../../../components/QueryView';
import {RowsSkeleton} from '../../../components/Skeleton';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import type {DinnerUpdate} from '../../../entities/dinner';
import {useNow} from '../../../hooks/useNow';
import {useQuery} from '../../../hooks/useQuery';
import {createDinnerUpdatesQuery} from '../../../services/dinners';
import {formatRecentTime} from '../../../utils/formatDate';
import {formatCount, joinDetails} from '../../../utils/formatText';

function UpdateCard({update: {body, sentAt, recipientCount}}: {update: DinnerUpdate}): ReactElement {
    const sentTime = formatRecentTime(sentAt, useNow());
    return (
        <Card gap={6}>
            <Text>{body}</Text>
            <Text variant="secondary">
                {joinDetails(sentTime, `Sent to ${formatCount(recipientCount, 'ticket holder')}`)}
            </Text>
        </Card>
    );
}

export function SentUpdates({eventId}: {eventId: string}): ReactElement {
    const query = useQuery(createDinnerUpdatesQuery(eventId));
    return (
        <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} />}>
            {updates =>
                updates.length === 0 ? (
                    <EmptyState
                        illustration="message"
                        title="No updates sent."
                        message="An update reaches every ticket holder at once."
                    />
                ) : (
                    <Column gap={12}>
                        {updates.map(update => (
                            <UpdateCard key={update.id} update={update} />
                        ))}
                        {query.hasMore && (
                            <Button variant="text" label="Show earlier updates" onPress={query.loadMore} />
                        )}
                    </Column>
                )
            }
        </QueryView>
    );
}
