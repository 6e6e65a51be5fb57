import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {SubmitButton} from '../../../components/BottomBar';
import {AddressFields} from '../../../components/form/AddressFields';
import {Sheet} from '../../../components/Sheet';
import type {Address} from '../../../entities/address';
import {addressFormSchema} from '../../../entities/proposalForms';
import {useCallable} from '../../../hooks/useAction';

export function AddressSheet({
    proposalId,
    address,
    onClose,
}: {
    proposalId: string;
    address: Address;
    onClose(): void;
}): ReactElement {
    const change = useCallable('changeBookingAddress');
    const {control, handleSubmit} = useForm({resolver: zodResolver(addressFormSchema), defaultValues: {address}});
    const saveAddress = handleSubmit(async values => {
        if (await change.run({proposalId, ...values})) {
            onClose();
        }
    });
    return (
        <Sheet
            isOpen
            title="Where’s dinner?"
            onClose={onClose}
            footer={<SubmitButton label="Save address" action={change} onPress={saveAddress} />}>
            <AddressFields control={control} />
        </Sheet>
    );
}
