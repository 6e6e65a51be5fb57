import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {SingleSelectChips, toOptions} from '../../components/Chip';
import {Field} from '../../components/form/Field';
import {FormTextField} from '../../components/form/TextField';
import {Column} from '../../components/Stack';
import {STATE_NAMES} from '../../entities/address';
import {applicantProfileSchema, type ApplicantProfile, type ApplicantRole} from '../../entities/membership';
import type {User} from '../../entities/user';
import {useCallable} from '../../hooks/useAction';
import {useUser} from '../../hooks/useSession';
import {RoleField} from './RoleField';
import {getStepCount, StepScreen} from './StepScreen';

function getChosenRole(user: User): ApplicantRole {
    if (user.joinedAsChef) {
        return 'chef';
    }
    return user.roles.includes('host') ? 'host' : 'guest';
}

export function ProfileStep({onSaved}: {onSaved(): void}): ReactElement {
    const user = useUser();
    const save = useCallable('saveApplicantProfile');
    const {control, handleSubmit} = useForm<ApplicantProfile>({
        resolver: zodResolver(applicantProfileSchema),
        defaultValues: {name: user.name, role: getChosenRole(user), state: user.state ?? undefined, zip: user.zip},
    });
    const {field: role} = useController({control, name: 'role'});
    const {field: state, fieldState: stateStatus} = useController({control, name: 'state', rules: {deps: 'zip'}});

    const submit = handleSubmit(async profile => {
        if (await save.run(profile)) {
            onSaved();
        }
    });
    return (
        <StepScreen
            position={{stepIndex: 0, stepCount: getStepCount(role.value === 'chef')}}
            title="Pull up a chair."
            description="Joining takes about three minutes."
            footer={<SubmitButton label="Continue" action={save} onPress={submit} />}>
            <Column gap={16}>
                <RoleField value={role.value} onChange={role.onChange} />
                <FormTextField
                    control={control}
                    name="name"
                    label="Full name"
                    hint="As it appears on your ID."
                    autoComplete="name"
                    autoCapitalize="words"
                    autoCorrect={false}
                />
                <Field label="State" error={stateStatus.error?.message}>
                    <SingleSelectChips options={toOptions(STATE_NAMES)} value={state.value} onChange={state.onChange} />
                </Field>
                <FormTextField
                    control={control}
                    name="zip"
                    label="ZIP code"
                    autoComplete="postal-code"
                    keyboardType="number-pad"
                />
            </Column>
        </StepScreen>
    );
}
