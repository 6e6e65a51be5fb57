import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {getErrorMessage} from '../entities/errors';
import {useNavigation} from '../hooks/useNavigation';
import {useIsOnline} from '../hooks/useSession';
import {StateIllustration, type StateIllustrationName} from './artwork/StateIllustration';
import {Button} from './Button';
import {Column} from './Stack';
import {Text} from './Text';

interface StateAction {
    label: string;
    onPress(): unknown;
}

export interface EmptyStateProps {
    illustration?: StateIllustrationName;
    title: string;
    message?: string;
    action?: StateAction;
    secondaryAction?: StateAction;
}

/** Fills the space of missing content with an illustration, one sentence and the next action. */
export function EmptyState({
    illustration = 'plate',
    title,
    message,
    action,
    secondaryAction,
}: EmptyStateProps): ReactElement {
    return (
        <Column align="center" justify="center" gap={8} style={styles.container}>
            <StateIllustration name={illustration} />
            <Text variant="heading" align="center" role="heading" style={styles.spaced}>
                {title}
            </Text>
            {message ? (
                <Text color="onSurfaceVariant" align="center" style={styles.message}>
                    {message}
                </Text>
            ) : null}
            {action && <Button {...action} style={styles.spaced} />}
            {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </Column>
    );
}

export function ErrorState({error, onRetry}: {error: unknown; onRetry(): void}): ReactElement {
    if (!useIsOnline()) {
        return (
            <EmptyState
                illustration="offline"
                title="You’re offline."
                message="This isn’t saved on your phone yet. It will load when you reconnect."
            />
        );
    }
    return (
        <EmptyState
            illustration="error"
            title="That didn’t load."
            message={getErrorMessage(error)}
            action={{label: 'Try again', onPress: onRetry}}
        />
    );
}

/** For an item that a link or a notification points to, but that no longer exists. */
export function GoneState({
    title = 'This is no longer available.',
    message = 'It may have been cancelled or removed.',
}: {
    title?: string;
    message?: string;
}): ReactElement {
    const {close} = useNavigation();
    return (
        <EmptyState illustration="gone" title={title} message={message} action={{label: 'Go back', onPress: close}} />
    );
}

const styles = StyleSheet.create({
    container: {flexGrow: 1, paddingVertical: 12},
    spaced: {marginTop: 12},
    message: {maxWidth: 320},
});
