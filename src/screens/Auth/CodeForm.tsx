import type {ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Spinner} from '../../components/Spinner';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatIdentifier} from '../../entities/identifier';
import {useCodeEntry, type CodeEntry} from '../../hooks/useCodeEntry';
import type {SentCode} from '../../hooks/useCodeRequest';
import {useNavigation} from '../../hooks/useNavigation';
import type {CodeVerifier} from '../../services/signIn';
import {formatCountdown} from '../../utils/formatDate';
import {CodeInput} from './CodeInput';

interface CodeFormProps {
    sentCode: SentCode;
    verifyCode: CodeVerifier;
    onVerified?(): void;
    onChangeIdentifier(): void;
}

function CodeStatus({entry: {status, errorMessage}}: {entry: CodeEntry}): ReactElement {
    if (status === 'verifying') {
        return (
            <Row gap={8} justify="center">
                <Spinner label="Checking your code" />
                <Text variant="secondary">Checking your code</Text>
            </Row>
        );
    }
    if (status === 'expired') {
        return <Notice tone="warning" message={errorMessage ?? 'That code has expired. Send a new one.'} />;
    }
    return <Notice tone="error" icon={status === 'locked' ? 'lock-clock' : undefined} message={errorMessage} />;
}

export function CodeForm({sentCode, verifyCode, onVerified, onChangeIdentifier}: CodeFormProps): ReactElement {
    const {showToast} = useNavigation();
    const entry = useCodeEntry(sentCode, verifyCode, onVerified);
    const isEmail = sentCode.identifier.includes('@');
    const isWaiting = entry.resendWaitMs > 0;

    async function resendCode(): Promise<void> {
        if (await entry.resend()) {
            showToast('We sent a new code.', 'positive');
        }
    }

    const footer =
        entry.status === 'unreachable' ? (
            <SubmitButton label="Try again" onPress={entry.retry} />
        ) : (
            <Button
                label={isWaiting ? `Send a new code in ${formatCountdown(entry.resendWaitMs)}` : 'Send a new code'}
                variant={entry.status === 'expired' ? 'primary' : 'secondary'}
                isDisabled={isWaiting}
                isLoading={entry.isResending}
                onPress={resendCode}
            />
        );
    return (
        <Screen footer={footer} offlineDetail="reconnect to continue">
            <Column gap={8}>
                <Text variant="display" role="heading">
                    {isEmail ? 'Check your email.' : 'Check your texts.'}
                </Text>
                <Text color="onSurfaceVariant">
                    We sent a 6-digit code to <Text variant="label">{formatIdentifier(sentCode.identifier)}</Text>.
                </Text>
            </Column>
            <Column gap={12}>
                <CodeInput
                    code={entry.code}
                    isInvalid={entry.status === 'entering' && entry.errorMessage !== null}
                    isDisabled={entry.status === 'locked' || entry.status === 'expired'}
                    onChangeText={entry.setCode}
                />
                <CodeStatus entry={entry} />
                <Button
                    variant="text"
                    label={isEmail ? 'Change email' : 'Change number'}
                    onPress={onChangeIdentifier}
                />
            </Column>
        </Screen>
    );
}
