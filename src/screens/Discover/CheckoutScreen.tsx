import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Card';
import {EmptyState, GoneState} from '../../components/EmptyState';
import {CompactAllergyFields} from '../../components/form/AllergyFields';
import {TextField} from '../../components/form/TextField';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Column} from '../../components/Stack';
import {NO_ALLERGIES} from '../../entities/allergies';
import {checkoutFormSchema} from '../../entities/callables/tickets';
import type {DinnerEvent} from '../../entities/event';
import {isOpenForTickets} from '../../entities/ticket';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useSeatHold} from '../../hooks/useSeatHold';
import {useUser} from '../../hooks/useSession';
import {useTicketPurchase} from '../../hooks/useTicketPurchase';
import {useBackInterceptor, useTopBarTitle} from '../../hooks/useTopBar';
import {createEventQuery} from '../../services/coreQueries';
import {getFirstName} from '../../utils/formatText';
import {CheckoutFooter} from './CheckoutFooter';
import {AllergyConflictNotice, EventSummary, OrderTotals, SeatStepper} from './CheckoutSections';

const WAITING_TITLES = {
    processing: 'Your bank is confirming the payment.',
    unconfirmed: 'We’re still confirming your payment.',
};

function WaitingForPayment({event, title}: {event: DinnerEvent; title: string}): ReactElement {
    const {close} = useNavigation();
    return (
        <Screen footer={<Button label="Tell me when it’s done" variant="secondary" onPress={close} />}>
            <EventSummary event={event} />
            <EmptyState
                illustration="waiting"
                title={title}
                message="Don’t pay again. Your ticket appears here and in Bookings as soon as it’s done, even if you close the app."
            />
        </Screen>
    );
}

function Checkout({event, isForFriend}: {event: DinnerEvent; isForFriend: boolean}): ReactElement {
    const navigation = useNavigation();
    const user = useUser();
    const isOnSale = isOpenForTickets(event, useNow());
    const seats = useSeatHold(event);
    const purchase = useTicketPurchase(event, seats);
    const {control, handleSubmit} = useForm({
        resolver: zodResolver(checkoutFormSchema),
        defaultValues: isForFriend
            ? {friendName: '', allergies: NO_ALLERGIES}
            : {friendName: null, allergies: user.allergies},
    });
    const {field: allergies} = useController({control, name: 'allergies'});
    const {field: friendName, fieldState: friendNameState} = useController({control, name: 'friendName'});

    // Leaving now would open the payment sheet over another screen.
    useBackInterceptor(purchase.isPending ? () => navigation.showToast('One moment, we’re finishing up.') : null);

    const {purchasedTicketId} = purchase;
    useEffect(() => {
        if (purchasedTicketId) {
            navigation.replace('Bookings/Ticket', {ticketId: purchasedTicketId, isNew: true});
        }
    }, [navigation, purchasedTicketId]);

    if (purchase.waitingStatus) {
        return <WaitingForPayment event={event} title={WAITING_TITLES[purchase.waitingStatus]} />;
    }
    if (!isOnSale && !purchase.isPending && !purchasedTicketId) {
        return (
            <Screen>
                <GoneState title="Seats are no longer on sale." message="This dinner has closed or was cancelled." />
            </Screen>
        );
    }
    const footer = (
        <CheckoutFooter seats={seats} purchase={purchase} onPay={handleSubmit(form => purchase.pay(form))} />
    );
    return (
        <Screen footer={footer} offlineDetail="reconnect to pay">
            <Column gap={16}>
                <EventSummary event={event} />
                <Divider />
                {isForFriend ? (
                    <TextField
                        ref={friendName.ref}
                        label="Your friend’s name"
                        hint="They come as your guest and don’t need a membership."
                        autoCapitalize="words"
                        autoComplete="off"
                        returnKeyType="done"
                        maxLength={80}
                        value={friendName.value ?? ''}
                        onChangeText={friendName.onChange}
                        error={friendNameState.error?.message}
                    />
                ) : (
                    <SeatStepper event={event} seats={seats} />
                )}
                <Notice tone="error" message={seats.errorMessage} />
                <Divider />
                <Section
                    variant="title"
                    title={isForFriend ? 'Their allergies' : 'Allergies in your party'}
                    description={`Only ${getFirstName(event.chefName)} sees this.`}>
                    <CompactAllergyFields value={allergies.value} onChange={allergies.onChange} />
                    <AllergyConflictNotice event={event} allergens={allergies.value.allergens} />
                </Section>
                <Divider />
                <OrderTotals event={event} seatCount={seats.seatCount} totalCents={purchase.totalCents} />
            </Column>
        </Screen>
    );
}

export function CheckoutScreen({eventId, isForFriend = false}: {eventId: string; isForFriend?: boolean}): ReactNode {
    useTopBarTitle(isForFriend ? 'Bring a friend' : undefined);
    return (
        <QueryScreen query={useQuery(createEventQuery(eventId))}>
            {event => <Checkout event={event} isForFriend={isForFriend} />}
        </QueryScreen>
    );
}
