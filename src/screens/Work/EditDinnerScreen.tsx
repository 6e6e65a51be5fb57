import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {CardsSkeleton} from '../../components/Skeleton';
import type {Address} from '../../entities/address';
import {getTakenSeatCount, type DinnerDetails} from '../../entities/dinner';
import type {DinnerEvent} from '../../entities/event';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createDinnerVenueQuery} from '../../services/dinners';
import {summarizeErrors} from '../../utils/summarizeErrors';
import {ListingFields, ScheduleFields, SeatFields, VenueFields} from './dinner/DinnerFields';
import {createDinnerFormSchema, toDinnerFormValues} from './dinner/dinnerForm';
import {OwnDinnerScreen} from './OwnDinnerScreen';

const FIELD_NAMES = {
    title: 'title',
    description: 'description',
    start: 'date',
    address: 'address',
    capacity: 'seats',
    priceText: 'price',
};

function EditDinnerForm({event, address}: {event: DinnerEvent; address: Address}): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const [isUploading, setIsUploading] = useState(false);
    const save = useCallable('saveDinner');
    // `values` replaces a cached copy with the server's, except in the fields that the chef has changed.
    const form = useForm({
        resolver: zodResolver(createDinnerFormSchema(now)),
        values: toDinnerFormValues(event, address),
        resetOptions: {keepDirtyValues: true},
    });
    const {isDirty, errors} = form.formState;
    const takenSeatCount = getTakenSeatCount(event, now);
    const isFrozen = takenSeatCount > 0;

    async function submitDetails(details: DinnerDetails): Promise<void> {
        if (await save.run({eventId: event.id, menuId: null, details})) {
            navigation.close();
            navigation.showToast('Changes saved.', 'positive');
        }
    }

    const footer = (
        <SubmitButton
            label="Save changes"
            action={{...save, errorMessage: summarizeErrors(errors, FIELD_NAMES) ?? save.errorMessage}}
            disabledReason={isUploading && 'Uploading your photo…'}
            onPress={form.handleSubmit(submitDetails)}
        />
    );
    return (
        <Screen footer={footer}>
            <ListingFields form={form} onUploadingChange={setIsUploading} />
            <Section title="When">
                {isFrozen && (
                    <Notice icon="lock-outline" message="Guests have seats, so the date, time and city are locked." />
                )}
                <ScheduleFields form={form} isFrozen={isFrozen} />
            </Section>
            <Section title="Venue">
                <VenueFields form={form} isFrozen={isFrozen} />
            </Section>
            <Section title="Seats and price">
                <SeatFields form={form} takenSeatCount={takenSeatCount} />
            </Section>
            <DiscardGuard isDirty={isDirty} />
        </Screen>
    );
}

export function EditDinnerScreen({eventId}: {eventId: string}): ReactElement {
    const venueQuery = useQuery(createDinnerVenueQuery(eventId));
    return (
        <OwnDinnerScreen eventId={eventId} requiresEditable>
            {event => (
                <QueryScreen query={venueQuery} skeleton={<CardsSkeleton />}>
                    {({address}) => <EditDinnerForm event={event} address={address} />}
                </QueryScreen>
            )}
        </OwnDinnerScreen>
    );
}
