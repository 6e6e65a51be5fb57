import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import type {Friend} from '../../entities/friendInvitation';
import {FormTextField} from './TextField';

/** The name and email of someone other than the member, so autofill is off. */
export function FriendFields({control}: {control: Control<Friend>}): ReactElement {
    return (
        <>
            <FormTextField
                control={control}
                name="name"
                label="Name"
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
            />
            <FormTextField
                control={control}
                name="email"
                label="Email"
                inputMode="email"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
            />
        </>
    );
}
