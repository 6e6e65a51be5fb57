import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {SubmitButton} from '../../components/BottomBar';
import {DividedList} from '../../components/Card';
import {Field} from '../../components/form/Field';
import {FormTextField} from '../../components/form/TextField';
import {CheckboxRow} from '../../components/SelectionRows';
import {Column} from '../../components/Stack';
import {AGREEMENT_KINDS, AGREEMENT_VERSIONS} from '../../entities/agreement';
import {AGREEMENT_TEXTS} from '../../entities/agreementTexts';
import {isSignatureMatch} from '../../entities/signature';
import {useCallable} from '../../hooks/useAction';
import {useUser} from '../../hooks/useSession';
import {AgreementRow} from './AgreementRow';
import {StepScreen, type StepPosition} from './StepScreen';

export function AgreementsStep({position}: {position: StepPosition}): ReactElement {
    const {name} = useUser();
    const sign = useCallable('signAgreements');
    const schema = z.object({
        hasAgreed: z.boolean().refine(Boolean, 'Check the box to agree.'),
        signedName: z.string().refine(text => isSignatureMatch(text, name), `Type your full name, ${name}, to sign.`),
    });
    const {control, handleSubmit} = useForm({
        resolver: zodResolver(schema),
        defaultValues: {hasAgreed: false, signedName: ''},
    });
    const {field: hasAgreed, fieldState: agreementStatus} = useController({control, name: 'hasAgreed'});

    const submit = handleSubmit(({signedName}) => sign.run({signedName, versions: AGREEMENT_VERSIONS}));
    return (
        <StepScreen
            position={position}
            title="The house rules"
            description="Three short agreements, in plain English."
            footer={<SubmitButton label="Sign and continue" icon="draw-pen" action={sign} onPress={submit} />}>
            <DividedList isCard>
                {AGREEMENT_KINDS.map(kind => (
                    <AgreementRow key={kind} kind={kind} subtitle={AGREEMENT_TEXTS[kind].summary} />
                ))}
            </DividedList>
            <Column gap={12}>
                <Field label="Agreement" isLabelHidden error={agreementStatus.error?.message}>
                    <CheckboxRow
                        title="I’ve read and agree to all three"
                        value={hasAgreed.value}
                        onChange={hasAgreed.onChange}
                    />
                </Field>
                <FormTextField
                    control={control}
                    name="signedName"
                    label="Signature"
                    hint={`Type your full name, ${name}, to sign.`}
                    maxLength={120}
                    autoComplete="off"
                    autoCapitalize="words"
                    autoCorrect={false}
                    returnKeyType="done"
                    onSubmitEditing={() => void submit()}
                />
            </Column>
        </StepScreen>
    );
}
