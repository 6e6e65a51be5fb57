import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {CoverBanner} from '../../../components/CoverBanner';
import {Notice} from '../../../components/Notice';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {isChefDraft, isDinnerEditable} from '../../../entities/dinner';
import {getHeldSeatCount, type DinnerEvent} from '../../../entities/event';
import {useNavigation} from '../../../hooks/useNavigation';
import {useNow} from '../../../hooks/useNow';
import {useQuery} from '../../../hooks/useQuery';
import {createDinnerVenueQuery} from '../../../services/dinners';
import {formatDateTime} from '../../../utils/formatDate';
import {formatPrice} from '../../../utils/formatMoney';
import {formatArea, joinDetails} from '../../../utils/formatText';
import {getDinnerStatusTag} from '../getDinnerStatusTag';
import {SeatsMeter} from '../SeatsMeter';

function DinnerSales({event, now}: {event: DinnerEvent; now: number}): ReactElement {
    const price = `${formatPrice(event.pricePerSeatCents)} a seat`;
    if (event.status === 'cancelled') {
        const message = event.proposalId ? 'The booking shows the refunds.' : 'Every ticket was refunded in full.';
        return <Notice icon="calendar-remove-outline" title="This dinner is cancelled." message={message} />;
    }
    if (event.status === 'draft') {
        const nextStep = isChefDraft(event)
            ? 'Only you can see this dinner. Publish it to start selling seats.'
            : 'The guest list and the address open once the host pays the deposit.';
        return (
            <Notice icon="eye-off-outline" title={joinDetails(`${event.capacity} seats`, price)} message={nextStep} />
        );
    }
    const heldSeatCount = getHeldSeatCount(event, now);
    return (
        <Card gap={10}>
            <SeatsMeter event={event} />
            <Text variant="secondary">
                {joinDetails(
                    price,
                    heldSeatCount > 0 && `${heldSeatCount} in checkout`,
                    event.seatsReserved > 0 && `${event.seatsReserved} reserved by the host`,
                )}
            </Text>
        </Card>
    );
}

export function DinnerHeader({event}: {event: DinnerEvent}): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const {id: eventId, proposalId} = event;
    const isVenueReadable = proposalId === null || event.status === 'published';
    const venue = useQuery(isVenueReadable ? createDinnerVenueQuery(eventId) : null, {isOptional: true}).data;
    const buttonProps = {isCompact: true, variant: 'secondary', style: styles.button} as const;
    return (
        <Column gap={16}>
            <CoverBanner cover={event.cover} tag={getDinnerStatusTag(event, now)} />
            <Column gap={2}>
                <Text variant="overline" color="primary">
                    {formatDateTime(event.startsAt)}
                </Text>
                <Text variant="heading" role="heading">
                    {event.title}
                </Text>
                <Text variant="secondary">{venue ? `${venue.address.line1}, ${event.city}` : formatArea(event)}</Text>
            </Column>
            <DinnerSales event={event} now={now} />
            <Row wrap gap={8}>
                {proposalId ? (
                    <Button
                        {...buttonProps}
                        icon="file-document-outline"
                        label="Open booking"
                        onPress={() => navigation.open('Proposals/Detail', {proposalId})}
                    />
                ) : (
                    isDinnerEditable(event, now) && (
                        <Button
                            {...buttonProps}
                            icon="pencil-outline"
                            label="Edit details"
                            onPress={() => navigation.open('Work/EditDinner', {eventId})}
                        />
                    )
                )}
                <Button
                    {...buttonProps}
                    icon="eye-outline"
                    label="Guest view"
                    onPress={() => navigation.open('Discover/Event', {eventId})}
                />
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
