import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {AddressFields} from '../../components/form/AddressFields';
import {CompactAllergyFields} from '../../components/form/AllergyFields';
import {Section} from '../../components/Section';
import type {SubscriberDetails} from '../../entities/subscription';
import {getFirstName} from '../../utils/formatText';

export function SubscriberDetailsFields<Values extends SubscriberDetails>(props: {
    chefName: string;
    control: Control<Values>;
}): ReactElement {
    // react-hook-form cannot resolve field paths of a generic type.
    const control = props.control as unknown as Control<SubscriberDetails>;
    const {field: allergies} = useController({control, name: 'allergies'});
    return (
        <>
            <AddressFields control={control} />
            <Section
                variant="title"
                title="Allergies in your household"
                description={`Only ${getFirstName(props.chefName)} sees this.`}>
                <CompactAllergyFields value={allergies.value} onChange={allergies.onChange} />
            </Section>
        </>
    );
}
