import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {DiscardGuard} from '../../components/DiscardGuard';
import {AddressFields} from '../../components/form/AddressFields';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {addressSchema, EMPTY_ADDRESS} from '../../entities/address';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useUser} from '../../hooks/useSession';
import {savePrivateDetails} from '../../services/profile';
import {useSaveAndClose} from './useSaveAndClose';

const formSchema = z.object({address: addressSchema});

export function HomeAddressScreen(): ReactElement {
    const {homeAddress, state, zip} = useUser();
    const removalSheet = useDisclosure();
    const save = useSaveAndClose(savePrivateDetails, 'Address saved.');
    const remove = useSaveAndClose(async client => {
        await savePrivateDetails(client, {homeAddress: null});
        removalSheet.close();
    }, 'Address removed.');
    const {control, handleSubmit, formState} = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: {address: homeAddress ?? {...EMPTY_ADDRESS, state: state ?? EMPTY_ADDRESS.state, zip}},
    });

    const submit = handleSubmit(({address}) => save.run({homeAddress: address}));
    return (
        <Screen footer={<SubmitButton label="Save address" action={save} onPress={submit} />}>
            <Section
                title="Where’s your table?"
                description="We’ll fill this in when you book a chef or meal prep. Nobody sees it until then.">
                <AddressFields control={control} />
            </Section>
            {homeAddress && <Button label="Remove address" variant="destructiveText" onPress={removalSheet.open} />}
            <ConfirmSheet
                title="Remove your address?"
                message="Anything you’ve already booked keeps its address."
                isOpen={removalSheet.isOpen}
                onClose={removalSheet.close}
                isDestructive
                confirmLabel="Remove"
                action={remove}
                onConfirm={() => remove.run(null)}
            />
            <DiscardGuard isDirty={formState.isDirty} />
        </Screen>
    );
}
