import {Component, type ReactNode} from 'react';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

interface ErrorBoundaryProps {
    onError(error: unknown): void;
    onClose(): void;
    children: ReactNode;
}

/** Replaces a screen that failed to render with a recovery screen. React has no hook for this. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasFailed: boolean}> {
    state = {hasFailed: false};

    static getDerivedStateFromError(): {hasFailed: boolean} {
        return {hasFailed: true};
    }

    componentDidCatch(error: unknown): void {
        this.props.onError(error);
    }

    render(): ReactNode {
        if (!this.state.hasFailed) {
            return this.props.children;
        }
        return (
            <Screen>
                <EmptyState
                    illustration="error"
                    title="Something went wrong."
                    message="We’ve been told about it. Your bookings and payments are safe."
                    action={{label: 'Try again', onPress: () => this.setState({hasFailed: false})}}
                    secondaryAction={{label: 'Go back', onPress: this.props.onClose}}
                />
            </Screen>
        );
    }
}
