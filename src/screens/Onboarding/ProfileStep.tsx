import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {SingleSelectChips, toOptions} from '../../components/Chip';
import {Field} from '../../components/form/Field';
import {FormTextField} from '../../components/form/TextField';
import type {IconName} from '../../components/Icon';
import {RadioCard} from '../../components/SelectionRows';
import {Column} from '../../components/Stack';
import {STATE_NAMES} from '../../entities/address';
import {applicantProfileSchema, type ApplicantProfile} from '../../entities/membership';
import type {User} from '../../entities/user';
import {useCallable} from '../../hooks/useAction';
import {useUser} from '../../hooks/useSession';
import {getStepCount, StepScreen} from './StepScreen';

type Role = ApplicantProfile['role'];

const ROLE_OPTIONS: {role: Role; title: string; subtitle: string; icon: IconName}[] = [
    {role: 'guest', title: 'Guest', subtitle: 'Find a seat at a chef’s table', icon: 'silverware-fork-knife'},
    {role: 'host', title: 'Host', subtitle: 'Have a chef cook at your place', icon: 'home-heart'},
    {role: 'chef', title: 'Chef', subtitle: 'Cook for members. Needs certificates', icon: 'chef-hat'},
];

function getChosenRole(user: User): Role {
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
    const {field: state, fieldState: stateStatus} = useController({control, name: 'state'});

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
                <Field label="I’m joining as a" hint="Every member can buy seats and host a dinner.">
                    <Column gap={8} role="radiogroup">
                        {ROLE_OPTIONS.map(({role: optionRole, ...option}) => (
                            <RadioCard
                                key={optionRole}
                                {...option}
                                isSelected={role.value === optionRole}
                                onPress={() => role.onChange(optionRole)}
                            />
                        ))}
                    </Column>
                </Field>
            </Column>
        </StepScreen>
    );
}
