import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {CoverThumbnail} from '../../components/CoverImage';
import {FormTextField} from '../../components/form/TextField';
import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {proposalsCallables} from '../../entities/callables/proposals';
import type {Cover} from '../../entities/cover';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';

const INVITATION_COVER: Cover = {imageId: null, dish: 'tart', cloth: 'plum'};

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
            <Row gap={12}>
                <Column fill gap={4}>
                    <Text variant="heading" role="heading">
                        Someone saved you a seat.
                    </Text>
                    <Text color="onSurfaceVariant">Enter the code from your invitation email.</Text>
                </Column>
                <CoverThumbnail cover={INVITATION_COVER} size={72} />
            </Row>
            <FormTextField
                control={control}
                name="code"
                label="Invitation code"
                placeholder="XXXXX-XXXXX"
                autoFocus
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
