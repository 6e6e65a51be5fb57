import type {ReactElement, ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {StepProgress} from '../../components/StepProgress';
import {Text} from '../../components/Text';
import {AccountHeader} from './AccountHeader';

export interface StepPosition {
    stepIndex: number;
    stepCount: number;
    onEditDetails?(): void;
}

interface StepScreenProps {
    /** Null if the step is opened by itself, under the native top bar. */
    position: StepPosition | null;
    title: string;
    description: string;
    footer: ReactNode;
    children: ReactNode;
}

/** The frame of one onboarding step. */
export function StepScreen({position, title, description, footer, children}: StepScreenProps): ReactElement {
    return (
        <Screen
            header={position && <AccountHeader onEditDetails={position.onEditDetails} />}
            footer={footer}
            offlineDetail="your finished steps are saved">
            {position ? (
                <StepProgress
                    stepIndex={position.stepIndex}
                    stepCount={position.stepCount}
                    title={title}
                    description={description}
                />
            ) : (
                <Column gap={6}>
                    <Text variant="display" role="heading">
                        {title}
                    </Text>
                    <Text color="onSurfaceVariant">{description}</Text>
                </Column>
            )}
            {children}
        </Screen>
    );
}

/** Chefs have a fourth step, for certificates. */
export function getStepCount(isChef: boolean): number {
    return isChef ? 4 : 3;
}
