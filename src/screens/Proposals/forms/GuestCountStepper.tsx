import type {ReactElement} from 'react';
import {Stepper} from '../../../components/Stepper';
import {MAX_CAPACITY, MIN_CAPACITY} from '../../../entities/event';

export function GuestCountStepper(props: {
    description: string;
    value: number;
    onChange(value: number): void;
}): ReactElement {
    return <Stepper label="Guests" min={MIN_CAPACITY} max={MAX_CAPACITY} {...props} />;
}
