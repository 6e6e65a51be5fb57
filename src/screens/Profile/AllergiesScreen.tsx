import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {DiscardGuard} from '../../components/DiscardGuard';
import {AllergyFields} from '../../components/form/AllergyFields';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {allergiesSchema} from '../../entities/allergies';
import {useUser} from '../../hooks/useSession';
import {savePrivateDetails} from '../../services/profile';
import {useSaveAndClose} from './useSaveAndClose';

export function AllergiesScreen(): ReactElement {
    const user = useUser();
    const save = useSaveAndClose(savePrivateDetails, 'Allergies saved.');
    const {control, handleSubmit, formState} = useForm({defaultValues: {allergies: user.allergies}});
    const {field} = useController({control, name: 'allergies'});

    const submit = handleSubmit(({allergies}) => save.run({allergies: allergiesSchema.parse(allergies)}));
    return (
        <Screen footer={<SubmitButton label="Save allergies" action={save} onPress={submit} />}>
            <Section
                title="What should chefs avoid?"
                description="We’ll flag these on menus and fill them in when you book. Only the chef who cooks for you sees them.">
                <AllergyFields value={field.value} onChange={field.onChange} />
            </Section>
            <Notice message="Already booked? Update the allergies on your ticket or subscription too, so your chef hears about it." />
            <DiscardGuard isDirty={formState.isDirty} />
        </Screen>
    );
}
