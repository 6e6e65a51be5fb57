import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import type {z} from 'zod';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {SingleSelectChips, toOptions} from '../../components/Chip';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Field} from '../../components/form/Field';
import {FormTextField} from '../../components/form/TextField';
import {Column} from '../../components/Stack';
import {STATE_NAMES} from '../../entities/address';
import {
    birthDateTextSchema,
    ID_TYPE_LABELS,
    identityDetailsSchema,
    type IdentityDetails,
} from '../../entities/verification';
import {useCallable} from '../../hooks/useAction';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useUser} from '../../hooks/useSession';
import {useBackInterceptor} from '../../hooks/useTopBar';
import {StepScreen, type StepPosition} from './StepScreen';

const formSchema = identityDetailsSchema.extend({birthDate: birthDateTextSchema});

interface IdentityDetailsFormProps {
    position: StepPosition | null;
    onUsePhoto(): void;
    onSubmitted?(): void;
}

export function IdentityDetailsForm({position, onUsePhoto, onSubmitted}: IdentityDetailsFormProps): ReactElement {
    const {state} = useUser();
    const send = useCallable('submitIdentity');
    const {control, formState, handleSubmit} = useForm<z.input<typeof formSchema>, unknown, IdentityDetails>({
        resolver: zodResolver(formSchema),
        defaultValues: {idType: 'driversLicense', idNumber: '', issuer: state ? STATE_NAMES[state] : '', birthDate: ''},
    });
    const {field: idType} = useController({control, name: 'idType'});

    const discardSheet = useDisclosure();
    const returnToPhoto = formState.isDirty ? discardSheet.open : onUsePhoto;
    useBackInterceptor(returnToPhoto);

    const submit = handleSubmit(async details => {
        if (await send.run({...details, kind: 'details'})) {
            onSubmitted?.();
        }
    });
    return (
        <StepScreen
            position={position}
            title="Your ID details"
            description="Only our staff see these, and we delete them after the review."
            footer={<SubmitButton label="Send for review" action={send} onPress={submit} />}>
            <Column gap={16}>
                <Field label="Type of ID">
                    <SingleSelectChips
                        options={toOptions(ID_TYPE_LABELS)}
                        value={idType.value}
                        onChange={idType.onChange}
                    />
                </Field>
                <FormTextField
                    control={control}
                    name="idNumber"
                    label="ID number"
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                />
                <FormTextField
                    control={control}
                    name="issuer"
                    label="Issuing state or country"
                    autoCapitalize="words"
                />
                <FormTextField
                    control={control}
                    name="birthDate"
                    label="Date of birth"
                    placeholder="MM/DD/YYYY"
                    keyboardType="numbers-and-punctuation"
                    textContentType="birthdate"
                />
                <Button label="Use a photo instead" variant="text" onPress={returnToPhoto} />
            </Column>
            <ConfirmSheet
                title="Discard these details?"
                message="They haven’t been sent."
                isOpen={discardSheet.isOpen}
                onClose={discardSheet.close}
                isDestructive
                confirmLabel="Discard"
                cancelLabel="Keep editing"
                onConfirm={onUsePhoto}
            />
        </StepScreen>
    );
}
