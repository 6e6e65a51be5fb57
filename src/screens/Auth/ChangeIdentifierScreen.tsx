import {useState, type ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatIdentifier, type IdentifierKind} from '../../entities/identifier';
import {useCodeRequest, type SentCode} from '../../hooks/useCodeRequest';
import {useNavigation} from '../../hooks/useNavigation';
import {useUser} from '../../hooks/useSession';
import {useTopBarTitle} from '../../hooks/useTopBar';
import {changeIdentifier} from '../../services/signIn';
import {CodeForm} from './CodeForm';
import {getSendCodeLabel, IdentifierField} from './IdentifierField';

export function ChangeIdentifierScreen({kind}: {kind: IdentifierKind}): ReactElement {
    const navigation = useNavigation();
    const currentValue = useUser()[kind];
    const [sentCode, setSentCode] = useState<SentCode | null>(null);
    const request = useCodeRequest(kind, setSentCode);
    const noun = kind === 'phone' ? 'phone number' : 'email';
    useTopBarTitle(kind === 'phone' ? 'Phone number' : 'Email');

    function finishChange(): void {
        navigation.close();
        navigation.showToast(`Your ${noun} is saved.`, 'positive');
    }

    if (sentCode) {
        return (
            <CodeForm
                sentCode={sentCode}
                verifyCode={changeIdentifier}
                onVerified={finishChange}
                onChangeIdentifier={() => setSentCode(null)}
            />
        );
    }
    return (
        <Screen
            footer={
                <SubmitButton
                    label={getSendCodeLabel(kind, request)}
                    action={{isPending: request.isPending, errorMessage: null}}
                    onPress={request.submit}
                />
            }>
            <Column gap={8}>
                <Text variant="display" role="heading">{`${currentValue ? 'Change' : 'Add'} your ${noun}`}</Text>
                <Text color="onSurfaceVariant">
                    {currentValue
                        ? `Once you confirm the new one, ${formatIdentifier(currentValue)} will no longer sign you in.`
                        : 'You can sign in with it, and we’ll use it for tickets and reminders. Other members never see it.'}
                </Text>
            </Column>
            <IdentifierField kind={kind} request={request} />
        </Screen>
    );
}
