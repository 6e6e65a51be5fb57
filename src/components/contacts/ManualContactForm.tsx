import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {friendSchema, type Friend} from '../../entities/friendInvitation';
import {useUser} from '../../hooks/useSession';
import {Button} from '../Button';
import {FriendFields} from '../form/FriendFields';

interface ManualContactFormProps {
    initialName?: string;
    onSubmit(contact: Friend): void;
}

export function ManualContactForm({initialName = '', onSubmit}: ManualContactFormProps): ReactElement {
    const ownEmail = useUser().email;
    const schema = friendSchema.refine(({email}) => email !== ownEmail, {
        path: ['email'],
        error: 'That’s your own email.',
    });
    const {control, handleSubmit} = useForm({
        resolver: zodResolver(schema),
        defaultValues: {name: initialName, email: ''},
    });
    return (
        <>
            <FriendFields control={control} />
            <Button label="Use this email" onPress={handleSubmit(contact => onSubmit(contact))} />
        </>
    );
}
