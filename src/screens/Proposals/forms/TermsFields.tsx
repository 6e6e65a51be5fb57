import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {ValueRow} from '../../../components/AmountRow';
import {Card} from '../../../components/Card';
import {FormTextField} from '../../../components/form/TextField';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {getTotalCents, type Terms} from '../../../entities/proposal';
import {createTermsFormSchema, parseSeatTerms, type TermsFormValues} from '../../../entities/proposalForms';
import {formatCents, formatDollarText} from '../../../utils/formatMoney';
import {GuestCountStepper} from './GuestCountStepper';

export type TermsForm = UseFormReturn<TermsFormValues, unknown, Terms> & {
    isPrepaid: boolean;
    /** The price and guest count typed so far, or null while the price is not valid. */
    seatTerms: Omit<Terms, 'depositCents'> | null;
};

function formatOptionalDollarText(cents: number): string {
    return cents > 0 ? formatDollarText(cents) : '';
}

export function useTermsForm(initialTerms: Terms, isPrepaid: boolean): TermsForm {
    const form = useForm({
        resolver: zodResolver(createTermsFormSchema(isPrepaid)),
        defaultValues: {
            pricePerSeatCents: formatOptionalDollarText(initialTerms.pricePerSeatCents),
            guestCount: initialTerms.guestCount,
            depositCents: formatOptionalDollarText(initialTerms.depositCents),
        },
    });
    const values = useWatch({control: form.control}) as TermsFormValues;
    return {...form, isPrepaid, seatTerms: parseSeatTerms(values)};
}

export function TermsFields({
    form,
    isDepositLocked = false,
}: {
    form: TermsForm;
    isDepositLocked?: boolean;
}): ReactElement {
    const {control, isPrepaid, seatTerms} = form;
    const {field: guestCount} = useController({control, name: 'guestCount'});
    return (
        <Column gap={16}>
            <Row gap={12} align="flex-start">
                <Column fill>
                    <FormTextField
                        control={control}
                        name="pricePerSeatCents"
                        label="Price per seat"
                        prefix="$"
                        keyboardType="decimal-pad"
                    />
                </Column>
                {!isPrepaid && (
                    <Column fill>
                        <FormTextField
                            control={control}
                            name="depositCents"
                            label="Deposit"
                            hint={isDepositLocked ? 'Paid, so it’s fixed' : undefined}
                            readOnly={isDepositLocked}
                            trailing={
                                isDepositLocked && <Icon name="lock-outline" size={20} color="onSurfaceVariant" />
                            }
                            prefix="$"
                            keyboardType="decimal-pad"
                        />
                    </Column>
                )}
            </Row>
            <GuestCountStepper
                description="Including the host"
                value={guestCount.value}
                onChange={guestCount.onChange}
            />
            <Card gap={4}>
                <ValueRow isTotal label="Your total" value={seatTerms ? formatCents(getTotalCents(seatTerms)) : '—'} />
                <Text variant="secondary">
                    {isPrepaid
                        ? 'The host pays all of it to confirm.'
                        : 'You’re paid this however many guests come. It includes the deposit.'}
                </Text>
            </Card>
        </Column>
    );
}
