import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {BottomBar} from '../../components/BottomBar';
import {Button, type ButtonProps} from '../../components/Button';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {DinnerEvent} from '../../entities/event';
import {getPurchasableSeatCount, hasEventEnded, isOpenForTickets, type Ticket} from '../../entities/ticket';
import {isActiveMember} from '../../entities/user';
import {useCallable} from '../../hooks/useAction';
import {useClient} from '../../hooks/useClient';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useOwnHoldId} from '../../hooks/useSeatHold';
import {useIsOnline, useUser} from '../../hooks/useSession';
import {cacheTicket, createWaitlistMemberQuery} from '../../services/tickets';
import {formatCount} from '../../utils/formatText';
import {SeatPrice} from './SeatPrice';
import {formatSeatsLeft, hasFewSeats} from './seatsLeft';

interface SaleBarProps {
    event: DinnerEvent;
    seatCount: number;
    note?: string | null;
    button: ButtonProps;
}

function FooterNote({text}: {text: string}): ReactElement {
    return (
        <Text variant="secondary" align="center">
            {text}
        </Text>
    );
}

/** The price and the seats left beside one action, which is disabled with its reason if the member cannot buy. */
function SaleBar({event, seatCount, note, button}: SaleBarProps): ReactElement {
    const isOnline = useIsOnline();
    const isCompact = useIsCompact();
    const isMember = isActiveMember(useUser());
    const offlineReason = isOnline ? null : 'Reconnect to buy seats.';
    const disabledReason = isMember ? offlineReason : 'You can buy seats once your membership is active.';
    const text = disabledReason ?? note;
    return (
        <BottomBar>
            {text ? <FooterNote text={text} /> : null}
            <Row gap={12}>
                <Column fill>
                    <SeatPrice cents={event.pricePerSeatCents} />
                    <Text variant="secondaryLabel" color={hasFewSeats(seatCount) ? 'error' : 'onSurfaceVariant'}>
                        {formatSeatsLeft(seatCount)}
                    </Text>
                </Column>
                <Button
                    {...button}
                    isCompact={isCompact}
                    isDisabled={disabledReason !== null}
                    style={styles.saleButton}
                />
            </Row>
        </BottomBar>
    );
}

function WaitlistBar({event}: {event: DinnerEvent}): ReactElement {
    const user = useUser();
    const source = isActiveMember(user) ? createWaitlistMemberQuery(event.id, user.id) : null;
    const isWaiting = Boolean(useQuery(source, {isOptional: true}).data);
    const action = useCallable(isWaiting ? 'leaveWaitlist' : 'joinWaitlist', {showsErrorToast: true});
    return (
        <SaleBar
            event={event}
            seatCount={0}
            note={isWaiting ? 'You’re on the waitlist. We’ll tell you if a seat opens.' : null}
            button={{
                label: isWaiting ? 'Leave waitlist' : 'Join waitlist',
                variant: isWaiting ? 'secondary' : 'primary',
                isLoading: action.isPending,
                onPress: () => action.run({eventId: event.id}),
            }}
        />
    );
}

function TicketHolderBar({event, tickets, canBringFriend}: EventFooterProps & {canBringFriend: boolean}): ReactElement {
    const client = useClient();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const pairedProps = {isCompact: useIsCompact(), style: styles.pairedButton};
    const hasEnded = hasEventEnded(event, useNow());
    const eventId = event.id;
    const seatCount = tickets.reduce((sum, {seats}) => sum + seats, 0);

    async function openTicket(): Promise<void> {
        const ticket = tickets.find(({friendName}) => friendName === null) ?? tickets[0];
        if (ticket) {
            await cacheTicket(client, ticket);
            navigation.open('Bookings/Ticket', {ticketId: ticket.id});
        }
    }

    return (
        <BottomBar>
            {!hasEnded && <FooterNote text={`You’re going, with ${formatCount(seatCount, 'seat')}.`} />}
            <Row gap={8} wrap>
                {canBringFriend && (
                    <Button
                        label="Bring a friend"
                        variant="secondary"
                        isDisabled={!isOnline}
                        onPress={() => navigation.open('Discover/Checkout', {eventId, isForFriend: true})}
                        {...pairedProps}
                    />
                )}
                {hasEnded && (
                    <Button
                        label="Your review"
                        variant="secondary"
                        onPress={() => navigation.open('Community/Review', {eventId})}
                        {...pairedProps}
                    />
                )}
                <Button label="View ticket" onPress={openTicket} {...pairedProps} />
            </Row>
        </BottomBar>
    );
}

interface EventFooterProps {
    event: DinnerEvent;
    /** The member's paid tickets to `event`. */
    tickets: Ticket[];
}

/** The main action of Event Detail for this member. */
export function EventFooter({event, tickets}: EventFooterProps): ReactElement {
    const navigation = useNavigation();
    const user = useUser();
    const now = useNow();
    const seatCount = getPurchasableSeatCount(event, useOwnHoldId(event), now);
    const isOnSale = isOpenForTickets(event, now);
    const eventId = event.id;

    if (event.chefId === user.id) {
        return (
            <BottomBar>
                <FooterNote
                    text={`Your dinner, as guests see it. ${event.seatsSold} of ${event.capacity} seats sold.`}
                />
                <Button label="See the guest list" onPress={() => navigation.open('Work/Roster', {eventId})} />
            </BottomBar>
        );
    }
    if (tickets.length > 0) {
        return <TicketHolderBar event={event} tickets={tickets} canBringFriend={isOnSale && seatCount > 0} />;
    }
    if (!isOnSale) {
        return (
            <BottomBar>
                <Button
                    label="Browse other dinners"
                    variant="secondary"
                    onPress={() => navigation.selectTab('discover')}
                />
            </BottomBar>
        );
    }
    if (seatCount === 0) {
        return <WaitlistBar event={event} />;
    }
    const openCheckout = (): void => navigation.open('Discover/Checkout', {eventId});
    return <SaleBar event={event} seatCount={seatCount} button={{label: 'Buy seats', onPress: openCheckout}} />;
}

const styles = StyleSheet.create({
    saleButton: {width: '52%', paddingHorizontal: 8},
    pairedButton: {flexGrow: 1, paddingHorizontal: 8},
});
