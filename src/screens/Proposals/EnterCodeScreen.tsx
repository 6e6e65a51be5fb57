import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StateIllustration} from '../../components/artwork/StateIllustration';
import {SubmitButton} from '../../components/BottomBar';
import {FormTextField} from '../../components/form/TextField';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {proposalsCallables} from '../../entities/callables/proposals';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';

export function EnterCodeScreen(): ReactElement {
    const navigation = useNavigation();
    const redemption = useCallable('redeemInvitationCode');
    const {control, handleSubmit} = useForm({
        resolver: zodResolver(proposalsCallables.redeemInvitationCode.input),
        defaultValues: {code: ''},
    });
    const redeemCode = handleSubmit(async input => {
        const result = await redemption.run(input);
        if (result) {
            navigation.replace('Proposals/Invitation', result.value);
        }
    });
    return (
        <Screen footer={<SubmitButton label="Open invitation" action={redemption} onPress={redeemCode} />}>
            <Column gap={8} align="center">
                <StateIllustration name="ticket" />
                <Text variant="heading" role="heading" align="center">
                    Someone saved you a seat.
                </Text>
                <Text color="onSurfaceVariant" align="center">
                    Enter the code from your invitation email.
                </Text>
            </Column>
            <FormTextField
                control={control}
                name="code"
                label="Invitation code"
                placeholder="XXXXX-XXXXX"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                maxLength={40}
                returnKeyType="go"
                onSubmitEditing={() => redeemCode()}
            />
        </Screen>
    );
}
