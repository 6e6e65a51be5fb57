import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement, ReactNode} from 'react';
import {useController, useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {FormTextField} from '../../../components/form/TextField';
import {Column, Row} from '../../../components/Stack';
import {isPastCutoff} from '../../../entities/proposal';
import {createDinnerFormSchema, type DinnerDetails, type DinnerFormValues} from '../../../entities/proposalForms';
import {getClubDate, getClubInstant} from '../../../entities/time';
import {useNow} from '../../../hooks/useNow';
import {LateTermsNotice} from '../LateTermsNotice';

export type DinnerForm = UseFormReturn<DinnerFormValues, unknown, DinnerDetails> & {
    /** True if the chosen time is inside 72 hours. */
    isLate: boolean;
};

export function useDinnerForm(): DinnerForm {
    const now = useNow();
    const form = useForm({
        resolver: zodResolver(createDinnerFormSchema(now)),
        defaultValues: {title: '', date: '', time: '19:00', note: ''},
    });
    const [date, time] = useWatch({control: form.control, name: ['date', 'time']});
    const startsAt = getClubInstant(date, time);
    return {...form, isLate: startsAt !== null && startsAt > now && isPastCutoff({startsAt}, now)};
}

/** A dinner's name, date, time and note, with `children` above the note. */
export function DinnerFields({
    form,
    noteLabel,
    children,
}: {
    form: DinnerForm;
    noteLabel: string;
    children?: ReactNode;
}): ReactElement {
    const {control, isLate} = form;
    const date = useController({control, name: 'date'});
    const time = useController({control, name: 'time'});
    return (
        <Column gap={20}>
            <FormTextField
                control={control}
                name="title"
                label="Name of the dinner"
                placeholder="Sam’s 40th"
                autoCapitalize="words"
                maxLength={80}
            />
            <Row wrap gap={12} align="flex-start">
                <Column style={styles.halfField}>
                    <DateTimeField
                        mode="date"
                        label="Date"
                        minimumDate={getClubDate(useNow())}
                        value={date.field.value}
                        onChange={date.field.onChange}
                        error={date.fieldState.error?.message}
                    />
                </Column>
                <Column style={styles.halfField}>
                    <DateTimeField
                        mode="time"
                        label="Time"
                        hint="Eastern time"
                        value={time.field.value}
                        onChange={time.field.onChange}
                        error={time.fieldState.error?.message}
                    />
                </Column>
            </Row>
            {isLate && <LateTermsNotice />}
            {children}
            <FormTextField control={control} name="note" label={noteLabel} multiline maxLength={500} />
        </Column>
    );
}

const styles = StyleSheet.create({halfField: {flexGrow: 1, flexBasis: 150}});
