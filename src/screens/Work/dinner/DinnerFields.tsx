import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {AmountRow} from '../../../components/AmountRow';
import {Card} from '../../../components/Card';
import {AddressFields} from '../../../components/form/AddressFields';
import {CoverField} from '../../../components/form/CoverField';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {ButtonField, SelectField} from '../../../components/form/SelectField';
import {FormTextField} from '../../../components/form/TextField';
import {Column} from '../../../components/Stack';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {getSoldOutCents, MAX_DURATION_MINUTES, MIN_DURATION_MINUTES} from '../../../entities/dinner';
import {MAX_CAPACITY, MIN_CAPACITY} from '../../../entities/event';
import {parseCents} from '../../../entities/money';
import {getClubDate} from '../../../entities/time';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {useNow} from '../../../hooks/useNow';
import {formatCount} from '../../../utils/formatText';
import type {DinnerForm} from './dinnerForm';
import {TableDiagram} from './TableDiagram';

const DURATION_STEP_MINUTES = 30;
const DURATION_OPTIONS = Array.from(
    {length: (MAX_DURATION_MINUTES - MIN_DURATION_MINUTES) / DURATION_STEP_MINUTES + 1},
    (_, index) => MIN_DURATION_MINUTES + index * DURATION_STEP_MINUTES,
).map(minutes => ({value: minutes, label: formatCount(minutes / 60, 'hour')}));

interface FieldsProps {
    form: DinnerForm;
}

export function ListingFields({
    form: {control},
    onUploadingChange,
}: FieldsProps & {onUploadingChange(isUploading: boolean): void}): ReactElement {
    const {field: cover} = useController({control, name: 'cover'});
    return (
        <Column gap={16}>
            <CoverField value={cover.value} onChange={cover.onChange} onUploadingChange={onUploadingChange} />
            <FormTextField control={control} name="title" label="Dinner title" autoCapitalize="words" maxLength={80} />
            <FormTextField
                control={control}
                name="description"
                label="Description"
                placeholder="What makes the night worth coming out for?"
                hint="Every member can read this, so leave out the street address."
                multiline
                maxLength={1000}
            />
        </Column>
    );
}

export function ScheduleFields({form, isFrozen}: FieldsProps & {isFrozen?: boolean}): ReactElement {
    const {control} = form;
    const today = getClubDate(useNow());
    const date = useController({control, name: 'start.date'});
    const timeOfDay = useController({control, name: 'start.timeOfDay'});
    const {field: duration} = useController({control, name: 'durationMinutes'});

    /** The date and the time are valid only together, so a change to either checks both. */
    function changeStart(onChange: (value: string) => void, value: string): void {
        onChange(value);
        void form.trigger(['start.date', 'start.timeOfDay']);
    }

    return (
        <Column gap={16}>
            <DateTimeField
                mode="date"
                label="Date"
                minimumDate={today}
                isDisabled={isFrozen}
                value={date.field.value}
                error={date.fieldState.error?.message}
                onChange={value => changeStart(date.field.onChange, value)}
            />
            <DateTimeField
                mode="time"
                label="Start time"
                hint="Eastern time"
                isDisabled={isFrozen}
                value={timeOfDay.field.value}
                error={timeOfDay.fieldState.error?.message}
                onChange={value => changeStart(timeOfDay.field.onChange, value)}
            />
            <SelectField
                label="Length"
                options={DURATION_OPTIONS}
                value={duration.value}
                onChange={duration.onChange}
            />
        </Column>
    );
}

export function VenueFields({form: {control}, isFrozen}: FieldsProps & {isFrozen?: boolean}): ReactElement {
    const city = useWatch({control, name: 'address.city'});
    if (!isFrozen) {
        return <AddressFields control={control} />;
    }
    return (
        <Column gap={16}>
            <FormTextField
                control={control}
                name="address.line1"
                label="Street address"
                autoComplete="street-address"
                autoCapitalize="words"
            />
            <ButtonField
                label="City or town"
                text={city}
                placeholder=""
                icon="lock-outline"
                isDisabled
                onPress={() => undefined}
            />
            <FormTextField
                control={control}
                name="address.zip"
                label="ZIP code"
                autoComplete="postal-code"
                keyboardType="numbers-and-punctuation"
            />
        </Column>
    );
}

export function SeatFields({
    form: {control},
    takenSeatCount = 0,
}: FieldsProps & {takenSeatCount?: number}): ReactElement {
    const {field: capacity} = useController({control, name: 'capacity'});
    const pricePerSeatCents = parseCents(useWatch({control, name: 'priceText'})) ?? 0;
    const isCompact = useIsCompact();
    const hasSales = takenSeatCount > 0;
    return (
        <Column gap={20}>
            {!isCompact && <TableDiagram seatCount={capacity.value} takenSeatCount={takenSeatCount} />}
            <Stepper
                label="Seats"
                description={hasSales ? `${takenSeatCount} already taken` : `From ${MIN_CAPACITY} to ${MAX_CAPACITY}`}
                value={capacity.value}
                min={Math.max(MIN_CAPACITY, takenSeatCount)}
                max={MAX_CAPACITY}
                onChange={capacity.onChange}
            />
            <FormTextField
                control={control}
                name="priceText"
                label="Price per seat"
                prefix="$"
                keyboardType="decimal-pad"
                maxLength={12}
                hint={hasSales ? 'Tickets already sold keep their price.' : 'Guests pay exactly this. We add no fees.'}
            />
            {!hasSales && (
                <Card gap={2}>
                    <AmountRow
                        isTotal
                        label="A full table"
                        cents={getSoldOutCents({capacity: capacity.value, pricePerSeatCents})}
                    />
                    <Text variant="secondary">{`If all ${capacity.value} seats sell`}</Text>
                </Card>
            )}
        </Column>
    );
}
