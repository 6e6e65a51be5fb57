import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useIsOnline} from '../../hooks/useSession';

export type PairedButton = Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;

interface SubmitButtonPairProps {
    primary: PairedButton;
    /** Null leaves the primary button alone in the row. */
    secondary: PairedButton | null;
    errorMessage?: string | null;
    /** Disables both buttons and says why. */
    disabledReason?: string | null | false;
}

/** Two ways to submit one form, such as Save draft and Publish. Both are disabled while offline. */
export function SubmitButtonPair({
    primary,
    secondary,
    errorMessage,
    disabledReason,
}: SubmitButtonPairProps): ReactElement {
    const reason = useIsOnline() ? disabledReason : 'You’re offline. Reconnect to save.';
    const isDisabled = Boolean(reason);
    return (
        <>
            <Notice tone="error" message={errorMessage} />
            {reason ? (
                <Text variant="secondary" align="center">
                    {reason}
                </Text>
            ) : null}
            <Row gap={8} align="stretch">
                {secondary && (
                    <Button
                        {...secondary}
                        variant="secondary"
                        isDisabled={isDisabled || primary.isLoading}
                        style={styles.button}
                    />
                )}
                <Button {...primary} isDisabled={isDisabled || secondary?.isLoading} style={styles.button} />
            </Row>
        </>
    );
}

const styles = StyleSheet.create({button: {flex: 1, paddingHorizontal: 8}});
